import { indexAt } from '@tjt/core/geo/index-at';
import simplify from 'simplify-js';
import { heading, metresBetween, nearestFraction, type Point, pointBetween, unitsPerMetre } from './plane.ts';

/** A heading is taken over this distance either way, since rounded coordinates make short steps point anywhere. */
const HEADING_REACH_METRES = 30;

/** No point of the original lies further than `metres` from the result. */
export function simplified(points: Point[], metres: number): Point[] {
  const nearestToEquator = points.reduce((least, { y }) => Math.min(least, Math.abs(y)), Infinity);
  return simplify(points, metres * unitsPerMetre(nearestToEquator), true);
}

/** Among ascending bounds, the index at which the interval holding `value` starts. The outer two are open-ended. */
export function intervalAt(bounds: readonly number[], value: number): number {
  return indexAt(bounds, value, bounds.length - 2);
}

/** A place on a polyline, `along` metres from its start and `offset` metres from the point that was asked for. */
export interface Projection {
  along: number;
  offset: number;
}

/** Two or more points, addressed by metres from the first. */
export class Polyline {
  readonly points: readonly Point[];
  readonly metres: number;
  private readonly distances = [0];

  constructor(points: readonly Point[]) {
    let metres = 0;
    for (let i = 1; i < points.length; i++) {
      metres += metresBetween(points[i - 1], points[i]);
      this.distances.push(metres);
    }
    this.points = points;
    this.metres = metres;
  }

  pointAt(along: number): Point {
    if (along <= 0) return this.points[0];
    if (along >= this.metres) return this.points[this.points.length - 1];
    const step = intervalAt(this.distances, along);
    const fraction = (along - this.distances[step]) / (this.distances[step + 1] - this.distances[step]);
    return pointBetween(this.points[step], this.points[step + 1], fraction);
  }

  headingAt(along: number): number {
    return heading(this.pointAt(along - HEADING_REACH_METRES), this.pointAt(along + HEADING_REACH_METRES));
  }

  slice(from: number, to: number): Point[] {
    const points = [this.pointAt(from)];
    for (let i = intervalAt(this.distances, from) + 1; i < this.points.length - 1 && this.distances[i] < to; i++) {
      points.push(this.points[i]);
    }
    points.push(this.pointAt(to));
    return points;
  }

  /** Step `n` runs from point `n` to the next. */
  projectOnStep(step: number, target: Point): Projection {
    const fraction = nearestFraction(this.points[step], this.points[step + 1], target);
    return {
      along: this.distances[step] + fraction * (this.distances[step + 1] - this.distances[step]),
      offset: metresBetween(pointBetween(this.points[step], this.points[step + 1], fraction), target),
    };
  }

  project(target: Point): Projection {
    let nearest = this.projectOnStep(0, target);
    for (let step = 1; step < this.points.length - 1; step++) {
      const projection = this.projectOnStep(step, target);
      if (projection.offset < nearest.offset) nearest = projection;
    }
    return nearest;
  }
}
