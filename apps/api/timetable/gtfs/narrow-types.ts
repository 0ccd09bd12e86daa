import type { TrainType } from '@tjt/core/model/train';
import type { ScheduledCall } from '@tjt/core/timetable/schedule';
import type { TrainIdentity } from './feed.ts';

const HOUR_SECONDS = 3600;
const GERMAN_EVA_PREFIX = '80';
/** A feed may end a train at the border. Its number still tells, since international trains have the low ones. */
const LAST_INTERNATIONAL_NUMBER = 499;

function runsAtNight(calls: readonly ScheduledCall[]): boolean {
  const [start, end] = [calls[0].dep / HOUR_SECONDS, calls[calls.length - 1].arr / HOUR_SECONDS];
  return [0, 24, 48].some(midnight => start < midnight + 4 && end > midnight + 2);
}

/** Of the types that a train's class allows, those that its course allows too. A stated type is never doubted. */
export function narrowTypes({ types, number }: TrainIdentity, calls: readonly ScheduledCall[]): readonly TrainType[] {
  if (types.length === 1) return types;
  const isInternational =
    Number(number) <= LAST_INTERNATIONAL_NUMBER || calls.some(call => !call.station.eva.startsWith(GERMAN_EVA_PREFIX));
  return types.filter(type => {
    if (type === 'NJ') return runsAtNight(calls);
    return type === 'ICE' || type === 'IC' || isInternational;
  });
}
