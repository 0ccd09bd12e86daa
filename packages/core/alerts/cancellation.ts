import type { Stopover } from '../model/run.ts';
import { arrivalAt, departureAt } from '../status/call.ts';
import { describeDisruption } from '../status/disruption.ts';
import type { Leg } from '../journey/leg.ts';
import { hasLiveData, isRunCancelled } from '../status/stopovers.ts';
import type { Update } from './told.ts';

/** Stays the same when stops are added or retimed, and tells two calls at one station apart. */
function stopKey(stopovers: readonly Stopover[], index: number): string {
  const { eva } = stopovers[index];
  return `${eva}/${stopovers.slice(0, index).filter(stop => stop.eva === eva).length}`;
}

/** At the ends of the leg, only the side that the traveller needs counts. */
function isCancelledAt(stopovers: readonly Stopover[], { from, to }: Leg, index: number): boolean {
  const stop = stopovers[index];
  if (index === from) return departureAt(stop).cancelled;
  return index === to ? arrivalAt(stop).cancelled : stop.cancelled;
}

function names(stopovers: readonly Stopover[], indexes: number[]): string {
  return indexes.map(index => stopovers[index].name).join(', ');
}

/** Everything that is cancelled, since this alert may replace an earlier one that was never delivered. */
function describe(stopovers: readonly Stopover[], leg: Leg, cancelled: number[], restored: number[]): string {
  const describedEnd = cancelled.includes(leg.to) ? leg.to : leg.from;
  const isSkipped = (index: number): boolean =>
    index !== describedEnd && !isRunCancelled(stopovers) && stopovers.slice(index + 1).some(stop => !stop.cancelled);
  const skipped = cancelled.filter(isSkipped);
  return [
    describeDisruption(stopovers, leg),
    skipped.length > 0 && `Does not stop at ${names(stopovers, skipped)}`,
    restored.length > 0 && `Cancellation withdrawn for ${names(stopovers, restored)}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** `reached` is the position of the last stop that the train has got to; what lies before it is no news. */
export function cancellationUpdate(
  stopovers: readonly Stopover[],
  leg: Leg,
  reached: number,
  told: readonly string[] = []
): Update<'cancellation'> | null {
  const onLeg = stopovers.map((_, index) => index).slice(leg.from, leg.to + 1);
  const cancelled = onLeg.filter(index => isCancelledAt(stopovers, leg, index));
  const known = told.length === 0 ? [] : onLeg.filter(index => told.includes(stopKey(stopovers, index)));

  const added = cancelled.filter(index => index >= reached && !known.includes(index));
  // A source that has merely stopped speaking of a stop has withdrawn nothing.
  const restored = known.filter(
    index => index >= reached && !cancelled.includes(index) && hasLiveData([stopovers[index]])
  );
  if (added.length === 0 && restored.length === 0) return null;

  return {
    told: [...known.filter(index => !restored.includes(index)), ...added].map(index => stopKey(stopovers, index)),
    body: describe(stopovers, leg, cancelled, restored),
  };
}
