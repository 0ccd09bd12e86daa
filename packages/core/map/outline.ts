import type { LatLon } from '../geo/distance.ts';
import type { TripPlan } from '../model/journey.ts';
import type { Waypoint } from '../position/route.ts';
import { stationByEva, stationByName } from '../stations/catalog.ts';
import type { Leg } from '../journey/leg.ts';
import { remember } from '../status/remember.ts';
import { routeStops } from '../status/stopovers.ts';
import type { ExpectedStop } from '../status/timeline.ts';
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
export function outlineOf({ journey, stops, leg }: TripState): Outline | null {
  return stops.length === 0 ? straightOutline(journey.trip) : { stops: outlineStopsOf(stops), leg };
}

const outlineStopsOf = remember((stops: ExpectedStop[]): OutlineStop[] => {
  const stopovers = stops.map(stop => stop.stopover);
  const joined = new Set(routeStops(stopovers));
  return stopovers.map(stop => ({
    eva: stop.eva,
    name: stop.name,
    point: [stop.lat, stop.lon] satisfies LatLon,
    bypassed: !joined.has(stop),
    cancelled: stop.cancelled,
    arrCancelled: stop.cancelled || stop.arrCancelled,
    depCancelled: stop.cancelled || stop.depCancelled,
  }));
});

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
