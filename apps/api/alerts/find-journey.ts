import { mirroredJourney } from '@tjt/core/alerts/mirror';
import { findLeg, leavesAsPlanned, matchRuns } from '@tjt/core/journey/leg';
import type { Mirror } from '@tjt/core/model/alerts';
import type { Journey } from '@tjt/core/model/journey';
import type { Reading, Run } from '@tjt/core/model/run';
import { trainKey } from '@tjt/core/model/train';
import { LRUCache } from 'lru-cache';
import type { TrainService } from '../service/train-service.ts';

/** More than there are long-distance runs in three days. */
const REMEMBERED = 5000;

/** A mirrored trip with its run's latest reading, or with none if the run is not found. */
export type JourneyFinder = (mirror: Mirror) => Journey;

/** For one cycle: asks about each run once, however many travel on it. */
export function createJourneyFinder(service: TrainService): JourneyFinder {
  const readings = new LRUCache<string, { reading: Reading | null }>({
    max: REMEMBERED,
    memoMethod: runId => ({ reading: service.reading(runId) }),
  });
  const lookups = new LRUCache<string, Run[], Mirror>({
    max: REMEMBERED,
    memoMethod: (_key, _stale, { context }) => service.lookup(context, context.boardingDate),
  });

  function journeyOn(runId: string | null, mirror: Mirror): Journey | null {
    const reading = runId === null ? null : readings.memo(runId).reading;
    if (!reading || !findLeg(reading.stopovers, mirror)) return null;
    return mirroredJourney({ ...mirror, remoteTripId: runId }, reading);
  }

  function lookUp(mirror: Mirror): string | null {
    const runs = lookups.memo(`${trainKey(mirror)} ${mirror.boardingDate}`, { context: mirror });
    const rides = matchRuns(runs, mirror).filter(ride =>
      // As on the phone, a train at another time is not followed unasked, and demo and real trains never swap.
      mirror.remoteTripId === null ? leavesAsPlanned(ride, mirror) : ride.run.demo === mirror.demo
    );
    return rides.length === 1 ? rides[0].run.id : null;
  }

  return mirror =>
    journeyOn(mirror.remoteTripId, mirror) ?? journeyOn(lookUp(mirror), mirror) ?? mirroredJourney(mirror, null);
}
