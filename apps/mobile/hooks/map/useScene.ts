import { joinScenes } from '@tjt/core/map/chain-scene';
import { outlineOf, type Outline } from '@tjt/core/map/outline';
import { buildScene, type Scene } from '@tjt/core/map/scene';
import type { Segment } from '@tjt/core/model/run';
import { buildCourse, type Course } from '@tjt/core/position/course';
import type { TripState } from '@tjt/core/status/trip-state';
import { useMemo } from 'react';
import { useRoutes } from '../trips/useRoute';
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

/** None until a trip's stored route is read, or it would flash up as straight lines. */
function useTripScenes(trips: readonly TripState[]): (Scene | null)[] {
  const routes = useRoutes(trips.map(({ journey }) => journey.trip.id));
  const outlines = useStable(trips.map(trip => ({ outline: outlineOf(trip), isOnRun: trip.leg !== null })));
  return useMemo(
    () =>
      outlines.map(({ outline, isOnRun }, index) => {
        const route = routes[index];
        if (!outline || route === undefined) return null;
        return sceneOf(outline, route && isOnRun ? route : NO_SEGMENTS);
      }),
    [outlines, routes]
  );
}

/**
 * A trip's scene, with the other trips of its chain if that is given. A new reading gives a new course, but the same
 * scene unless it changes which stops are served.
 */
export function useScene(
  state: TripState | null,
  chain: readonly TripState[] = state ? [state] : []
): { scene: Scene | null; course: Course | null } {
  const tripId = state?.journey.trip.id;
  const scenes = useTripScenes(chain);
  const own = scenes[chain.findIndex(({ journey }) => journey.trip.id === tripId)] ?? null;
  const scene = useMemo(
    () =>
      own &&
      joinScenes(
        scenes.filter(other => other !== null),
        own
      ),
    [scenes, own]
  );

  const times = useStable(state && { stops: state.stops, timeline: state.timeline, dot: state.dot });
  const course = useMemo(
    () => (tripId && times && own ? buildCourse(tripId, times, own.route) : null),
    [tripId, times, own]
  );
  return { scene, course };
}
