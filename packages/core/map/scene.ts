import type { LatLon } from '../geo/distance.ts';
import type { Segment } from '../model/run.ts';
import { slicePath } from '../position/path.ts';
import { buildRoute, type Route } from '../position/route.ts';
import { shortStationName } from '../stations/names.ts';
import type { Outline } from './outline.ts';

export interface SceneLine {
  key: string;
  onLeg: boolean;
  cancelled: boolean;
  points: LatLon[];
}

/** In order of importance: an end of the leg, a stop on it, an end of the run, any other stop. */
export const STOP_ROLES = ['legEnd', 'onLeg', 'runEnd', 'offLeg'] as const;
export type StopRole = (typeof STOP_ROLES)[number];

export interface SceneStop {
  eva: string;
  name: string;
  shortName: string;
  point: LatLon;
  role: StopRole;
  cancelled: boolean;
}

/** What a journey looks like on any platform's map, at any zoom. */
export interface Scene {
  route: Route;
  lines: SceneLine[];
  /** One for each station, the most important first. */
  stops: SceneStop[];
  /** What the camera fits. */
  focus: LatLon[];
  description: string;
}

export function buildScene(outline: Outline, segments: readonly Segment[]): Scene {
  const route = buildRoute(outline.stops, segments);
  const { from, to } = outline.leg ?? { from: 0, to: outline.stops.length - 1 };
  const line = slicePath(route.path, route.stops[from].distance, route.stops[to].distance);
  return {
    route,
    lines: linesOf(outline, route),
    stops: stopsOf(outline, route),
    focus: [route.stops[from].point, ...line, route.stops[to].point],
    description: `Map of the route from ${outline.stops[from].name} to ${outline.stops[to].name}`,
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
  return stretches.map(({ from, to, onLeg, cancelled }) => ({
    key: `${from}-${to}`,
    onLeg,
    cancelled,
    points: slicePath(route.path, route.stops[from].distance, route.stops[to].distance),
  }));
}

function isUnreached(stop: Outline['stops'][number]): boolean {
  return stop.arrCancelled && !stop.bypassed;
}

function roleOf(index: number, { stops, leg }: Outline): StopRole {
  if (index === leg?.from || index === leg?.to) return 'legEnd';
  if (leg && index > leg.from && index < leg.to) return 'onLeg';
  return index === 0 || index === stops.length - 1 ? 'runEnd' : 'offLeg';
}

function stopsOf(outline: Outline, route: Route): SceneStop[] {
  const { leg } = outline;
  const stops = outline.stops.map((stop, index) => ({
    eva: stop.eva,
    name: stop.name,
    shortName: shortStationName(stop.name),
    point: route.stops[index].point,
    role: roleOf(index, outline),
    cancelled: stop.cancelled || (index === leg?.from && stop.depCancelled) || (index === leg?.to && stop.arrCancelled),
  }));
  return stops.sort(byImportance).filter((stop, index) => stops.findIndex(({ eva }) => eva === stop.eva) === index);
}

function byImportance(a: SceneStop, b: SceneStop): number {
  const isMain = (stop: SceneStop): number => Number(/Hbf\b/.test(stop.name));
  return (
    STOP_ROLES.indexOf(a.role) - STOP_ROLES.indexOf(b.role) ||
    Number(b.cancelled) - Number(a.cancelled) ||
    isMain(b) - isMain(a)
  );
}
