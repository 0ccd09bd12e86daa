import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { toIso } from '@tjt/core/time/instant';
import { at, board, DATE, FRANKFURT, FULDA, MANNHEIM, planned, stop } from '../apps/api/boards/testing/invented.ts';
import { recordedInstant, replay, skipOtherPlans } from '../apps/api/boards/testing/recordings.ts';
import { EMPTY_BOARD, serveBoards, until } from '../apps/api/boards/testing/stand-in.ts';
import { scratchDir } from '../apps/api/testing/cli.ts';
import { withoutOpenData } from '../scripts/open-data.ts';
import { openApp } from './testing/preview.ts';
import { addTrip, button, deleteTrip, lookUp, sheetClosed, stopChoice, visibleText } from './testing/steps.ts';

const argsFor = (url: string) => ['--boards', url, '--boards-rate', '3000'];

function untilListed(server: string, { trainType, trainNumber }: Train, date: string, station: string) {
  return until(
    `${trainType} ${trainNumber} is listed at ${station}`,
    async () => {
      const reply = await fetch(`${server}/v1/runs?type=${trainType}&number=${trainNumber}&date=${date}`);
      const { runs = [] } = (await reply.json()) as { runs?: Run[] };
      return runs.some(run => run.stopovers.some(each => each.name === station && each.platform !== null));
    },
    200
  );
}

test('the Berlin boards show a platform change, a cause of delay and an FLX', { skip: withoutOpenData }, async t => {
  let answer = replay('2509031500');
  const source = await serveBoards(t, path => answer(path));
  const dataDir = scratchDir();
  skipOtherPlans(dataDir, source.url);
  const { page, server } = await openApp(t, {
    dataDir,
    now: recordedInstant('2509031500'),
    args: argsFor(source.url),
    env: { TJT_ALERT_INTERVAL: '1' },
    phone: { permissions: ['notifications'] },
  });
  const tripBoard = page.getByTestId('board');

  async function openTrip(train: Train, from: string, to: string, listedAt = to) {
    await untilListed(server.url, train, '2025-09-03', listedAt);
    await addTrip(page, train, { from, to });
    await page.getByTestId('next-trip').click();
  }

  await openTrip({ trainType: 'IC', trainNumber: '2479' }, 'Binz', 'Berlin Gesundbrunnen');
  await tripBoard.getByText('5', { exact: true }).waitFor();
  const subscribed = page.waitForResponse(response => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await subscribed;
  const alerted = visibleText(page, 'Reaches Berlin Gesundbrunnen on platform 6 instead of 5');
  answer = replay('2509031515');
  await alerted;
  await button(page, 'Refresh').click();
  await tripBoard.getByText('6', { exact: true }).waitFor();
  await deleteTrip(page);

  await openTrip({ trainType: 'ICE', trainNumber: '859' }, 'Köln Hbf', 'Berlin Hbf');
  await visibleText(tripBoard.getByTestId('delay-badge'), '+26');
  await visibleText(page.getByTestId('train-message'), 'Repairs to the track');
  await visibleText(page, 'Runs coupled with ICE 849');
  await deleteTrip(page);

  await openTrip(
    { trainType: 'FLX', trainNumber: '1249' },
    'Berlin Gesundbrunnen',
    'Stuttgart',
    'Berlin Gesundbrunnen'
  );
  await visibleText(page.getByTestId('board-departure'), '15:17');
  await visibleText(page.getByTestId('run-stop'), 'Erfurt Hbf');
  assert.equal(
    await page
      .getByText(/Extra stop|demo/i)
      .filter({ visible: true })
      .count(),
    0
  );
});

test('a stop gains its time in the form, and one tap moves the trip to its train’s replacement', async t => {
  const replacing = (eva: string) =>
    planned(eva, { label: 't="e" c="ICE" n="2970"', trip: '9' }).replace('</s>', '<ref><tl c="ICE" n="70"/></ref></s>');
  const cancelled = '<ar cs="c" cpth=""/><dp cs="c" cpth=""/>';
  const answers: Record<string, string> = {
    // A busy station's plan is read early, which spares the test a wait.
    [`plan/${FRANKFURT}/300314/10`]: board(planned(FRANKFURT)),
    [`plan/${FULDA}/300314/11`]: board(planned(FULDA)),
  };
  const source = await serveBoards(t, path => answers[path] ?? EMPTY_BOARD);
  const { page, server } = await openApp(t, { now: toIso(at('09:30')), args: argsFor(source.url) });
  const train = { trainType: 'ICE', trainNumber: '70' } as const;
  await untilListed(server.url, train, DATE, 'Fulda');
  await lookUp(page, train);
  await stopChoice(page, 'Mannheim').click();
  await visibleText(page, 'The departure there is not known yet');
  answers[`fchg/${MANNHEIM}`] = board(planned(MANNHEIM));
  await stopChoice(page, 'Mannheim').filter({ hasText: '10:05' }).click();
  await stopChoice(page, 'Fulda').click();
  await button(page, 'Save').click();
  await sheetClosed(page);
  await page.getByTestId('next-trip').click();

  const replacement = { ...train, trainNumber: '2970' };
  answers[`fchg/${FULDA}`] = board(stop(4, cancelled), replacing(FULDA));
  await untilListed(server.url, replacement, DATE, 'Fulda');
  await button(page, 'Refresh').click();
  await button(page, 'Switch to ICE 2970').click();
  await visibleText(page, 'The times of ICE 2970 are not known yet');

  answers[`fchg/${MANNHEIM}`] = board(stop(2, cancelled), replacing(MANNHEIM));
  await untilListed(server.url, replacement, DATE, 'Mannheim Hbf');
  await button(page, 'Switch to ICE 2970').click();
  await visibleText(page.getByTestId('board'), '11:45');
  await button(page, 'Switch to ICE 2970').waitFor({ state: 'detached' });
  await visibleText(page, /^ICE 2970/);
});
