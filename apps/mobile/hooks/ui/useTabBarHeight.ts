import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_HEIGHT = 56;

/** With the home bar under it. */
export function useTabBarHeight(): number {
  return TAB_HEIGHT + useSafeAreaInsets().bottom;
}
