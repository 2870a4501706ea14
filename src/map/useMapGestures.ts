import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {cancelAnimation, useReducedMotion} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {panCamera, toWorldPoint, zoomCamera} from './camera';
import type {Point} from './projection';
import {animateCamera, type MapFrame} from './useMap';

/** Below a scroll view's touch slop, so that a map inside a form gets the drag. */
const PAN_ACTIVATION_DISTANCE = 6;

/** After a fling, the map travels as far as the finger would in this time. */
const FLING_TRAVEL_SECONDS = 0.18;
const FLING_DURATION_MS = 540;
const MIN_FLING_VELOCITY = 200;

const DOUBLE_TAP_DELAY_MS = 250;
const TAP_MAX_DISTANCE = 24;

/**
 * Returns the gestures that move the camera. All callbacks are worklets.
 * `onTap` receives a point in world units.
 */
export function useMapGestures(
  {camera, size}: MapFrame,
  onTap?: (point: Point) => void,
) {
  const isMotionReduced = useReducedMotion();

  const pan = usePanGesture({
    testID: 'map-pan',
    minDistance: PAN_ACTIVATION_DISTANCE,
    averageTouches: true,
    onActivate: () => cancelAnimation(camera),
    onUpdate: ({changeX, changeY}) => {
      camera.set(panCamera(camera.get(), {x: changeX, y: changeY}));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      const velocity = Math.hypot(velocityX, velocityY);
      if (isMotionReduced || velocity < MIN_FLING_VELOCITY) {
        return;
      }
      const target = panCamera(camera.get(), {
        x: velocityX * FLING_TRAVEL_SECONDS,
        y: velocityY * FLING_TRAVEL_SECONDS,
      });
      animateCamera(camera, target, FLING_DURATION_MS);
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const zoomDelta = Math.log2(scaleChange);
      const focalPoint = {x: focalX, y: focalY};
      camera.set(zoomCamera(camera.get(), zoomDelta, focalPoint, size));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      animateCamera(camera, zoomCamera(camera.get(), 1, {x, y}, size));
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: PAN_ACTIVATION_DISTANCE,
    onActivate: ({x, y}) => {
      if (onTap) {
        scheduleOnRN(onTap, toWorldPoint({x, y}, camera.get(), size));
      }
    },
  });

  return {
    movement: useSimultaneousGestures(pan, pinch),
    taps: useExclusiveGestures(doubleTap, tap),
  };
}
