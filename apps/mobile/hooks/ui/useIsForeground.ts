import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Still true while iOS shows a permission prompt or the app switcher over the app. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
