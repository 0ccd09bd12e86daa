import {
  centreOf,
  contains,
  distanceBetween,
  distanceToBox,
  encloses,
  grow,
  overlaps,
  pointsIn,
  squareAround,
  type Box,
  type Point,
} from './geometry.ts';
import { spotsAround, type Limits, type Spot } from './label-spots.ts';
import type { LabelText } from './label-text.ts';

/** A marker on the screen. */
export interface Circle {
  at: Point;
  radius: number;
  /** It is never hidden for the sake of a name. */
  isRequired: boolean;
}

export interface LabelRequest {
  /** The ways to set the label, the best first. */
  settings: LabelText[];
  /** From the marker's centre. */
  gap: number;
  lastSide: string | undefined;
  /** It may cross the line and hide lesser markers. Any other label waits for a closer zoom. */
  isUrgent: boolean;
  /** The dot, if the label is to keep clear of it. */
  train: Point | null;
}

export interface LabelChoice extends Spot {
  text: LabelText;
}

export interface Surroundings extends Limits {
  /** Points along the route, `LINE_STEP` apart. */
  line: Point[];
}

export const LINE_STEP = 3;
/** Two names side by side need a wide space, or they read as one. */
const NAME_MARGIN = { x: 14, y: 4 };
/** Any other marker is this much further from a label than its own, or from a single row half as much. */
const NEARER_BY = 8;
/** Some line shows between two markers. */
const MARKER_MARGIN = 5;
/** Of the dot with its halo. */
const TRAIN_RADIUS = 22;

/** A spot's cost is its rank in `spotsAround`, plus these. */
const COST = {
  newSide: 8,
  onLine: 20,
  perCrossing: 4,
  tighterSetting: 30,
  hiddenMarker: 45,
  underTrain: 120,
  overOwnMarker: 5000,
};

export function touches(a: Circle, b: Circle, margin = 0): boolean {
  return distanceBetween(a.at, b.at) < a.radius + b.radius + margin;
}

/** Whether a name could be taken for that of another marker, going by its nearest edge or by its middle. */
function isAmbiguous(name: Box, own: Point, other: Point): boolean {
  const middle = centreOf(name);
  return (
    distanceToBox(name, other) < distanceToBox(name, own) + Math.min(name.height / 4, NEARER_BY) ||
    distanceBetween(middle, other) < distanceBetween(middle, own) + 1
  );
}

/**
 * Collects the markers and labels of one view, the most important first, and keeps the rule for names: each is nearer
 * to its own marker than to any other, apart from other names, and wholly within the limits. What would break the rule
 * is left out.
 */
export class Labeller<Marker extends Circle> {
  readonly markers = new Set<Marker>();
  readonly labels = new Map<Marker, LabelChoice>();
  private readonly surroundings: Surroundings;

  constructor(surroundings: Surroundings) {
    this.surroundings = surroundings;
  }

  /** Leaves out a marker that would touch an earlier one, or come too near a name. */
  addMarker(marker: Marker): boolean {
    const margin = marker.isRequired ? 0 : MARKER_MARGIN;
    for (const other of this.markers) {
      if (touches(marker, other, margin)) return false;
    }
    for (const [owner, { box }] of this.labels) {
      if (isAmbiguous(box, owner.at, marker.at)) return false;
    }
    this.markers.add(marker);
    return true;
  }

  hasNameWithin(distance: number, point: Point): boolean {
    for (const { at } of this.labels.keys()) {
      if (distanceBetween(at, point) < distance) return true;
    }
    return false;
  }

  /** Takes the cheapest spot, if there is any. */
  addLabel(marker: Marker, { settings, gap, lastSide, isUrgent, train }: LabelRequest): boolean {
    const reach = squareAround(
      marker.at,
      gap + LINE_STEP + Math.max(...settings.map(text => text.width + text.height))
    );
    const line = pointsIn(reach, this.surroundings.line);

    let best: { choice: LabelChoice; rivals: Marker[] } | null = null;
    let least = isUrgent ? Infinity : COST.onLine;
    for (const [setting, text] of settings.entries()) {
      for (const [rank, spot] of spotsAround(marker.at, gap, text, this.surroundings).entries()) {
        const base = (spot.side === lastSide ? 0 : rank + COST.newSide) + setting * COST.tighterSetting;
        if (base >= least) continue;
        const box = snapped(spot.box, marker.at);
        if (!this.isFree(box)) continue;

        const rivals = [...this.markers].filter(other => other !== marker && isAmbiguous(box, marker.at, other.at));
        // A card's marker is highlighted, so that it cannot be mistaken.
        if (!text.isCard && !rivals.every(rival => this.canHide(rival))) continue;

        const coverCost = contains(box, marker.at) ? COST.overOwnMarker : 0;
        const cost = base + coverCost + rivals.length * COST.hiddenMarker + clutterUnder(box, line, train);
        if (cost >= least) continue;
        least = cost;
        best = { choice: { ...spot, box, text }, rivals: text.isCard ? [] : rivals };
      }
    }
    if (!best) return false;
    this.labels.set(marker, best.choice);
    for (const rival of best.rivals) this.markers.delete(rival);
    return true;
  }

  private canHide(marker: Marker): boolean {
    return !marker.isRequired && !this.labels.has(marker);
  }

  private isFree(box: Box): boolean {
    const { area, controls } = this.surroundings;
    if (!encloses(grow(area, 1), box) || overlaps(box, controls)) return false;
    const { x, y } = NAME_MARGIN;
    const surround = { x: box.x - x, y: box.y - y, width: box.width + 2 * x, height: box.height + 2 * y };
    for (const label of this.labels.values()) {
      if (overlaps(label.box, surround)) return false;
    }
    return true;
  }
}

function clutterUnder(box: Box, line: readonly Point[], train: Point | null): number {
  const surround = grow(box, LINE_STEP);
  const crossings = pointsIn(surround, line).length;
  const lineCost = crossings > 0 ? COST.onLine + crossings * COST.perCrossing : 0;
  return lineCost + (train && distanceToBox(box, train) < TRAIN_RADIUS ? COST.underTrain : 0);
}

/** A whole number of points from its marker, so that its text is sharp and a small pan does not redraw it. */
function snapped(box: Box, marker: Point): Box {
  return { ...box, x: marker.x + Math.round(box.x - marker.x), y: marker.y + Math.round(box.y - marker.y) };
}
