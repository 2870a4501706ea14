import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {minTouchSize, radii, spacing, useTheme, type Colors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Appearance = Record<
  'foreground' | 'icon' | 'background' | 'border',
  keyof Colors
>;

const appearances = {
  page: {
    normal: {
      foreground: 'text',
      icon: 'link',
      background: 'card',
      border: 'border',
    },
    selected: {
      foreground: 'onPrimary',
      icon: 'onPrimary',
      background: 'primary',
      border: 'primary',
    },
  },
  header: {
    normal: {
      foreground: 'onPrimary',
      icon: 'onPrimary',
      background: 'primary',
      border: 'onPrimaryBorder',
    },
    selected: {
      foreground: 'primary',
      icon: 'primary',
      background: 'onPrimary',
      border: 'onPrimary',
    },
  },
} satisfies Record<string, Record<string, Appearance>>;

interface ChipFaceProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  loading?: boolean;
  surface?: keyof typeof appearances;
}

/** The look of a chip, for a control that handles its own presses. */
export function ChipFace({
  label,
  icon,
  trailingIcon,
  selected,
  loading,
  surface = 'page',
}: ChipFaceProps) {
  const {colors} = useTheme();
  const appearance = appearances[surface][selected ? 'selected' : 'normal'];
  return (
    <View
      style={[
        styles.face,
        {
          backgroundColor: colors[appearance.background],
          borderColor: colors[appearance.border],
        },
      ]}>
      {loading ? (
        <ActivityIndicator
          aria-hidden
          size={18}
          color={colors[appearance.icon]}
        />
      ) : (
        icon && <Icon name={icon} size={18} color={appearance.icon} />
      )}
      <Text
        variant="small"
        weight="medium"
        color={appearance.foreground}
        numberOfLines={1}
        // A header neither scrolls nor wraps.
        maxFontSizeMultiplier={surface === 'header' ? 1.3 : 2}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={appearance.icon} />
      )}
    </View>
  );
}

interface ChipProps extends ChipFaceProps {
  onPress(): void;
  /** Defaults to a checkbox if `selected` is given, and to a button if not. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({onPress, accessibilityLabel, ...props}: ChipProps) {
  const role =
    props.role ?? (props.selected === undefined ? 'button' : 'checkbox');
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? props.label}
      aria-checked={role === 'button' ? undefined : props.selected}
      onPress={() => onPress()}
      style={styles.target}>
      <ChipFace {...props} />
    </Touchable>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({children}: {children: ReactNode}) {
  return <View style={styles.group}>{children}</View>;
}

/** Chips on one line that scrolls to the screen's edges. Its parent has the screen margin. */
export function ChipStrip({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minTouchSize,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
  },
  face: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small},
  strip: {flexGrow: 0, marginHorizontal: -spacing.margin},
  stripContent: {gap: spacing.small, paddingHorizontal: spacing.margin},
});
