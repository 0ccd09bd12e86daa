import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Whether an animated value is above a limit. The caller renders only when the value crosses it. */
export function useIsAbove(value: SharedValue<number>, limit: number): boolean {
  const [isAbove, setIsAbove] = useState(false);
  useAnimatedReaction(
    () => value.get() > limit,
    (now, before) => {
      if (now !== before) scheduleOnRN(setIsAbove, now);
    }
  );
  return isAbove;
}
