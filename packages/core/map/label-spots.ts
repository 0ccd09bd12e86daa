import { overlaps, type Box, type Point, type Size } from './geometry.ts';

export type Align = 'left' | 'center' | 'right';

export interface Spot {
  side: string;
  align: Align;
  box: Box;
}

interface Limits {
  legible: Box;
  controls: Box;
}

/** Wide enough that the train's dot, standing at the stop, leaves the name readable. */
const GAP = 14;
const CORNER_GAP = 9;
const CONTROLS_GAP = 4;

/**
 * Where a name can stand round its stop, the best-looking first. Those above and below slide sideways to stay within
 * `limits`, so a stop at the screen's edge still has a place for a long name.
 */
export function spotsAround({ x, y }: Point, { width, height }: Size, limits: Limits | null): Spot[] {
  const spot = (side: string, align: Align, left: number, top: number): Spot => ({
    side,
    align,
    box: { x: left, y: top, width, height },
  });
  return [
    spot('east', 'left', x + GAP, y - height / 2),
    spot('west', 'right', x - GAP - width, y - height / 2),
    slid(spot('south', 'center', x - width / 2, y + GAP - 2), limits),
    slid(spot('north', 'center', x - width / 2, y - GAP + 2 - height), limits),
    spot('south-east', 'left', x + CORNER_GAP, y + CORNER_GAP - 2),
    spot('north-east', 'left', x + CORNER_GAP, y - CORNER_GAP + 2 - height),
    spot('south-west', 'right', x - CORNER_GAP - width, y + CORNER_GAP - 2),
    spot('north-west', 'right', x - CORNER_GAP - width, y - CORNER_GAP + 2 - height),
  ];
}

function slid(spot: Spot, limits: Limits | null): Spot {
  if (!limits) return spot;
  const { legible, controls } = limits;
  const { box } = spot;
  const isBesideControls = overlaps({ ...box, x: controls.x }, controls) && box.x < controls.x;
  const right = isBesideControls ? controls.x - CONTROLS_GAP : legible.x + legible.width;
  return { ...spot, box: { ...box, x: Math.max(legible.x, Math.min(box.x, right - box.width)) } };
}
