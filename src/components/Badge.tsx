import {View} from 'react-native';
import {createStyles, radii, tones, useTheme, type Tone} from '../theme';
import {Text} from './Text';

export function Badge({label, tone = 'info'}: {label: string; tone?: Tone}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.badge, {backgroundColor: colors[background]}]}>
        <Text variant="caption" weight="medium" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A count on the top right corner of an icon. The icon's control announces it. */
export function CountBadge({count}: {count: number}) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.count}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={1.2}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  // The row keeps the badge as wide as its label in a column, and centred in a row.
  row: {flexDirection: 'row'},
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
