import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';
import type { Train } from '@tjt/core/model/train';

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const visibleText = (page: Page | Locator, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
export const openTab = (page: Page, name: 'Map' | 'Trips') => page.getByRole('tab', { name }).click();
export const sheetClosed = (page: Page) => page.getByRole('dialog').waitFor({ state: 'detached' });

/** Repeats a check until it holds, and else throws its last failure. */
export async function eventually<Value>(check: () => Promise<Value>, timeout = 20_000): Promise<Value> {
  const deadline = performance.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

export async function openManualForm(page: Page) {
  await button(page, 'Add trip').filter({ visible: true }).click();
  await button(page, 'Enter manually').click();
}

export async function lookUp(page: Page, { trainType, trainNumber }: Train, date?: string) {
  await openManualForm(page);
  await field(page, 'Train type').fill(trainType);
  await field(page, 'Train number').fill(trainNumber);
  if (date) await field(page, 'Date').fill(date);
  await button(page, 'Look up run').click();
}

/** From now on, each look-up of a run takes a second and a half. */
export function slowLookups(page: Page) {
  return page.context().route(/\/v1\/runs\?/, async route => {
    await sleep(1500);
    await route.continue();
  });
}

export const stopChoice = (page: Page, name: string) => page.getByTestId('stop-choice').filter({ hasText: name });

/** Adds a trip by hand, by default over the whole run. */
export async function addTrip(page: Page, train: Train, leg: { from?: string; to?: string; date?: string } = {}) {
  await lookUp(page, train, leg.date);
  await stopChoice(page, leg.from ?? '')
    .first()
    .click();
  await stopChoice(page, leg.to ?? '')
    .last()
    .click();
  await button(page, 'Save').click();
  await sheetClosed(page);
}

/** Deletes the only trip from its detail sheet. */
export async function deleteTrip(page: Page) {
  await button(page, 'Delete').click();
  await button(page, 'Delete trip').click();
  await visibleText(page, 'No trips yet');
}

export async function swipeToDelete(page: Page, row: Locator) {
  const box = (await row.boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 30, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 200, y, { steps: 12 });
  await page.mouse.up();
  await button(page, /^Delete /).click();
}

export async function dotPosition(page: Page) {
  const dot = page.getByTestId('train-dot');
  const [lat, lon, level] = await Promise.all(['lat', 'lon', 'level'].map(name => dot.getAttribute(`data-${name}`)));
  return { lat: Number(lat), lon: Number(lon), level };
}
