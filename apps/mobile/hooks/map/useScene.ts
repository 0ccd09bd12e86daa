import { outlineOf, type Outline } from '@tjt/core/map/outline';
import { buildScene, type Scene } from '@tjt/core/map/scene';
import type { Segment } from '@tjt/core/model/run';
import { buildCourse, type Course } from '@tjt/core/position/course';
import type { TripState } from '@tjt/core/status/trip-state';
import { useMemo } from 'react';
import { useRoute } from '../trips/useRoute';
import { useStable } from '../ui/useStable';

const NO_SEGMENTS: Segment[] = [];

/** The map and the sheets ask for the same trip's scene, and measuring a route takes a while. */
const lastScenes = new WeakMap<Segment[], { outline: string; scene: Scene }>();

function sceneOf(outline: Outline, segments: Segment[]): Scene {
  const text = JSON.stringify(outline);
  const last = lastScenes.get(segments);
  if (last?.outline === text) return last.scene;
  const scene = buildScene(outline, segments);
  lastScenes.set(segments, { outline: text, scene });
  return scene;
}

/**
 * A new reading gives a new course, but the same scene unless it changes which stops are served. There is neither
 * until the stored route is read, or the trip would flash up as straight lines.
 */
export function useScene(state: TripState | null): { scene: Scene | null; course: Course | null } {
  const tripId = state?.journey.trip.id;
  const route = useRoute(tripId);
  const outline = useStable(state && route !== undefined ? outlineOf(state) : null);
  const segments = route && state?.leg ? route : NO_SEGMENTS;
  const scene = useMemo(() => outline && sceneOf(outline, segments), [outline, segments]);

  const times = useStable(state && { stops: state.stops, timeline: state.timeline, dot: state.dot });
  const course = useMemo(
    () => (tripId && times && scene ? buildCourse(tripId, times, scene.route) : null),
    [tripId, times, scene]
  );
  return { scene, course };
}
