import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import type { LiveReply, Run } from '@tjt/core/model/run';
import { toIso } from '@tjt/core/time/instant';
import { scratchDir } from '../testing/cli.ts';
import { boardsAddress } from './address.ts';
import { BOARDS_FILE } from './board-file.ts';
import { createBudget, requestSpacing } from './budget.ts';
import { startBoardsApi } from './testing/boards-api.ts';
import { at, board, DATE, FRANKFURT, planned, stop } from './testing/invented.ts';
import { EMPTY_BOARD, type Reply, serveBoards, until } from './testing/stand-in.ts';

const PLAN = `plan/${FRANKFURT}/300314/10`;
const CHANGES = `fchg/${FRANKFURT}`;
const LATE = board(stop(3, '<ar ct="10:57"><m t="d" c="34" ts="10:00"/></ar>'));
const LOOK_UP = `/v1/runs?type=ICE&number=70&date=${DATE}`;
const OPTIONS = { now: toIso(at('10:10')), ratePerMinute: 12_000 };

async function followLateTrain(t: TestContext, dataDir = scratchDir()) {
  const answers: Record<string, Reply> = { [PLAN]: board(planned(FRANKFURT)), [CHANGES]: LATE };
  const source = await serveBoards(t, asked => answers[asked] ?? answers.other ?? EMPTY_BOARD);
  const api = await startBoardsApi(t, { ...OPTIONS, url: source.url, dataDir });
  const lookUp = async () => (await api.get<{ runs?: Run[] }>(LOOK_UP)).runs?.[0];
  await until('the delay is known', async () => (await lookUp())?.stopovers[2].delayMin === 12);
  return { answers, source, api, live: `/v1/runs/${(await lookUp())!.id}/live` };
}

test('remarks follow Accept-Language, and bad answers keep what was known, with its age', async t => {
  const { answers, api, live } = await followLateTrain(t);
  const german = await api.app.inject({ url: live, headers: { 'accept-language': 'fr, de-AT;q=0.8' } });
  assert.equal(german.json<LiveReply>().messages[0].header, 'Signalstörung');
  assert.equal(german.headers.vary, 'accept-language');

  const onTime = board(stop(3, '<ar ct="10:45"/>'));
  const bad: [Reply, string][] = [
    [{ status: 500 }, 'answered 500'],
    [{ status: 302, headers: { location: '/elsewhere' } }, 'redirects'],
    [onTime.slice(0, -3), 'not well-formed'],
    [`<!DOCTYPE timetable [<!ENTITY a "b">]>${onTime}`, 'entities'],
    [onTime + ' '.repeat(5e6), 'larger than'],
  ];
  const ages = new Set<string>();
  for (const [reply, cause] of bad) {
    answers[CHANGES] = reply;
    await until(cause, () => api.lines.some(line => line.includes(cause)));
    const { stopovers, fetchedAt } = await api.get<LiveReply>(live);
    assert.equal(stopovers[2].delayMin, 12);
    ages.add(fetchedAt);
  }
  assert.equal(ages.size, 1);
});

test('plans, delays and a pause that the source asked for outlast a restart', async t => {
  const dataDir = scratchDir();
  const { answers, source, api, live } = await followLateTrain(t, dataDir);
  answers[CHANGES] = { status: 429, headers: { 'retry-after': '2' } };
  const refusedFrom = source.requests.length;
  await until('the limit is noticed', () => api.boards.status().fault?.includes('too many requests'));
  const refusedAt = source.requests.slice(refusedFrom).find(each => each.path === CHANGES)!.at;
  const before = await api.get<LiveReply>(live);
  api.boards.close();

  answers[CHANGES] = EMPTY_BOARD;
  const env = { TJT_BOARDS_CLIENT_ID: 'second' };
  const again = await startBoardsApi(t, { ...OPTIONS, now: before.now, url: source.url, dataDir, env });
  const after = await again.get<LiveReply>(live);
  assert.deepEqual([after.stopovers, after.fetchedAt], [before.stopovers, before.fetchedAt]);

  const sinceRestart = () => source.requests.filter(each => each.headers['db-client-id'] === 'second');
  await until('it asks again', () => sinceRestart().length > 60);
  assert.ok(sinceRestart()[0].at - refusedAt >= 1990);
  assert.ok(!sinceRestart().some(each => each.path === PLAN));
});

test('a wrong key is named, and never logged; a damaged file is started anew', async t => {
  const source = await serveBoards(t, () => ({ status: 401, body: 'secret-key is unknown' }));
  const dataDir = scratchDir();
  writeFileSync(path.join(dataDir, BOARDS_FILE), 'not a database, but long enough to be taken for one');
  const env = { TJT_BOARDS_CLIENT_ID: 'secret-id', TJT_BOARDS_API_KEY: 'secret-key\n' };
  const api = await startBoardsApi(t, { ...OPTIONS, url: `${source.url}/?token=secret`, dataDir, env });
  await until('it has failed thrice', () => source.requests.length > 2 && api.boards.status().fault);

  assert.equal((await api.app.inject(LOOK_UP)).statusCode, 503);
  const { headers } = source.requests[0];
  assert.deepEqual([headers['db-client-id'], headers['db-api-key']], ['secret-id', 'secret-key']);
  assert.equal(api.lines.length, 2);
  assert.match(api.lines[0], /damaged/);
  assert.match(api.lines[1], /the key is wrong or missing. Check TJT_BOARDS_CLIENT_ID and TJT_BOARDS_API_KEY/);
  assert.doesNotMatch(api.lines.join() + api.boards.status().fault, /secret/);
  assert.throws(() => boardsAddress(source.url, { TJT_BOARDS_API_KEY: 'se\ncret' }), /^(?!.*cret).*no key has/s);
  assert.throws(() => boardsAddress('example.org/v1', {}), /not a valid http or https address/);
});

test('turns of the budget come no faster than the rate, from the very first and after a rest', async () => {
  const rate = 3000;
  assert.ok(rate * requestSpacing(rate) > 60_000);
  const start = performance.now();
  const nextTurn = createBudget(rate);
  for (let turn = 0; turn < 5; turn++) await nextTurn();
  assert.ok(performance.now() - start >= 5 * 20);

  await new Promise(resolve => setTimeout(resolve, 100));
  const rested = performance.now();
  await Promise.all([nextTurn(), nextTurn(), nextTurn(), nextTurn()]);
  assert.ok(performance.now() - rested >= 3 * 20);
});
