import { pointAt, type MeasuredPath } from '../position/path.ts';
import { freeArea, metresPerPoint, screenProjection, type Camera, type Viewport } from './camera.ts';
import { contains, distanceToBox, encloses, grow, overlaps, squareAround, type Box, type Point } from './geometry.ts';
import { spotsAround, type Align, type Spot } from './label-spots.ts';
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

const MARKER_RADIUS: Record<StopRole, number> = { legEnd: 8, onLeg: 5.5, runEnd: 4.5, offLeg: 4 };
const CANCELLED_RADIUS = 8;
const NAMED_FROM_ZOOM: Record<StopRole, number> = { legEnd: 0, onLeg: 4.5, runEnd: 4.5, offLeg: 7 };
const FULL_NAMES_FROM_ZOOM = 9;
const MAX_FONT_SCALE = 1.6;
const MAX_WIDTH_SHARE = 0.55;
const EDGE_MARGIN = 6;
const LABEL_MARGIN = 4;
/** Stops this far off the screen are named too, so that a pan uncovers names that are already there. */
const OVERSCAN = 250;
const LINE_STEP = 3;

/** A spot's cost is its rank in `spotsAround`, plus these. */
const COST = { newSide: 8, onLine: 20, onMarker: 200, hidden: 1000 };
/** Only the leg's ends are named at any cost. Other names wait for a zoom at which they have a clear spot. */
const CLEAR = COST.onLine;

/** The markers and names to draw in one view. No two names overlap, and the leg's ends are placed first. */
export function layOutStops(scene: Scene, options: LayoutOptions): PlacedStop[] {
  const { camera, viewport, previous } = options;
  const toScreen = screenProjection(camera, viewport);
  const free = freeArea(viewport);
  const legible = grow(free, -EDGE_MARGIN);
  const nearby = grow(free, OVERSCAN);
  const markers = separateMarkers(
    scene.stops.map(stop => ({ stop, at: toScreen(stop.point), radius: radiusOf(stop) }))
  );
  const line = traceLine(scene.route.path, options, grow(nearby, OVERSCAN));
  const taken: Box[] = [];

  const labelOf = (stop: SceneStop, at: Point): Label | null => {
    const isVisible = contains(free, at);
    const lastSide = previous?.find(({ eva }) => eva === stop.eva)?.label?.side;
    const costOf = ({ box, side }: Spot, rank: number): number => {
      if (taken.some(other => overlaps(other, box))) return Infinity;
      const surround = grow(box, LINE_STEP);
      const crossings = line.filter(point => contains(surround, point)).length;
      const covered = markers.filter(
        other => other.stop !== stop && overlaps(box, squareAround(other.at, other.radius))
      );
      const isHidden = isVisible && (!encloses(grow(legible, 0.5), box) || overlaps(box, viewport.controls));
      return (
        (side === lastSide ? 0 : rank + COST.newSide) +
        (crossings > 0 ? COST.onLine + crossings : 0) +
        covered.length * COST.onMarker +
        (isHidden ? COST.hidden : 0)
      );
    };

    const text = textOf(stop, options);
    const spots = spotsAround(at, text, isVisible ? legible : null);
    const costs = spots.map(costOf);
    const least = Math.min(...costs);
    if (least >= (stop.role === 'legEnd' ? Infinity : CLEAR)) return null;
    const { box, side, align } = spots[costs.indexOf(least)];
    taken.push(grow(box, LABEL_MARGIN));
    return { ...text, side, align, x: Math.round(box.x - at.x), y: Math.round(box.y - at.y) };
  };

  return markers.map(({ stop, at, radius }) => {
    const isNamed = camera.zoom >= NAMED_FROM_ZOOM[stop.role] && contains(nearby, at);
    return { ...stop, radius, label: isNamed ? labelOf(stop, at) : null };
  });
}

interface Marker {
  stop: SceneStop;
  at: Point;
  radius: number;
}

function radiusOf({ role, cancelled }: SceneStop): number {
  return cancelled && role !== 'offLeg' ? CANCELLED_RADIUS : MARKER_RADIUS[role] + (cancelled ? 2 : 0);
}

/** Of markers that would touch, the more important stays. */
function separateMarkers(markers: Marker[]): Marker[] {
  const kept: Marker[] = [];
  for (const marker of markers) {
    const touches = ({ at, radius }: Marker): boolean =>
      Math.hypot(at.x - marker.at.x, at.y - marker.at.y) < radius + marker.radius + 1;
    if (marker.stop.role === 'legEnd' || !kept.some(touches)) kept.push(marker);
  }
  return kept;
}

function textOf(stop: SceneStop, { camera, viewport, fontScale, measure }: LayoutOptions): LabelText {
  const bold = stop.role === 'legEnd';
  const name = bold || camera.zoom >= FULL_NAMES_FROM_ZOOM ? stop.name : stop.shortName;
  const size = (bold ? 14 : 12) * Math.min(fontScale, MAX_FONT_SCALE);
  return setLabel(name, { size, bold }, viewport.width * MAX_WIDTH_SHARE, measure);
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
