import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useFormat} from '../i18n/format';
import {useMapColors} from '../theme/mapColors';
import {MapCaption} from './MapCaption';
import {getMetersPerPixel} from './projection';
import {getScaleMeters, SCALE_LATITUDE} from './scale';
import type {MapFrame} from './useMap';

type Props = {frame: MapFrame; zoom: number};

export function ScaleBar({frame: {camera}, zoom}: Props) {
  const {t} = useTranslation();
  const {formatDistance} = useFormat();
  const colors = useMapColors();
  const meters = getScaleMeters(zoom);
  const distance = formatDistance(meters / 1000);
  const animatedStyle = useAnimatedStyle(() => ({
    width: meters / getMetersPerPixel(SCALE_LATITUDE, camera.get().zoom),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', {distance})}
      testID="map-scale"
      style={styles.scale}>
      <MapCaption>{distance}</MapCaption>
      <Animated.View
        style={[styles.bar, {borderColor: colors.minorLabel}, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {alignItems: 'flex-start'},
  bar: {height: 5, borderWidth: 1.5, borderTopWidth: 0},
});
