import {View} from 'react-native';
import {createStyles, minTouchSize, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedTabsProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  /** Announces the segments as radio buttons, for a choice in a form. */
  isChoice?: boolean;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  isChoice,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role={isChoice ? 'radiogroup' : 'tablist'} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isChoice
              ? {role: 'radio', 'aria-checked': selected}
              : {role: 'tab', 'aria-selected': selected})}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                centered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                variant="small"
                weight="medium"
                color={selected ? 'onPrimary' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: {
    flex: 1,
    minHeight: minTouchSize + 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.tiny,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.slot,
  },
  selected: {backgroundColor: colors.primary},
}));
