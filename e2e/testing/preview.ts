import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';
import { chooseLanguage, translate } from '@tjt/core/text/translate';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { runImport, scratchDir, startServer, type ServerOptions } from '../../apps/api/testing/cli.ts';
import { launchBrowser } from '../../scripts/browser.ts';
import { REAL_TIMETABLE, REAL_TRACK_FILES } from '../../scripts/open-data.ts';

/** When the stand-in's fixture trains are under way: 15:00 in Berlin. */
export const AFTERNOON = '2027-03-10T15:00:00+01:00';

let browser: Promise<Browser> | undefined;
after(async () => (await browser)?.close());

export interface AppOptions extends ServerOptions {
  phone?: BrowserContextOptions;
  /** The phone's text size; 2 is Android's largest. */
  fontScale?: number;
}

/**
 * A fresh install on a fresh server, with both clocks running from `now`. The test fails if the page throws, or asks
 * anything of another host.
 */
export async function openApp(t: TestContext, { phone, fontScale, now = AFTERNOON, ...options }: AppOptions = {}) {
  const server = await startServer({ now, ...options });
  const context = await (
    await (browser ??= launchBrowser())
  ).newContext({ locale: 'en-GB', viewport: { width: 390, height: 844 }, ...phone });
  context.setDefaultTimeout(30_000);
  await context.clock.install({ time: new Date(now) });

  const faults: string[] = [];
  const requests: { url: string; body: string }[] = [];
  context.on('weberror', error => faults.push(String(error.error().stack)));
  context.on('request', request => {
    const url = request.url();
    requests.push({ url, body: request.postData() ?? '' });
    if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`A request to ${url}`);
  });
  t.after(async () => {
    await context.close();
    await server.stop();
    assert.deepEqual(faults, []);
  });

  const page = await context.newPage();
  if (fontScale) {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  }
  await page.goto(server.url);
  await page.getByText(translate[chooseLanguage([phone?.locale ?? 'en'])]('trip.title.none')).waitFor();
  return { page, context, server, requests };
}

/** Opens the app again, once the preview can start without a network. */
export async function reopen(page: Page, before?: () => Promise<unknown>) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await before?.();
  await page.reload();
}

let realData: Promise<string> | undefined;

/** A data folder with the real track and the 2019 timetable. */
export function importRealData() {
  return (realData ??= (async () => {
    const dataDir = scratchDir();
    await runImport('track', REAL_TRACK_FILES, dataDir);
    await runImport('timetable', [REAL_TIMETABLE], dataDir);
    return dataDir;
  })());
}
