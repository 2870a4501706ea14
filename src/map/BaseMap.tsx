import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useMapColors} from '../theme/mapColors';
import {
  type AnchoredBox,
  listLabels,
  type PlacedLabel,
  placeLabels,
} from './labels';
import {MapLabel} from './MapLabel';
import {MapTile} from './MapTile';
import {getTileKey} from './tileFormat';
import type {MapFrame} from './useMap';
import {listVisibleTiles, type Viewport} from './viewport';

type Props = {
  frame: MapFrame;
  viewport: Viewport;
  /** Areas that labels keep clear of. */
  markers: AnchoredBox[];
  isLabelShown?(label: PlacedLabel): boolean;
};

/** The visible tiles and their labels. Screen readers skip them. */
export function BaseMap({
  frame,
  viewport,
  markers,
  isLabelShown = () => true,
}: Props) {
  const {i18n} = useTranslation();
  const colors = useMapColors();
  const labels = placeLabels(
    listLabels(viewport, i18n.language),
    markers,
    viewport.zoom,
  );

  return (
    <View aria-hidden style={[styles.layer, {backgroundColor: colors.abroad}]}>
      {listVisibleTiles(viewport).map(address => (
        <MapTile key={getTileKey(address)} {...address} frame={frame} />
      ))}
      {labels.filter(isLabelShown).map(label => (
        <MapLabel key={label.key} label={label} frame={frame} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
