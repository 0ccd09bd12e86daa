import { mirroredJourney } from '@tjt/core/alerts/mirror';
import type { Notified } from '@tjt/core/alerts/notified';
import { findAlerts, type Findings } from '@tjt/core/alerts/triggers';
import type { Mirror } from '@tjt/core/model/alerts';
import { tripState, type TripState } from '@tjt/core/status/trip-state';
import type { TrainService } from '../service/train-service.ts';
import { createJourneyFinder, type JourneyFinder } from './find-journey.ts';
import type { SubscriptionRow } from './subscriptions.ts';
import { updateWaiting, type Waiting } from './waiting-alerts.ts';

/** What to store in a subscription's row. */
export interface RowUpdate extends Pick<SubscriptionRow, 'notified' | 'waiting'> {
  hasNewAlert: boolean;
}

/** Null means that nothing has changed. */
export type SubscriptionChecker = (row: SubscriptionRow) => RowUpdate | null;

/** Checks subscriptions at one instant. Without news, waiting alerts are renewed only when they are collected. */
export function subscriptionChecker(
  findJourney: JourneyFinder,
  now: number,
  isCollecting = false
): SubscriptionChecker {
  // Travellers on one leg who know the same share the work.
  const checked = new Map<string, { state: TripState; findings: Findings; isNews: boolean }>();

  return row => {
    const key = row.mirror + row.notified;
    if (!checked.has(key)) {
      const state = tripState(findJourney(JSON.parse(row.mirror) as Mirror), now);
      const before = JSON.parse(row.notified) as Notified;
      const findings = findAlerts(state, before);
      checked.set(key, { state, findings, isNews: findings.notified !== before });
    }
    const { state, findings, isNews } = checked.get(key)!;
    if (!isNews && !isCollecting) return null;

    const after = updateWaiting(JSON.parse(row.waiting) as Waiting, findings, state);
    const [notified, waiting] = [JSON.stringify(after.notified), JSON.stringify(after.waiting)];
    if (notified === row.notified && waiting === row.waiting) return null;
    return { notified, waiting, hasNewAlert: findings.alerts.length > 0 };
  };
}

/** For a phone that collects its alerts. A source that is down must not hold them back: then the clock alone decides. */
export function collectionChecker(service: TrainService, now: number): SubscriptionChecker {
  const findJourney = createJourneyFinder(service);
  const findOrDoWithout: JourneyFinder = mirror => {
    try {
      return findJourney(mirror);
    } catch {
      return mirroredJourney(mirror, null);
    }
  };
  return subscriptionChecker(findOrDoWithout, now, true);
}
