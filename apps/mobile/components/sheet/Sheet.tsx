import type BottomSheet from '@gorhom/bottom-sheet';
import { useReducer, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { CLIPPING } from '../../constants/platform-styles';
import { colors } from '../../constants/theme';
import { useInputGuard } from '../../context/interrupt';
import { closeSheet, confirm, useOverlays } from '../../context/overlays';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { BodyHeightContext } from './SheetBody';
import { SheetFrame, useFullHeight } from './SheetFrame';
import { USUAL_HEADER_HEIGHT, type SheetHeading } from './SheetHeader';

/** For content that is no `SheetBody`, or has not been measured yet. */
const USUAL_BODY_HEIGHT = 380;

interface Body {
  height: number;
  isPresent: boolean;
}

/**
 * A new body keeps the last one's height until it is measured. If the sheet's height changed and changed back within
 * a frame, the library would move on to the wrong one, and leave the footer below the screen.
 */
function nextBody(last: Body, height: number | null): Body {
  return { height: height || last.height, isPresent: height !== null };
}

/** Asks first if input would be lost. */
export async function mayLeave(hasUnsavedInput: boolean): Promise<boolean> {
  return !hasUnsavedInput || confirm(t('shell.discard', { returnObjects: true }));
}

interface SheetProps extends SheetHeading {
  /** Closing then asks first, and dragging no longer closes. */
  hasUnsavedInput?: boolean;
  /** It fills the space between the header and the keyboard or home bar, and brings its own scrolling. */
  children: ReactNode;
}

/** A sheet that dims what is behind it, and is as tall as its `SheetBody` needs. */
export function Sheet({ title, overline, onBack, hasUnsavedInput = false, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const isClosing = useOverlays(state => state.isClosing);
  const [headerHeight, setHeaderHeight] = useState(USUAL_HEADER_HEIGHT);
  const [body, reportBodyHeight] = useReducer(nextBody, { height: USUAL_BODY_HEIGHT, isPresent: false });
  const bodyHeight = body.isPresent ? body.height : USUAL_BODY_HEIGHT;
  const bottom = useBottomInset();
  const height = Math.min(useFullHeight(), Math.ceil(headerHeight + bodyHeight + bottom));
  useInputGuard(hasUnsavedInput);

  const requestClose = async (): Promise<void> => {
    if (await mayLeave(hasUnsavedInput)) closeSheet();
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, CLIPPING, isClosing && styles.leaving]}
    >
      {!isClosing && <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={requestClose} />}
      <SheetFrame
        sheet={sheet}
        header={{ title, overline, onBack, onClose: requestClose, onHeightChange: setHeaderHeight }}
        heights={[height]}
        canDragAway={!hasUnsavedInput}
      >
        <View style={{ height: height - headerHeight, paddingBottom: bottom }}>
          <BodyHeightContext value={reportBodyHeight}>{children}</BodyHeightContext>
        </View>
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
