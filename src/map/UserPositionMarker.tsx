import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useMapColors} from '../theme/mapColors';
import type {Box} from './labels';
import {MapAnchor} from './MapAnchor';
import {type Coordinates, projectCoordinates} from './projection';
import type {MapFrame} from './useMap';

const HALO_SIZE = 40;
const DOT_SIZE = 18;

export const USER_POSITION_BOX: Box = {
  width: DOT_SIZE,
  height: DOT_SIZE,
  offsetY: 0,
};

type Props = {position: Coordinates; frame: MapFrame};

export function UserPositionMarker({position, frame}: Props) {
  const {t} = useTranslation();
  const colors = useMapColors();
  return (
    <MapAnchor
      frame={frame}
      point={projectCoordinates(position)}
      box={USER_POSITION_BOX}>
      <View
        accessible
        role="img"
        aria-label={t('map.userPosition')}
        style={[styles.halo, {backgroundColor: colors.userPositionHalo}]}>
        <View
          style={[
            styles.dot,
            {backgroundColor: colors.userPosition, borderColor: colors.onPin},
          ]}
        />
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
  },
});
