import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {fontWeights, typography, useTheme, type Colors} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontWeights;
  color?: keyof Colors;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  centered,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {color: colors[color]},
        weight && {fontWeight: fontWeights[weight]},
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** The title of a card or of a group of cards. */
export function SectionTitle(props: TextProps) {
  return <Text role="heading" aria-level={2} variant="title" {...props} />;
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
