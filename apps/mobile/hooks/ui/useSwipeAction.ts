import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../../utils/haptics';

/** In points. A shorter movement is a tap, or the start of scrolling. */
const DRAG_SLOP = 10;
/** Until the action has been laid out. */
const USUAL_ACTION_WIDTH = 96;
/** A row that is let go counts as carrying on at its speed for this long. */
const THROW_SECONDS = 0.05;
const SETTLING = { duration: 200 };

interface SwipeAction {
  gesture: PanGesture;
  /** For the row that slides. */
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** From the start of a swipe until the row is back in its place. */
  isSwiped: boolean;
  close(): void;
  onActionLayout(event: LayoutChangeEvent): void;
}

/**
 * Slides a list's row to the left, by the width of the action below it. Gesture Handler's own Swipeable mounts two
 * gestures and seven animated views for each row, which is slow to open a list with.
 */
export function useSwipeAction(itemId: string): SwipeAction {
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);
  const shift = useSharedValue(0);
  const actionWidth = useSharedValue(USUAL_ACTION_WIDTH);
  useLayoutEffect(() => shift.set(0), [itemId, shift]);

  const { tap } = haptics;
  const close = (): void => {
    'worklet';
    shift.set(withTiming(0, SETTLING, isFinished => isFinished && scheduleOnRN(setIsSwiped, false)));
  };
  const gesture = usePanGesture({
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiped, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      shift.set(clamp(shift.get() - changeX, 0, actionWidth.get()));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (shift.get() - THROW_SECONDS * velocityX < actionWidth.get() / 2) return close();
      shift.set(withTiming(actionWidth.get(), SETTLING));
      scheduleOnRN(tap);
    },
  });
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: -shift.get() }] }));

  return { gesture, style, isSwiped, close, onActionLayout: event => actionWidth.set(event.nativeEvent.layout.width) };
}
