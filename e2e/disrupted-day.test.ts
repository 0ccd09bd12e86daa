import assert from 'node:assert/strict';
import { test } from 'node:test';
import { type StopChange, tripUpdate } from '../apps/api/testing/live-feed.ts';
import { withoutOpenData } from '../scripts/open-data.ts';
import { openLiveDay } from './testing/live-day.ts';
import { importRealData, reopen } from './testing/preview.ts';
import { addTrip, button, dotPosition, eventually, openTab, sheetClosed, visibleText } from './testing/steps.ts';

const DATE = '2019-03-14';
const [ULM, STUTTGART, FULDA, EISENACH, ERFURT] = [3, 4, 7, 8, 9];
const ice598 = (...stops: StopChange[]) => tripUpdate('2555', stops, { date: DATE });

test(
  'ICE 598 through a growing delay, a skipped stop, a silent feed and its arrival',
  { skip: withoutOpenData },
  async t => {
    const day = await openLiveDay(t, DATE, '12:20', { dataDir: await importRealData() });
    const { page, context, report, moveTo, picture, widget, notified } = day;
    const sheet = page.getByTestId('next-trip');

    /** Sheet, board, list and widget all show this arrival, and this warning. */
    async function allShow(time: string, name: string, warning = '') {
      const shows = async surface => {
        await surface.getByText(time, { exact: true }).first().waitFor();
        if (warning) await visibleText(surface, warning);
      };
      await shows(sheet);
      await picture(name);
      await sheet.click();
      await shows(page.getByRole('dialog'));
      await page.getByTestId('board').getByText(time, { exact: true }).waitFor();
      await picture(`${name}-detail`);
      await button(page, 'Close').click();
      await sheetClosed(page);
      await openTab(page, 'Trips');
      await shows(page.getByTestId('trip-row'));
      await openTab(page, 'Map');
      await eventually(async () => {
        const glance = await widget();
        assert.deepEqual([glance.calls.at(-1).time, glance.warning], [time, warning]);
      });
    }

    async function dotMoves(level: string) {
      await eventually(async () => assert.equal((await dotPosition(page)).level, level));
      const before = await dotPosition(page);
      await page.clock.fastForward('00:20');
      await eventually(async () => assert.notDeepEqual(await dotPosition(page), before));
    }

    await addTrip(page, { trainType: 'ICE', trainNumber: '598' }, { from: 'Stuttgart', to: 'Leipzig' });
    await sheet.click();
    await Promise.all([
      page.waitForResponse(/subscriptions/),
      page.getByRole('switch', { name: 'Notifications' }).click(),
    ]);
    await button(page, 'Close').click();
    await sheetClosed(page);

    await report(ice598({ sequence: ULM, delayMin: 7 }));
    await notified('Now 7 min late. Reaches Leipzig Hbf at 17:17');
    await visibleText(page.getByTestId('approaching-train'), /Your train is (near|on its way to) .* km away/);
    await allShow('17:17', 'approaching');
    await dotMoves('late');

    await moveTo('15:20', ice598({ sequence: STUTTGART, delayMin: 40 }, { sequence: EISENACH, status: 'NO_DATA' }));
    await notified('Now 40 min late. Reaches Leipzig Hbf at ~17:50');
    await visibleText(sheet, /\d+ km to go/);
    await allShow('~17:50', 'estimated');
    await dotMoves('veryLate');

    await report(ice598({ sequence: FULDA, delayMin: 45 }, { sequence: ERFURT, status: 'SKIPPED' }));
    await notified('Does not stop at Erfurt');
    await allShow('17:55', 'skipping', 'Does not stop at Erfurt Hbf');

    // The feed stays fresh but drops the train, and the server restarts.
    await moveTo('17:15', tripUpdate('a regional train', []));
    await visibleText(sheet, /Updated 15:2\d, 1 h \d+ min ago/);
    await allShow('17:55', 'silent', 'Does not stop at Erfurt Hbf');
    await dotMoves('unknown');

    await moveTo('17:57', ice598({ sequence: FULDA, delayMin: 45 }, { sequence: ERFURT, status: 'SKIPPED' }));
    await visibleText(page.getByRole('heading'), 'Arrived');
    await allShow('17:55', 'arrived');

    await reopen(page, async () => {
      await context.setOffline(true);
      await page.clock.fastForward('14:00:00');
    });
    await openTab(page, 'Trips');
    await visibleText(page.getByTestId('trip-row'), 'Arrived 17:55, 45 min late');
    await visibleText(page.getByTestId('trip-row'), '17:10');
    await picture('morning-after');
  }
);
