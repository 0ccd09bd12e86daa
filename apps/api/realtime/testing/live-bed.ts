import assert from 'node:assert/strict';
import { type Reading, readingSchema, type Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import type { Language } from '@tjt/core/text/translate';
import { berlinInstant, berlinTime } from '@tjt/core/time/berlin';
import { runAtOnce } from '../../db/steps.ts';
import { scratchDir } from '../../testing/cli.ts';
import { type Files, SMALL_FEED, stopTimes, table, writeFolder } from '../../testing/feeds.ts';
import { readFeeds } from '../../timetable/gtfs/read-feed.ts';
import { importTimetable } from '../../timetable/import-timetable.ts';
import { openTimetable } from '../../timetable/open-timetable.ts';
import { decodeFeed } from '../feed/decode-feed.ts';
import { LiveState, type SavedState } from '../live-state.ts';
import { loadState, saveState } from '../state-file.ts';
import { indexTrips } from '../trip-index.ts';

export const DATE = '2030-03-14';
export const ICE_71: Train = { trainType: 'ICE', trainNumber: '71' };
export const at = (time: string, date = DATE) => berlinInstant(date, time);

/** Invented: ICE 71 runs daily from Frankfurt 10:00 by Mannheim, Karlsruhe and a border point to Offenburg 11:35. */
export const PLATFORM_FEED: Files = {
  ...SMALL_FEED,
  'stops.txt': table(
    'stop_id,stop_name,stop_lat,stop_lon,parent_station,platform_code',
    'F,Frankfurt(Main)Hbf,50.1071,8.6637,,',
    'M,Mannheim Hbf,49.4793,8.4689,,',
    'M4,Mannheim Hbf,49.4793,8.4689,M,4',
    'M5,Mannheim Hbf,49.4793,8.4689,M,5',
    'M?,Mannheim Hbf,49.4793,8.4689,M,',
    'K,Karlsruhe Hbf,48.9935,8.4018,,',
    'G,Kehl(Gr),48.5757,7.8015,,',
    'O,Offenburg,48.4765,7.9467,,',
    'S,Stuttgart Hbf,48.7841,9.1816,,'
  ),
  'stop_times.txt': stopTimes(
    't,10:00,,F,10',
    't,10:38,10:41,M4,20',
    't,11:05,11:07,K,30',
    't,11:20,,G,40',
    't,11:35,,O,50'
  ),
};

const folderOf = (feed: Files | string) => (typeof feed === 'string' ? feed : writeFolder(feed));

/** The live data's path from bytes to readings, without threads or a server. */
export async function liveBed(imports: (Files | string)[] = [PLATFORM_FEED], own?: Files | string) {
  const dataDir = scratchDir();
  let state = new LiveState();
  let saved: SavedState | null = null;

  async function timetables(feeds: (Files | string)[], ownFeed?: Files | string) {
    const folder = scratchDir();
    await importTimetable(feeds.map(folderOf), folder, () => {});
    const timetable = openTimetable(folder)!;
    const numbered = indexTrips(timetable.feeds());
    if (!ownFeed) return { timetable, numbered, source: numbered };
    const source = indexTrips(await readFeeds(folderOf(ownFeed), () => {}, { keepUnnumbered: true }));
    return { timetable, numbered, source };
  }

  const bed = {
    ...(await timetables(imports, own)),
    async swap(feeds: Files[], ownFeed?: Files) {
      Object.assign(bed, await timetables(feeds, ownFeed));
    },
    async take(feed: Uint8Array, now = at('23:59')) {
      saved = runAtOnce(state.take(await decodeFeed([feed], bed.source.wanted), bed.source, now)) ?? saved;
    },
    async restart(now: number) {
      await saveState(dataDir, saved!);
      state = new LiveState(loadState(dataDir, assert.fail), now);
    },
    run: (train = ICE_71, date = DATE): Run => bed.timetable.runsOn(train, date).find(run => run.serviceDate === date)!,
    tryToRead: (run: Run, language: Language = 'en'): Reading | null => state.read(run, () => bed.numbered, language),
    readRun: (run: Run): Reading => readingSchema.parse(bed.tryToRead(run)),
    read: (train = ICE_71, date = DATE): Reading => bed.readRun(bed.run(train, date)),
  };
  return bed;
}

/** "10:43/10:46" for each stop: "?" is unknown, "x" cancelled, and nothing is where nothing was planned. */
export function times({ stopovers }: Pick<Reading, 'stopovers'>) {
  const side = (planned: string | null, live: string | null, cancelled: boolean) =>
    cancelled ? 'x' : live ? berlinTime(Date.parse(live)) : planned ? '?' : '';
  return stopovers
    .map(
      stop =>
        `${side(stop.plannedArr, stop.arr, stop.arrCancelled)}/${side(stop.plannedDep, stop.dep, stop.depCancelled)}`
    )
    .join(' ');
}
