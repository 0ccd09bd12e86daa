import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { removeSheet, useOverlays } from '../../context/overlays';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { haptics } from '../../utils/haptics';
import { useTopInset } from '../ui/Notices';
import { SheetContent, SheetContentContext } from './SheetContent';
import { SheetHeader, SheetHeaderContext, type SheetHeaderProps } from './SheetHeader';
import { SHEET_BEHAVIOUR, sheetStyle, SheetSurface } from './SheetSurface';

const CLOSING_TIME = 220;

/** The tallest that a sheet can be. */
export function useFullHeight(): number {
  return useWindowDimensions().height - useTopInset() - space.md;
}

interface SheetFrameProps {
  sheet: RefObject<BottomSheet | null>;
  header: SheetHeaderProps;
  /** Where it can rest, from the lowest. */
  heights: number[];
  firstIndex?: number;
  canDragAway?: boolean;
  /** Is given the sheet's place as it moves, counted in `heights`. */
  animatedIndex?: SharedValue<number>;
  onRest?(index: number): void;
  children: ReactNode;
}

/** What every sheet of `SheetHost` does: it slides in, is dragged by its header, and slides out when closed. */
export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { sheet, header, heights, firstIndex = 0, canDragAway = true, animatedIndex, onRest, children } = props;
  const isClosing = useOverlays(state => state.isClosing);
  const { width } = useWindowDimensions();

  useBackButton(() => {
    // An open question takes the back button for itself.
    if (!useOverlays.getState().question) (header.onBack ?? header.onClose)();
  });

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose({ duration: CLOSING_TIME });
    // The library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(removeSheet, CLOSING_TIME);
    return () => clearTimeout(timer);
  }, [isClosing, sheet]);

  const rest = (index: number): void => {
    haptics.tap();
    if (index >= 0) onRest?.(index);
  };

  return (
    <SheetHeaderContext value={header}>
      <SheetContentContext value={children}>
        <BottomSheet
          {...SHEET_BEHAVIOUR}
          ref={sheet}
          index={firstIndex}
          snapPoints={heights}
          animatedIndex={animatedIndex}
          // The content keeps its own gestures: scrolling, and pulling to refresh.
          enableContentPanningGesture={false}
          enablePanDownToClose={canDragAway}
          onChange={rest}
          onClose={removeSheet}
          handleComponent={SheetHeader}
          backgroundComponent={SheetSurface}
          style={sheetStyle(width, 0)}
        >
          <SheetContent />
        </BottomSheet>
      </SheetContentContext>
    </SheetHeaderContext>
  );
}
