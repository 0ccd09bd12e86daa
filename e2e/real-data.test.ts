import { lengthMetres } from '@tjt/core/geo/distance';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutOpenData } from '../scripts/open-data.ts';
import { importRealData, openApp } from './testing/preview.ts';
import { button, dotPosition, eventually, lookUp, stopChoice, visibleText } from './testing/steps.ts';

test('ICE 598 moves on real track between Frankfurt and Fulda', { skip: withoutOpenData }, async t => {
  const { page } = await openApp(t, { dataDir: await importRealData(), now: '2019-03-14T15:00:00+01:00' });
  await lookUp(page, { trainType: 'ICE', trainNumber: '598' });
  await stopChoice(page, 'Stuttgart').click();
  await stopChoice(page, 'Leipzig').click();
  assert.equal(await page.getByTestId('stop-choice').count(), 15);

  const shape = page.waitForResponse(/\/shape$/);
  await button(page, 'Save').click();
  const { segments } = await (await shape).json();
  const km = segments.reduce((sum, { points }) => sum + lengthMetres(points) / 1000, 0);
  assert.ok(Math.abs(km - 979) < 10, `${km} km`);
  assert.ok(segments.every(({ straight }) => !straight));

  await visibleText(page, 'Next stop Fulda');
  const points = segments.flatMap(segment => segment.points);
  const before = await eventually(async () => {
    const dot = await dotPosition(page);
    const detours = points
      .slice(1)
      .map((to, i) => lengthMetres([points[i], [dot.lat, dot.lon], to]) - lengthMetres([points[i], to]));
    assert.ok(Math.min(...detours) < 5, 'the dot is on the track');
    return dot;
  });
  assert.ok(before.lon > 8.67 && before.lon < 9.7 && before.lat > 50.1 && before.lat < 50.55, JSON.stringify(before));
  await page.clock.fastForward('02:00');
  await eventually(async () => assert.ok((await dotPosition(page)).lat > before.lat + 0.005));
  assert.equal(await page.getByText('Demo data').count(), 0);
});
