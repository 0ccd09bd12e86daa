import { freeArea, type Viewport } from './camera.ts';
import { contains, encloses, grow, overlaps, squareAround, type Box, type Point } from './geometry.ts';
import { spotsAround, type Spot } from './label-spots.ts';
import type { LabelText } from './label-text.ts';

export interface Marker {
  at: Point;
  radius: number;
}

/** What a name should keep clear of, on the screen. */
export interface Obstacles {
  viewport: Viewport;
  markers: Marker[];
  /** Points along the route, `LINE_STEP` apart. */
  line: Point[];
  names: Box[];
}

export interface LabelRequest {
  marker: Marker;
  /** The ways to set the name, the best first. */
  settings: LabelText[];
  lastSide: string | undefined;
  /** Other names wait for a zoom at which they have a clear spot. */
  isRequired: boolean;
}

export interface LabelChoice extends Spot {
  text: LabelText;
  /** Its stop can be seen and the name not wholly, or the stop cannot and a piece of the name can. */
  isCutOff: boolean;
}

export const LINE_STEP = 3;
const EDGE_MARGIN = 6;

/** A spot's cost is its rank in `spotsAround`, plus these. */
const COST = { newSide: 8, onLine: 20, perCrossing: 4, tighterSetting: 30, onMarker: 200, cutOff: 2000 };
const CLEAR = COST.onLine;

/** The cheapest spot for a name. It never overlaps another name. */
export function chooseSpot(request: LabelRequest, obstacles: Obstacles): LabelChoice | null {
  const { marker, settings, lastSide, isRequired } = request;
  const { viewport } = obstacles;
  const free = freeArea(viewport);
  const limits = contains(free, marker.at) ? { legible: grow(free, -EDGE_MARGIN), controls: viewport.controls } : null;
  const isCutOffAt = (box: Box): boolean =>
    limits ? !encloses(grow(limits.legible, 1), box) || overlaps(box, limits.controls) : overlaps(box, free);
  const reach = squareAround(marker.at, viewport.width);
  const line = obstacles.line.filter(point => contains(reach, point));
  const markers = obstacles.markers.filter(other => other !== marker).map(({ at, radius }) => squareAround(at, radius));

  const clutterUnder = (box: Box): number => {
    const surround = grow(box, LINE_STEP);
    const crossings = line.filter(point => contains(surround, point)).length;
    const covered = markers.filter(other => overlaps(box, other)).length;
    return (crossings > 0 ? COST.onLine + crossings * COST.perCrossing : 0) + covered * COST.onMarker;
  };

  let best: LabelChoice | null = null;
  let least = isRequired ? Infinity : CLEAR;
  for (const [setting, text] of settings.entries()) {
    for (const [rank, spot] of spotsAround(marker.at, text, limits).entries()) {
      const { box, side } = spot;
      const isCutOff = isCutOffAt(box);
      const base =
        (side === lastSide ? 0 : rank + COST.newSide) + setting * COST.tighterSetting + (isCutOff ? COST.cutOff : 0);
      if (base >= least || obstacles.names.some(name => overlaps(name, box))) continue;
      const cost = base + clutterUnder(box);
      if (cost >= least) continue;
      least = cost;
      best = { ...spot, text, isCutOff };
    }
  }
  return best;
}
