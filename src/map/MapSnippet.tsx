import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '../components';
import {spacing} from '../theme';
import {useMapColors} from '../theme/mapColors';
import {BaseMap} from './BaseMap';
import {MapAnchor} from './MapAnchor';
import {MapCaption} from './MapCaption';
import {getPinBox, PinIcon} from './PinIcon';
import type {Coordinates} from './projection';
import {DETAIL_ZOOM} from './tileSet';
import {useMap} from './useMap';

type Props = {position: Coordinates; onPress(): void};

/** A still map around `position`. */
export function MapSnippet({position, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t('map.openMap')} onPress={() => onPress()}>
      <StillMap key={`${position.lat},${position.lng}`} position={position} />
    </Touchable>
  );
}

function StillMap({position}: {position: Coordinates}) {
  const {t} = useTranslation();
  const colors = useMapColors();
  const {view, handleLayout} = useMap({
    positions: [position],
    maxZoom: DETAIL_ZOOM,
  });
  const pinBox = getPinBox(position);

  return (
    <View
      testID="map-snippet"
      onLayout={handleLayout}
      style={[styles.map, {backgroundColor: colors.land}]}>
      {view && (
        <>
          <BaseMap {...view} markers={[pinBox]} />
          <MapAnchor frame={view.frame} {...pinBox}>
            <PinIcon isSelected />
          </MapAnchor>
        </>
      )}
      <View aria-hidden style={styles.attribution}>
        <MapCaption>{t('map.attribution')}</MapCaption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {height: 140, overflow: 'hidden', pointerEvents: 'none'},
  attribution: {
    position: 'absolute',
    right: spacing.tiny,
    bottom: spacing.tiny,
  },
});
