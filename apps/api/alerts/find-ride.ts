import type { Mirror } from '@tjt/core/model/alerts';
import type { Reading, Run } from '@tjt/core/model/run';
import { trainKey } from '@tjt/core/model/train';
import { findLeg, type Leg, matchRuns } from '@tjt/core/journey/leg';
import { LRUCache } from 'lru-cache';
import type { TrainService } from '../service/train-service.ts';

/** More than there are long-distance runs in two days. */
const REMEMBERED = 5000;

export type RideFinder = (mirror: Mirror) => { reading: Reading; leg: Leg } | null;

/** For one cycle: asks about each run once, however many travel on it. */
export function createRideFinder(service: TrainService): RideFinder {
  const readings = new LRUCache<string, { reading: Reading | null }>({
    max: REMEMBERED,
    memoMethod: runId => ({ reading: service.reading(runId) }),
  });
  const lookups = new LRUCache<string, Run[], Mirror>({
    max: REMEMBERED,
    memoMethod: (_key, _stale, { context }) => service.lookup(context, context.boardingDate),
  });

  function rideOn(runId: string | null, mirror: Mirror): ReturnType<RideFinder> {
    const reading = runId === null ? null : readings.memo(runId).reading;
    const leg = reading && findLeg(reading.stopovers, mirror);
    return reading && leg && { reading, leg };
  }

  function lookUp(mirror: Mirror): string | null {
    const runs = lookups.memo(`${trainKey(mirror)} ${mirror.boardingDate}`, { context: mirror });
    // Invented news must never reach a trip that is not labelled as a demo, nor real news one that is.
    const rides = matchRuns(runs, mirror).filter(({ run }) => mirror.remoteTripId === null || run.demo === mirror.demo);
    return rides.length === 1 ? rides[0].run.id : null;
  }

  return mirror => rideOn(mirror.remoteTripId, mirror) ?? rideOn(lookUp(mirror), mirror);
}
