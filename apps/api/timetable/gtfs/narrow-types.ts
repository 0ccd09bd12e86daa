import type { TrainType } from '@tjt/core/model/train';
import type { StopTime } from '@tjt/core/timetable/schedule';
import type { TrainIdentity } from './feed.ts';

const HOUR_SECONDS = 3600;
const GERMAN_EVA_PREFIX = '80';
/** A feed may end a train at the border. Its number still tells, since international trains have the low ones. */
const LAST_INTERNATIONAL_NUMBER = 499;

function runsAtNight(stopTimes: readonly StopTime[]): boolean {
  const [start, end] = [stopTimes[0].dep / HOUR_SECONDS, stopTimes[stopTimes.length - 1].arr / HOUR_SECONDS];
  return [0, 24, 48].some(midnight => start < midnight + 4 && end > midnight + 2);
}

/** Of the types that a train's class allows, those that its course allows too. A stated type always counts. */
export function narrowTypes({ types, number }: TrainIdentity, stopTimes: readonly StopTime[]): readonly TrainType[] {
  if (types.length === 1) return types;
  const isInternational =
    Number(number) <= LAST_INTERNATIONAL_NUMBER ||
    stopTimes.some(stopTime => !stopTime.station.eva.startsWith(GERMAN_EVA_PREFIX));
  return types.filter(type => {
    if (type === 'NJ') return runsAtNight(stopTimes);
    return type === 'ICE' || type === 'IC' || isInternational;
  });
}
