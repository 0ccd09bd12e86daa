import type { Leg } from '../journey/leg.ts';
import type { Stopover } from '../model/run.ts';
import { isRunCancelled } from './stopovers.ts';

/** Something cancelled on the traveller's leg. */
export type Disruption =
  { kind: 'runCancelled' } | { kind: 'startsAt' | 'endsAt'; station: string } | { kind: 'skips'; stations: string[] };

/** Positions in the run of the first and last stop that the traveller's train still serves. */
export interface Stretch {
  first: number;
  last: number;
}

const isServed = (stop: Stopover): boolean => !stop.cancelled;

/** Null for a cancelled run. Where a closed line cuts a run in two, it is the part that the origin lies in or before. */
export function servedStretch(stopovers: readonly Stopover[], { from }: Leg): Stretch | null {
  if (isRunCancelled(stopovers)) return null;
  const served = stopovers.flatMap((stop, index) => (isServed(stop) ? [index] : []));
  const isCutAfter = (index: number, position: number): boolean =>
    index >= from && stopovers[index].depCancelled && stopovers[served[position + 1]]?.arrCancelled === true;
  return { first: served[0], last: served.find(isCutAfter) ?? served[served.length - 1] };
}

/** Positions of the stops on the leg that the traveller loses. At its ends, only the side that they need counts. */
export function lostStops(stopovers: readonly Stopover[], leg: Leg): number[] {
  const stretch = servedStretch(stopovers, leg);
  const isLost = (stop: Stopover, index: number): boolean => {
    if (!stretch || stop.cancelled || index > stretch.last) return true;
    if (index === leg.from) return stop.depCancelled || index === stretch.last;
    return index === leg.to && (stop.arrCancelled || index === stretch.first);
  };
  return stopovers.flatMap((stop, index) =>
    index >= leg.from && index <= leg.to && isLost(stop, index) ? [index] : []
  );
}

/** The gravest first. A stop on the way no longer counts once the train has `reached` one after it. */
export function disruptionsOf(stopovers: readonly Stopover[], leg: Leg, reached: number): Disruption[] {
  const stretch = servedStretch(stopovers, leg);
  if (!stretch) return [{ kind: 'runCancelled' }];

  const { first, last } = stretch;
  const disruptions: Disruption[] = [];
  if (first > leg.from) disruptions.push({ kind: 'startsAt', station: stopovers[first].name });
  if (last < leg.to) disruptions.push({ kind: 'endsAt', station: stopovers[last].name });

  const isNamedAbove = (index: number): boolean =>
    (first > leg.from && index <= first) || (last < leg.to && index >= last);
  const stations = lostStops(stopovers, leg)
    .filter(index => !isNamedAbove(index) && (index > reached || index === leg.from || index === leg.to))
    .map(index => stopovers[index].name);
  if (stations.length > 0) disruptions.push({ kind: 'skips', stations });
  return disruptions;
}
