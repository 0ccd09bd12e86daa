import { pointAt, type MeasuredPath } from '../position/path.ts';
import { freeArea, metresPerPoint, screenProjection, type Camera, type Viewport } from './camera.ts';
import { contains, distanceToBox, grow, type Box, type Point } from './geometry.ts';
import { chooseSpot, LINE_STEP, type LabelChoice, type Marker } from './label-choice.ts';
import type { Align } from './label-spots.ts';
import { setLabel, type LabelText, type MeasureText } from './label-text.ts';
import type { Scene, SceneStop, StopRole } from './scene.ts';

/** `x` and `y` lead from the stop to the top left corner. */
export interface Label extends LabelText, Point {
  side: string;
  align: Align;
}

export interface PlacedStop extends SceneStop {
  radius: number;
  label: Label | null;
}

export interface LayoutOptions {
  camera: Camera;
  viewport: Viewport;
  fontScale: number;
  measure: MeasureText;
  /** The layout now on screen. Names keep their side where they can, so that they do not hop about. */
  previous?: readonly PlacedStop[];
}

interface StopMarker extends Marker {
  stop: SceneStop;
}

const MARKER_RADIUS: Record<StopRole, number> = { legEnd: 8, onLeg: 5.5, runEnd: 4.5, offLeg: 4 };
const CANCELLED_RADIUS: Record<StopRole, number> = { legEnd: 9, onLeg: 8, runEnd: 7, offLeg: 7 };
const NAMED_FROM_ZOOM: Record<StopRole, number> = { legEnd: 0, onLeg: 4.5, runEnd: 4.5, offLeg: 7 };
const FULL_NAMES_FROM_ZOOM = 9;
const MAX_FONT_SCALE = 1.6;
const WIDTH_SHARE = { usual: 0.55, tight: 0.33 };
const LABEL_MARGIN = 4;
/** At the bottom left stands Google's logo, or the preview's credit. */
const CREDIT = { width: 172, height: 16 };
/** Stops this far off the screen are named too, so that a pan uncovers names that are already there. */
const OVERSCAN = 250;

/** The markers and names to draw in one view. No two names overlap, and the leg's ends are placed first. */
export function layOutStops(scene: Scene, options: LayoutOptions): PlacedStop[] {
  const { camera, viewport, previous } = options;
  const toScreen = screenProjection(camera, viewport);
  const nearby = grow(freeArea(viewport), OVERSCAN);
  const line = traceLine(scene.route.path, options, grow(nearby, OVERSCAN));
  const markers = separateMarkers(
    scene.stops.map(stop => {
      const radius = (stop.cancelled ? CANCELLED_RADIUS : MARKER_RADIUS)[stop.role];
      return { stop, radius, at: toScreen(stop.point) };
    })
  );

  const chooseAll = (isTight: boolean): (LabelChoice | null)[] => {
    const names: Box[] = [{ ...CREDIT, x: 0, y: viewport.height - viewport.bottom - CREDIT.height }];
    return markers.map(marker => {
      const { stop, at } = marker;
      if (camera.zoom < NAMED_FROM_ZOOM[stop.role] || !contains(nearby, at)) return null;
      const settings = settingsOf(stop, options).slice(isTight ? -1 : 0);
      const lastSide = previous?.find(({ eva }) => eva === stop.eva)?.label?.side;
      const request = { marker, settings, lastSide, isRequired: stop.role === 'legEnd' };
      const choice = chooseSpot(request, { viewport, markers, line, names });
      if (choice) names.push(grow(choice.box, LABEL_MARGIN));
      return choice;
    });
  };

  // The origin's name may have taken the room that the destination's needs.
  const roomy = chooseAll(false);
  const endsLost = (choices: typeof roomy): number =>
    markers.filter(
      ({ stop, at }, i) => stop.role === 'legEnd' && contains(nearby, at) && (choices[i]?.isCutOff ?? true)
    ).length;
  const tight = endsLost(roomy) > 0 ? chooseAll(true) : roomy;
  const choices = endsLost(tight) < endsLost(roomy) ? tight : roomy;
  return markers.map(({ stop, radius, at }, i) => ({ ...stop, radius, label: labelOf(choices[i], at) }));
}

function labelOf(choice: LabelChoice | null, stop: Point): Label | null {
  if (!choice) return null;
  const { text, side, align, box } = choice;
  return { ...text, side, align, x: Math.round(box.x - stop.x), y: Math.round(box.y - stop.y) };
}

/** Of markers that would touch, the more important stays. */
function separateMarkers(markers: StopMarker[]): StopMarker[] {
  const kept: StopMarker[] = [];
  for (const marker of markers) {
    const touches = ({ at, radius }: Marker): boolean =>
      Math.hypot(at.x - marker.at.x, at.y - marker.at.y) < radius + marker.radius + 1;
    if (marker.stop.role === 'legEnd' || !kept.some(touches)) kept.push(marker);
  }
  return kept;
}

/** An end of the leg falls back on its short name, and then on small type. */
function settingsOf(stop: SceneStop, { camera, viewport, fontScale, measure }: LayoutOptions): LabelText[] {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const bold = stop.role === 'legEnd';
  const set = (name: string, size: number, share = WIDTH_SHARE.usual): LabelText =>
    setLabel(name, { size, bold }, viewport.width * share, measure);
  if (!bold) return [set(camera.zoom >= FULL_NAMES_FROM_ZOOM ? stop.name : stop.shortName, 12 * scale)];
  return [set(stop.name, 14 * scale), set(stop.shortName, 14 * scale), set(stop.shortName, 12, WIDTH_SHARE.tight)];
}

/** Closely spaced screen points along the line within an area. Outside it the steps grow with the distance to it. */
function traceLine(path: MeasuredPath, { camera, viewport }: LayoutOptions, area: Box): Point[] {
  const toScreen = screenProjection(camera, viewport);
  const points: Point[] = [];
  let distance = 0;
  while (distance <= path.length) {
    const place = pointAt(path, distance);
    const point = toScreen(place);
    const gap = distanceToBox(area, point);
    if (gap === 0) points.push(point);
    distance += Math.max(LINE_STEP, gap * 0.8) * metresPerPoint({ center: place, zoom: camera.zoom });
  }
  return points;
}
