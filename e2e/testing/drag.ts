import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';
import { eventually } from './steps.ts';

/** An element's top edge, once it has stopped moving. */
export function restingTop(element: Locator) {
  return eventually(async () => {
    const { y } = (await element.boundingBox())!;
    await sleep(300);
    assert.equal((await element.boundingBox())!.y, y);
    return y;
  });
}

/** It lets go at rest, so that no fling carries the sheet further. */
export async function dragBy(page: Page, sheet: Locator, distance: number) {
  const y = (await restingTop(sheet)) + 30;
  await page.mouse.move(100, y);
  await page.mouse.down();
  await page.mouse.move(100, y + distance, { steps: 12 });
  await sleep(200);
  await page.mouse.move(100, y + distance + 1);
  await page.mouse.up();
}
