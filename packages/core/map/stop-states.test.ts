import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chainOf } from '../changes/chain.ts';
import type { Journey } from '../model/journey.ts';
import { tripState } from '../status/trip-state.ts';
import { at, cancelled, delayed, journeyOf, plannedStops, STATIONS } from '../testing/journeys.ts';
import { nameFaults, PHONES } from '../testing/map-views.ts';
import { curvedShape, pointOf } from '../testing/tracks.ts';
import { translate } from '../text/translate.ts';
import { toIso } from '../time/instant.ts';
import { fitCamera } from './camera.ts';
import { joinScenes } from './chain-scene.ts';
import { estimateTextWidth } from './label-text.ts';
import { layOutMarkers } from './markers.ts';
import { outlineOf } from './outline.ts';
import { buildScene } from './scene.ts';
import { stopStates } from './stop-states.ts';

function mapAt(time: string, journey: Journey, others: Journey[] = [], t = translate.en) {
  const saved = [journey, ...others];
  const state = tripState(journey, at(time), saved);
  const chain = chainOf(state, saved);
  const scenes = chain.map(trip => buildScene(outlineOf(trip)!, curvedShape(trip.journey.stopovers)));
  const states = stopStates(t, chain, journey.trip.id);
  return {
    scene: joinScenes(scenes, scenes[chain.indexOf(state)]),
    states,
    stop: (station: keyof typeof STATIONS) => states[STATIONS[station].eva]!,
  };
}
const texts = (captions: { text: string }[]) => captions.map(({ text }) => text);

test('the ends and the next stop carry their time, an estimate marked as one, and no other stop does', () => {
  const stopovers = delayed(plannedStops(), [0, 2, 7]);
  const { states } = mapAt('13:00', journeyOf({ stopovers, to: 4, fetchedAt: toIso(at('13:00')) }));
  assert.deepEqual(
    stopovers.map(({ eva }) => texts(states[eva]!.captions)),
    [[], ['12:46'], ['13:27 +7'], [], ['~15:57 +7']]
  );
});

test('a stop is passed once the train has left it, and until then is the next', () => {
  const frankfurtAt = (time: string) => {
    const { isPassed, isNext, captions } = mapAt(time, journeyOf()).stop('frankfurt');
    return [isPassed, isNext, ...texts(captions)];
  };
  assert.deepEqual(['12:30', '13:00', '13:22', '13:26'].map(frankfurtAt), [
    [false, false],
    [false, true, '13:20'],
    [false, true, '13:26'],
    [true, false],
  ]);
});

test('a card has both times and the platform, and says what has changed', () => {
  const stopovers = cancelled(delayed(plannedStops(), 0), [3]);
  stopovers[2] = { ...stopovers[2], platform: '9' };
  const { stop } = mapAt('13:00', journeyOf({ stopovers }));
  assert.deepEqual(texts(stop('frankfurt').details).at(-1), 'Pl. 9, was 3');
  assert.deepEqual(texts(stop('fulda').details), ['Arr. 14:20 · Cancelled']);
  assert.deepEqual(texts(stop('fulda').captions), ['Cancelled']);
});

test('of two calls at one station, the map speaks of the one that is still to come', () => {
  const stopovers = plannedStops([
    ['stuttgart', null, '12:00'],
    ['mannheim', '12:40', '12:44'],
    ['frankfurt', '13:20', '13:26'],
    ['mannheim', '14:00', '14:04'],
    ['fulda', '15:00', null],
  ]);
  const mannheimAt = (time: string) => mapAt(time, journeyOf({ stopovers, from: 0, to: 4 })).stop('mannheim');
  assert.equal(mannheimAt('11:00').details[0].text, 'Arr. 12:40');
  assert.deepEqual([mannheimAt('13:00').details[0].text, mannheimAt('13:00').isPassed], ['Arr. 14:00', false]);
  assert.ok(mannheimAt('14:10').isPassed);
});

