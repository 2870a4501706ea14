import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {spacing, useTheme} from '../theme';
import {Text} from './Text';

/** A map pin with a cross, in a 24 × 24 box. */
const markPath =
  'M12,1 C7.3,1 3.5,4.8 3.5,9.5 C3.5,15.4 12,23 12,23 C12,23 20.5,15.4 20.5,9.5 C20.5,4.8 16.7,1 12,1 Z ' +
  'M10.6,5.2 H13.4 V8.1 H16.3 V10.9 H13.4 V13.8 H10.6 V10.9 H7.7 V8.1 H10.6 Z';

/** The mark and name, for a primary-coloured background. */
export function Logo({large}: {large?: boolean}) {
  const {colors} = useTheme();
  const size = large ? 44 : 28;
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={markPath} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
      <Text
        role="heading"
        variant="heading"
        color="onPrimary"
        maxFontSizeMultiplier={1}
        style={large && styles.largeName}>
        Vizita
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  largeName: {fontSize: 34, lineHeight: 42},
});
