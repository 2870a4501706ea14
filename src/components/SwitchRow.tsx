import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {createStyles, radii} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const thumbTravel = 20;

/** The look of a switch, inside a control that has the `switch` role. */
export function SwitchFace({value}: {value: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          thumbTransition,
          {transform: [{translateX: value ? thumbTravel : 0}]},
        ]}
      />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a large target and its label. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchFace value={value} />}
    />
  );
}

const thumbTransition = {
  transitionProperty: 'transform',
  transitionDuration: 120,
} as const;

const useStyles = createStyles(({colors}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
