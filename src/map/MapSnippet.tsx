import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '../components';
import {spacing} from '../theme';
import {useMapColors} from '../theme/mapColors';
import {BaseMap} from './BaseMap';
import {toScreenPoint} from './camera';
import type {AnchoredBox} from './labels';
import {MapAnchor} from './MapAnchor';
import {MapCaption} from './MapCaption';
import {getPinBox, PinIcon} from './PinIcon';
import type {Coordinates, Point, Size} from './projection';
import {DETAIL_ZOOM} from './tileSet';
import {useMap} from './useMap';

const ATTRIBUTION_HEIGHT = 16;

type Props = {position: Coordinates; onPress(): void};

/** A still map around `position`. */
export function MapSnippet({position, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="button"
      aria-label={t('map.openMap')}
      onPress={() => onPress()}>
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
          <BaseMap
            {...view}
            markers={[pinBox]}
            isLabelShown={label =>
              isUnclipped(label, pinBox.point, view.frame.size)
            }
          />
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

/** A still map cannot be panned to a label that its edge or attribution cuts off. */
function isUnclipped(
  {point, box}: AnchoredBox,
  center: Point,
  size: Size,
): boolean {
  const {x, y} = toScreenPoint(point, {...center, zoom: DETAIL_ZOOM}, size);
  const top = y + box.offsetY - box.height / 2;
  return (
    x >= box.width / 2 &&
    x <= size.width - box.width / 2 &&
    top >= 0 &&
    top + box.height <= size.height - ATTRIBUTION_HEIGHT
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
