import type BottomSheet from '@gorhom/bottom-sheet';
import {
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../constants/language';
import { CLIPPING } from '../../constants/platform-styles';
import { useAim } from '../../context/camera';
import { closeSheet, useMapCover, useOverlays } from '../../context/overlays';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useIsAbove } from '../../hooks/ui/useIsAbove';
import { SheetFrame, useFullHeight } from './SheetFrame';
import { USUAL_HEADER_HEIGHT, type SheetHeading } from './SheetHeader';
import { SheetSummary, useSummaryHeight } from './SheetSummary';

const LOW = 0;
const HALF = 1;
const FULL = 2;

interface MapSheetProps extends SheetHeading {
  /** One line, which stands in for the content while the sheet is pushed down. */
  summary: ReactNode;
  /** It fills the part of the sheet that is in view, and brings its own scrolling. */
  children: ReactNode;
}

/** A sheet with three heights, beside which the map stays in use. It opens at half. */
export function MapSheet({ title, overline, summary, children }: MapSheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const isClosing = useOverlays(state => state.isClosing);
  const [headerHeight, setHeaderHeight] = useState(USUAL_HEADER_HEIGHT);
  const [restIndex, setRestIndex] = useState(HALF);
  const homeBar = useSafeAreaInsets().bottom;
  const bottom = useBottomInset();
  const hasKeyboard = bottom > homeBar;

  const low = Math.ceil(headerHeight + useSummaryHeight() + homeBar);
  const half = Math.max(Math.round(useWindowDimensions().height / 2), low + 1);
  const full = useFullHeight();

  // The content ends at the screen's edge, so that its last row can be scrolled to. It grows as soon as the sheet
  // rises above half, which takes one layout and not one for each frame.
  const animatedIndex = useSharedValue(-1);
  const isAboveHalf = useIsAbove(animatedIndex, HALF + 0.02);

  // At full height the camera stays as it was at half, since nobody sees it.
  useLayoutEffect(() => {
    if (isClosing) return;
    useMapCover.setState({ height: restIndex === LOW ? low : half, isFull: restIndex === FULL }, true);
    return () => useMapCover.setState(null, true);
  }, [isClosing, restIndex, low, half]);

  useEffect(() => {
    if (hasKeyboard) sheet.current?.snapToIndex(FULL);
  }, [hasKeyboard]);

  // A button in the sheet has asked for something on the map.
  useEffect(() => {
    if (restIndex === FULL) return useAim.subscribe(() => sheet.current?.snapToIndex(HALF));
  }, [restIndex]);

  const isLow = restIndex === LOW;
  const raise = (): void => sheet.current?.snapToIndex(restIndex + 1);
  const lower = (): void => sheet.current?.snapToIndex(HALF);
  const resize =
    restIndex === FULL
      ? { label: t('shell.sheet.shrink'), onPress: lower }
      : { label: t('shell.sheet.expand'), onPress: raise };

  return (
    <View role="dialog" aria-label={title} style={[styles.layer, CLIPPING, isClosing && styles.leaving]}>
      <SheetFrame
        sheet={sheet}
        header={{ title, overline, resize, onClose: closeSheet, onHeightChange: setHeaderHeight }}
        heights={[low, half, full]}
        firstIndex={HALF}
        // A push from higher up would easily carry it past its low height.
        canDragAway={isLow}
        animatedIndex={animatedIndex}
        onRest={index => startTransition(() => setRestIndex(index))}
      >
        <View
          collapsable={false}
          aria-hidden={isLow}
          style={{ height: (isAboveHalf ? full : half) - headerHeight, paddingBottom: bottom }}
        >
          {children}
        </View>
        {isLow && (
          <SheetSummary animatedIndex={animatedIndex} onPress={raise}>
            {summary}
          </SheetSummary>
        )}
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  leaving: { pointerEvents: 'none' },
});
