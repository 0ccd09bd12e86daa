import { DELAYED_TRAIN, ON_TIME_TRAIN, SHORTENED_TRAIN } from '@tjt/core/demo/fixtures';
import { centreOf, encloses, overlaps, type Box } from '@tjt/core/map/geometry';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';
import { openApp } from './testing/preview.ts';
import { addTrip, button, dotPosition, eventually } from './testing/steps.ts';

const boxesOf = (elements: Locator): Promise<Box[]> =>
  elements.evaluateAll(all => all.map(element => element.getBoundingClientRect().toJSON()));
const boxOf = async (element: Locator) => (await element.boundingBox())!;
const stopMarker = (page: Page, name: string) => page.locator(`[data-testid="stop-marker"][data-name="${name}"]`);
const zoomOf = async (page: Page) => Number(await page.locator('[data-zoom]').getAttribute('data-zoom'));
const distance = (a: Box, b: Box) => Math.hypot(a.x - b.x, a.y - b.y);

/** The map above the sheet, whose top edge is a little above its title. */
async function freeArea(page: Page): Promise<Box> {
  const title = await boxOf(page.getByText(/^(Next trip|Under way)$/));
  return { x: 0, y: 0, width: page.viewportSize()!.width, height: title.y - 16 };
}

/** An element's place once it has stopped moving. */
function restingBox(element: Locator) {
  return eventually(async () => {
    const before = await boxOf(element);
    await sleep(500);
    assert.ok(distance(before, await boxOf(element)) < 1);
    return before;
  });
}

async function drag(page: Page, dx: number, dy: number) {
  await page.mouse.move(40, 200);
  await page.mouse.down();
  await page.mouse.move(40 + dx, 200 + dy, { steps: 8 });
  await page.mouse.up();
}

async function assertNamesApart(page: Page) {
  const names = await boxesOf(page.getByTestId('place-name'));
  assert.ok(names.length > 0);
  names.forEach((name, i) => assert.ok(!names.slice(i + 1).some(other => overlaps(name, other))));
}

async function assertDotOnLine(page: Page) {
  const dot = centreOf(await restingBox(page.getByTestId('train-dot')));
  const isOnLine = (line: SVGPathElement, { x, y }: typeof dot) =>
    line.isPointInStroke(new DOMPoint(x, y).matrixTransform(line.getScreenCTM()!.inverse()));
  assert.ok(await page.getByTestId('route-leg').evaluate(isOnLine, dot));
}

for (const viewport of [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
]) {
  test(`at ${viewport.width} pt the leg and its names fit between sheet and controls`, async t => {
    const { page } = await openApp(t, { phone: { viewport } });
    await addTrip(page, DELAYED_TRAIN, { from: 'Köln', to: 'Flughafen' });
    const ends = page.getByTestId('place-name').filter({ hasText: /Köln|Flughafen/ });

    await eventually(async () => {
      const free = await freeArea(page);
      const leg = await boxOf(page.getByTestId('route-leg'));
      const controls = await boxesOf(button(page, /^(Fit my trip|About|Follow the train)$/));
      assert.equal(await ends.count(), 2);
      assert.ok(encloses(free, leg));
      assert.ok(encloses(free, await boxOf(page.getByText(/^© OpenStreetMap/))));
      assert.ok(leg.width > free.width / 2 || leg.height > free.height / 2);
      for (const name of await boxesOf(ends)) {
        assert.ok(encloses(free, name) && !controls.some(control => overlaps(control, name)));
      }
    });
    const isCutShort = (names: Element[]) =>
      names.flatMap(name => [...name.firstElementChild!.children]).some(line => line.scrollWidth > line.clientWidth);
    assert.equal(await page.getByTestId('place-name').evaluateAll(isCutShort), false);
  });
}

test('zooming in brings more names, which never overlap, and keeps the dot on the line', async t => {
  const { page } = await openApp(t);
  await addTrip(page, SHORTENED_TRAIN);
  await page.getByTestId('train-dot').waitFor();
  assert.equal(await stopMarker(page, 'Stuttgart Hbf').getAttribute('data-cancelled'), 'true');

  const counts = [];
  for (const turn of [120, -120, -120, -120]) {
    const { x, y } = centreOf(await restingBox(page.getByTestId('train-dot')));
    const zoom = await zoomOf(page);
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, turn);
    await eventually(async () => assert.notEqual(await zoomOf(page), zoom));
    await assertDotOnLine(page);
    await assertNamesApart(page);
    counts.push(await page.getByTestId('place-name').count());
  }
  assert.ok(counts[1] > counts[0], `${counts}`);
});

