import { createNavigationContainerRef } from '@react-navigation/native';
import { showLeg } from './camera';

export type TabParams = { Map: undefined; Trips: undefined };
export type TabName = keyof TabParams;

export const navigationRef = createNavigationContainerRef<TabParams>();

/** Shows the map's trip, also if the camera was moved away from it. */
export function goToMap(): void {
  showLeg();
  if (navigationRef.isReady()) navigationRef.navigate('Map');
}
