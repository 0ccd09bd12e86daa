import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { PLATFORM_CHANGE_TRAIN } from '@tjt/core/demo/fixtures';
import { mirrorSchema } from '@tjt/core/model/alerts';
import type { Page } from 'playwright-core';
import { storedText } from '../apps/api/alerts/testing/stored.ts';
import { DATE, ICE_71, PLATFORM_FEED } from '../apps/api/realtime/testing/live-bed.ts';
import { runImport, scratchDir } from '../apps/api/testing/cli.ts';
import { writeFolder } from '../apps/api/testing/feeds.ts';
import { liveFeed, serveLiveFeed, tripUpdate } from '../apps/api/testing/live-feed.ts';
import { type AppOptions, openApp, reopen } from './testing/preview.ts';
import { addTrip, button, deleteTrip, eventually, field, openTab, visibleText } from './testing/steps.ts';

const CYCLE_SECONDS = 1;
const NOTE = 'Meet Alex at the bakery';

const toggle = (page: Page) => page.getByRole('switch', { name: 'Notifications' });
const stored = (page: Page, key: string) => page.evaluate(name => localStorage.getItem(name), key);

/** The detail sheet of a new trip, by default from Köln to Frankfurt, where the stand-in changes both platforms. */
async function openTrip(t: TestContext, options: AppOptions = {}, train = PLATFORM_CHANGE_TRAIN, from = 'Köln') {
  const { dataDir = scratchDir() } = options;
  const env = { TJT_ALERT_INTERVAL: `${CYCLE_SECONDS}` };
  const app = await openApp(t, { dataDir, env, phone: { permissions: ['notifications'] }, ...options });
  await addTrip(app.page, train, { from });
  await app.page.getByTestId('next-trip').click();
  const alertRequests = () => app.requests.filter(({ url }) => url.includes('/alerts/'));

  /** Switches notifications on, and returns a way to ask the server whether they are. */
  async function subscribe() {
    const confirmed = app.page.waitForResponse(response => response.request().method() === 'PUT');
    await toggle(app.page).click();
    const url = (await confirmed).url();
    const headers = { authorization: `Bearer ${await stored(app.page, 'anonymous-id')}` };
    return async () => (await (await fetch(url, { headers })).json()).active;
  }
  return { ...app, dataDir, alertRequests, subscribe };
}

test('acceptance check 8: a platform change arrives within one check cycle, and the mirror has no note', async t => {
  const [dataDir, now] = [scratchDir(), `${DATE}T10:05:00+01:00`];
  await runImport('timetable', [writeFolder(PLATFORM_FEED)], dataDir);
  const source = await serveLiveFeed(t, liveFeed(now));
  const options = { dataDir, now, args: source.args };
  const { page, requests, alertRequests, subscribe } = await openTrip(t, options, ICE_71, 'Mannheim');
  await field(page, 'Note').fill(NOTE);
  await field(page, 'Note').blur();
  await reopen(page);
  await page.getByTestId('next-trip').click();
  assert.equal(await field(page, 'Note').inputValue(), NOTE);
  assert.deepEqual(alertRequests(), []);

  await subscribe();
  const acknowledged = page.waitForResponse(/\/alerts\/acknowledgements/);
  const shown = visibleText(page, 'ICE 71 to Offenburg: Leaves Mannheim Hbf on platform 5 instead of 4');
  await source.publish(liveFeed(now, tripUpdate('t', [{ sequence: 20, assignedStopId: 'M5' }], { date: DATE })));
  await shown;
  assert.deepEqual(await (await acknowledged).json(), { acknowledged: 1 });

  const [mirror] = alertRequests().filter(({ url }) => url.includes('/subscriptions/'));
  assert.deepEqual(Object.keys(JSON.parse(mirror.body)), Object.keys(mirrorSchema.shape));
  assert.match(storedText(dataDir), /Mannheim/);
  assert.doesNotMatch(JSON.stringify(requests) + storedText(dataDir), /bakery/);
  assert.ok(!JSON.stringify(requests).includes((await stored(page, 'anonymous-id'))!));
});

test('acceptance check 11: a deleted trip leaves the list and the widget, and its subscription ends', async t => {
  const { page, dataDir, subscribe } = await openTrip(t);
  const isActive = await subscribe();
  await visibleText(page, /^ICE 125 to Frankfurt \(demo data\): .* on platform/);
  assert.equal(await isActive(), true);
  await eventually(async () => assert.match(`${await stored(page, 'widget')}`, /ICE 125/));

  await deleteTrip(page);
  await eventually(async () => assert.equal(await isActive(), false));
  await eventually(async () => assert.doesNotMatch(`${await stored(page, 'widget')}`, /ICE 125/));
  assert.doesNotMatch(storedText(dataDir), /Köln|Frankfurt|ICE-125/);
  await openTab(page, 'Trips');
  await visibleText(page, 'No trips yet');
  assert.equal(await page.getByText(/ICE 125 ·/).count(), 0);
});

test('a trip deleted offline is erased on the server after a restart and a reconnect', async t => {
  const { page, context, subscribe } = await openTrip(t);
  const isActive = await subscribe();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await deleteTrip(page);
  await reopen(page);
  await visibleText(page, 'Offline');
  assert.equal(await isActive(), true);

  await context.setOffline(false);
  await eventually(async () => assert.equal(await isActive(), false));
});

test('a denied permission turns the switch back off, and nothing is sent', async t => {
  const { page, alertRequests } = await openTrip(t, { phone: { permissions: [] } });
  await toggle(page).click();
  await button(page, 'Open settings').waitFor();
  assert.equal(await toggle(page).isChecked(), false);
  assert.deepEqual(alertRequests(), []);
});
