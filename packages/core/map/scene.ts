import type { LatLon } from '../geo/distance.ts';
import type { Segment } from '../model/run.ts';
import { slicePath, type MeasuredPath } from '../position/path.ts';
import { buildRoute, type Route, type RouteStation } from '../position/route.ts';
import { shortStationName } from '../stations/names.ts';
import type { Outline } from './outline.ts';
import { rankPlaces, type LineRole, type Place, type PlaceRole } from './place.ts';

export interface SceneLine {
  /** Changes with the points, since Android can draw a line again with the first that it had. */
  key: string;
  role: LineRole;
  cancelled: boolean;
  points: LatLon[];
}

/** What a journey looks like on any platform's map, at any zoom. */
export interface Scene {
  route: Route;
  lines: SceneLine[];
  /** What names keep clear of. */
  paths: MeasuredPath[];
  /** One for each station, the most important first. */
  stops: Place[];
  /** The stations that the train passes without stopping, the most important first. */
  passes: Place[];
  /** What the camera fits. */
  focus: LatLon[];
  /** The first and the last stop that the traveller uses. */
  ends: [origin: Place, destination: Place];
}

export function buildScene(outline: Outline, segments: readonly Segment[]): Scene {
  const route = buildRoute(outline.stops, segments);
  const { from, to } = outline.leg ?? { from: 0, to: outline.stops.length - 1 };
  const line = slicePath(route.path, route.stops[from].distance, route.stops[to].distance);
  const stops = stopsOf(outline, route);
  return {
    route,
    lines: linesOf(outline, route),
    paths: [route.path],
    stops: rankPlaces(stops),
    passes: rankPlaces(passesOf(outline, route)),
    focus: [route.stops[from].point, ...line, route.stops[to].point],
    ends: [stops[from], stops[to]],
  };
}

/** As few lines as possible, since every joint shows on a map that cannot round them. */
function linesOf({ stops, leg }: Outline, route: Route): SceneLine[] {
  const stretches: { from: number; to: number; onLeg: boolean; cancelled: boolean }[] = [];
  for (let i = 0; i + 1 < stops.length; i++) {
    const onLeg = leg !== null && i >= leg.from && i < leg.to;
    const cancelled = (stops[i].depCancelled && !stops[i].bypassed) || isUnreached(stops[i + 1]);
    const last = stretches.at(-1);
    if (last?.onLeg === onLeg && last.cancelled === cancelled) last.to = i + 1;
    else stretches.push({ from: i, to: i + 1, onLeg, cancelled });
  }
  return stretches.map(({ from, to, onLeg, cancelled }) => {
    const points = slicePath(route.path, route.stops[from].distance, route.stops[to].distance);
    return { key: `${from}-${to} ${checksumOf(points)}`, role: onLeg ? 'leg' : 'rest', cancelled, points };
  });
}

function checksumOf(points: readonly LatLon[]): number {
  return points.reduce((sum, [lat, lon], i) => sum + (i + 1) * (lat + Math.PI * lon), 0);
}

function isUnreached(stop: Outline['stops'][number]): boolean {
  return stop.arrCancelled && !stop.bypassed;
}

function roleOf(index: number, { stops, leg }: Outline): PlaceRole {
  if (index === leg?.from || index === leg?.to) return 'legEnd';
  if (leg && index > leg.from && index < leg.to) return 'onLeg';
  return index === 0 || index === stops.length - 1 ? 'runEnd' : 'offLeg';
}

function placeOf({ eva, name, point }: RouteStation, role: PlaceRole, isOnLeg: boolean, cancelled = false): Place {
  return { id: eva, name, shortName: shortStationName(name), point, role, line: isOnLeg ? 'leg' : 'rest', cancelled };
}

function stopsOf(outline: Outline, route: Route): Place[] {
  const { leg } = outline;
  return outline.stops.map(({ cancelled, depCancelled, arrCancelled }, index) => {
    const role = roleOf(index, outline);
    const isLost = cancelled || (index === leg?.from && depCancelled) || (index === leg?.to && arrCancelled);
    return placeOf(route.stops[index], role, role === 'legEnd' || role === 'onLeg', isLost);
  });
}

function passesOf({ leg }: Outline, { stops, passes }: Route): Place[] {
  const isOnLeg = ({ distance }: RouteStation): boolean =>
    leg !== null && distance > stops[leg.from].distance && distance < stops[leg.to].distance;
  return [...passes].sort((a, b) => a.rank - b.rank).map(pass => placeOf(pass, 'nonStop', isOnLeg(pass)));
}