test('stops carry their times and open a card, and the land around has towns, rivers and a scale', async t => {
  const { page } = await openApp(t);
  const names = page.getByTestId('place-name');
  await names.filter({ hasText: 'Berlin' }).waitFor();
  assert.ok((await boxOf(page.getByTestId('rivers'))).height > 300);

  await addTrip(page, DELAYED_TRAIN);
  await page.getByTestId('train-dot').waitFor();
  await names.filter({ hasText: /^Basel.*\d\d:\d\d \+12$/ }).waitFor();
  assert.equal(await stopMarker(page, 'Dortmund Hbf').getAttribute('data-passed'), 'true');
  assert.equal(await stopMarker(page, 'Mannheim Hbf').getAttribute('data-passed'), 'false');

  const { x, y } = centreOf(await restingBox(stopMarker(page, 'Mannheim Hbf')));
  await page.mouse.click(x + 10, y);
  const card = page.getByTestId('stop-card');
  assert.match(await card.innerText(), /^Mannheim Hbf\nArr\. \S+ · \+12\nDep\. \S+ · \+12\nPl\. \d/);
  assert.ok(encloses(await freeArea(page), await boxOf(card)));
  await page.mouse.click(20, 200);
  await card.waitFor({ state: 'detached' });

  await button(page, 'Follow the train').click();
  await page.getByTestId('map-scale').getByText('2 km').waitFor();
  await page.getByTestId('nonStop-marker').first().waitFor();
  await eventually(() => assertNamesApart(page));
});

test('a tapped dot is followed until the user pans', async t => {
  const { page } = await openApp(t);
  await addTrip(page, ON_TIME_TRAIN);
  const dot = page.getByTestId('train-dot');
  await restingBox(dot);
  await dot.click();
  await button(page, 'Stop following the train').waitFor();
  await eventually(async () => assert.equal(await zoomOf(page), 11));
  const centred = await restingBox(dot);
  assert.ok(centred.width >= 44 && Math.abs(centreOf(centred).x - 195) < 2);

  const start = await dotPosition(page);
  await page.clock.fastForward('00:40');
  await eventually(async () => assert.ok(Math.abs((await dotPosition(page)).lat - start.lat) > 0.005));
  assert.ok(distance(centred, await boxOf(dot)) < 2);

  await drag(page, 80, 40);
  await button(page, 'Follow the train').waitFor();
  const released = await restingBox(dot);
  await page.clock.fastForward('00:40');
  await eventually(async () => assert.ok(distance(released, await boxOf(dot)) > 10));
  assert.ok(distance(centred, await boxOf(dot)) > 30);
});

test('a new reading leaves the map where the hand put it, and one control fits it again', async t => {
  const { page } = await openApp(t);
  await addTrip(page, ON_TIME_TRAIN);
  await page.getByTestId('train-dot').waitFor();
  const origin = stopMarker(page, 'Hannover Hbf');
  const fitted = await restingBox(origin);

  await drag(page, 60, 90);
  const dragged = await restingBox(origin);
  assert.ok(distance(fitted, dragged) > 50);
  const line = await page.getByTestId('route-leg').elementHandle();

  await Promise.all([page.waitForResponse(/\/live$/), page.clock.fastForward('01:05')]);
  assert.ok(distance(dragged, await restingBox(origin)) < 1);
  assert.ok(await line!.evaluate(element => element.isConnected));

  await button(page, 'Fit my trip').click();
  await eventually(async () => assert.ok(distance(fitted, await boxOf(origin)) < 2));
});

test('a hand that catches the camera in flight keeps it, and the line stays under the dot', async t => {
  const { page } = await openApp(t);
  await addTrip(page, ON_TIME_TRAIN);
  await restingBox(page.getByTestId('train-dot'));
  const fitted = await zoomOf(page);

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await button(page, 'Follow the train').dispatchEvent('click');
  await button(page, 'Stop following the train').waitFor();
  await page.clock.runFor(250);
  await drag(page, 30, 30);
  await page.clock.resume();

  await assertDotOnLine(page);
  const zoom = await zoomOf(page);
  assert.ok(zoom > fitted && zoom < 11, `${zoom}`);
});

test('a flight asked for as another lands takes place, and names come back after one that was stopped', async t => {
  const { page } = await openApp(t, { phone: { hasTouch: true } });
  await addTrip(page, ON_TIME_TRAIN);
  const leg = page.getByTestId('route-leg');
  const fitted = await restingBox(leg);
  await sleep(1500);

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (const flown of [720, 750, 780]) {
    await button(page, 'Follow the train').dispatchEvent('click');
    await page.clock.runFor(flown);
    await button(page, 'Fit my trip').dispatchEvent('click');
    await page.clock.runFor(1000);
    assert.ok(distance(await boxOf(leg), fitted) < 2, `after ${flown} ms`);
  }

  // A second finger stops a flight, and Leaflet does not say so.
  await button(page, 'Follow the train').dispatchEvent('click');
  await page.clock.runFor(300);
  const touches = [100, 200].map(x => ({ identifier: x, clientX: x, clientY: 200 }));
  await page.locator('[data-zoom]').dispatchEvent('touchstart', { touches, changedTouches: touches });
  await page.locator('[data-zoom]').dispatchEvent('touchend', { changedTouches: touches });
  await page.clock.resume();
  await eventually(() => assertNamesApart(page));
});
