import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { choiceOf, createJourney, editJourney } from '../journey/create.ts';
import { emptyDraft } from '../journey/draft.ts';
import { outcomeOf } from '../journey/form-outcome.ts';
import { findLeg, type Ride } from '../journey/leg.ts';
import { refreshJourney } from '../journey/refresh.ts';
import { savedRuns } from '../journey/saved-rides.ts';
import { pickStop, type StopPicks } from '../journey/stop-picks.ts';
import { editForm, listedRuns, newForm, shownPicks, withPicks, type TripForm } from '../journey/trip-form.ts';
import type { Journey } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import type { TrainDataApi } from '../model/train-data-api.ts';
import type { Train } from '../model/train.ts';
import { berlinDate, berlinInstant } from '../time/berlin.ts';
import { checkProperty } from './property.ts';

type RunsOn = (train: Train, date: string) => Run[];

const DETAILS = { id: 'trip', notify: false, source: 'manual', createdAt: '2019-01-01T00:00:00Z' } as const;

const tapArbitrary = fc.record({
  target: fc.constantFrom('run', 'from', 'from', 'to', 'to'),
  row: fc.nat(60),
} as const);

/** Taps as `StopPicker` passes them on, and beside the form, what someone who watches the list has chosen. */
function afterTaps(start: TripForm, found: Run[], now: number, taps: { target: 'run' | 'from' | 'to'; row: number }[]) {
  let form = start;
  const shown = (): StopPicks => shownPicks(form, found, now)!;
  const seen = { ...shown() };

  for (const { target, row } of taps) {
    if (target === 'run') {
      const runs = listedRuns(form, found);
      Object.assign(seen, { run: runs[row % runs.length], from: null, to: null });
      form = withPicks(form, shown(), { ...seen });
      continue;
    }
    const index = row % seen.run.stopovers.length;
    const { picks } = pickStop(shown(), target, index);
    if (!picks) continue;
    form = withPicks(form, shown(), picks);
    seen[target] = index;
    if (seen.to !== null && seen.from !== null && seen.to <= seen.from) seen.to = null;
  }
  return { form, seen };
}

function assertIsOn({ trip, match, stopovers }: Journey, { run, from, to }: Ride) {
  const [origin, destination] = [run.stopovers[from], run.stopovers[to]];
  assert.deepEqual(
    [match, trip.remoteTripId, trip.boardingDate, findLeg(stopovers, trip)],
    ['found', run.id, berlinDate(Date.parse(origin.plannedDep!)), { from, to }]
  );
  assert.deepEqual(
    [trip.originEva, trip.plannedDeparture, trip.destEva, trip.plannedArrival],
    [origin.eva, origin.plannedDep, destination.eva, destination.plannedArr]
  );
}

async function refreshed(journey: Journey, runsOn: RunsOn, now: number): Promise<Journey> {
  const api: Pick<TrainDataApi, 'lookupRun' | 'getLive'> = {
    lookupRun: async (trainType, trainNumber, date) => runsOn({ trainType, trainNumber }, date),
    getLive: async () => null,
  };
  let latest = journey;
  await refreshJourney(journey, {
    api: api as TrainDataApi,
    clock: () => now,
    save: async next => void (latest = next),
  });
  return latest;
}

/**
 * Checks that whatever rows are tapped, online or offline, in Add or Edit, exactly that ride is saved, and is still
 * the trip's after the next look-up. Returns how many rides were saved, and how many of them board after midnight.
 */
export async function checkTappedRideIsSaved(runsOn: RunsOn, trains: Train[], dates: string[], attempts: number) {
  const counts = { saved: 0, afterMidnight: 0 };
  const scenario = fc.record({
    train: fc.constantFrom(...trains),
    date: fc.constantFrom(...dates),
    hour: fc.nat(23),
    isEdit: fc.boolean(),
    isOnline: fc.boolean(),
    earlier: fc.tuple(fc.nat(5), fc.nat(60)),
    taps: fc.array(tapArbitrary, { minLength: 3, maxLength: 10 }),
  });

  const property = fc.asyncProperty(scenario, async ({ train, date, hour, isEdit, isOnline, earlier, taps }) => {
    const runs = runsOn(train, date);
    if (runs.length === 0) return;
    const now = berlinInstant(date, `${hour}:00`);
    // The trip that is edited. Offline, it also holds the only stops that Add can offer.
    const run = runs[earlier[0] % runs.length];
    const last = run.stopovers.length - 1;
    const before = createJourney(choiceOf({ run, from: earlier[1] % last, to: last }), DETAILS);

    const typed = { ...emptyDraft(before.trip.boardingDate), type: train.trainType, number: train.trainNumber };
    const start = isEdit ? editForm(before) : newForm(typed);
    const found = isOnline ? runsOn(train, before.trip.boardingDate) : savedRuns([before], start.lookedUp!);
    const { form, seen } = afterTaps(start, found, now, taps);

    const outcome = outcomeOf(form, found);
    if (seen.from === null || seen.to === null) return assert.equal(outcome.kind, 'needsStop');
    assert.ok(outcome.kind === 'ready', outcome.kind);
    const ride = { run: seen.run, from: seen.from, to: seen.to };
    const journey = isEdit ? editJourney(before, outcome.choice) : createJourney(outcome.choice, DETAILS);
    assertIsOn(journey, ride);
    assertIsOn(await refreshed(journey, runsOn, now), ride);

    counts.saved++;
    if (journey.trip.boardingDate !== journey.trip.serviceDate) counts.afterMidnight++;
  });
  await checkProperty(property, attempts);
  return counts;
}
