import { readingFacts } from '../journey/refresh.ts';
import type { Journey } from '../model/journey.ts';
import type { Reading, Run, Stopover } from '../model/run.ts';
import { stopDelay } from '../status/delay.ts';
import { planOf } from '../journey/leg.ts';
import { asPlanned, hasLiveData, plannedReading } from '../status/stopovers.ts';
import { tripState, type TripState } from '../status/trip-state.ts';
import { berlinDate, berlinInstant } from '../time/berlin.ts';
import { MINUTE, toIso } from '../time/instant.ts';

export const DATE = '2027-03-10';

/** A Berlin time on the test date. Hours past 24 reach into the next day. */
export const at = (time: string, date = DATE) => berlinInstant(date, time);

export const STATIONS = {
  stuttgart: { eva: '8000096', name: 'Stuttgart Hbf', lat: 48.784, lon: 9.182 },
  mannheim: { eva: '8000244', name: 'Mannheim Hbf', lat: 49.479, lon: 8.469 },
  frankfurt: { eva: '8000105', name: 'Frankfurt(Main)Hbf', lat: 50.107, lon: 8.663 },
  fulda: { eva: '8000115', name: 'Fulda', lat: 50.555, lon: 9.684 },
  koeln: { eva: '8000207', name: 'Köln Hbf', lat: 50.943, lon: 6.959 },
  deutz: { eva: '8073368', name: 'Köln Messe/Deutz Gl.11-12', lat: 50.941, lon: 6.974 },
  berlin: { eva: '8011160', name: 'Berlin Hbf', lat: 52.526, lon: 13.37 },
  berlinLow: { eva: '8098160', name: 'Berlin Hbf (tief)', lat: 52.526, lon: 13.37 },
  hannover: { eva: '8000152', name: 'Hannover Hbf', lat: 52.377, lon: 9.741 },
};

export type Row = [station: keyof typeof STATIONS, arr: string | null, dep: string | null];

const DAY_TRAIN: Row[] = [
  ['stuttgart', null, '12:00'],
  ['mannheim', '12:40', '12:44'],
  ['frankfurt', '13:20', '13:26'],
  ['fulda', '14:20', '14:22'],
  ['hannover', '15:50', null],
];

export const NIGHT_TRAIN: Row[] = [
  ['stuttgart', null, '22:00'],
  ['mannheim', '23:10', '23:15'],
  ['frankfurt', '24:30', '24:40'],
  ['fulda', '25:46', '25:48'],
  ['hannover', '29:00', null],
];

export function plannedStops(rows: Row[] = DAY_TRAIN, date = DATE): Stopover[] {
  const iso = (time: string | null) => time && toIso(at(time, date));
  return rows.map(([station, arr, dep], seq) =>
    asPlanned({ seq, ...STATIONS[station], plannedArr: iso(arr), plannedDep: iso(dep), plannedPlatform: `${seq + 1}` })
  );
}

/** Live times: one delay in minutes for all stops, or one for each, with null for no data. */
export function delayed(stopovers: Stopover[], minutes: number | (number | null)[]): Stopover[] {
  return stopovers.map((stop, index) => {
    const delay = Array.isArray(minutes) ? (minutes[index] ?? null) : minutes;
    if (delay === null) return stop;
    const shift = (time: string | null) => time && toIso(Date.parse(time) + delay * MINUTE);
    const live = { ...stop, arr: shift(stop.plannedArr), dep: shift(stop.plannedDep) };
    return { ...live, delayMin: stopDelay(live) };
  });
}

export function cancelled(stopovers: Stopover[], indexes: number[]): Stopover[] {
  const dropped = { cancelled: true, arrCancelled: true, depCancelled: true, arr: null, dep: null, delayMin: null };
  return stopovers.map((stop, index) => (indexes.includes(index) ? { ...stop, ...dropped } : stop));
}

export function runOf(stopovers = plannedStops(), overrides: Partial<Run> = {}): Run {
  return { id: 'run', trainType: 'ICE', trainNumber: '70', serviceDate: DATE, demo: false, stopovers, ...overrides };
}

/** What a fresh source says at that instant. It has spoken of the train if anything is live. */
export function readingOf(stopovers: Stopover[], now: number, overrides: Partial<Reading> = {}): Reading {
  return { ...plannedReading(runOf(stopovers), now), isReported: hasLiveData(stopovers), ...overrides };
}

interface JourneyOptions extends Partial<Omit<Journey, 'trip'>> {
  id?: string;
  from?: number;
  to?: number;
  /** When a fresh source last spoke of the train. */
  fetchedAt?: string;
}

/** By default Mannheim 12:44 to Fulda 14:20, as planned, with no reading. */
export function journeyOf({ id = 'trip', from = 1, to = 3, fetchedAt, ...rest }: JourneyOptions = {}): Journey {
  const { stopovers = plannedStops() } = rest;
  const run = runOf(stopovers, { serviceDate: berlinDate(Date.parse(stopovers[0].plannedDep!)) });
  return {
    trip: {
      ...planOf({ run, from, to }),
      id,
      serviceDate: run.serviceDate,
      remoteTripId: run.id,
      notify: false,
      source: 'manual',
      createdAt: toIso(at('00:00')),
    },
    match: 'found',
    stopovers: run.stopovers,
    reading: fetchedAt ? readingFacts(readingOf(run.stopovers, Date.parse(fetchedAt))) : null,
    syncedAt: null,
    demo: false,
    ...rest,
  };
}

export function changed(stopovers: Stopover[], index: number, change: Partial<Stopover>): Stopover[] {
  return stopovers.map((stop, i) => (i === index ? { ...stop, ...change } : stop));
}

/** The journey's state at a Berlin time on the test date. */
export function stateAt(journey: Journey, time: string, saved: Journey[] = []): TripState {
  return tripState(journey, at(time), saved);
}
