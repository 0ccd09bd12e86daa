// Invented trains on 14 March 2030, written as the boards write them.
import type { Reading, Run } from '@tjt/core/model/run';
import { stationByEva } from '@tjt/core/stations/catalog';
import { asPlanned } from '@tjt/core/status/stopovers';
import type { Language } from '@tjt/core/text/translate';
import { berlinInstant, berlinTime } from '@tjt/core/time/berlin';
import { toIso } from '@tjt/core/time/instant';
import { NO_TIMETABLE } from '../../sources/served-timetable.ts';
import { BoardSource } from '../board-source.ts';
import { hourOf } from '../board-time.ts';
import { parseAnswer } from '../parse-answer.ts';

export const DATE = '2030-03-14';
export const BASEL = '8500010';
export const MANNHEIM = '8000244';
export const FRANKFURT = '8000105';
export const FRANKFURT_SOUTH = '8002041';
export const FULDA = '8000115';
export const BERLIN = '8011160';
export const BERLIN_LOW = '8098160';

export const at = (time: string) => berlinInstant(DATE, time);
export const shown = (iso: string | null) => iso && berlinTime(Date.parse(iso));

/** "10:05" becomes "3003141005" wherever it stands. */
export const board = (...stops: string[]) =>
  `<timetable>${stops.join('').replace(/(\d\d):(\d\d)/g, '300314$1$2')}</timetable>`;

export const stop = (index: number, content: string, trip = '-77') => `<s id="${trip}-08:00-${index}">${content}</s>`;

type Row = [eva: string, arr: string | null, dep: string | null];
const ROWS: Row[] = [
  [BASEL, null, '08:00'],
  [MANNHEIM, '10:00', '10:05'],
  [FRANKFURT, '10:45', '10:50'],
  [FULDA, '11:45', '11:47'],
  [BERLIN, '15:00', null],
];

export function timetableRun(rows = ROWS): Run {
  const iso = (time: string | null) => time && toIso(at(time));
  const stopovers = rows.map(([eva, arr, dep], seq) =>
    asPlanned({ ...stationByEva(eva)!, seq, plannedArr: iso(arr), plannedDep: iso(dep), plannedPlatform: null })
  );
  return { id: `ICE-70-${DATE}-a`, trainType: 'ICE', trainNumber: '70', serviceDate: DATE, demo: false, stopovers };
}

/** ICE 70's stop in a station's plan, at platform 3. */
export function planned(eva: string, { rows = ROWS, label = 'c="ICE" n="70"', trip = '-77', more = '' } = {}) {
  const index = rows.findIndex(row => row[0] === eva);
  const [, arr, dep] = rows[index];
  const names = (part: Row[]) => part.map(row => stationByEva(row[0])!.name).join('|');
  const events = [
    arr && `<ar pt="${arr}" pp="3" ppth="${names(rows.slice(0, index))}"/>`,
    dep && `<dp pt="${dep}" pp="3" ppth="${names(rows.slice(index + 1))}" ${more}/>`,
  ];
  return stop(index + 1, `<tl ${label}/>${events.filter(Boolean).join('')}`, trip);
}

/** A source that is handed its answers, with a clock that stands until it is set. */
export function boardsAt(time: string, ratePerMinute = 60) {
  const clock = { now: at(time) };
  const source = new BoardSource({ timetable: { current: NO_TIMETABLE }, ratePerMinute, clock: () => clock.now });
  const run = timetableRun();
  const plan = (eva: string, hour: string, ...stops: string[]) =>
    source.take({ board: eva, hour: hourOf(at(hour)) }, parseAnswer(board(...stops)));
  return {
    source,
    clock,
    plan,
    planAll() {
      for (const [eva, arr] of ROWS.slice(1)) plan(eva, arr!, planned(eva));
    },
    changes: (eva: string, ...stops: string[]) => source.take({ board: eva }, parseAnswer(board(...stops))),
    read: (options: { run?: Run; feed?: Reading; language?: Language } = {}) =>
      source.read(options.run ?? run, options.feed ?? null, options.language ?? 'en')!,
  };
}
