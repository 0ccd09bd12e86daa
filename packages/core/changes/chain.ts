import type { Journey } from '../model/journey.ts';
import { tripState, type TripState } from '../status/trip-state.ts';
import { changeAfter } from './change.ts';

/** A trip and those that changes link it to, in the order of travel. Each but the last has a `changeAfter`. */
export function chainOf(state: TripState, saved: readonly Journey[]): TripState[] {
  const { now } = state;
  const chain = [state];
  const isNew = ({ trip }: Journey): boolean => chain.every(link => link.journey.trip.id !== trip.id);

  for (let change = state.changeAfter; change && isNew(change.onward); change = chain[chain.length - 1].changeAfter) {
    chain.push(tripState(change.onward, now, saved));
  }
  for (let change = state.changeBefore; change && isNew(change.incoming); change = chain[0].changeBefore) {
    // A second candidate for the onward train is not part of the chain while the first stands.
    if (changeAfter(change.incoming, saved, now)?.onward.trip.id !== change.onward.trip.id) break;
    chain.unshift(tripState(change.incoming, now, saved));
  }
  return chain;
}
