import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {getAnchorStyle, getBoxStyle} from './MapAnchor';
import {PIN_BOX, PinIcon} from './PinIcon';
import {getWorldSize, type Point} from './projection';
import type {MapFrame} from './useMap';

/** Shorter than the map's, so that a drag that starts on the pin moves the pin. */
const DRAG_ACTIVATION_DISTANCE = 2;

type Props = {
  point: Point;
  frame: MapFrame;
  /** Returns false to refuse the point, which returns the pin to `point`. */
  onDrop(point: Point): boolean;
};

export function DraggablePin({point: {x, y}, frame, onDrop}: Props) {
  const {t} = useTranslation();
  const {camera, size} = frame;
  const pinPoint = useSharedValue({x, y});
  useEffect(() => pinPoint.set({x, y}), [pinPoint, x, y]);

  const dropPin = (droppedPoint: Point) => {
    if (!onDrop(droppedPoint)) {
      pinPoint.set({x, y});
    }
  };

  const drag = usePanGesture({
    testID: 'pin-drag',
    minDistance: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({translationX, translationY}) => {
      const worldSize = getWorldSize(camera.get().zoom);
      pinPoint.set({
        x: x + translationX / worldSize,
        y: y + translationY / worldSize,
      });
    },
    onDeactivate: () => scheduleOnRN(dropPin, pinPoint.get()),
  });

  const animatedStyle = useAnimatedStyle(() =>
    getAnchorStyle(pinPoint.get(), camera.get(), size),
  );

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('map.editor.pin')}
        style={[getBoxStyle(PIN_BOX), animatedStyle]}>
        <PinIcon isSelected />
      </Animated.View>
    </GestureDetector>
  );
}
