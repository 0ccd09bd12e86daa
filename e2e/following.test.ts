import { DELAYED_TRAIN, NO_LIVE_DATA_TRAIN } from '@tjt/core/demo/fixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { runImport, scratchDir, startServer } from '../apps/api/testing/cli.ts';
import { SMALL_FEED, writeFolder } from '../apps/api/testing/feeds.ts';
import { AFTERNOON, openApp, reopen } from './testing/preview.ts';
import { addTrip, button, dotPosition, eventually, field, lookUp, visibleText } from './testing/steps.ts';

/** One minute may not be enough: its round can join a refresh that began before the change. */
const passMinutesUntil = (page: Page, text: string) =>
  eventually(async () => {
    await page.clock.fastForward('01:00');
    await page.getByText(text).waitFor({ timeout: 3000 });
  });

test('one tap on a fresh install shows a moving demo train', async t => {
  const { page } = await openApp(t);
  await button(page, 'Follow a demo train').click();
  await visibleText(page.getByTestId('next-trip'), 'Demo data');
  const before = await dotPosition(page);
  await page.clock.fastForward('02:00');
  await eventually(async () => assert.notDeepEqual(await dotPosition(page), before));
});

test('acceptance check 7: reopened in airplane mode, the banner shows and the dot hides after 10 minutes', async t => {
  const { page, context } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN);
  assert.equal((await dotPosition(page)).level, 'late');

  await reopen(page, () => context.setOffline(true));
  await visibleText(page, 'Offline — last updated 15:00');
  await page.getByTestId('route-leg').waitFor({ state: 'attached' });
  await page.clock.fastForward('08:00');
  await page.getByTestId('train-dot').waitFor();
  await page.clock.fastForward('02:00');
  await page.getByTestId('train-dot').waitFor({ state: 'detached' });

  await context.setOffline(false);
  await page.getByText('Offline').waitFor({ state: 'detached' });
});

test('a trip saved offline gets its run and route by itself', async t => {
  const { page, context } = await openApp(t);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await lookUp(page, DELAYED_TRAIN);
  await field(page, 'Origin').fill('Dortmund Hauptbahnhof');
  await field(page, 'Destination').fill('karlsruhe hbf');
  await button(page, 'Save').click();
  await visibleText(page, 'Route and times follow once the server answers');

  await context.setOffline(false);
  await visibleText(page.getByTestId('next-trip'), '+12');
  await page.getByTestId('train-dot').waitFor();
});

test('a trip saved before its timetable exists gets its run, and follows it through a new import', async t => {
  const dataDir = scratchDir();
  const { page } = await openApp(t, { dataDir, now: '2030-03-14T10:10:00+01:00' });
  await lookUp(page, { trainType: 'ICE', trainNumber: '71' });
  await field(page, 'Origin').fill('Frankfurt(Main)Hbf');
  await field(page, 'Destination').fill('Karlsruhe Hbf');
  await button(page, 'Save').click();
  await visibleText(page, 'This run is not in the timetable');

  const importWithMannheimAt = async (time: string) => {
    const calls = SMALL_FEED['stop_times.txt']!.replace('10:38', time);
    await runImport('timetable', [writeFolder({ ...SMALL_FEED, 'stop_times.txt': calls })], dataDir);
    await passMinutesUntil(page, `Next stop Mannheim, ${time}`);
  };
  await importWithMannheimAt('10:38');
  await importWithMannheimAt('10:40');
  await page.getByTestId('train-dot').waitFor();
});

test('when the server goes away the route stays, and the banner ends when it is back', async t => {
  const { page, server } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN);
  await page.getByTestId('train-dot').waitFor();
  await server.stop();
  await passMinutesUntil(page, 'Offline — last updated 15:00');
  await page.getByTestId('route-leg').waitFor({ state: 'attached' });

  const revived = await startServer({ now: AFTERNOON, port: Number(new URL(server.url).port) });
  t.after(revived.stop);
  await page.clock.fastForward('01:00');
  await page.getByText('Offline').waitFor({ state: 'detached' });
});

test('without live data the dot follows the timetable in grey, and the sheet says so', async t => {
  const { page } = await openApp(t);
  await addTrip(page, NO_LIVE_DATA_TRAIN);
  assert.equal((await dotPosition(page)).level, 'unknown');
  await visibleText(page, 'No live data: following the timetable');
  assert.equal(await page.getByTestId('delay-badge').count(), 0);
});

test('acceptance check 10: with location denied, "locate me" shows a toast and no location', async t => {
  const { page } = await openApp(t, { phone: { permissions: [] } });
  await button(page, 'Locate me').click();
  await visibleText(page, 'Location access is denied');
  assert.equal(await page.getByTestId('user-location').count(), 0);
});

test('location shows only once it is asked for', async t => {
  const { page } = await openApp(t, {
    phone: { permissions: ['geolocation'], geolocation: { latitude: 50.1, longitude: 8.7 } },
  });
  assert.equal(await page.getByTestId('user-location').count(), 0);
  await button(page, 'Locate me').click();
  await page.getByTestId('user-location').waitFor();
});
