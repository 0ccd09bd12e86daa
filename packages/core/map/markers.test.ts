import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthMetres, type LatLon } from '../geo/distance.ts';
import { nameFaults, onScreen, PHONES } from '../testing/map-views.ts';
import { placeInGermany } from '../testing/places.ts';
import { checkProperty } from '../testing/property.ts';
import { fitCamera, freeArea } from './camera.ts';
import { distanceBetween, distanceToBox, encloses } from './geometry.ts';
import { estimateTextWidth, setLabel } from './label-text.ts';
import { layOutMarkers, type Marker } from './markers.ts';
import { scaleBar } from './scale-bar.ts';
import { buildScene, type Scene } from './scene.ts';
import { tappedStop } from './tap.ts';
import { townOf } from './towns.ts';

const NAMES = ['Frankfurt(M) Flughafen Fernbf', 'Ulm Hbf', 'Berlin Flughafen BER Terminal 1-2', 'Kassel-Wilhelmshöhe'];

/** A run over straight track, which passes three stations between any two stops. */
function sceneThrough(points: LatLon[]) {
  const served = { bypassed: false, cancelled: false, arrCancelled: false, depCancelled: false };
  const stops = points.map((point, i) => ({ eva: `${i}`, name: NAMES[i % NAMES.length], point, ...served }));
  const segments = points.slice(1).map((to, i) => {
    const length = lengthMetres([points[i], to]);
    const passes = [1, 2, 3].map(n => ({ eva: `${i}.${n}`, name: 'Gelnhausen', metres: (length * n) / 4, rank: n }));
    return { fromEva: `${i}`, toEva: `${i + 1}`, points: [points[i], to], straight: false, passes };
  });
  return buildScene({ stops, leg: { from: 0, to: stops.length - 1 } }, segments);
}

/** The ends and the second stop carry a time. */
function statesOf({ stops }: Scene) {
  const time = { text: '~17:50', level: 'late' } as const;
  const details = [time, time, { text: 'Platform 12, not 14', level: 'late' } as const];
  return Object.fromEntries(
    stops.map(({ id, role }) => [
      id,
      { isPassed: id === '0', isNext: id === '1', captions: role === 'legEnd' || id === '1' ? [time] : [], details },
    ])
  );
}

const scenes = fc.array(placeInGermany, { minLength: 2, maxLength: 15 }).map(sceneThrough);
const phones = fc.constantFrom(...PHONES);
const fontScales = fc.constantFrom(1, 1.35, 3);
const plain = { viewport: PHONES[1], fontScale: 1, measure: estimateTextWidth };
const northwards = sceneThrough(Array.from({ length: 20 }, (_, i) => [48 + i * 0.2, 9]));
const viewOf = (center: LatLon, zoom: number) => ({ ...plain, camera: { center, zoom }, states: statesOf(northwards) });
const named = (markers: Marker[], role: string) => markers.filter(marker => marker.role === role && marker.label);

test('in the fitted view both ends are named, by the rule, in any text size', () =>
  checkProperty(
    fc.property(scenes, phones, fontScales, (scene, viewport, fontScale) => {
      const options = {
        ...plain,
        viewport,
        fontScale,
        states: statesOf(scene),
        camera: fitCamera(scene.focus, viewport),
      };
      const markers = layOutMarkers(scene, options);
      assert.deepEqual(nameFaults(markers, options), []);
      const [first, last] = onScreen(markers, options).filter(marker => marker.role === 'legEnd');
      const isRoundTrip = !last || distanceBetween(first.at, last.at) < 120;
      assert.ok(isRoundTrip || (first.label && last.label));
    })
  ));

test('an end that lies under the other is named with it', () => {
  const scene = sceneThrough([
    [48, 9],
    [52, 9],
    [52, 12],
    [48.01, 9],
  ]);
  const camera = fitCamera(scene.focus, plain.viewport);
  const [end] = named(layOutMarkers(scene, { ...plain, camera, states: statesOf(scene) }), 'legEnd');
  assert.match(end.label!.rows.map(row => row.text).join(' '), /^Frankfurt.* ~17:50 Kassel.* ~17:50$/);
});

test('the rule holds at any zoom, with towns and passed stations too', () => {
  const townLists = fc.array(placeInGermany, { maxLength: 60, size: 'max' });
  return checkProperty(
    fc.property(scenes, phones, fc.integer({ min: 30, max: 120 }), townLists, (scene, viewport, tenths, places) => {
      const towns = places.map(point => townOf('Mönchengladbach', point, 1e6));
      const camera = { center: scene.focus[0], zoom: tenths / 10 };
      const options = { ...plain, viewport, towns, camera, states: statesOf(scene) };
      assert.deepEqual(nameFaults(layOutMarkers(scene, options), options), []);
    })
  );
});

