import { createNavigationContainerRef } from '@react-navigation/native';

export type TabParams = { Map: undefined; Trips: undefined };

export const navigationRef = createNavigationContainerRef<TabParams>();

export function goToMap(): void {
  if (navigationRef.isReady()) navigationRef.navigate('Map');
}
