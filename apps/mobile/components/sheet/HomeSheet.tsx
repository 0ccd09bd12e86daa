import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { useIsAbove } from '../../hooks/ui/useIsAbove';
import { haptics } from '../../utils/haptics';
import { DragWatcher } from './DragWatcher';
import { SheetContent, SheetContentContext } from './SheetContent';
import { SheetSummary, useSummaryHeight } from './SheetSummary';
import { FloatingSurface, Grabber, GRABBER_HEIGHT, SHEET_BEHAVIOUR, sheetStyle } from './SheetSurface';

const SIDE_GAP = 10;
/** How far the sheet follows a swipe up, before the detail takes its place. */
const SWIPE_REACH = 120;

const PUSHED_DOWN = 0;
const USUAL = 1;
const SWIPED_UP = 2;

/** About what the sheet takes, until its content is measured. */
export const USUAL_SHEET_HEIGHT = 220;

interface HomeSheetProps {
  children: ReactNode;
  /** One line, which stands in for the content while the sheet is pushed down. Without one, its top row stays. */
  summary?: ReactNode;
  maxHeight: number;
  /** It has made room for another sheet. */
  isAway: boolean;
  /** For a tap anywhere, or a swipe up. */
  onOpen?(): void;
  /** How much of the map the sheet covers at rest. */
  onHeightChange(height: number): void;
}

/** The floating sheet on the map. It is as tall as its content, and can be pushed down but never closed. */
export function HomeSheet(props: HomeSheetProps): ReactElement {
  const { children, summary, maxHeight, isAway, onOpen, onHeightChange } = props;
  const sheet = useRef<BottomSheet>(null);
  const { width, height: windowHeight } = useWindowDimensions();
  const animatedIndex = useSharedValue(USUAL);
  const [contentHeight, setContentHeight] = useState(USUAL_SHEET_HEIGHT);
  const [isPushedDown, setIsPushedDown] = useState(false);

  const low = GRABBER_HEIGHT + useSummaryHeight();
  const usual = Math.max(Math.ceil(Math.min(contentHeight, maxHeight)), low + 1);
  const height = isPushedDown ? low : usual;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  // The whole layer slides away, and the sheet in it is back at its usual height when it returns.
  const drop = isAway ? usual + SWIPE_REACH : 0;
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(drop) }] }));
  useEffect(() => sheet.current?.snapToIndex(USUAL), [isAway]);

  // Content that shrinks, or a window that grows, leaves the sheet too high for a moment. That is no swipe.
  const wasDragged = useSharedValue(false);
  useEffect(() => wasDragged.set(false), [wasDragged, usual, windowHeight, isAway]);

  // By the sheet's place, since the library reports nothing of a swipe that ends at the very top.
  const isSwipedUp = useIsAbove(animatedIndex, SWIPED_UP - 0.1);
  const openBySwipe = useEffectEvent(() => {
    if (!isAway && wasDragged.get()) onOpen?.();
  });
  useEffect(() => {
    if (isSwipedUp) openBySwipe();
  }, [isSwipedUp]);

  const onRest = (index: number): void => {
    if (isPushedDown !== (index === PUSHED_DOWN)) haptics.tap();
    setIsPushedDown(index === PUSHED_DOWN);
  };
  const onTap = (): void => (onOpen ? onOpen() : sheet.current?.snapToIndex(USUAL));

  // Content that is too tall, as with large text, needs the swipe for scrolling.
  const opensBySwipe = onOpen !== undefined && contentHeight - space.md <= maxHeight;
  const showsSummary = isPushedDown && Boolean(summary);
  return (
    // As a prop, since on the web Reanimated inlines styles, and CSS has no "box-none".
    <Animated.View
      collapsable={false}
      aria-hidden={isAway}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, sliding]}
    >
      <SheetContentContext value={children}>
        <BottomSheet
          {...SHEET_BEHAVIOUR}
          ref={sheet}
          index={USUAL}
          snapPoints={opensBySwipe ? [low, usual, usual + SWIPE_REACH] : [low, usual]}
          animatedIndex={animatedIndex}
          animateOnMount={false}
          onChange={onRest}
          handleComponent={null}
          backgroundComponent={FloatingSurface}
          style={sheetStyle(width, SIDE_GAP)}
        >
          <DragWatcher wasDragged={wasDragged} />
          <BottomSheetScrollView showsVerticalScrollIndicator={false}>
            {/* A screen reader uses the buttons inside. */}
            <Pressable
              testID="home-sheet"
              accessible={false}
              tabIndex={-1}
              aria-hidden={showsSummary}
              onPress={onTap}
              onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
              style={styles.content}
            >
              <Grabber />
              <SheetContent />
            </Pressable>
          </BottomSheetScrollView>
          {showsSummary && (
            <View style={styles.underGrabber}>
              <SheetSummary animatedIndex={animatedIndex} onPress={onTap}>
                {summary}
              </SheetSummary>
            </View>
          )}
        </BottomSheet>
      </SheetContentContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingBottom: space.md },
  underGrabber: { ...StyleSheet.absoluteFill, top: GRABBER_HEIGHT },
});
