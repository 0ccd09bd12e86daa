import type { ServerInfo } from '@tjt/core/model/api';
import type { Reading, Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { STATIONS_CREDIT } from '@tjt/core/stations/catalog';
import type { Language } from '@tjt/core/text/translate';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import type { Boards } from '../boards/start-boards.ts';
import { DEMO_LIVE_SOURCE } from '../demo/stand-in.ts';
import { type LiveSource, NO_LIVE_SOURCE } from '../realtime/live-source.ts';
import { NO_TIMETABLE } from '../sources/served-timetable.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { Track } from '../track/track.ts';
import { createShapeCache, type PackedShape } from './shape-cache.ts';

/** Answered with 503, so that a phone keeps what it knows. "Not found" would say that there is no such train. */
class NotKnownYetError extends Error {
  readonly statusCode = 503;
  override readonly message = 'A live source has yet to be read';
}

/**
 * What the server knows of trains right now. Null is "no such run". A look-up or a reading counts as following the
 * train, so that its stations' boards are read first.
 */
export interface TrainService {
  info(): ServerInfo;
  /**
   * Every run that calls somewhere on that Berlin date, with its current live data. Throws NotKnownYetError where
   * only the boards could list the train, and they are still being read.
   */
  lookup(train: Train, date: string, language?: Language): Run[];
  /** Throws NotKnownYetError while a live source has never answered. */
  reading(runId: string, language?: Language): Reading | null;
  /** A run's reading that does not count as following it. Null while no live source has answered. */
  peek(run: Run): Reading | null;
  /** Follows the stops that the current reading serves. */
  shape(runId: string): PackedShape | null;
}

export interface TrainSources {
  clock: Clock;
  timetable: { readonly current: Timetable };
  track: { readonly current: Track };
  /** For the imported timetable. The stand-in has its own, so the two never mix. */
  live?: LiveSource;
  /** They win over `live`, and add the runs that the timetable lacks. Never give them with the stand-in. */
  boards?: Boards;
}

export function createTrainService({ clock, timetable, track, live, boards }: TrainSources): TrainService {
  const packedShape = createShapeCache();
  const liveSource = (): LiveSource => (timetable.current.demo ? DEMO_LIVE_SOURCE : (live ?? NO_LIVE_SOURCE));
  const runById = (id: string): Run | null => timetable.current.runById(id) ?? boards?.runById(id) ?? null;

  function read(run: Run, language: Language = 'en'): Reading | null {
    if (!boards) return liveSource().read(run, clock(), language);
    const feed = live && timetable.current.runById(run.id) ? live.read(run, clock(), language) : null;
    return boards.read(run, feed, language);
  }

  const withLiveData = (run: Run, language?: Language): Run => ({
    ...run,
    stopovers: read(run, language)?.stopovers ?? run.stopovers,
  });

  return {
    reading(runId, language) {
      const run = runById(runId);
      if (!run) return null;
      boards?.follow(run);
      const reading = read(run, language);
      if (!reading) throw new NotKnownYetError();
      return reading;
    },
    peek: run => read(run),
    info: () => ({
      status: 'ok',
      now: toIso(clock()),
      demo: timetable.current.demo,
      hasLiveSource: boards !== undefined || liveSource() !== NO_LIVE_SOURCE,
      notices: [
        ...timetable.current.notices,
        ...(boards?.notices ?? []),
        ...liveSource().notices,
        ...track.current.notices,
        { subject: 'Stations', credit: STATIONS_CREDIT },
      ],
    }),
    lookup(train, date, language) {
      const planned = timetable.current.runsOn(train, date);
      const runs = [...planned, ...(boards?.runsOn(train, date, planned) ?? [])];
      const restsOnBoards = timetable.current === NO_TIMETABLE || train.trainType === 'FLX';
      if (runs.length === 0 && restsOnBoards && boards?.isCatchingUp(date)) throw new NotKnownYetError();
      for (const run of runs) boards?.follow(run);
      return runs.map(run => withLiveData(run, language));
    },
    shape(runId) {
      const run = runById(runId);
      return run && packedShape(track.current, withLiveData(run));
    },
  };
}
