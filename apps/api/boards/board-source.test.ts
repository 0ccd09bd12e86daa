import assert from 'node:assert/strict';
import { test } from 'node:test';
import { type Reading, readingSchema } from '@tjt/core/model/run';
import { hasLiveData, isExtraStop, plannedReading } from '@tjt/core/status/stopovers';
import { DAY, toIso } from '@tjt/core/time/instant';
import { parseAnswer } from './parse-answer.ts';
import {
  at,
  BASEL,
  BERLIN,
  BERLIN_LOW,
  boardsAt,
  DATE,
  FRANKFURT,
  FRANKFURT_SOUTH,
  FULDA,
  MANNHEIM,
  planned,
  shown,
  stop,
  timetableRun,
} from './testing/invented.ts';

const ICE_70 = { trainType: 'ICE', trainNumber: '70' } as const;

const stopAt = ({ stopovers }: Reading, eva: string) => stopovers.find(each => each.eva === eva)!;
const served = ({ stopovers }: Reading) => stopovers.filter(each => !each.cancelled).map(each => each.eva);
const message = (type: string, code: number, time: string) => `<m t="${type}" c="${code}" ts="${time}"/>`;

function plannedDay(time = '09:30') {
  const boards = boardsAt(time);
  boards.planAll();
  return boards;
}

test('times and platforms are those of the board, and what it does not say stays unknown', () => {
  const boards = plannedDay();
  assert.equal(boards.read().isReported, false);
  boards.changes(FRANKFURT, stop(3, '<ar ct="10:57" cp="9"/><dp ct="11:00"/>'));

  const reading = readingSchema.parse(boards.read());
  const { arr, dep, delayMin, platform, plannedPlatform, arrPlatform } = stopAt(reading, FRANKFURT);
  assert.deepEqual([shown(arr), shown(dep), delayMin, plannedPlatform, platform], ['10:57', '11:00', 12, '3', '3']);
  assert.deepEqual(arrPlatform, { planned: '3', expected: '9' });
  assert.deepEqual(
    [reading.isReported, stopAt(reading, FULDA).arr, stopAt(reading, BERLIN).platform],
    [true, null, '3']
  );

  boards.changes(FRANKFURT, stop(3, '<ar ct="10:45"/><dp ct="10:50"/>'));
  assert.equal(stopAt(boards.read(), FRANKFURT).arrPlatform, null);
});

test('changes that come before their plan are joined to it', () => {
  const boards = boardsAt('09:30');
  boards.changes(FULDA, stop(4, '<dp ct="11:59"/>'));
  boards.plan(FULDA, '11:00', planned(FULDA, { more: 'hi="1"' }));
  const { dep, canBoard, canAlight } = stopAt(boards.read(), FULDA);
  assert.deepEqual([shown(dep), canBoard, canAlight], ['11:59', false, true]);
});

test('a train that ends early still arrives, loses its later stops, and gets them back', () => {
  const boards = plannedDay();
  boards.changes(FRANKFURT, stop(3, '<ar ct="10:50"/><dp ct="10:55" cs="c" cpth=""/>'));
  const { arr, dep, arrCancelled, depCancelled } = stopAt(boards.read(), FRANKFURT);
  assert.deepEqual([shown(arr), dep, arrCancelled, depCancelled], ['10:50', null, false, true]);
  assert.deepEqual(served(boards.read()), [BASEL, MANNHEIM, FRANKFURT]);

  boards.changes(FRANKFURT, stop(3, '<ar ct="10:50"/><dp ct="10:55" cs="p" clt="09:00"/>'));
  assert.equal(served(boards.read()).length, 5);
  assert.equal(shown(stopAt(boards.read(), FRANKFURT).dep), '10:55');
});

test('a stop abroad is cancelled by the path on a German board', () => {
  const boards = plannedDay();
  boards.changes(MANNHEIM, stop(2, '<ar cs="c" cpth=""/><dp ct="10:05"/>'));
  assert.deepEqual(served(boards.read()), [MANNHEIM, FRANKFURT, FULDA, BERLIN]);
});

