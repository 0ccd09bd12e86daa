import { type Reading, readingSchema, type Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { berlinInstant, berlinTime } from '@tjt/core/time/berlin';
import { scratchDir } from '../../testing/cli.ts';
import { type Files, SMALL_FEED, stopTimes, table, writeFolder } from '../../testing/feeds.ts';
import { readFeeds } from '../../timetable/gtfs/read-feed.ts';
import { importTimetable } from '../../timetable/import-timetable.ts';
import { openTimetable } from '../../timetable/open-timetable.ts';
import { decodeFeed } from '../feed/decode-feed.ts';
import { LiveState } from '../live-state.ts';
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

/** The live data's path from bytes to readings, without threads or a server. */
export async function liveBed(imports: (Files | string)[] = [PLATFORM_FEED], own?: Files | string) {
  const folderOf = (feed: Files | string) => (typeof feed === 'string' ? feed : writeFolder(feed));
  const dataDir = scratchDir();
  await importTimetable(imports.map(folderOf), dataDir, () => {});
  const timetable = openTimetable(dataDir)!;
  const numbered = indexTrips(timetable.feeds());
  const source = own ? indexTrips(await readFeeds(folderOf(own), () => {}, { keepUnnumbered: true })) : numbered;
  const state = new LiveState();
  const readRun = (run: Run) => readingSchema.parse(state.read(run, () => numbered));

  return {
    timetable,
    numbered,
    source,
    readRun,
    take: async (feed: Uint8Array, now = at('23:59')) =>
      state.take(await decodeFeed([feed], source.wanted), source, now),
    read: (train = ICE_71, date = DATE) =>
      readRun(timetable.runsOn(train, date).find(run => run.serviceDate === date)!),
  };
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
