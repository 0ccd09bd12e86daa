import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runImport, scratchDir } from '../apps/api/testing/cli.ts';
import { SMALL_FEED, stopTimes, table, writeFolder } from '../apps/api/testing/feeds.ts';
import { tripUpdate } from '../apps/api/testing/live-feed.ts';
import { openLiveDay } from './testing/live-day.ts';
import { openApp } from './testing/preview.ts';
import { addTrip, button, dotPosition, eventually, field, openTab, sheetClosed, visibleText } from './testing/steps.ts';

const DATE = '2030-03-14';

/** Invented: ICE 1 reaches Fulda at 15:07. IC 2 leaves it at 15:18, and ICE 3 at 16:03. */
const TIMETABLE = {
  ...SMALL_FEED,
  'routes.txt': table('route_id,route_long_name,route_type', 'a,ICE 1,2', 'b,IC 2,2', 'c,ICE 3,2'),
  'trips.txt': table('route_id,service_id,trip_id', 'a,daily,first', 'b,daily,onward', 'c,daily,later'),
  'stops.txt': table(
    'stop_id,stop_name,stop_lat,stop_lon,platform_code',
    'stuttgart,Stuttgart Hbf,48.7841,9.1816,9',
    'mannheim,Mannheim Hbf,49.4793,8.4689,2',
    'frankfurt,Frankfurt(Main)Hbf,50.1071,8.6637,8',
    'fulda-6,Fulda,50.5547,9.6840,6',
    'fulda-7,Fulda,50.5547,9.6840,7',
    'hanau,Hanau Hbf,50.1209,8.9292,5',
    'kassel,Kassel-Wilhelmshöhe,51.3131,9.4469,4',
    'hannover,Hannover Hbf,52.3768,9.7410,7'
  ),
  'stop_times.txt': stopTimes(
    ...['12:51,12:51,stuttgart,1', '13:29,13:32,mannheim,2', '14:08,14:14,frankfurt,3', '15:07,15:07,fulda-6,4'].map(
      row => `first,${row}`
    ),
    ...['14:35,14:35,hanau,1', '15:16,15:18,fulda-7,2', '15:52,15:54,kassel,3', '16:56,16:56,hannover,4'].map(
      row => `onward,${row}`
    ),
    ...['16:03,16:03,fulda-7,1', '16:35,16:37,kassel,2', '17:32,17:32,hannover,3'].map(row => `later,${row}`)
  ),
};

const late = (first: number, onward: number) => [
  tripUpdate('first', [{ sequence: 1, delayMin: first }], { date: DATE }),
  tripUpdate('onward', [{ sequence: 1, delayMin: onward }], { date: DATE }),
];

test('a change goes from safe to tight to at risk, back when the onward train is late too, and is missed', async t => {
  const dataDir = scratchDir();
  await runImport('timetable', [writeFolder(TIMETABLE)], dataDir);
  const { page, report, moveTo, picture, widget, notified, requests } = await openLiveDay(t, DATE, '14:45', {
    dataDir,
  });
  const change = (text: string | RegExp) => visibleText(page.getByTestId('change'), text);
  const sheet = page.getByTestId('next-trip');

  await addTrip(page, { trainType: 'IC', trainNumber: '2' }, { from: 'Fulda' });
  await addTrip(page, { trainType: 'ICE', trainNumber: '1' });
  await report(...late(0, 0));
  await change('11 min to change at Fulda');
  await change('Pl. 6 to Pl. 7');
  await picture('change-safe');

  await sheet.click();
  await Promise.all([
    page.waitForResponse(/subscriptions/),
    page.getByRole('switch', { name: 'Notifications' }).click(),
  ]);
  await report(...late(8, 0));
  await notified('Now 8 min late. Reaches Fulda at 15:15. Tight change at Fulda');
  await picture('change-tight-detail');
  await button(page, 'Close').click();
  await sheetClosed(page);
  await eventually(async () => assert.equal((await widget()).warning, 'Tight change at Fulda'));

  await report(...late(25, 0));
  await change('Change at risk at Fulda');
  await picture('change-at-risk');
  await openTab(page, 'Trips');
  await change('IC 2 leaves 15:18, you arrive 15:32');
  await picture('change-trips');
  await openTab(page, 'Map');

  await moveTo('15:34', ...late(25, 30));
  await visibleText(page, 'Changing');
  await change('16 min to change at Fulda');
  await visibleText(page.getByTestId('approaching-train'), /Your train is/);
  assert.ok((await dotPosition(page)).lat < 50.5, 'the dot is the onward train, south of Fulda');
  await picture('change-waiting');

  await report(...late(25, 0));
  await change('Change missed at Fulda');
  await page.getByTestId('train-dot').waitFor({ state: 'detached' });
  assert.equal(await page.getByRole('progressbar').count(), 0);
  await button(page, 'I made it').waitFor();
  await picture('change-missed');

  await button(page, 'I took another train').click();
  await field(page, 'Train number').fill('3');
  await field(page, 'Train type').fill('ICE');
  await button(page, 'Save').click();
  await sheetClosed(page);
  await visibleText(sheet, /ICE 3/);
  await change('31 min to change at Fulda');
  await openTab(page, 'Trips');
  assert.equal(await page.getByTestId('trip-row').count(), 2);

  const mirrored = requests.filter(({ url }) => url.includes('/subscriptions/')).map(({ body }) => body);
  assert.doesNotMatch(mirrored.join(), /Hannover/, 'the server learns nothing of the change');
});

test('the demo offers a journey with a change, whose sheet stays low when the window grows', async t => {
  const { page } = await openApp(t);
  await button(page, 'Demo with a change').click();
  await visibleText(page.getByTestId('change'), /to change at|Tight change at/);
  await page.getByTestId('train-dot').waitFor();

  await page.setViewportSize({ width: 390, height: 1100 });
  await page.waitForTimeout(1500);
  assert.equal(await page.getByRole('dialog').count(), 0);
});