test('a diversion swaps a stop, first by its path and then with the added stop’s times, until it is withdrawn', () => {
  const boards = plannedDay();
  boards.changes(MANNHEIM, stop(2, '<dp ct="10:05" cpth="Frankfurt(Main)Süd|Fulda|Berlin Hbf"/>'));
  assert.deepEqual(served(boards.read()), [BASEL, MANNHEIM, FRANKFURT_SOUTH, FULDA, BERLIN]);
  assert.ok(stopAt(boards.read(), FRANKFURT).cancelled);

  const added = (status: string) =>
    stop(
      100,
      `<ar ps="a" ${status} pt="10:48" pp="7" cpth="Basel SBB|Mannheim Hbf"/><dp ps="a" ${status} pt="10:52" ct="10:54" pp="7" cpth="Fulda|Berlin Hbf"/>`
    );
  boards.changes(FRANKFURT_SOUTH, added(''));
  const extra = stopAt(boards.read(), FRANKFURT_SOUTH);
  assert.deepEqual(
    [isExtraStop(extra), shown(extra.arr), shown(extra.dep), extra.platform],
    [true, '10:48', '10:54', '7']
  );
  assert.deepEqual(
    boards.read().stopovers.map(each => each.seq),
    [0, 1, 2, 3, 4, 5]
  );

  boards.changes(MANNHEIM, stop(2, '<dp ct="10:05"/>'));
  boards.changes(FRANKFURT, stop(3, '<ar ct="10:45" cs="p"/><dp ct="10:50" cs="p"/>'));
  boards.changes(FRANKFURT_SOUTH, added('cs="c"'));
  assert.deepEqual(served(boards.read()), [BASEL, MANNHEIM, FRANKFURT, FULDA, BERLIN]);
});

test('a move to the station’s other level is a platform change, not a cancellation', () => {
  const boards = plannedDay();
  boards.changes(BERLIN, stop(5, '<ar cs="c"/>'));
  boards.changes(BERLIN_LOW, stop(100, '<ar ps="a" pt="15:02" ct="15:10" pp="6"/>'));
  const { stopovers } = boards.read();
  const { cancelled, delayMin, plannedPlatform, platform } = stopovers[4];
  assert.deepEqual([stopovers.length, cancelled, delayMin, plannedPlatform, platform], [5, false, 10, '3', '6']);
});

test('building works that the timetable lacks move a stop, and drop one once its own plan confirms that', () => {
  const boards = boardsAt('09:30');
  const rows: Parameters<typeof timetableRun>[0] = [
    [BASEL, null, '08:00'],
    [MANNHEIM, '10:00', '10:05'],
    [FULDA, '11:35', '11:37'],
    [BERLIN, '15:00', null],
  ];
  boards.plan(FULDA, '11:00', planned(FULDA, { rows }));
  const { plannedDep, dep } = stopAt(boards.read(), FULDA);
  assert.deepEqual([shown(plannedDep), shown(dep)], ['11:47', '11:37']);
  assert.equal(served(boards.read()).length, 5);

  for (const eva of [FRANKFURT, '8098105']) boards.plan(eva, '10:00', stop(1, '<tl c="RB" n="1"/>', '5'));
  boards.clock.now = at('09:31');
  assert.deepEqual(served(boards.read()), [BASEL, MANNHEIM, FULDA, BERLIN]);
});

test('a plan that moves a stop is a reading, and a delay before that stop adds to it', () => {
  const boards = boardsAt('09:30');
  boards.plan(FULDA, '12:00', planned(FULDA).replace('11:45', '12:05').replace('11:47', '12:07'));
  boards.clock.now = at('09:40');
  const moved = boards.read();
  assert.deepEqual(
    [shown(stopAt(moved, FULDA).arr), moved.isReported, shown(moved.fetchedAt)],
    ['12:05', true, '09:30']
  );

  boards.plan(MANNHEIM, '10:00', planned(MANNHEIM));
  boards.changes(MANNHEIM, stop(2, '<ar ct="10:40"/><dp ct="10:45"/>'));
  assert.equal(shown(stopAt(boards.read(), FULDA).arr), '12:45');
});

