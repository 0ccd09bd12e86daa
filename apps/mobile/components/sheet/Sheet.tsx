import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useInputGuard } from '../../context/interrupt';
import { closeSheet, confirm, removeSheet, useOverlays } from '../../context/overlays';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { haptics } from '../../services/haptics';
import { useTopInset } from '../ui/Notices';
import { SheetHeader, SheetHeaderContext, type SheetHeading } from './SheetHeader';
import { SHEET_SPRING, sheetMargin, SheetSurface } from './SheetSurface';

const CLOSING_TIME = 220;
const FULL_HEIGHT = ['100%'];

const DISCARD_QUESTION = {
  title: 'Discard your input?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface SheetProps extends SheetHeading {
  /** Closing then asks first, and dragging no longer closes. */
  hasUnsavedInput?: boolean;
  /** It fills the space between the header and the keyboard or home bar, and brings its own scrolling. */
  children: ReactNode;
}

/** A full sheet over the tabs. `SheetHost` shows one at a time. */
export function Sheet({ title, overline, hasUnsavedInput = false, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const isClosing = useOverlays(state => state.isClosing);
  const { width } = useWindowDimensions();
  const top = useTopInset();
  const bottom = useBottomInset();

  const requestClose = async (): Promise<void> => {
    if (useOverlays.getState().question) return;
    if (!hasUnsavedInput || (await confirm(DISCARD_QUESTION))) closeSheet();
  };
  useBackButton(requestClose);
  useInputGuard(hasUnsavedInput);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose({ duration: CLOSING_TIME });
    // The library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(removeSheet, CLOSING_TIME);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, isClosing && styles.leaving]}>
      {!isClosing && <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={requestClose} />}
      <SheetHeaderContext value={{ title, overline, onClose: requestClose }}>
        <BottomSheet
          ref={sheet}
          snapPoints={FULL_HEIGHT}
          topInset={top + space.md}
          enableDynamicSizing={false}
          // The content keeps its own gestures: scrolling, and pulling to refresh.
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedInput}
          animationConfigs={SHEET_SPRING}
          onChange={haptics.tap}
          onClose={removeSheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHeader}
          backgroundComponent={SheetSurface}
          style={{ marginHorizontal: sheetMargin(width, 0) }}
        >
          <View style={[styles.body, { paddingBottom: bottom }]}>{children}</View>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  body: { flex: 1 },
});
