import { demoRunsUnderWay } from '@tjt/core/demo/under-way';
import type { ServerInfo } from '@tjt/core/model/api';
import type { Reading, Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { STATIONS_CREDIT } from '@tjt/core/stations/catalog';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import { DEMO_LIVE_SOURCE } from '../demo/stand-in.ts';
import { type LiveSource, NO_LIVE_SOURCE } from '../realtime/live-source.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { Track } from '../track/track.ts';
import { createShapeCache, type PackedShape } from './shape-cache.ts';

/** Answered with 503, so that a phone keeps the delays that it has and takes nothing for fresh. */
class NoReadingError extends Error {
  readonly statusCode = 503;
}

/** What the server knows of trains right now. Null is "no such run". */
export interface TrainService {
  info(): ServerInfo;
  /** Every run that calls somewhere on that Berlin date, with its current live data. */
  lookup(train: Train, date: string): Run[];
  /** Throws NoReadingError while a live source has never answered. */
  reading(runId: string): Reading | null;
  /** Follows the stops that the current reading serves. */
  shape(runId: string): PackedShape | null;
  /** Null once a timetable is imported. */
  demoRuns(): Run[] | null;
}

export interface TrainSources {
  clock: Clock;
  timetable: { readonly current: Timetable };
  track: { readonly current: Track };
  /** For the imported timetable. The stand-in has its own, so the two never mix. */
  live?: LiveSource;
}

export function createTrainService({ clock, timetable, track, live = NO_LIVE_SOURCE }: TrainSources): TrainService {
  const packedShape = createShapeCache();
  const liveSource = (): LiveSource => (timetable.current.demo ? DEMO_LIVE_SOURCE : live);

  const withLiveData = (run: Run): Run => ({
    ...run,
    stopovers: liveSource().read(run, clock())?.stopovers ?? run.stopovers,
  });

  return {
    reading(runId) {
      const run = timetable.current.runById(runId);
      const reading = run && liveSource().read(run, clock());
      if (run && !reading) throw new NoReadingError('The live source has not answered yet');
      return reading;
    },
    info: () => ({
      status: 'ok',
      now: toIso(clock()),
      demo: timetable.current.demo,
      hasLiveSource: liveSource() !== NO_LIVE_SOURCE,
      notices: [
        ...timetable.current.notices,
        ...liveSource().notices,
        ...track.current.notices,
        { subject: 'Stations', credit: STATIONS_CREDIT },
      ],
    }),
    lookup: (train, date) => timetable.current.runsOn(train, date).map(withLiveData),
    shape(runId) {
      const run = timetable.current.runById(runId);
      return run && packedShape(track.current, withLiveData(run));
    },
    demoRuns: () => (timetable.current.demo ? demoRunsUnderWay(clock()) : null),
  };
}
