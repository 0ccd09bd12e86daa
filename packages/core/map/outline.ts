import type { LatLon } from '../geo/distance.ts';
import type { TripPlan } from '../model/journey.ts';
import type { Waypoint } from '../position/route.ts';
import { stationByEva, stationByName } from '../stations/catalog.ts';
import type { Leg } from '../journey/leg.ts';
import { routeStops } from '../status/stopovers.ts';
import type { TripState } from '../status/trip-state.ts';

export interface OutlineStop extends Waypoint {
  name: string;
  cancelled: boolean;
  arrCancelled: boolean;
  depCancelled: boolean;
}

/** All of a journey's stops that decides how it is drawn. It holds no times, so a new delay leaves it equal. */
export interface Outline {
  stops: OutlineStop[];
  leg: Leg | null;
}

/** Null where neither the run nor the two stations are known. */
export function outlineOf({ journey, stops: expected, leg }: TripState): Outline | null {
  if (expected.length === 0) return straightOutline(journey.trip);
  const stopovers = expected.map(stop => stop.stopover);
  const joined = new Set(routeStops(stopovers));
  const stops = stopovers.map(stop => ({
    eva: stop.eva,
    name: stop.name,
    point: [stop.lat, stop.lon] satisfies LatLon,
    bypassed: !joined.has(stop),
    cancelled: stop.cancelled,
    arrCancelled: stop.cancelled || stop.arrCancelled,
    depCancelled: stop.cancelled || stop.depCancelled,
  }));
  return { stops, leg };
}

function straightOutline(plan: TripPlan): Outline | null {
  const origin = catalogStop(plan.originEva, plan.originName);
  const destination = catalogStop(plan.destEva, plan.destName);
  return origin && destination && { stops: [origin, destination], leg: { from: 0, to: 1 } };
}

function catalogStop(eva: string | null, name: string): OutlineStop | null {
  const station = (eva === null ? null : stationByEva(eva)) ?? stationByName(name);
  if (!station) return null;
  const served = { bypassed: false, cancelled: false, arrCancelled: false, depCancelled: false };
  return { eva: station.eva, name, point: [station.lat, station.lon], ...served };
}