test('a plan that is a minute off the timetable is no live time, so it hides no delay', () => {
  const boards = boardsAt('09:30');
  boards.plan(FULDA, '11:00', planned(FULDA).replace('11:45', '11:46').replace('11:47', '11:46'));
  assert.ok(!hasLiveData(boards.read().stopovers));
  boards.changes(FULDA, stop(4, '<ar cp="9"/><dp cp="9"/>'));
  const { arr, dep, platform } = stopAt(boards.read(), FULDA);
  assert.deepEqual([arr, dep, platform], [null, null, '9']);
});

test('a train ends where the boards’ path does only once the plan there shows that it does not go on', () => {
  const rows: Parameters<typeof timetableRun>[0] = [
    [BASEL, null, '08:00'],
    [MANNHEIM, '10:00', '10:05'],
    [FRANKFURT, '10:45', null],
  ];
  const reachesFulda = (atFrankfurt?: string) => {
    const boards = boardsAt('09:30');
    boards.plan(MANNHEIM, '10:00', planned(MANNHEIM, { rows }));
    boards.plan(FULDA, '11:00', stop(1, '<tl c="RB" n="1"/>', '5'));
    if (atFrankfurt) boards.plan(FRANKFURT, '10:00', atFrankfurt);
    return served(boards.read()).includes(FULDA);
  };
  const ending = planned(FRANKFURT, { rows });
  assert.deepEqual(
    [reachesFulda(), reachesFulda(ending), reachesFulda(ending.replace('<ar ', '<ar tra="5-10:50-1" '))],
    [true, false, true]
  );
});

test('yesterday’s run of the same number says nothing of today’s', () => {
  const boards = boardsAt('09:30');
  boards.changes(FULDA, '<s id="-77-3003130800-4"><tl c="ICE" n="70"/><dp pt="3003131147" cs="c"/></s>');
  assert.equal(boards.read().isReported, false);
});

test('the age is that of the next stop’s data, and a train that the boards fall silent on keeps it', () => {
  const boards = plannedDay('10:10');
  boards.changes(FRANKFURT, stop(3, '<ar ct="10:57"/><dp ct="11:00"/>'));
  boards.clock.now = at('10:15');
  boards.changes(FULDA, stop(4, '<ar ct="11:55"/><dp ct="11:57"/>'));
  boards.clock.now = at('10:30');
  boards.changes(FRANKFURT);

  const reading = boards.read();
  assert.deepEqual(
    [shown(reading.fetchedAt), shown(reading.sourceAt), stopAt(reading, FRANKFURT).delayMin],
    ['10:10', '10:30', 12]
  );
  boards.clock.now = at('11:01');
  assert.equal(shown(boards.read().fetchedAt), '10:15');
});

test('the boards win over the feed, which fills in the rest and takes over when they have long been silent', () => {
  const feedAt = (time: string): Reading => {
    const late = (iso: string | null) => iso && toIso(Date.parse(iso) + 20 * 60_000);
    const stopovers = timetableRun().stopovers.map(each => ({
      ...each,
      arr: late(each.plannedArr),
      dep: late(each.plannedDep),
    }));
    return { ...plannedReading({ demo: false, stopovers }, at(time)), isReported: true };
  };
  const delays = (reading: Reading) => reading.stopovers.map(each => each.delayMin);
  const boards = plannedDay('08:05');
  boards.changes(MANNHEIM, stop(2, '<ar ct="10:07"/><dp ct="10:10"/>'));

  const abroad = boards.read({ feed: feedAt('08:04') });
  assert.deepEqual([delays(abroad), shown(abroad.fetchedAt)], [[20, 7, 20, 20, 20], '08:04']);
  boards.clock.now = at('08:30');
  assert.equal(shown(boards.read({ feed: feedAt('08:10') }).fetchedAt), '08:05');
  const later = boards.read({ feed: feedAt('08:30') });
  assert.deepEqual([delays(later), shown(later.fetchedAt)], [[20, 20, 20, 20, 20], '08:30']);

  // What a board said once the train was there is no forecast, and stays.
  boards.clock.now = at('15:35');
  boards.changes(BERLIN, stop(5, '<ar ct="15:31"/>'));
  boards.changes(FULDA, stop(4, '<ar cs="c"/><dp cs="c"/>'));
  boards.clock.now = at('16:00');
  const past = boards.read({ feed: feedAt('16:00') });
  assert.deepEqual([stopAt(past, BERLIN).delayMin, stopAt(past, FULDA).cancelled], [31, true]);
});

