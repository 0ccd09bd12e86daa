import assert from 'node:assert/strict';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { berlinInstant } from '@tjt/core/time/berlin';
import { toIso } from '@tjt/core/time/instant';
import { startServer } from '../../apps/api/testing/cli.ts';
import { liveFeed, serveLiveFeed, tripUpdate } from '../../apps/api/testing/live-feed.ts';
import { type AppOptions, openApp } from './preview.ts';
import { eventually } from './steps.ts';

type Entities = Parameters<typeof liveFeed>[1][];

/** The app on a day whose time and live feed the test sets. */
export async function openLiveDay(t: TestContext, date: string, time: string, options: AppOptions) {
  let now = berlinInstant(date, time);
  const source = await serveLiveFeed(t, liveFeed(now, tripUpdate('a regional train', [])));
  const serverOptions = { dataDir: options.dataDir, args: source.args, env: { TJT_ALERT_INTERVAL: '0.5' } };
  const phone = { permissions: ['notifications'], ...options.phone };
  const app = await openApp(t, { ...serverOptions, phone, now: toIso(now) });
  const { page } = app;
  let { server } = app;
  t.after(() => server.stop());

  const notifications: string[] = [];
  await page.exposeFunction('recordNotification', (body: string) => notifications.push(body));
  await page.evaluate(() => {
    window.Notification = class extends Notification {
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        window.recordNotification(options.body);
      }
    };
  });
  const notified = (text: string) =>
    eventually(async () => assert.ok(notifications.at(-1)?.startsWith(text), notifications.join('\n')));

  /** Winding the clock on also times out the requests under way, so a round can be lost. */
  const nextRound = () =>
    eventually(async () => {
      const reply = page.waitForResponse(/\/live$/, { timeout: 5000 });
      await Promise.all([reply, page.clock.fastForward('00:30')]);
    });

  /** Lets the feed say this, and the app's next round come. */
  async function report(...entities: Entities) {
    await source.publish(liveFeed(now, ...entities));
    await nextRound();
  }

  /** A server's clock cannot be wound on, so another one takes over at the same address and on the same folder. */
  async function moveTo(later: string, ...entities: Entities) {
    now = berlinInstant(date, later);
    await server.stop();
    void source.publish(liveFeed(now, ...entities));
    server = await startServer({ ...serverOptions, now: toIso(now), port: Number(new URL(server.url).port) });
    await page.clock.fastForward(now - (await page.evaluate(() => Date.now())));
    await nextRound();
  }

  /** Saves a picture, if SCREENSHOTS names a folder. */
  async function picture(name: string) {
    const folder = process.env.SCREENSHOTS;
    if (!folder) return;
    const size = page.viewportSize()!;
    for (const [width, height] of [
      [320, 568],
      [size.width, size.height],
    ]) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(1500);
      await page.screenshot({ path: path.join(folder, `${name}-${width}.png`) });
    }
  }

  const widget = async () => JSON.parse((await page.evaluate(() => localStorage.getItem('widget'))) ?? '{}').glance;
  return { ...app, report, moveTo, picture, widget, notified };
}
