import type { Journey } from '../model/journey.ts';
import { timetabledStops } from '../status/stopovers.ts';
import { berlinDate } from '../time/berlin.ts';
import { arrivalOf, departureOf, findLeg } from './leg.ts';

/** The traveller takes the timetable's times. The next refresh follows the run. */
export function withTimetableTimes(journey: Journey): Journey {
  const { keepsOwnTimes, ...trip } = journey.trip;
  const leg = findLeg(journey.stopovers, trip);
  if (!leg) return journey;
  const plannedDeparture = departureOf(journey.stopovers[leg.from]);
  const plannedArrival = arrivalOf(journey.stopovers[leg.to]);
  const boardingDate = plannedDeparture === null ? trip.boardingDate : berlinDate(Date.parse(plannedDeparture));
  return {
    ...journey,
    trip: { ...trip, boardingDate, plannedDeparture, plannedArrival },
    match: journey.match === 'differs' ? 'pending' : journey.match,
  };
}

/** The traveller keeps their own. With another departure it is not the timetable's train, and is not followed. */
export function withOwnTimes(journey: Journey): Journey {
  const trip = { ...journey.trip, keepsOwnTimes: true };
  const leg = findLeg(journey.stopovers, trip);
  const departure = leg && departureOf(journey.stopovers[leg.from]);
  if (!departure || Date.parse(departure) === Date.parse(trip.plannedDeparture ?? departure))
    return { ...journey, trip };
  return {
    ...journey,
    trip: { ...trip, remoteTripId: null },
    match: 'differs',
    stopovers: timetabledStops(journey.stopovers),
    reading: null,
  };
}
