import {StyleSheet, View} from 'react-native';
import type {Colors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text, type TextProps} from './Text';

interface IconTextProps extends TextProps {
  icon: IconName;
  iconColor?: keyof Colors;
}

/** One line of detail after a small icon. */
export function IconText({
  icon,
  color = 'secondary',
  iconColor = color,
  variant = 'small',
  centered,
  ...textProps
}: IconTextProps) {
  return (
    <View style={[styles.row, centered && styles.centered]}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text
        {...textProps}
        variant={variant}
        color={color}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  centered: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
