import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {minTouchSize, radii, spacing, useTheme, type Colors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Appearance {
  foreground: keyof Colors;
  background?: keyof Colors;
  border?: keyof Colors;
}

const appearances = {
  filled: {foreground: 'onPrimary', background: 'primary'},
  outlined: {foreground: 'link', border: 'link'},
  tonal: {foreground: 'link', background: 'tint'},
  text: {foreground: 'link'},
  danger: {foreground: 'onPrimary', background: 'danger'},
  dangerText: {foreground: 'error'},
} satisfies Record<string, Appearance>;

function getAppearance(
  variant: keyof typeof appearances,
  disabled: boolean,
): Appearance {
  const appearance: Appearance = appearances[variant];
  if (!disabled) {
    return appearance;
  }
  return {
    foreground: 'secondary',
    background: appearance.background && 'border',
    border: appearance.border && 'border',
  };
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof appearances;
  /** 44 high instead of 52, for a button inside a card. */
  compact?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for a screen reader, when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  compact,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {foreground, background, border} = getAppearance(
    variant,
    disabled && !loading,
  );

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && {backgroundColor: colors[background]},
        border && [styles.outlined, {borderColor: colors[border]}],
        style,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        centered
        variant={compact ? 'small' : 'body'}
        weight="medium"
        color={foreground}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  compact: {minHeight: minTouchSize, paddingHorizontal: spacing.gap},
  outlined: {borderWidth: 1},
  label: {flexShrink: 1},
});
