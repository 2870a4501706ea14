import {act} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import type {Point} from '../projection';
import {TEST_MAP_SIZE} from './layOutMap';

export const MAP_CENTER: Point = {
  x: TEST_MAP_SIZE.width / 2,
  y: TEST_MAP_SIZE.height / 2,
};

type GestureEvent = Record<string, number>;

async function performGesture(
  testId: string,
  activation: GestureEvent,
  update?: GestureEvent,
) {
  await act(async () => {
    const gesture = createGestureController(testId);
    gesture.begin();
    gesture.activate(activation);
    if (update) {
      gesture.update(update);
    }
    gesture.end({velocityX: 0, velocityY: 0});
  });
}

export function tapMap(point: Point) {
  return performGesture('map-tap', point);
}

export function doubleTapMap(point: Point) {
  return performGesture('map-double-tap', point);
}

export function panMap(translationX: number, translationY: number) {
  return performGesture(
    'map-pan',
    {translationX: 0, translationY: 0},
    {translationX, translationY},
  );
}

export function pinchMap(scale: number) {
  const focalPoint = {focalX: MAP_CENTER.x, focalY: MAP_CENTER.y};
  return performGesture('map-pinch', {scale: 1}, {scale, ...focalPoint});
}

export function dragPin(translationX: number, translationY: number) {
  return performGesture('pin-drag', {}, {translationX, translationY});
}
