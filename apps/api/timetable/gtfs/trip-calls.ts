import { distanceMetres } from '@tjt/core/geo/distance';
import type { FeedCall, FeedStop, Tally } from './feed.ts';
import type { StopTime } from './read-trips.ts';

const DAY_SECONDS = 86_400;
const UNKNOWN = NaN;

/** Some feeds write 00:10 for 24:10. A step back of more than half a day can only be that. */
function continuePastMidnight(calls: FeedCall[]): void {
  let latest = 0;
  const continued = (time: number): number => {
    if (Number.isNaN(time)) return time;
    const daysBehind = latest - time > DAY_SECONDS / 2 ? Math.round((latest - time) / DAY_SECONDS) : 0;
    return (latest = time + daysBehind * DAY_SECONDS);
  };
  for (const call of calls) {
    call.arr = continued(call.arr);
    call.dep = continued(call.dep);
  }
}

/** GTFS leaves the times between two timed stops to its reader. They are shared out by distance, in whole minutes. */
function interpolate(calls: FeedCall[], tally: Tally): void {
  const metres = [0];
  for (let i = 1; i < calls.length; i++) {
    const [from, to] = [calls[i - 1].station, calls[i].station];
    metres.push(metres[i - 1] + distanceMetres(from.lat, from.lon, to.lat, to.lon));
  }
  let before = 0;
  calls.forEach(({ arr }, after) => {
    if (Number.isNaN(arr)) return;
    const { dep } = calls[before];
    for (let i = before + 1; i < after; i++) {
      const share = (metres[i] - metres[before]) / (metres[after] - metres[before]) || 0;
      calls[i].arr = calls[i].dep = dep + 60 * Math.floor((share * (arr - dep)) / 60);
      tally.count('calls without times, estimated by distance');
    }
    before = after;
  });
}

function servedCalls(stopTimes: StopTime[], stops: Map<string, FeedStop>, tally: Tally): FeedCall[] {
  const calls: FeedCall[] = [];
  for (const { stopId, sequence, arr, dep } of stopTimes.sort((a, b) => a.sequence - b.sequence)) {
    const { station, platform, isBorderPoint } = stops.get(stopId)!;
    const previous = calls.at(-1);
    if (isBorderPoint) {
      tally.count('calls left out: border points');
    } else if (previous?.station.eva === station.eva) {
      // Listed twice in a row, as when a train is shunted to another platform.
      previous.dep = dep ?? arr ?? previous.dep;
      if (Number.isNaN(previous.arr)) previous.arr = previous.dep;
    } else {
      calls.push({ station, platform, stopId, sequence, arr: arr ?? dep ?? UNKNOWN, dep: dep ?? arr ?? UNKNOWN });
    }
  }
  return calls;
}

/** A trip's calls in running order, with all their times; or why it cannot be used. */
export function tripCalls(stopTimes: StopTime[], stops: Map<string, FeedStop>, tally: Tally): FeedCall[] | string {
  const calls = servedCalls(stopTimes, stops, tally);
  if (calls.length < 2) return 'fewer than two stops';

  const [first, last] = [calls[0], calls[calls.length - 1]];
  if (Number.isNaN(first.dep) || Number.isNaN(last.arr)) return 'no time at the first or last stop';
  first.arr = first.dep;
  last.dep = last.arr;

  continuePastMidnight(calls);
  if (calls.some(call => Number.isNaN(call.arr))) interpolate(calls, tally);
  const runsBackwards = calls.some((call, i) => call.dep < call.arr || (i > 0 && call.arr < calls[i - 1].dep));
  return runsBackwards ? 'times run backwards' : calls;
}
