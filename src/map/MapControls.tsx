import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {MapCaption} from './MapCaption';
import {ScaleBar} from './ScaleBar';
import type {MapFrame} from './useMap';
import {ZoomButtons} from './ZoomButtons';

export type MapOverlays = {
  /** Shown at the top, beside the zoom buttons. */
  header?: ReactNode;
  /** Shown at the bottom, above the scale bar. */
  footer?: ReactNode;
};

type Props = MapOverlays & {frame: MapFrame; zoom: number};

/** Everything that floats over the map. Touches beside it reach the map. */
export function MapControls({frame, zoom, header, footer}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.overlay}>
      <View style={styles.top}>
        <View style={styles.header}>{header}</View>
        <ZoomButtons frame={frame} zoom={zoom} />
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={styles.legend}>
        <ScaleBar frame={frame} zoom={zoom} />
        <MapCaption>{t('map.attribution')}</MapCaption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  top: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    padding: spacing.gap,
    pointerEvents: 'box-none',
  },
  header: {flex: 1, gap: spacing.small, pointerEvents: 'box-none'},
  footer: {flexShrink: 1, maxHeight: '60%', paddingHorizontal: spacing.margin},
  legend: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
});
