import { choiceOf, createJourney } from '../journey/create.ts';
import { fitCamera, freeArea, screenProjection, type Viewport } from '../map/camera.ts';
import { centreOf, distanceBetween, distanceToBox, encloses, grow, overlaps, type Box } from '../map/geometry.ts';
import { estimateTextWidth } from '../map/label-text.ts';
import { layOutMarkers, type LayoutOptions, type Marker } from '../map/markers.ts';
import { outlineOf } from '../map/outline.ts';
import { buildScene } from '../map/scene.ts';
import { stopStates } from '../map/stop-states.ts';
import type { Run, Segment } from '../model/run.ts';
import { trainName } from '../model/train.ts';
import { tripState } from '../status/trip-state.ts';
import { translate } from '../text/translate.ts';
import { toIso } from '../time/instant.ts';

const phone = (width: number, height: number, top: number): Viewport => ({
  width,
  height,
  top,
  bottom: 240,
  controls: { x: width - 64, y: top + 12, width: 48, height: 152 },
});

/** The map on a small, a usual and a large phone, with the low sheet. */
export const PHONES = [phone(320, 520, 20), phone(390, 760, 47), phone(430, 850, 59)];

/** Each marker with its place on the screen, and its label's. */
export function onScreen(markers: readonly Marker[], { camera, viewport }: LayoutOptions) {
  const toScreen = screenProjection(camera, viewport);
  return markers.map(marker => {
    const at = toScreen(marker.point);
    const box: Box | null = marker.label && { ...marker.label, x: at.x + marker.label.x, y: at.y + marker.label.y };
    return { ...marker, at, box };
  });
}

/** Every way in which a layout breaks the rule for names. */
export function nameFaults(markers: readonly Marker[], options: LayoutOptions): string[] {
  const shown = onScreen(markers, options);
  const { viewport } = options;
  const faults: string[] = [];
  for (const own of shown) {
    const { box, name, at } = own;
    if (!box) continue;
    if (!encloses(freeArea(viewport), box) || overlaps(box, viewport.controls)) faults.push(`${name} is cut off`);
    for (const other of shown) {
      if (other === own) continue;
      if (other.box && overlaps(grow(box, 3), other.box)) faults.push(`${name} runs into ${other.name}`);
      const isNearer =
        distanceToBox(box, other.at) <= distanceToBox(box, at) ||
        distanceBetween(centreOf(box), other.at) <= distanceBetween(centreOf(box), at);
      if (isNearer && !own.label?.isCard) faults.push(`${name} stands by ${other.name}`);
    }
  }
  return faults;
}

/**
 * The faults of a run's map on each phone, halfway through a ride from `from` to its end: in the fitted view, where
 * both ends must have their name, and at two closer zooms.
 */
export function nameFaultsOfRun(run: Run, segments: Segment[], from: number): string[] {
  const details = { id: run.id, notify: false, source: 'manual', createdAt: toIso(0) } as const;
  const journey = createJourney(choiceOf({ run, from, to: run.stopovers.length - 1 }), details);
  const { plannedDeparture, plannedArrival } = journey.trip;
  const state = tripState(journey, (Date.parse(plannedDeparture!) + Date.parse(plannedArrival!)) / 2);
  const scene = buildScene(outlineOf(state)!, segments);
  const states = stopStates(translate.de, [state], run.id);

  return PHONES.flatMap(viewport => {
    const fitted = fitCamera(scene.focus, viewport);
    const center = scene.focus[scene.focus.length >> 1];
    return [fitted, { center, zoom: fitted.zoom + 1.5 }, { center, zoom: 10 }].flatMap(camera => {
      const options = { camera, viewport, states, fontScale: 1, measure: estimateTextWidth };
      const markers = layOutMarkers(scene, options);
      const unnamed = camera === fitted ? markers.filter(({ role, label }) => role === 'legEnd' && !label) : [];
      return [...nameFaults(markers, options), ...unnamed.map(({ name }) => `${name} has no name`)].map(
        fault => `${trainName(run)} at ${viewport.width} pt: ${fault}`
      );
    });
  });
}
