import {
  DELAYED_TRAIN,
  ON_TIME_TRAIN,
  PLATFORM_CHANGE_TRAIN,
  SHORTENED_TRAIN,
  NO_LIVE_DATA_TRAIN,
} from '@tjt/core/demo/fixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator } from 'playwright-core';
import { openApp, reopen } from './testing/preview.ts';
import { addTrip, button, eventually, field, openTab, sheetClosed, stopChoice, visibleText } from './testing/steps.ts';

const styleOf = (locator: Locator, name: string) =>
  locator.evaluate((element, property) => getComputedStyle(element).getPropertyValue(property), name);

test('acceptance check 6: a 12-minute delay shows an amber +12, and the arrival is 12 minutes after the plan', async t => {
  const { page } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN, { to: 'Basel SBB' });
  await page.getByTestId('next-trip').click();

  const board = page.getByTestId('board');
  const badge = board.getByTestId('delay-badge');
  assert.equal(await badge.innerText(), '+12');
  assert.equal(await styleOf(badge, 'background-color'), 'rgb(245, 158, 11)');
  assert.equal(await styleOf(board.getByText('18:38'), 'text-decoration-line'), 'line-through');
  assert.equal(await styleOf(board.getByText('18:50'), 'text-decoration-line'), 'none');
  assert.equal(await page.getByTestId('trip-status').innerText(), 'Live');
  await visibleText(page.getByTestId('run-stop').filter({ hasText: 'Mannheim' }), /usually \+\d/);
});

test('a changed platform stands beside the old one, struck through, at departure and arrival', async t => {
  const { page } = await openApp(t);
  await addTrip(page, PLATFORM_CHANGE_TRAIN, { from: 'Köln' });
  await page.getByTestId('next-trip').click();
  for (const [id, planned, actual] of [
    ['board-departure', '5', '6'],
    ['board', '19', '18'],
  ]) {
    const platform = (text: string) => page.getByTestId(id).getByText(text, { exact: true });
    assert.equal(await styleOf(platform(planned), 'text-decoration-line'), 'line-through');
    assert.equal(await styleOf(platform(actual), 'text-decoration-line'), 'none');
  }
});

test('a train that ends early says where, and tags its cancelled stops', async t => {
  const { page } = await openApp(t);
  await addTrip(page, SHORTENED_TRAIN);
  await page.getByTestId('next-trip').click();
  await visibleText(page.getByRole('dialog'), 'Ends at Mannheim Hbf');
  assert.equal(await page.getByTestId('trip-status').innerText(), 'Cancelled');
  await visibleText(page.getByTestId('run-stop').filter({ hasText: 'Bingen' }), 'Cancelled');
  await visibleText(page.getByTestId('run-stop').filter({ hasText: 'Mannheim Hbf' }).first(), 'Ends here');
});

test('on another day the detail shows planned times, and asks for no live data', async t => {
  const { page, requests } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN, { date: '11.03.2027' });
  await openTab(page, 'Trips');
  await button(page, 'Details of ICE 105').click();
  await visibleText(page.getByRole('dialog'), 'Live data on travel day');
  await button(page, 'Refresh').click();
  assert.equal(await page.getByTestId('trip-status').innerText(), 'Scheduled');
  assert.equal(await page.getByTestId('delay-badge').count(), 0);
  assert.ok(!requests.some(({ url }) => url.endsWith('/live')));
});

test('a note of up to 500 characters survives closing, an edit and a restart; Delete asks first', async t => {
  const { page } = await openApp(t);
  await addTrip(page, ON_TIME_TRAIN);
  await page.getByTestId('next-trip').click();
  const note = '<b>Coach 9</b> '.padEnd(500, 'x');
  await field(page, 'Note').fill(note.slice(0, -1));
  await field(page, 'Note').pressSequentially('xyz');
  await page.keyboard.press('Escape');
  await sheetClosed(page);

  await page.getByTestId('next-trip').click();
  await button(page, 'Edit').click();
  await stopChoice(page, 'Mannheim').click();
  await button(page, 'Save').click();
  await visibleText(page.getByTestId('board'), 'Mannheim Hbf');

  await reopen(page);
  await page.getByTestId('next-trip').click();
  await eventually(async () => assert.equal(await field(page, 'Note').inputValue(), note));
  await button(page, 'Delete').click();
  await button(page, 'Delete trip').click();
  await sheetClosed(page);
  await visibleText(page, 'No trips yet');
});

test('without live data, the board does not claim that the train has left', async t => {
  const { page } = await openApp(t);
  await addTrip(page, NO_LIVE_DATA_TRAIN);
  await page.getByTestId('next-trip').click();
  await visibleText(page, 'Was due to leave Hannover Hbf 14:10');
});
