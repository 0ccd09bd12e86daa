import type { Stopover } from '../model/run.ts';
import { arrivalAt, departureAt } from './call.ts';
import type { Leg } from '../journey/leg.ts';
import { isRunCancelled } from './stopovers.ts';

/** What keeps the traveller from boarding or from arriving, in their words; null if nothing does. */
export function describeDisruption(stopovers: readonly Stopover[], { from, to }: Leg): string | null {
  if (isRunCancelled(stopovers)) return 'Train cancelled';
  const served = stopovers.map(stop => !stop.cancelled);
  const first = served.indexOf(true);
  const last = served.lastIndexOf(true);

  if (arrivalAt(stopovers[to]).cancelled) {
    if (last < to) return `Ends at ${stopovers[last].name}`;
    return first >= to ? `Starts at ${stopovers[first].name}` : `Does not stop at ${stopovers[to].name}`;
  }
  if (departureAt(stopovers[from]).cancelled) {
    return first > from ? `Starts at ${stopovers[first].name}` : `Does not stop at ${stopovers[from].name}`;
  }
  return null;
}
