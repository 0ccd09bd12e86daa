import { distanceMetres } from '@tjt/core/geo/distance';
import { DAY_SECONDS } from '@tjt/core/timetable/schedule';
import type { FeedStopTime, FeedStop, Tally } from './feed.ts';
import type { StopTimeRow } from './read-trips.ts';

const UNKNOWN = NaN;

/** Some feeds write 00:10 for 24:10. A step back of more than half a day can only be that. */
function continuePastMidnight(stopTimes: FeedStopTime[]): void {
  let latest = 0;
  const continued = (time: number): number => {
    if (Number.isNaN(time)) return time;
    const daysBehind = latest - time > DAY_SECONDS / 2 ? Math.round((latest - time) / DAY_SECONDS) : 0;
    return (latest = time + daysBehind * DAY_SECONDS);
  };
  for (const stopTime of stopTimes) {
    stopTime.arr = continued(stopTime.arr);
    stopTime.dep = continued(stopTime.dep);
  }
}

/** GTFS leaves the times between two timed stops to its reader. They are shared out by distance, in whole minutes. */
function interpolate(stopTimes: FeedStopTime[], tally: Tally): void {
  const metres = [0];
  for (let i = 1; i < stopTimes.length; i++) {
    const [from, to] = [stopTimes[i - 1].station, stopTimes[i].station];
    metres.push(metres[i - 1] + distanceMetres(from.lat, from.lon, to.lat, to.lon));
  }
  let before = 0;
  stopTimes.forEach(({ arr }, after) => {
    if (Number.isNaN(arr)) return;
    const { dep } = stopTimes[before];
    for (let i = before + 1; i < after; i++) {
      const share = (metres[i] - metres[before]) / (metres[after] - metres[before]) || 0;
      stopTimes[i].arr = stopTimes[i].dep = dep + 60 * Math.floor((share * (arr - dep)) / 60);
      tally.count('stop times without times, estimated by distance');
    }
    before = after;
  });
}

function servedStopTimes(rows: StopTimeRow[], stops: Map<string, FeedStop>, tally: Tally): FeedStopTime[] {
  const stopTimes: FeedStopTime[] = [];
  for (const { stopId, sequence, arr, dep, canBoard, canAlight } of rows.sort((a, b) => a.sequence - b.sequence)) {
    const { station, platform, isBorderPoint } = stops.get(stopId)!;
    const previous = stopTimes.at(-1);
    if (isBorderPoint) {
      tally.count('stop times left out: border points');
    } else if (previous?.station.eva === station.eva) {
      // Listed twice in a row, as when a train is shunted to another platform.
      previous.dep = dep ?? arr ?? previous.dep;
      if (Number.isNaN(previous.arr)) previous.arr = previous.dep;
      previous.canBoard ||= canBoard;
      previous.canAlight ||= canAlight;
    } else {
      const [arrival, departure] = [arr ?? dep ?? UNKNOWN, dep ?? arr ?? UNKNOWN];
      stopTimes.push({ station, arr: arrival, dep: departure, platform, canBoard, canAlight, stopId, sequence });
    }
  }
  return stopTimes;
}

/** A trip's stops in running order, with all their times; or why it cannot be used. */
export function tripStopTimes(
  rows: StopTimeRow[],
  stops: Map<string, FeedStop>,
  tally: Tally
): FeedStopTime[] | string {
  const stopTimes = servedStopTimes(rows, stops, tally);
  // One stop and a border point are a section of a train whose rest is another trip.
  const [startsAtBorder, endsAtBorder] = [rows.at(0), rows.at(-1)].map(
    row => row && stops.get(row.stopId)!.isBorderPoint
  );
  if (stopTimes.length < (startsAtBorder || endsAtBorder ? 1 : 2)) return 'fewer than two stops';

  const [first, last] = [stopTimes[0], stopTimes[stopTimes.length - 1]];
  if (Number.isNaN(first.dep) || Number.isNaN(last.arr)) return 'no time at the first or last stop';
  // Beyond a border point the train goes on in another trip, so the stop next to it keeps both its times.
  if (!startsAtBorder) first.arr = first.dep;
  if (!endsAtBorder) last.dep = last.arr;

  continuePastMidnight(stopTimes);
  if (stopTimes.some(stopTime => Number.isNaN(stopTime.arr))) interpolate(stopTimes, tally);
  const runsBackwards = stopTimes.some(
    (stopTime, i) => stopTime.dep < stopTime.arr || (i > 0 && stopTime.arr < stopTimes[i - 1].dep)
  );
  return runsBackwards ? 'times run backwards' : stopTimes;
}
