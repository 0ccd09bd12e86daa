import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the screen's bottom is taken: by the keyboard while it is open, and else by the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(0);

  useEffect(() => {
    const subscriptions = [
      // Only iOS gives notice, which lets a sheet rise together with the keyboard.
      Keyboard.addListener('keyboardWillShow', event => setKeyboard(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidShow', event => setKeyboard(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's figure leaves out the navigation bar under the keyboard; on iOS the sum is a little spare room.
  return bottom + keyboard;
}