test('a trip whose run is unknown carries the times that the traveller gave', () => {
  const { stop } = mapAt('10:00', { ...journeyOf(), stopovers: [] });
  assert.deepEqual(texts([...stop('mannheim').captions, ...stop('fulda').captions]), ['12:44', '14:20']);
});

function trainOf(trainNumber: string, rows: Parameters<typeof plannedStops>[0], from: number, to: number) {
  const journey = journeyOf({ id: trainNumber, stopovers: plannedStops(rows), from, to });
  return { ...journey, trip: { ...journey.trip, trainNumber } };
}
const first = trainOf(
  '1',
  [
    ['stuttgart', null, '11:50'],
    ['mannheim', '12:30', '12:32'],
    ['fulda', '14:00', null],
  ],
  0,
  1
);
const last = trainOf(
  '3',
  [
    ['frankfurt', null, '13:30'],
    ['fulda', '14:29', '14:31'],
    ['hannover', '16:00', null],
  ],
  1,
  2
);

test('three legs are one scene: one bright, two dimmer, and only the current run beyond its leg', () => {
  const { scene } = mapAt('13:00', journeyOf(), [last, first]);
  assert.deepEqual(
    scene.lines.map(line => line.role),
    ['otherLeg', 'rest', 'leg', 'rest', 'otherLeg']
  );
  assert.equal(new Set(scene.lines.map(line => line.key)).size, 5);
  assert.deepEqual([scene.focus[0], scene.focus.at(-1)], [STATIONS.stuttgart, STATIONS.hannover].map(pointOf));
  assert.deepEqual(scene.stops.map(stop => `${stop.shortName} ${stop.role}`).sort(), [
    'Frankfurt onLeg',
    'Fulda change',
    'Hannover legEnd',
    'Mannheim change',
    'Stuttgart legEnd',
  ]);
});

test('a change says its state in words, and its card has both trains', () => {
  const fuldaWith = (delay: number) =>
    mapAt('13:00', journeyOf({ stopovers: delayed(plannedStops(), delay) }), [last]).stop('fulda');
  assert.deepEqual(
    [0, 8, 25].map(delay => texts(fuldaWith(delay).captions)),
    [
      ['11 min to change', 'arr. 14:20, dep. 14:31'],
      ['Tight change', 'arr. 14:28, dep. 14:31'],
      ['Change at risk', 'arr. 14:45, dep. 14:31'],
    ]
  );
  assert.deepEqual(texts(fuldaWith(8).details), [
    'Tight change',
    'ICE 70 · Arr. 14:28 · +8',
    'Pl. 4',
    'ICE 3 · Dep. 14:31',
    'Pl. 2',
  ]);
});

test('a change looks passed once the traveller has gone on, but not when the train has gone without them', () => {
  const behind = mapAt('13:00', journeyOf(), [first]).stop('mannheim');
  assert.deepEqual([behind.isPassed, ...texts(behind.captions)], [true, '12:44']);
  const lost = mapAt('14:35', journeyOf({ stopovers: delayed(plannedStops(), 25) }), [last]).stop('fulda');
  assert.deepEqual([lost.isPassed, lost.change?.state], [false, 'atRisk']);
});

test('the names of a chain keep the rule on every phone, in both languages, and each change has its own', () => {
  for (const viewport of PHONES) {
    for (const t of Object.values(translate)) {
      const { scene, states } = mapAt('13:00', journeyOf({ stopovers: delayed(plannedStops(), 25) }), [first, last], t);
      const camera = fitCamera(scene.focus, viewport);
      const options = { camera, viewport, states, fontScale: 1, measure: estimateTextWidth };
      const markers = layOutMarkers(scene, options);
      assert.deepEqual(nameFaults(markers, options), []);
      assert.equal(markers.filter(marker => marker.role === 'change' && marker.label).length, 2);
    }
  }
});
