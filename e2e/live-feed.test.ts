import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runImport, scratchDir, startServer } from '../apps/api/testing/cli.ts';
import { SMALL_FEED, stopTimes, table, writeFolder } from '../apps/api/testing/feeds.ts';
import { liveFeed, serveLiveFeed, type StopChange, tripUpdate } from '../apps/api/testing/live-feed.ts';
import { openApp } from './testing/preview.ts';
import { addTrip, button, dotPosition, eventually, visibleText } from './testing/steps.ts';

const EVENING = '2030-03-14T23:52:00+01:00';
const AFTER_MIDNIGHT = '2030-03-15T00:45:00+01:00';

/** Invented: NJ 401 leaves Frankfurt at 23:20 and reaches Freiburg at 02:00. */
const NIGHT_TIMETABLE = {
  ...SMALL_FEED,
  'routes.txt': table('route_id,route_long_name,route_type', 'r,NJ 401,2'),
  'stops.txt': table(
    'stop_id,stop_name,stop_lat,stop_lon,parent_station,platform_code',
    'frankfurt,Frankfurt(Main)Hbf,50.1071,8.6637,,',
    'mannheim,Mannheim Hbf,49.4793,8.4689,,',
    'karlsruhe,Karlsruhe Hbf,48.9935,8.4018,,',
    'offenburg,Offenburg,48.4765,7.9467,,',
    'freiburg,Freiburg(Breisgau) Hbf,47.9977,7.8412,,',
    'freiburg-3,Freiburg(Breisgau) Hbf,47.9977,7.8412,freiburg,3',
    'freiburg-8,Freiburg(Breisgau) Hbf,47.9977,7.8412,freiburg,8'
  ),
  'stop_times.txt': stopTimes(
    't,23:20,23:20,frankfurt,1',
    't,24:05,24:08,mannheim,2',
    't,24:40,24:42,karlsruhe,3',
    't,25:20,25:22,offenburg,4',
    't,26:00,26:00,freiburg-3,5'
  ),
};

const feedAt = (madeAt: string, ...stops: StopChange[]) =>
  liveFeed(madeAt, tripUpdate('t', stops, { date: '2030-03-14' }));

test('a night train is followed across midnight, through a delay, a platform change and a skipped stop', async t => {
  const dataDir = scratchDir();
  await runImport('timetable', [writeFolder(NIGHT_TIMETABLE)], dataDir);
  const source = await serveLiveFeed(t, feedAt(EVENING, { sequence: 1, delayMin: 0 }));
  const { page, server } = await openApp(t, { dataDir, now: EVENING, args: source.args });
  const board = page.getByTestId('board');
  const stop = (name: string) => page.getByTestId('run-stop').filter({ hasText: name });

  await addTrip(page, { trainType: 'NJ', trainNumber: '401' });
  await eventually(async () => assert.equal((await dotPosition(page)).level, 'onTime'));
  const beforeMidnight = await dotPosition(page);
  await page.getByTestId('next-trip').click();
  await visibleText(board, '02:00');

  await source.publish(feedAt(EVENING, { sequence: 2, delayMin: 12 }));
  await button(page, 'Refresh').click();
  await visibleText(board.getByTestId('delay-badge'), '+12');
  await visibleText(board, '02:12');

  // A server's clock cannot be wound on, so another one takes over at the same address.
  await server.stop();
  const platformChange = { sequence: 5, delayMin: 18, assignedStopId: 'freiburg-8' };
  const port = Number(new URL(server.url).port);
  t.after((await startServer({ dataDir, port, now: AFTER_MIDNIGHT, args: source.args })).stop);
  await source.publish(feedAt(AFTER_MIDNIGHT, { sequence: 2, delayMin: 18 }, platformChange));
  await page.clock.fastForward(Date.parse(AFTER_MIDNIGHT) - (await page.evaluate(() => Date.now())));

  // Nobody asks for this reading: the app goes on polling on the new day.
  await visibleText(board.getByTestId('delay-badge'), '+18');
  await board.getByText('8', { exact: true }).waitFor();
  const oldPlatform = board.getByText('3', { exact: true });
  assert.equal(await oldPlatform.evaluate(element => getComputedStyle(element).textDecorationLine), 'line-through');
  await eventually(async () => {
    const dot = await dotPosition(page);
    assert.equal(dot.level, 'veryLate');
    assert.ok(beforeMidnight.lat > 49.48 && dot.lat < 49.47 && dot.lat > 49, 'It has passed Mannheim, not Karlsruhe');
  });

  const skipped: StopChange = { sequence: 4, status: 'SKIPPED' };
  await source.publish(feedAt(AFTER_MIDNIGHT, { sequence: 3, delayMin: 18 }, skipped, platformChange));
  await button(page, 'Refresh').click();
  await visibleText(stop('Offenburg'), 'Cancelled');
  await visibleText(board, '02:18');
  // The feed has dropped Mannheim by now.
  await visibleText(stop('Mannheim'), '00:23');
});
