import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { ActivityKeeper } from './ios/activity-keeper';

const keepers = new WeakMap<Services, ActivityKeeper>();

export function updateActivities(services: Services): Promise<void> {
  const keeper = keepers.get(services) ?? new ActivityKeeper(services);
  keepers.set(services, keeper);
  return keeper.update({ isInFront: AppState.currentState !== 'background' });
}

/** The next time in front counts as a new open, which brings back an activity that has gone. */
export function noteAppLeft(services: Services): void {
  keepers.get(services)?.noteAppLeft();
}
