import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE, type LatLon } from '../geo/distance.ts';
import { remember } from '../status/remember.ts';
import { boundsOf, centreOf, grow, pointsIn, type Box, type Point, type Size } from './geometry.ts';

/** Web Mercator as Google and Leaflet count it: at zoom 0 the world is 256 points wide. */
const WORLD_WIDTH = 256;

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 16;
/** Near enough to see a train move, far enough to see its next bend. */
export const CLOSE_ZOOM = 11;
const MAX_FIT_ZOOM = 12;

/** Room round a fitted line for its end markers and their names. */
const FIT_MARGIN = 58;
const CONTROLS_CLEARANCE = 20;

export interface Camera {
  /** What lies in the middle of the viewport's free area. */
  center: LatLon;
  zoom: number;
}

export interface Viewport extends Size {
  /** What the status bar and notices cover. */
  top: number;
  /** What the sheet covers. */
  bottom: number;
  /** The map's own buttons, at the top right. */
  controls: Box;
}

export function freeArea({ width, height, top, bottom }: Viewport): Box {
  return { x: 0, y: top, width, height: Math.max(1, height - top - bottom) };
}

/** At zoom 0, from where latitude and longitude are 0. */
export function toWorld([lat, lon]: LatLon): Point {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (WORLD_WIDTH * lon) / 360, y: (-WORLD_WIDTH * northing) / (2 * Math.PI) };
}

function fromWorld({ x, y }: Point): LatLon {
  const northing = (-y * 2 * Math.PI) / WORLD_WIDTH;
  return [Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE, (x * 360) / WORLD_WIDTH];
}

/** A function from places to points on the screen. */
export function screenProjection(camera: Camera, viewport: Viewport): (place: LatLon) => Point {
  const scale = 2 ** camera.zoom;
  const origin = toWorld(camera.center);
  const middle = centreOf(freeArea(viewport));
  return place => {
    const { x, y } = toWorld(place);
    return { x: middle.x + (x - origin.x) * scale, y: middle.y + (y - origin.y) * scale };
  };
}

/** What a part of the screen shows, at zoom 0. */
export function worldUnder(box: Box, camera: Camera, viewport: Viewport): Box {
  const scale = 2 ** camera.zoom;
  const origin = toWorld(camera.center);
  const middle = centreOf(freeArea(viewport));
  return {
    x: origin.x + (box.x - middle.x) / scale,
    y: origin.y + (box.y - middle.y) / scale,
    width: box.width / scale,
    height: box.height / scale,
  };
}

export function metresPerPoint({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(center[0] * RADIANS_PER_DEGREE)) / (WORLD_WIDTH * 2 ** zoom);
}

/** The zoom at which so many degrees of longitude fill a width. */
export function zoomForSpan(degrees: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_WIDTH * degrees));
}

/** How far, in points, the second camera's centre lies from the first's. */
export function panDistance(from: Camera, to: Camera): number {
  const a = toWorld(from.center);
  const b = toWorld(to.center);
  return Math.hypot(a.x - b.x, a.y - b.y) * 2 ** from.zoom;
}

/** A route is fitted again whenever a sheet comes to rest. */
const projected = remember((places: readonly LatLon[]) => {
  const points = places.map(toWorld);
  return { points, bounds: boundsOf(points) };
});

/** The closest view that shows all the places in the free area, and none under the controls. */
export function fitCamera(places: readonly LatLon[], viewport: Viewport, margin = FIT_MARGIN): Camera {
  const { points, bounds } = projected(places);
  const free = freeArea(viewport);
  const room = grow(free, -Math.min(margin, free.width / 6, free.height / 5));
  const centred = cameraShowing(bounds, room, free);

  const controls = grow(viewport.controls, CONTROLS_CLEARANCE);
  const underneath = worldUnder(controls, centred, viewport);
  if (pointsIn(underneath, points).length === 0) return centred;

  const beside = cameraShowing(bounds, { ...room, width: Math.max(1, controls.x - room.x) }, free);
  const underControls = controls.y + controls.height;
  const heightBelow = room.y + room.height - underControls;
  if (heightBelow <= 0) return beside;
  const below = cameraShowing(bounds, { ...room, y: underControls, height: heightBelow }, free);
  return below.zoom > beside.zoom ? below : beside;
}

function cameraShowing(bounds: Box, room: Box, free: Box): Camera {
  const exact = Math.log2(Math.min(room.width / bounds.width, room.height / bounds.height));
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, exact));
  const subject = centreOf(bounds);
  const wanted = centreOf(room);
  const middle = centreOf(free);
  const center = fromWorld({
    x: subject.x + (middle.x - wanted.x) / 2 ** zoom,
    y: subject.y + (middle.y - wanted.y) / 2 ** zoom,
  });
  return { center, zoom };
}

const GERMANY: LatLon[] = [
  [47.3, 5.9],
  [54.9, 15],
];

/** The view while there is no route to show. */
export function homeCamera(viewport: Viewport): Camera {
  return fitCamera(GERMANY, { ...viewport, controls: { x: Infinity, y: 0, width: 0, height: 0 } }, 16);
}
