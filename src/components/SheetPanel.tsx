import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createStyles, radii, spacing} from '../theme';

export const sheetAnimationMs = 220;

const dragActivationDistance = 8;
const closingDistance = 80;
const closingVelocity = 800;

interface SheetPanelProps {
  header: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The visible part of a Sheet. Dragging its header down closes it. */
export function SheetPanel({header, onClose, children}: SheetPanelProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gap;
  const offset = useSharedValue(0);

  const drag = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: dragActivationDistance,
    onUpdate: ({translationY}) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({velocityY}) => {
      const isClosing =
        offset.get() > closingDistance || velocityY > closingVelocity;
      if (isClosing) {
        scheduleOnRN(onClose);
      }
      // The panel also returns after `onClose`, whose owner may keep the sheet open.
      offset.set(withDelay(isClosing ? sheetAnimationMs : 0, withTiming(0)));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, {paddingBottom}, dragStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>{header}</View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.tiny,
    paddingLeft: spacing.margin,
  },
}));
