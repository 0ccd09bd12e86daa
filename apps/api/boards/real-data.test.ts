import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LiveReply, Run, Stopover } from '@tjt/core/model/run';
import { HOUR } from '@tjt/core/time/instant';
import { withoutOpenData } from '../../../scripts/open-data.ts';
import { scratchDir } from '../testing/cli.ts';
import { startBoardsApi } from './testing/boards-api.ts';
import { RECORDED_BOARDS, recordedInstant, recordedStops, replay, skipOtherPlans } from './testing/recordings.ts';
import { serveBoards, until } from './testing/stand-in.ts';

const TIMES = ['2509030815', '2509031300', '2509031745', '2509040030', '2509041415', '2509042000'];

type Recorded = ReturnType<typeof recordedStops>[number];

const plannedTime = ({ ar, dp }: Recorded) => (dp.pt ?? ar.pt)!;

/** Pairs of what the API says and what was recorded. */
function compare(stop: Stopover | undefined, { ar, dp }: Recorded) {
  const served = {
    ar: stop && {
      planned: stop.plannedArr,
      expected: stop.arr,
      plannedPlatform: stop.arrPlatform?.planned ?? stop.plannedPlatform,
      platform: stop.arrPlatform?.expected ?? stop.platform,
      cancelled: stop.arrCancelled,
      allowed: stop.canAlight,
    },
    dp: stop && {
      planned: stop.plannedDep,
      expected: stop.dep,
      plannedPlatform: stop.plannedPlatform,
      platform: stop.platform,
      cancelled: stop.depCancelled,
      allowed: stop.canBoard,
    },
  };
  return (['ar', 'dp'] as const).flatMap(side => {
    const { pt, ct, pp, cp, cs, hi } = { ar, dp }[side];
    if (!pt) return [];
    const recorded = {
      planned: recordedInstant(pt),
      expected: ct && cs !== 'c' ? recordedInstant(ct) : null,
      plannedPlatform: pp || null,
      platform: cp || pp || null,
      cancelled: cs === 'c',
      allowed: hi !== '1',
    };
    const names = Object.keys(recorded) as (keyof typeof recorded)[];
    return names.map(name => ({ name: `${side} ${name}`, ours: served[side]?.[name], recorded: recorded[name] }));
  });
}

test('the API says what the Berlin boards recorded, with no timetable', { skip: withoutOpenData }, async t => {
  let answer = replay(TIMES[0]);
  const source = await serveBoards(t, path => answer(path));
  const dataDir = scratchDir();
  skipOtherPlans(dataDir, source.url);
  const api = await startBoardsApi(t, { url: source.url, dataDir, now: recordedInstant(TIMES[0]) });
  const wrong: string[] = [];
  let compared = 0;

  for (const time of TIMES) {
    answer = replay(time);
    api.setClock(recordedInstant(time));
    const since = source.requests.length;
    const stops = recordedStops(time).filter(stop => {
      const ahead = Date.parse(recordedInstant(plannedTime(stop))) - Date.parse(recordedInstant(time));
      return ahead > -HOUR && ahead < 2 * HOUR;
    });

    const plans = stops.map(stop => `plan/${stop.board}/${plannedTime(stop).replace(/(.{6})(..)../, '$1/$2')}`);
    const wasAsked = (path: string, from: number) => source.requests.slice(from).some(each => each.path === path);
    await until('the plans are read', () => [...new Set(plans)].every(path => wasAsked(path, 0)), 200);
    await until('the changes are read', () => RECORDED_BOARDS.every(eva => wasAsked(`fchg/${eva}`, since)), 200);
    // Only a few requests are open at a time, so after these the earlier answers are in.
    const asked = source.requests.length;
    await until('the answers are in', () => source.requests.length > asked + 30);

    for (const recorded of stops) {
      const date = plannedTime(recorded).replace(/(..)(..)(..).*/, '20$1-$2-$3');
      const { runs = [] } = await api.get<{ runs?: Run[] }>(
        `/v1/runs?type=${recorded.type}&number=${recorded.number}&date=${date}`
      );
      const readings = await Promise.all(runs.map(run => api.get<LiveReply>(`/v1/runs/${run.id}/live`)));
      const gapOf = (stop: Stopover) =>
        Math.abs(
          Date.parse(stop.plannedDep ?? stop.plannedArr ?? '2000') - Date.parse(recordedInstant(plannedTime(recorded)))
        );
      const atBoard = readings.flatMap(reading => reading.stopovers).filter(stop => stop.eva === recorded.board);
      for (const { name, ours, recorded: value } of compare(atBoard.sort((a, b) => gapOf(a) - gapOf(b))[0], recorded)) {
        compared++;
        if (ours !== value)
          wrong.push(`${time} ${recorded.type} ${recorded.number} ${recorded.id} ${name}: ${ours}, not ${value}`);
      }
    }
  }

  t.diagnostic(`${compared - wrong.length} of ${compared} values are as recorded`);
  assert.ok(compared > 2000);
  assert.ok(wrong.length <= compared / 100, wrong.join('\n'));
});
