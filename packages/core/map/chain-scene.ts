import { measurePath } from '../position/path.ts';
import { rankPlaces, type Place } from './place.ts';
import type { Scene } from './scene.ts';

/**
 * Trips that changes link, in the order of travel, as one scene. Only the current train brings the rest of its run.
 * A change is marked where the traveller gets off.
 */
export function joinScenes(trips: readonly Scene[], current: Scene): Scene {
  if (trips.length === 1) return current;
  const parts = trips.map((scene, index) => (scene === current ? scene : asOtherLeg(scene, index)));
  const stops = parts.flatMap(({ stops, ends: [origin, destination] }, index) =>
    stops.map((stop): Place => {
      if (stop.id === destination.id && index < parts.length - 1) return { ...stop, role: 'change' };
      return stop.id === origin.id && index > 0 ? { ...stop, role: 'onLeg' } : stop;
    })
  );

  const shown = new Set(stops.map(stop => stop.id));
  const passes = parts.flatMap(part => part.passes).filter(pass => !shown.has(pass.id));
  return {
    route: current.route,
    lines: parts.flatMap(part => part.lines),
    paths: parts.flatMap(part => part.paths),
    stops: rankPlaces(stops),
    passes: rankPlaces(passes),
    focus: parts.flatMap(part => part.focus),
    ends: [parts[0].ends[0], parts[parts.length - 1].ends[1]],
  };
}

function asOtherLeg(scene: Scene, index: number): Scene {
  const dimmed = (places: Place[]): Place[] =>
    places.filter(place => place.line === 'leg').map(place => ({ ...place, line: 'otherLeg' }));
  return {
    ...scene,
    lines: scene.lines
      .filter(line => line.role === 'leg')
      .map(line => ({ ...line, key: `${index} ${line.key}`, role: 'otherLeg' })),
    paths: [measurePath(scene.focus)],
    stops: dimmed(scene.stops),
    passes: dimmed(scene.passes),
  };
}
