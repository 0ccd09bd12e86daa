import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { openApp, reopen } from './testing/preview.ts';
import { addTrip, button, eventually, visibleText } from './testing/steps.ts';

const reportsSwitch = page => page.getByRole('switch', { name: 'Error reports' });

test('About credits the loaded and the bundled data, also offline, and remembers the opt-out', async t => {
  const { page, context, server } = await openApp(t);
  const { notices } = await (await fetch(`${server.url}/health`)).json();
  const showsCredits = async () => {
    await button(page, 'About').click();
    for (const { credit } of [...notices, { credit: 'Natural Earth' }]) {
      await visibleText(page.getByRole('dialog'), credit);
    }
  };

  await showsCredits();
  await visibleText(page, /^Train Journey Tracker \d+\.\d+\.\d+$/);
  assert.equal(await reportsSwitch(page).isChecked(), true);
  await reportsSwitch(page).click();

  await reopen(page, () => context.setOffline(true));
  // The banner moves the map's buttons down.
  await visibleText(page, /^Offline/);
  await showsCredits();
  await visibleText(page, 'These are the sources that it last named');
  assert.equal(await reportsSwitch(page).isChecked(), false);
});

test('the licences are loaded when they are opened, and hold their copyright lines', async t => {
  const { page } = await openApp(t);
  const isLoaded = () => page.evaluate(() => document.querySelector('script[src*="libraries"]') !== null);
  await button(page, 'About').click();
  assert.equal(await isLoaded(), false);
  await button(page, 'Open-source licences').click();
  await button(page, /^leaflet /).click();
  await visibleText(page, /Copyright .* Agafonkin/);
});

test('no answer about a train may be kept in an HTTP cache', async t => {
  const { page } = await openApp(t);
  const answers = new Map<string, string>();
  page.on('response', response => {
    if (response.url().includes('/v1/')) answers.set(response.url(), response.headers()['cache-control']);
  });
  await addTrip(page, DELAYED_TRAIN);
  await eventually(async () => {
    for (const part of ['/runs?', '/live', '/shape', '/punctuality/'])
      assert.ok([...answers.keys()].join().includes(part), part);
  });
  assert.deepEqual(new Set(answers.values()), new Set(['no-store']));
});
