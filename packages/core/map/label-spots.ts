import { overlaps, type Box, type Point } from './geometry.ts';
import type { LabelText } from './label-text.ts';

export type Align = 'left' | 'center' | 'right';

export interface Spot {
  side: string;
  align: Align;
  box: Box;
}

/** A label lies wholly inside `area`, and off the controls. */
export interface Limits {
  area: Box;
  controls: Box;
}

const CONTROLS_GAP = 4;
/** A row of text has this much air above and below its letters. */
const LEADING = 2;

/**
 * Where a label can stand round its marker, `gap` from its centre, the best-looking first. Those straight beside, above
 * and below it slide along to stay within the limits, so a marker at the screen's edge still has room for a long name.
 */
export function spotsAround({ x, y }: Point, gap: number, text: LabelText, limits: Limits): Spot[] {
  const { width, height } = text;
  const spot = (side: string, align: Align, left: number, top: number): Spot => ({
    side,
    align,
    box: { x: left, y: top, width, height },
  });
  const { area } = limits;
  const middle = Math.max(area.y, Math.min(y - height / 2, area.y + area.height - height));
  const [below, above] = [y + gap - LEADING, y - gap + LEADING - height];
  const corner = Math.round(gap * 0.65);
  const [belowCorner, aboveCorner] = [y + corner - LEADING, y - corner + LEADING - height];
  const spots = [
    spot('east', 'left', x + gap, middle),
    spot('west', 'right', x - gap - width, middle),
    slid(spot('south', 'center', x - width / 2, below), limits),
    slid(spot('north', 'center', x - width / 2, above), limits),
    spot('south-east', 'left', x + corner, belowCorner),
    spot('north-east', 'left', x + corner, aboveCorner),
    spot('south-west', 'right', x - corner - width, belowCorner),
    spot('north-west', 'right', x - corner - width, aboveCorner),
  ];
  // On a small map a card may have to cover its stop.
  if (text.isCard) spots.push(slid(spot('over', 'center', x - width / 2, middle), limits));
  return spots;
}

function slid(spot: Spot, { area, controls }: Limits): Spot {
  const { box } = spot;
  const isBesideControls = overlaps({ ...box, x: controls.x }, controls) && box.x < controls.x;
  const right = isBesideControls ? controls.x - CONTROLS_GAP : area.x + area.width;
  const x = Math.max(area.x, Math.min(box.x, right - box.width));
  const moved = { ...spot, box: { ...box, x } };
  // After a long slide, short rows keep to the end where the marker is.
  if (Math.abs(x - box.x) < box.width / 4) return moved;
  return { ...moved, align: x < box.x ? 'right' : 'left' };
}
