import { DELAYED_TRAIN, MISSING_TRAIN, NIGHT_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { openApp, reopen } from './testing/preview.ts';
import {
  addTrip,
  button,
  eventually,
  field,
  lookUp,
  openManualForm,
  openTab,
  sheetClosed,
  slowLookups,
  stopChoice,
  swipeToDelete,
  visibleText,
} from './testing/steps.ts';

test('acceptance check 1: a fresh install shows "No trips yet" and no sign-in', async t => {
  const { page } = await openApp(t);
  assert.ok(await page.getByText('No trips yet').isVisible());
  assert.ok(await button(page, 'Add').isVisible());
  assert.doesNotMatch(await page.locator('body').innerText(), /sign.?in|log.?in|account/i);
  assert.equal(await page.getByRole('textbox').count(), 0);
});

test('acceptance check 4: type RE blocks saving with the unsupported-type message', async t => {
  const { page } = await openApp(t);
  await openManualForm(page);
  await field(page, 'Train type').fill('RE');
  await field(page, 'Train number').fill('5');
  await button(page, 'Save').click();
  assert.equal(await page.getByRole('alert').innerText(), 'Only long-distance trains are supported');
  await visibleText(page, 'ICE, IC, EC, ECE, FLX, NJ, RJ');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Train type').inputValue(), 'RE');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await sheetClosed(page);
  await visibleText(page, 'No trips yet');
});

test('acceptance check 5: stops are listed in order, and a destination before the origin is rejected', async t => {
  const { page, server } = await openApp(t);
  await lookUp(page, DELAYED_TRAIN);
  await stopChoice(page, 'Mannheim').click();

  const reply = await fetch(`${server.url}/v1/runs?type=ICE&number=${DELAYED_TRAIN.trainNumber}&date=2027-03-10`);
  const names = (await reply.json()).runs[0].stopovers.map(stop => stop.name);
  const listed = await page.getByTestId('stop-choice').allInnerTexts();
  assert.deepEqual(
    listed.map(text => text.split('\n')[0]),
    names
  );

  await stopChoice(page, 'Dortmund').click();
  await visibleText(page, 'The destination must come after the origin');
  await button(page, 'Save').click();
  await visibleText(page, 'Choose where you get off');

  await stopChoice(page, 'Karlsruhe').click();
  await button(page, 'Save').click();
  await visibleText(page.getByTestId('next-trip'), 'Mannheim to Karlsruhe');
});

test('a train that is not found is saved with stations from the bundled list', async t => {
  const { page } = await openApp(t);
  await lookUp(page, MISSING_TRAIN, '12.3.27');
  await field(page, 'Origin').fill('muenchen hauptbahnhof');
  await button(page, 'München Hbf').click();
  await field(page, 'Destination').fill('KOLN hbf');
  await button(page, 'Köln Hbf').click();
  await button(page, 'Save').click();

  await visibleText(page.getByTestId('next-trip'), 'München to Köln');
  await visibleText(page, 'This run is not in the timetable');
  await page.getByTestId('route-leg').waitFor({ state: 'attached' });
  assert.equal(await page.getByTestId('train-dot').count(), 0);
  await openTab(page, 'Trips');
  await visibleText(page.getByTestId('trip-row'), 'This run is not in the timetable');

  // Added again with its time, it stays one trip, which gains that time.
  await openManualForm(page);
  await field(page, 'Date').fill('12.3.27');
  await page.getByTestId('recent-train').click();
  await field(page, 'Departure time (optional)').fill('9:41');
  await button(page, 'Save').click();
  await visibleText(page, 'Already in your trips');
  await visibleText(page.getByTestId('next-trip'), '09:41');
});

test('boarding a night train after midnight takes the run of the day before, in any time zone', async t => {
  const { page, requests } = await openApp(t, {
    now: '2027-03-11T01:30:00+01:00',
    phone: { timezoneId: 'America/New_York' },
  });
  await addTrip(page, NIGHT_TRAIN, { from: 'Bonn', to: 'Basel' });
  await visibleText(page.getByTestId('next-trip'), /NJ 403 · Thu 11 Mar/);
  await page.getByTestId('train-dot').waitFor();
  assert.ok(requests.some(({ url }) => /2027-03-10\/live$/.test(url)));
  assert.ok(!requests.some(({ url }) => /Bonn|8000044/.test(url)), 'the leg stays on the device');
});

test('a stop tapped after midnight is on the run that is listed, and the date follows', async t => {
  const { page } = await openApp(t);
  await lookUp(page, NIGHT_TRAIN);
  await page.getByRole('radio', { name: /^Starts Wed 10 Mar/ }).click();
  await stopChoice(page, 'Bonn').click();
  await visibleText(page, 'The train leaves Bonn Hbf on Thu 11 Mar, so the date has changed.');
  assert.equal(await field(page, 'Date').inputValue(), '11.03.2027');
  await stopChoice(page, 'Zürich').click();
  await button(page, 'Save').click();
  await visibleText(page.getByTestId('next-trip'), 'NJ 403 · Thu 11 Mar');
  await visibleText(page.getByTestId('next-trip'), '00:15');
});

async function openDetail(page: Page, train: string) {
  await openTab(page, 'Trips');
  await button(page, `Details of ${train}`).click();
}

/** The detail's buttons are at the end of a list that draws only what is in view. */
async function atEndOfDetail(page: Page) {
  await page.getByTestId('board').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 3000);
    assert.ok(await button(page, 'Edit').isVisible());
  });
}