test('remarks are the current ones, once each, in the language asked for', () => {
  const boards = plannedDay();
  const messages = [
    message('d', 36, '08:10'),
    message('d', 0, '08:20'),
    message('d', 34, '08:30'),
    message('d', 34, '08:50'),
    message('q', 80, '08:00'),
    message('q', 84, '09:00'),
    message('q', 90, '08:00'),
    message('d', 900, '09:10'),
    message('f', 2, '09:10'),
  ].join('');
  boards.changes(MANNHEIM, stop(2, `<ar ct="10:09">${messages}</ar><dp ct="10:12">${messages}</dp>`));
  boards.changes(FULDA, stop(4, `<ar ct="11:50">${messages}${message('q', 85, '09:00')}</ar>`));

  const { stopovers, messages: whole } = boards.read();
  assert.deepEqual(
    stopovers.map(each => each.remarks),
    [[], ['Signal fault', 'No food or drink on board'], [], ['One coach is missing'], []]
  );
  assert.deepEqual(
    whole.map(each => each.header),
    stopovers[1].remarks
  );
  assert.equal(boards.read({ language: 'de' }).messages[0].header, 'Signalstörung');
});

test('a train that the timetable lacks is built from one stop, and keeps its id as more become known', () => {
  const boards = boardsAt('09:30');
  const flx = { trainType: 'FLX', trainNumber: '1240' } as const;
  const label = 'c="FLX" n="1240"';
  boards.plan(FULDA, '11:00', planned(FULDA, { label }));
  const [first] = boards.source.runsOn(flx, DATE, []);
  assert.deepEqual(
    first.stopovers.map(each => shown(each.plannedDep)),
    ['08:00', null, null, '11:47', null]
  );
  assert.ok(!first.stopovers.some(isExtraStop));

  boards.plan(MANNHEIM, '10:00', planned(MANNHEIM, { label }));
  assert.deepEqual(
    boards.source.runsOn(flx, DATE, []).map(run => run.id),
    [first.id]
  );
  assert.equal(shown(boards.source.runById(first.id)!.stopovers[1].plannedDep), '10:05');
  assert.deepEqual(boards.source.runsOn(flx, '2030-03-15', []), []);
  assert.deepEqual(boards.source.runsOn({ ...flx, trainType: 'IC' }, DATE, []), []);
});

test('a regular stop whose changes come before its plan does not pass for an extra one', () => {
  const boards = boardsAt('09:30');
  boards.plan(FULDA, '11:00', planned(FULDA));
  boards.changes(MANNHEIM, stop(2, '<ar ct="10:20"/><dp ct="10:25"/>'));
  const read = () => boards.read({ run: boards.source.runsOn(ICE_70, DATE, [])[0] });
  assert.ok(!read().stopovers.some(isExtraStop));
  boards.plan(MANNHEIM, '10:00', planned(MANNHEIM));
  assert.equal(stopAt(read(), MANNHEIM).delayMin, 20);
});

test('a train of the timetable is not listed a second time', () => {
  const { source } = plannedDay();
  assert.equal(source.runsOn(ICE_70, DATE, []).length, 1);
  assert.deepEqual(source.runsOn(ICE_70, DATE, [timetableRun()]), []);
});