test('any stop in the fitted view has room for its card', () =>
  checkProperty(
    fc.property(scenes, phones, fontScales, fc.nat(), (scene, viewport, fontScale, pick) => {
      const selectedId = scene.stops[pick % scene.stops.length].id;
      const camera = fitCamera(scene.focus, viewport);
      const options = { ...plain, viewport, fontScale, camera, selectedId, states: statesOf(scene) };
      const cards = onScreen(layOutMarkers(scene, options), options).filter(marker => marker.label?.isCard);
      assert.deepEqual(
        cards.map(card => card.id),
        [selectedId]
      );
      assert.ok(encloses(freeArea(viewport), cards[0].box!));
    })
  ));

test('zooming in brings more names, and none lies on the line', () => {
  const counts = [4, 6.2, 7].map(zoom => {
    const options = viewOf([50, 9], zoom);
    const boxes = onScreen(named(layOutMarkers(northwards, options), 'onLeg'), options).map(({ box }) => box!);
    assert.ok(boxes.every(box => box.x > 195 || box.x + box.width < 195));
    return boxes.length;
  });
  assert.ok(counts[0] < counts[1] && counts[1] < counts[2], `${counts}`);
});

test('stations without a stop show only close up, each with its name', () => {
  const nonStopsAt = (zoom: number) =>
    layOutMarkers(northwards, viewOf([50, 9], zoom)).filter(marker => marker.role === 'nonStop');
  assert.deepEqual(nonStopsAt(8), []);
  assert.ok(nonStopsAt(11).length >= 3 && nonStopsAt(11).every(marker => marker.label));
});

test('smaller towns come with a closer zoom, and none repeats a station', () => {
  const towns = [townOf('Ulm', [50, 9.2], 2e6), townOf('Großstadt', [50, 8.6], 1e6), townOf('Dorf', [50.1, 9.3], 8000)];
  const townsAt = (zoom: number) =>
    named(layOutMarkers(northwards, { ...viewOf([50, 8.95], zoom), towns }), 'town').map(town => town.name);
  assert.deepEqual(townsAt(8.5), ['Großstadt']);
  assert.deepEqual(townsAt(9.2), ['Großstadt', 'Dorf']);
});

test("the next stop's name keeps clear of the train", () => {
  const view = viewOf([48.2, 9], 9);
  const train: LatLon = [48.2, 9.1];
  const gapToTrain = options => {
    const { box, at } = onScreen(layOutMarkers(northwards, options), options).find(marker => marker.id === '1')!;
    return distanceToBox(box!, { x: at.x + 36, y: at.y });
  };
  assert.equal(gapToTrain(view), 0);
  assert.ok(gapToTrain({ ...view, train }) > 16);
});

test('a name keeps its side while that side is clear', () => {
  const sideAt = (lon: number, previous?: Marker[]) => {
    const markers = layOutMarkers(northwards, { ...viewOf([50, lon], 8), previous });
    return { markers, side: markers.find(marker => marker.id === '9')!.label!.side };
  };
  const atEdge = sideAt(8.1);
  assert.notEqual(sideAt(9).side, atEdge.side);
  assert.equal(sideAt(9, atEdge.markers).side, atEdge.side);
});

test('a tap means the stop under the thumb or its name, and never a station without a stop', () => {
  const markers = layOutMarkers(northwards, viewOf([50, 9], 11));
  const degreesPerPoint = 360 / 256 / 2 ** 11;
  const tap = (lat: number, points: number) => tappedStop(markers, [lat, 9 + points * degreesPerPoint], 11)?.id;
  assert.deepEqual([tap(50, -20), tap(50, 60), tap(50, -30), tap(50.05, 0)], ['10', '10', undefined, undefined]);
});

test('a long name breaks where its rows are most even', () => {
  const { rows, width } = setLabel({ name: NAMES[0], font: { size: 14, bold: true } }, 176, estimateTextWidth);
  assert.deepEqual(
    rows.map(row => row.text),
    ['Frankfurt(M)', 'Flughafen Fernbf']
  );
  assert.ok(width <= 176);
});

test('the scale shows a round distance', () => {
  assert.deepEqual([1000, 50, 2].map(scaleBar), [
    { text: '50 km', width: 50 },
    { text: '2 km', width: 40 },
    { text: '100 m', width: 50 },
  ]);
});