async function openEdit(page: Page) {
  await atEndOfDetail(page);
  await button(page, 'Edit').click();
}

async function closeSheet(page: Page) {
  await button(page, 'Close').click();
  await sheetClosed(page);
}

test('edits save the right times offline and on a slow network, and never leave two rows for one trip', async t => {
  const { page, context } = await openApp(t);
  const rows = page.getByTestId('trip-row');
  const boardShows = async (departure: string, arrival: string) => {
    await visibleText(page.getByTestId('board-departure'), departure);
    await visibleText(page.getByTestId('board'), arrival);
  };
  const date = '12.03.2027';
  await addTrip(page, DELAYED_TRAIN, { from: 'Köln', to: 'Mannheim', date });
  await openDetail(page, 'ICE 105');
  await atEndOfDetail(page);
  await field(page, 'Note').fill('Coach 9');
  await openEdit(page);
  await button(page, 'Back').click();

  await context.setOffline(true);
  await openEdit(page);
  await page.getByRole('radio', { name: /^Origin/ }).click();
  await stopChoice(page, 'Düsseldorf').click();
  await button(page, 'Save').click();
  await boardShows('14:21', '16:19');
  await closeSheet(page);

  await openManualForm(page);
  await field(page, 'Date').fill(date);
  await page.getByTestId('recent-train').click();
  await page.getByRole('radio', { name: 'Origin: Düsseldorf Hbf' }).waitFor();
  await button(page, 'Save').click();
  await visibleText(page, 'Already in your trips: ICE 105');
  await sheetClosed(page);
  await context.setOffline(false);

  await addTrip(page, { trainType: 'ICE', trainNumber: '107' }, { from: 'Düsseldorf', to: 'Mannheim', date });
  await slowLookups(page);
  await openDetail(page, 'ICE 107');
  await openEdit(page);
  await field(page, 'Train number').fill('103');
  await button(page, 'Save').click();
  await boardShows('10:21', '12:19');

  await openEdit(page);
  await field(page, 'Train number').fill('105');
  await button(page, 'Save').click();
  await visibleText(page, 'ICE 105 was already in your trips');
  await closeSheet(page);
  await openTab(page, 'Trips');
  await eventually(async () => assert.equal(await rows.count(), 1));

  await context.unrouteAll({ behavior: 'wait' });
  await context.setOffline(true);
  await swipeToDelete(page, rows);
  await button(page, 'Undo').click();
  await openDetail(page, 'ICE 105');
  await boardShows('14:21', '16:19');
  await atEndOfDetail(page);
  assert.equal(await field(page, 'Note').inputValue(), 'Coach 9');
});

test('a past trip can be ridden again, and each step leads back to the three choices', async t => {
  const { page } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN, { from: 'Köln', to: 'Mannheim', date: '1 Mar 2027' });
  await openDetail(page, 'ICE 105');
  await atEndOfDetail(page);
  await button(page, 'Ride again').click();
  await button(page, 'Save').click();
  await visibleText(page.getByTestId('next-trip'), 'ICE 105 · Thu 11 Mar');

  await openManualForm(page);
  await button(page, 'Back').click();
  await button(page, 'Paste connection').click();
  await button(page, 'Back').click();
  await button(page, 'Import PDF').waitFor();
});

test('the list sorts trips, puts one on the map, and deletes by a swipe for good', async t => {
  const { page } = await openApp(t);
  await addTrip(page, ON_TIME_TRAIN, { date: '12.03.2027' });
  await addTrip(page, ON_TIME_TRAIN, { date: '01.03.2027' });
  await addTrip(page, DELAYED_TRAIN);
  await addTrip(page, DELAYED_TRAIN);
  await visibleText(page, 'Already in your trips');

  await openTab(page, 'Trips');
  const rows = page.getByTestId('trip-row');
  const listed = () =>
    rows.evaluateAll(all =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(row => row.ariaLabel?.split('.')[0])
    );
  await eventually(async () =>
    assert.deepEqual(await listed(), ['ICE 105 · Wed 10 Mar', 'ICE 577 · Fri 12 Mar', 'ICE 577 · Mon 1 Mar'])
  );

  await rows.filter({ hasText: 'Fri 12 Mar' }).click();
  await visibleText(page.getByTestId('next-trip'), 'Hannover to Stuttgart');
  await visibleText(page, 'Live data on travel day');
  await button(page, 'Back to the next trip').click();
  await visibleText(page.getByTestId('next-trip'), 'ICE 105');

  await openTab(page, 'Trips');
  await swipeToDelete(page, rows.filter({ hasText: 'ICE 105' }));
  await rows.filter({ hasText: 'ICE 105' }).waitFor({ state: 'detached' });
  await reopen(page);
  await openTab(page, 'Trips');
  await eventually(async () => assert.deepEqual(await listed(), ['ICE 577 · Fri 12 Mar', 'ICE 577 · Mon 1 Mar']));
});

test('a second tab says that the first one has the trips', async t => {
  const { page, context, server } = await openApp(t);
  const second = await context.newPage();
  await second.goto(server.url);
  await visibleText(second, 'Open in another tab');
  await page.close();
  await button(second, 'Try again').click();
  await visibleText(second, 'No trips yet');
});
