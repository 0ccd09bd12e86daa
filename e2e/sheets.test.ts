import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { centreOf, encloses, overlaps, type Box } from '@tjt/core/map/geometry';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { dragBy, restingTop } from './testing/drag.ts';
import { openApp } from './testing/preview.ts';
import { addTrip, button, eventually, openTab, sheetClosed, swipeToDelete } from './testing/steps.ts';

const SCREEN = { x: 0, y: 0, width: 320, height: 568 };
const HALF = SCREEN.height / 2;

const boxOf = async (element: Locator) => (await element.boundingBox())!;
const detailHeader = (page: Page) => button(page, /^(Expand|Shrink) the sheet$/);
const homeSheet = (page: Page) => page.getByTestId('home-sheet');
const mapAbove = (y: number): Box => ({ ...SCREEN, height: y });
const zoomOf = async (page: Page) => Number(await page.locator('[data-zoom]').getAttribute('data-zoom'));

const detailRestsAt = (page: Page, y: number) =>
  eventually(async () => assert.ok(Math.abs((await restingTop(detailHeader(page))) - y) < 2));

const assertLegAbove = (page: Page, y: number) =>
  eventually(async () => {
    const leg = await boxOf(page.getByTestId('route-leg').first());
    assert.ok(encloses(mapAbove(y), leg) && leg.height > y / 2, JSON.stringify(leg));
  });

async function assertListReachesItsEnd(page: Page) {
  await page.mouse.move(10, SCREEN.height - 40);
  await eventually(async () => {
    await page.mouse.wheel(0, 5000);
    assert.ok(encloses(SCREEN, await boxOf(button(page, 'Delete'))));
  });
}

test('on a small phone, the sheets leave the map and its controls in use', async t => {
  const { page } = await openApp(t, { phone: { viewport: SCREEN } });
  await addTrip(page, DELAYED_TRAIN);
  const follow = button(page, 'Follow the train');
  const line = page.getByTestId('sheet-summary');

  await t.test('the low sheet clears the controls, and pushed down shows train, time and delay', async () => {
    assert.ok(encloses(mapAbove(await restingTop(homeSheet(page))), await boxOf(follow)));
    await dragBy(page, homeSheet(page), 200);
    assert.match(await line.innerText(), /ICE 105[^]*18:50[^]*\+12/);
    assert.equal(await page.getByRole('dialog').count(), 0);
    await assertLegAbove(page, await restingTop(homeSheet(page)));
  });

  await t.test('a tap opens the detail at half, with the leg above it', async () => {
    await line.click();
    await detailRestsAt(page, HALF);
    await assertLegAbove(page, HALF);
    await assertListReachesItsEnd(page);
  });

  await t.test('the train is followed beside the detail, also after zooming', async () => {
    await follow.click();
    await eventually(async () => assert.equal(await zoomOf(page), 11));
    await page.mouse.move(40, 60);
    await page.mouse.wheel(0, 120);
    await eventually(async () => {
      const dot = centreOf(await boxOf(page.getByTestId('train-dot')));
      assert.ok((await zoomOf(page)) < 10.5 && Math.hypot(dot.x - 160, dot.y - HALF / 2) < 2);
    });
    await button(page, 'Stop following the train').click();
  });

  await t.test(
    'the detail has a full and a low height too, and can be dragged away only from the low one',
    async () => {
      await dragBy(page, detailHeader(page), -250);
      await detailRestsAt(page, 12);
      await assertListReachesItsEnd(page);
      await detailHeader(page).click();
      await detailRestsAt(page, HALF);
      await dragBy(page, detailHeader(page), 270);
      assert.match(await line.innerText(), /ICE 105[^]*18:50[^]*\+12/);
      await eventually(async () => assert.ok(encloses(SCREEN, await boxOf(line))));
      await dragBy(page, detailHeader(page), 90);
      await sheetClosed(page);
    }
  );

  await t.test('a swipe up opens it, and so does a tap beside the card', async () => {
    await dragBy(page, homeSheet(page), -200);
    await detailRestsAt(page, HALF);
    await button(page, 'Close').click();
    await sheetClosed(page);
    await homeSheet(page).click({ position: { x: 8, y: 60 } });
    await button(page, 'Close').click();
    await sheetClosed(page);
  });

  await t.test('a detail opened from Trips stands beside its map, and returns to Trips', async () => {
    await button(page, 'Fit my trip').click();
    await openTab(page, 'Trips');
    assert.equal(await follow.count(), 0);
    await button(page, /^Details of/).click();
    await assertLegAbove(page, HALF);
    await button(page, 'Close').click();
    await page.getByTestId('trip-row').click();
  });

  await t.test('a toast covers no control', async () => {
    await button(page, 'Locate me').click();
    const toast = await boxOf(page.getByRole('status').filter({ hasText: 'Location access is denied' }));
    assert.ok(!overlaps(toast, await boxOf(button(page, 'Fit my trip'))));
    await openTab(page, 'Trips');
    await swipeToDelete(page, page.getByTestId('trip-row'));
    const undo = await boxOf(page.getByRole('status').filter({ hasText: 'Undo' }));
    assert.ok(!overlaps(undo, await boxOf(page.getByRole('heading', { name: 'Trips', exact: true }))));
  });
});

test('Add takes the height that it needs, a double tap adds one demo train, and the user moves', async t => {
  const phone = { permissions: ['geolocation'], geolocation: { latitude: 50, longitude: 8 } };
  const { page, context, requests } = await openApp(t, { phone });
  await button(page, 'Add trip').click();
  assert.ok((await restingTop(button(page, 'Close'))) > 300);
  assert.ok(encloses({ ...SCREEN, width: 390, height: 844 }, await boxOf(button(page, 'Enter manually'))));
  await button(page, 'Close').click();
  await sheetClosed(page);

  await button(page, 'Follow a demo train').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await page.getByTestId('train-dot').waitFor();
  assert.equal(requests.filter(({ url }) => url.endsWith('/demo/runs')).length, 1);

  const marker = page.getByTestId('user-location');
  await button(page, 'Locate me').click();
  await eventually(async () => assert.equal(await zoomOf(page), 11));
  await button(page, 'Fit my trip').click();
  await eventually(async () => assert.ok((await zoomOf(page)) < 9));
  const before = await restingTop(marker);
  await context.setGeolocation({ latitude: 51, longitude: 8 });
  await eventually(async () => assert.ok((await boxOf(marker)).y < before - 20));
  await context.clearPermissions();
  await marker.waitFor({ state: 'detached' });
});
