import { setImmediate } from 'node:timers/promises';
import { type Train, trainKey } from '@tjt/core/model/train';
import type { Timetable } from '../timetable/timetable.ts';
import type { TrainService } from './train-service.ts';

const LONGEST_WARM_UP_MS = 5000;

export function trainsOf(timetable: Timetable): Train[] {
  const trips = timetable.feeds().flatMap(feed => feed.trips);
  const trains = trips.map(({ types, number }) => ({ trainType: types[0], trainNumber: number! }));
  return [...new Map(trains.map(train => [trainKey(train), train])).values()];
}

/** Routes a day's runs. A route takes milliseconds, so finding them all under load would hold up every request. */
export async function warmUp(
  service: TrainService,
  timetable: { readonly current: Timetable },
  date: string
): Promise<void> {
  const deadline = performance.now() + LONGEST_WARM_UP_MS;
  for (const train of trainsOf(timetable.current)) {
    if (performance.now() > deadline) return;
    for (const { id } of timetable.current.runsOn(train, date)) service.shape(id);
    // Lets the shapes be compressed meanwhile.
    await setImmediate();
  }
}
