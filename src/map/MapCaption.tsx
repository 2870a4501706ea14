import {StyleSheet} from 'react-native';

import {Text} from '../components';
import {spacing} from '../theme';
import {useMapColors} from '../theme/mapColors';

/** Small print over the map, such as its attribution. */
export function MapCaption({children}: {children: string}) {
  const colors = useMapColors();
  return (
    <Text
      maxFontSizeMultiplier={1.2}
      style={[
        styles.caption,
        {color: colors.minorLabel, backgroundColor: colors.captionBackground},
      ]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.tiny,
    borderRadius: spacing.tiny,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 14,
  },
});
