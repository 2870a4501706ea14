import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../components';
import {createStyles, radii, shadows} from '../theme';
import {clampCamera} from './camera';
import {MAX_ZOOM, MIN_ZOOM} from './tileSet';
import {animateCamera, type MapFrame} from './useMap';

type Props = {frame: MapFrame; zoom: number};

export function ZoomButtons({frame: {camera}, zoom}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const changeZoom = (zoomDelta: number) => {
    const current = camera.get();
    const targetZoom = Math.round(current.zoom + zoomDelta);
    animateCamera(camera, clampCamera({...current, zoom: targetZoom}));
  };

  return (
    <View style={styles.panel}>
      <IconButton
        icon="plus"
        label={t('map.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        icon="minus"
        label={t('map.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-1)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
