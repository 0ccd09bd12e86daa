import { outlineOf } from '@tjt/core/map/outline';
import { buildScene, type Scene } from '@tjt/core/map/scene';
import type { Journey } from '@tjt/core/model/journey';
import { buildCourse, type Course } from '@tjt/core/position/course';
import { useMemo } from 'react';
import { useStable } from '../ui/useStable';

/** A new reading gives a new course, but the same scene unless it changes which stops are served. */
export function useScene(journey: Journey | null): { scene: Scene | null; course: Course | null } {
  const outline = useStable(useMemo(() => journey && outlineOf(journey), [journey]));
  const segments = journey?.segments.length ? journey.segments : null;
  const scene = useMemo(() => outline && buildScene(outline, segments ?? []), [outline, segments]);
  const course = useMemo(() => journey && scene && buildCourse(journey, scene.route), [journey, scene]);
  return { scene, course };
}
