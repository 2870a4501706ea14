import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {toScreenPoint} from './camera';
import type {TileAddress} from './tileFormat';
import {TILE_SURFACE_SIZE, TilePaths} from './TilePaths';
import type {MapFrame} from './useMap';
import {findTileSource} from './viewport';

type Props = TileAddress & {frame: MapFrame};

/** Renders once, when it scrolls into view; after that only its transform changes. */
export const MapTile = memo(function MapTileView({z, x, y, frame}: Props) {
  const {camera, size} = frame;
  const animatedStyle = useAnimatedStyle(() => {
    const center = {x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z};
    const screenPoint = toScreenPoint(center, camera.get(), size);
    return {
      transform: [
        {translateX: screenPoint.x},
        {translateY: screenPoint.y},
        {scale: 2 ** (camera.get().zoom - z)},
      ],
    };
  });

  const source = findTileSource({z, x, y});
  if (!source) {
    return null;
  }
  return (
    <Animated.View testID="map-tile" style={[styles.tile, animatedStyle]}>
      <TilePaths source={source} level={z} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: -TILE_SURFACE_SIZE / 2,
    top: -TILE_SURFACE_SIZE / 2,
  },
});