test('a cancelled train names its replacement, which stands only in the changes', () => {
  const boards = plannedDay();
  boards.changes(FULDA, stop(4, '<ar cs="c" cpth=""/><dp cs="c" cpth=""/>'));
  assert.deepEqual([served(boards.read()), boards.read().replacement], [[], null]);

  const other = planned(FRANKFURT, { label: 't="e" c="ICE" n="2970"', trip: '9' });
  boards.changes(FRANKFURT, other.replace('</s>', '<ref><tl c="ICE" n="70"/></ref></s>'));
  const [run] = boards.source.runsOn({ trainType: 'ICE', trainNumber: '2970' }, DATE, []);
  assert.deepEqual(boards.read().replacement, { trainType: 'ICE', trainNumber: '2970', runId: run.id });
});

test('coupled trains name each other, although only one of them has wings', () => {
  const boards = boardsAt('09:30');
  boards.plan(
    FULDA,
    '11:00',
    planned(FULDA),
    planned(FULDA, { label: 'c="ICE" n="1070"', trip: '9', more: 'wings="-77-08:00"' })
  );
  const [run] = boards.source.runsOn({ trainType: 'ICE', trainNumber: '1070' }, DATE, []);
  assert.deepEqual(boards.read().coupledWith, [{ trainType: 'ICE', trainNumber: '1070' }]);
  assert.deepEqual(boards.read({ run }).coupledWith, [ICE_70]);

  boards.changes(FULDA, stop(4, '<ar cs="c"/><dp cs="c"/>'));
  boards.clock.now = at('09:31');
  assert.deepEqual(boards.read({ run }).coupledWith, []);
});

test('a run is forgotten after three days', () => {
  const boards = plannedDay();
  const [{ id }] = boards.source.runsOn(ICE_70, DATE, []);
  const isKeptAfter = (days: number) => {
    boards.clock.now = at('07:00') + days * DAY;
    boards.changes(FULDA);
    return boards.source.runById(id) !== null;
  };
  assert.deepEqual([isKeptAfter(3), isKeptAfter(4)], [true, false]);
});

test('in the night when the clocks go back, times run forward through the doubled hour', () => {
  const { source, clock } = boardsAt('09:30');
  clock.now = Date.parse('2030-10-27T00:00Z');
  const events = '<ar pt="3010270250" ct="3010270205" ppth="Mannheim Hbf"/><dp pt="3010270210" ppth="Berlin Hbf"/>';
  source.take(
    { board: FULDA },
    parseAnswer(`<timetable><s id="1-3010270100-2"><tl c="NJ" n="4"/>${events}</s></timetable>`)
  );
  const [run] = source.runsOn({ trainType: 'NJ', trainNumber: '4' }, '2030-10-27', []);
  const { plannedArr, arr, plannedDep } = source.read(run, null, 'en')!.stopovers[1];
  assert.deepEqual(
    [plannedArr, arr, plannedDep].map(time => time!.slice(11, 16)),
    ['00:50', '01:05', '01:10']
  );
});

test('a train that is an hour late when the clocks go back is not shown as punctual', () => {
  const { source, clock } = boardsAt('09:30');
  clock.now = Date.parse('2030-10-27T00:00Z');
  const take = (eva: string, index: number, events: string) =>
    source.take(
      { board: eva },
      parseAnswer(`<timetable><s id="1-3010270100-${index}"><tl c="NJ" n="4"/>${events}</s></timetable>`)
    );
  take(MANNHEIM, 1, '<dp pt="3010270100" ct="3010270155" ppth="Fulda"/>');
  take(FULDA, 2, '<ar pt="3010270220" ct="3010270218" ppth="Mannheim Hbf"/>');
  const [run] = source.runsOn({ trainType: 'NJ', trainNumber: '4' }, '2030-10-27', []);
  assert.equal(source.read(run, null, 'en')!.stopovers[1].delayMin, 58);
});
