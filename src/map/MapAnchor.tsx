import type {ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {type Camera, toScreenPoint} from './camera';
import type {AnchoredBox, Box} from './labels';
import type {Point, Size} from './projection';
import type {MapFrame} from './useMap';

type Props = AnchoredBox & {
  frame: MapFrame;
  children: ReactNode;
  testID?: string;
};

/** Keeps its children over a point of the map, at a constant size. */
export function MapAnchor({
  frame,
  point: {x, y},
  box,
  children,
  testID,
}: Props) {
  const {camera, size} = frame;
  const animatedStyle = useAnimatedStyle(() =>
    getAnchorStyle({x, y}, camera.get(), size),
  );
  return (
    <Animated.View testID={testID} style={[getBoxStyle(box), animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function getAnchorStyle(point: Point, camera: Camera, size: Size) {
  'worklet';
  const {x, y} = toScreenPoint(point, camera, size);
  return {transform: [{translateX: x}, {translateY: y}]};
}

export function getBoxStyle({width, height, offsetY}: Box): ViewStyle[] {
  const left = -width / 2;
  return [styles.box, {width, height, left, top: offsetY - height / 2}];
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
