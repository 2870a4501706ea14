import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  type Camera,
  fitCamera,
  type Focus,
  panCamera,
  toScreenPoint,
} from './camera';
import type {Point, Size} from './projection';
import {getViewport, isSameViewport, type Viewport} from './viewport';

/** What a child needs to position itself. It changes only with the layout. */
export type MapFrame = {camera: SharedValue<Camera>; size: Size};

export type MapController = {
  /** Undefined until the first layout. */
  view?: {frame: MapFrame; viewport: Viewport};
  handleLayout(event: LayoutChangeEvent): void;
  showFocus(focus: Focus): void;
  /** Pans until `point` lies in the top `heightRatio` of the map. */
  revealPoint(point: Point, heightRatio: number): void;
};

const ANIMATION_DURATION_MS = 320;
const EASING = Easing.out(Easing.cubic);

/** Reanimated skips the animation when the system asks for reduced motion. */
export function animateCamera(
  camera: SharedValue<Camera>,
  target: Camera,
  duration?: number,
): void {
  'worklet';
  camera.set(
    withTiming(target, {
      duration: duration ?? ANIMATION_DURATION_MS,
      easing: EASING,
    }),
  );
}

/** Holds a camera on the UI thread and tells React when its viewport changes. */
export function useMap(initialFocus: Focus): MapController {
  const camera = useSharedValue<Camera>({x: 0, y: 0, zoom: 0});
  const [size, setSize] = useState<Size>();
  const [viewport, setViewport] = useState<Viewport>();

  useAnimatedReaction(
    () => size && getViewport(camera.get(), size),
    (current, previous) => {
      // On the first run, the camera may already have left the initial viewport.
      const reported = previous ?? viewport;
      if (current && reported && !isSameViewport(current, reported)) {
        scheduleOnRN(setViewport, current);
      }
    },
  );

  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A screen under another one in the stack can be laid out with no area.
    const isHidden = width === 0 || height === 0;
    if (isHidden || (width === size?.width && height === size.height)) {
      return;
    }
    if (!size) {
      const initialCamera = fitCamera(initialFocus, {width, height});
      camera.set(initialCamera);
      setViewport(getViewport(initialCamera, {width, height}));
    }
    setSize({width, height});
  };

  const showFocus = (focus: Focus) => {
    if (size) {
      animateCamera(camera, fitCamera(focus, size));
    }
  };

  const revealPoint = (point: Point, heightRatio: number) => {
    if (size) {
      const {y} = toScreenPoint(point, camera.get(), size);
      const offsetY = Math.min(size.height * heightRatio - y, 0);
      animateCamera(camera, panCamera(camera.get(), {x: 0, y: offsetY}));
    }
  };

  const frame = useMemo(() => size && {camera, size}, [camera, size]);
  return {
    view: frame && viewport && {frame, viewport},
    handleLayout,
    showFocus,
    revealPoint,
  };
}
