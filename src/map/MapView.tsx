import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {useMapColors} from '../theme/mapColors';
import {BaseMap} from './BaseMap';
import type {AnchoredBox} from './labels';
import {MapControls, type MapOverlays} from './MapControls';
import type {Point} from './projection';
import type {MapController, MapFrame} from './useMap';
import {useMapGestures} from './useMapGestures';
import type {Viewport} from './viewport';

type SurfaceProps = {
  /** The areas of the markers, which labels keep clear of. */
  markerBoxes: AnchoredBox[];
  renderMarkers(frame: MapFrame): ReactNode;
  /** Receives a tap beside the markers, in world units. */
  onTap?(point: Point): void;
};

type Props = SurfaceProps & MapOverlays & {map: MapController};

/** An interactive map that fills its parent. */
export function MapView({map, header, footer, ...surfaceProps}: Props) {
  const colors = useMapColors();
  return (
    <View
      testID="map"
      onLayout={map.handleLayout}
      style={[styles.container, {backgroundColor: colors.abroad}]}>
      {map.view && (
        <>
          <MapSurface {...map.view} {...surfaceProps} />
          <MapControls
            frame={map.view.frame}
            zoom={map.view.viewport.zoom}
            header={header}
            footer={footer}
          />
        </>
      )}
    </View>
  );
}

function MapSurface({
  frame,
  viewport,
  markerBoxes,
  renderMarkers,
  onTap,
}: SurfaceProps & {frame: MapFrame; viewport: Viewport}) {
  const {movement, taps} = useMapGestures(frame, onTap);
  // Markers lie outside the tap detector, so that a press on one is not also a
  // tap on the map.
  return (
    <GestureDetector gesture={movement}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={taps}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <BaseMap frame={frame} viewport={viewport} markers={markerBoxes} />
          </View>
        </GestureDetector>
        {renderMarkers(frame)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
});
