/** Screen geometry, in points, with y growing downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

export function grow({ x, y, width, height }: Box, by: number): Box {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

export function squareAround({ x, y }: Point, radius: number): Box {
  return grow({ x, y, width: 0, height: 0 }, radius);
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** As `contains`, but without a call for each point. */
export function pointsIn({ x, y, width, height }: Box, points: readonly Point[]): Point[] {
  const inside: Point[] = [];
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    if (point.y >= y && point.y <= y + height && point.x >= x && point.x <= x + width) inside.push(point);
  }
  return inside;
}

export function encloses(outer: Box, inner: Box): boolean {
  return contains(outer, inner) && contains(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

/** `Math.hypot` guards against overflow, and takes several times as long. */
function lengthOf(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function distanceBetween(a: Point, b: Point): number {
  return lengthOf(a.x - b.x, a.y - b.y);
}

/** 0 for a point inside. */
export function distanceToBox(box: Box, { x, y }: Point): number {
  return lengthOf(Math.max(box.x - x, 0, x - box.x - box.width), Math.max(box.y - y, 0, y - box.y - box.height));
}

export function boundsOf(points: readonly Point[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
