import type { Reading, Run, Stopover } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { stopDelay } from '@tjt/core/status/delay';
import { hasLiveData } from '@tjt/core/status/stopovers';
import { expectedTimeline } from '@tjt/core/status/timeline';
import { settleEnds } from '../realtime/live-stopovers.ts';
import { applyRecords, hasBoardChanges } from './apply-records.ts';
import { boardRunId, plannedInstantOf, sharesStop, labelsOf } from './board-run.ts';
import type { BoardRun, BoardStore } from './board-store.ts';
import { hourOf } from './board-time.ts';
import { cancelDroppedStops } from './dropped-stops.ts';
import { estimateTimes } from './estimate-times.ts';
import { type PlacedStop, placeRecords } from './place-records.ts';
import { expectedTimeOf, isCancelledStop, plannedTimeOf } from './records.ts';
import { currentRemarks, type Remark } from './remarks.ts';
import { createTimeReader } from './time-reader.ts';

export interface ViewedStop extends PlacedStop {
  /** When the train is due to leave, if need be by a rough estimate. */
  dueAt: number;
  /** The boards' remarks that first apply here. */
  remarks: Remark[];
}

/** A run at one instant, with the boards laid over its timetable and its feed. It is not yet in any language. */
export interface BoardView extends Pick<Reading, 'coupledWith' | 'replacement'> {
  stops: ViewedStop[];
  /** When the data for the train's next stop was read; null if no source has said how this train is running. */
  readAt: number | null;
  /** The remarks that apply there. */
  remarks: Remark[];
}

/** The boards' runs that are this run, or sections of it. Their type may differ, as EC and ECE often do. */
function matchingRuns(run: Run, store: BoardStore): BoardRun[] {
  const matches = store.runsNumbered(run.trainNumber).filter(each => sharesStop(each, run.stopovers));
  return matches.sort((a, b) => a.start - b.start);
}

function dueTimes(stops: PlacedStop[], fallback: number): number[] {
  const stopovers = stops.map(({ stop }) => stop);
  const times = stops.map(({ stop, current }) => plannedInstantOf(stop) ?? (current && expectedTimeOf(current)));
  for (const { index, dep } of expectedTimeline(stopovers)) times[index] = dep;
  if (!times.some(time => time !== undefined)) times[0] = fallback;
  return estimateTimes(stopovers, times);
}

/** The position of the stop that the train stands at or reaches next; after the run, that of its last. */
export function nextPosition(stops: ViewedStop[], now: number): number {
  const served = stops.filter(({ stop }) => !stop.cancelled);
  const candidates = served.length > 0 ? served : stops;
  return stops.indexOf(candidates.find(({ dueAt }) => dueAt >= now) ?? candidates[candidates.length - 1]);
}

function isRunning(run: BoardRun): boolean {
  return ![...run.stops.values()].every(isCancelledStop);
}

function replacementOf(run: Run, stopovers: Stopover[], store: BoardStore): Reading['replacement'] {
  if (!stopovers.some(stop => stop.cancelled || stop.arrCancelled || stop.depCancelled)) return null;
  const other = store.runsReplacing(run.trainNumber).find(each => isRunning(each) && sharesStop(each, stopovers));
  if (!other) return null;
  const [train] = labelsOf(other);
  return { ...train, runId: boardRunId(other, train) };
}

function coupledTrains(run: Run, runs: BoardRun[], store: BoardStore): Train[] {
  const others = new Set(runs.flatMap(each => store.runsCoupledTo(each)));
  const trains = [...others].filter(isRunning).map(other => labelsOf(other)[0]);
  return trains.filter(train => train.trainNumber !== run.trainNumber);
}

/** When the last of the plans that list these stops was read. */
function plansReadAt(stops: PlacedStop[], store: BoardStore): number | null {
  const times = stops.flatMap(({ current }) => {
    const planned = current && plannedTimeOf(current);
    return planned === undefined ? [] : (store.planRead(current!.board, hourOf(planned))?.readAt ?? []);
  });
  return times.length > 0 ? Math.max(...times) : null;
}

export function viewRun(run: Run, feed: Reading | null, store: BoardStore, now: number): BoardView {
  const runs = matchingRuns(run, store);
  const feedAt = feed?.isReported ? Date.parse(feed.fetchedAt) : null;
  const all = placeRecords(feed?.stopovers ?? run.stopovers, runs);
  const decided = new Set(all.filter(placed => hasBoardChanges(placed, feedAt)));
  const fromFeed = new Set(all.filter(placed => !decided.has(placed) && (placed.stop.arr ?? placed.stop.dep)));
  const timeOf = createTimeReader();
  for (const placed of all) applyRecords(placed, decided.has(placed), timeOf);

  const kept = cancelDroppedStops(all, decided, store);
  const stopovers = kept.map(({ stop }) => stop);
  stopovers[0].plannedArr = stopovers[stopovers.length - 1].plannedDep = null;
  settleEnds(stopovers);
  stopovers.forEach((stop, seq) => Object.assign(stop, { seq, delayMin: stopDelay(stop) }));

  const times = dueTimes(kept, runs[0]?.start ?? now);
  const stops = kept.map((placed, position): ViewedStop => ({ ...placed, dueAt: times[position], remarks: [] }));
  const next = nextPosition(stops, now);

  // Where the next stop has no board, as abroad, the nearest that has one speaks for the train.
  const positions = kept.flatMap((placed, position) => (decided.has(placed) ? position : []));
  const speaker = positions.find(position => position >= next) ?? positions.at(-1);
  const remarksAt = (position: number): Remark[] => currentRemarks(stops[position].current!.messages);
  const placedRemarks = new Set<Remark>();
  for (const position of positions.filter(each => each >= speaker!)) {
    stops[position].remarks = remarksAt(position).filter(remark => !placedRemarks.has(remark));
    for (const remark of stops[position].remarks) placedRemarks.add(remark);
  }

  const boardsAt = speaker === undefined ? null : stops[speaker].current!.readAt;
  const changesAt = fromFeed.has(kept[next]) ? feedAt : (boardsAt ?? feedAt);
  return {
    stops,
    // A plan that moves or drops a stop of the timetable is news too.
    readAt: changesAt ?? (hasLiveData(stopovers) ? plansReadAt(kept, store) : null),
    remarks: speaker === undefined ? [] : stops[speaker].remarks,
    coupledWith: coupledTrains(run, runs, store),
    replacement: replacementOf(run, stopovers, store),
  };
}
