import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

/** Inside a sheet, sets the flag whenever a finger moves it. The library also moves it when its heights change. */
export function DragWatcher({ wasDragged }: { wasDragged: SharedValue<boolean> }): null {
  const { animatedPosition, animatedContentGestureState } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedPosition.get(),
    () => {
      if (animatedContentGestureState.get() === State.ACTIVE) wasDragged.set(true);
    }
  );
  return null;
}
