import type { Box, Point, Size } from './geometry.ts';

export type Align = 'left' | 'center' | 'right';

export interface Spot {
  side: string;
  align: Align;
  box: Box;
}

/** Wide enough that the train's dot, standing at the stop, leaves the name readable. */
const GAP = 14;
const CORNER_GAP = 9;

/**
 * Where a name can stand round its stop, the best-looking first. Those above and below slide sideways to stay within
 * `limits`, so a stop at the screen's edge still has a place for a long name.
 */
export function spotsAround({ x, y }: Point, { width, height }: Size, limits: Box | null): Spot[] {
  const centred = x - width / 2;
  const slid = limits ? Math.max(limits.x, Math.min(centred, limits.x + limits.width - width)) : centred;
  const spot = (side: string, align: Align, left: number, top: number): Spot => ({
    side,
    align,
    box: { x: left, y: top, width, height },
  });
  return [
    spot('east', 'left', x + GAP, y - height / 2),
    spot('west', 'right', x - GAP - width, y - height / 2),
    spot('south', 'center', slid, y + GAP - 2),
    spot('north', 'center', slid, y - GAP + 2 - height),
    spot('south-east', 'left', x + CORNER_GAP, y + CORNER_GAP - 2),
    spot('north-east', 'left', x + CORNER_GAP, y - CORNER_GAP + 2 - height),
    spot('south-west', 'right', x - CORNER_GAP - width, y + CORNER_GAP - 2),
    spot('north-west', 'right', x - CORNER_GAP - width, y - CORNER_GAP + 2 - height),
  ];
}
