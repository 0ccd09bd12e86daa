import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Grabber, GRABBER_HEIGHT, SHEET_SPRING, sheetMargin, SheetSurface } from './SheetSurface';

const SIDE_GAP = 10;
/** Pushed down, the sheet still shows its title and buttons. */
const LOW_HEIGHT = GRABBER_HEIGHT + TOUCH_TARGET + space.sm;
const MAX_SHARE_OF_SCREEN = 0.55;

/** About what the sheet takes, until its content is measured. */
export const USUAL_SHEET_HEIGHT = 220;

interface HomeSheetProps {
  children: ReactNode;
  /** How much of the map the sheet covers at rest. */
  onHeightChange(height: number): void;
}

/** The floating sheet on the map. It is as tall as its content, and can be pushed down but never closed. */
export function HomeSheet({ children, onHeightChange }: HomeSheetProps): ReactElement {
  const window = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(USUAL_SHEET_HEIGHT - GRABBER_HEIGHT);
  const [isLow, setIsLow] = useState(false);
  const fullHeight = Math.ceil(Math.min(contentHeight + GRABBER_HEIGHT, window.height * MAX_SHARE_OF_SCREEN));
  const height = isLow ? LOW_HEIGHT : fullHeight;

  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  const onStop = (index: number): void => {
    if (isLow !== (index === 0)) haptics.tap();
    setIsLow(index === 0);
  };

  return (
    <BottomSheet
      index={1}
      snapPoints={[LOW_HEIGHT, fullHeight]}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={SHEET_SPRING}
      onChange={onStop}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Grabber}
      backgroundComponent={SheetSurface}
      style={{ marginHorizontal: sheetMargin(window.width, SIDE_GAP) }}
    >
      <BottomSheetScrollView showsVerticalScrollIndicator={false}>
        <View style={styles.content} onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingBottom: space.md },
});
