import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { nextJourney } from '@tjt/core/status/agenda';
import type { Clock } from '@tjt/core/time/clock';
import { JourneyStore } from './journey-store';
import { JourneySync } from './journey-sync';
import type { Database } from './storage/database';
import { readJourneys } from './storage/journey-table';

/** What the app takes from the world. Tests give it stand-ins. */
export interface Environment {
  clock: Clock;
  api: TrainDataApi;
  database: Database;
}

export interface Services extends Environment {
  store: JourneyStore;
  sync: JourneySync;
}

export async function createServices(environment: Environment): Promise<Services> {
  const { clock, api, database } = environment;
  const store = new JourneyStore(database, clock, await readJourneys(database));
  // Read later, the route would wait behind the app's first renders.
  const first = nextJourney(store.all, clock());
  if (first) await store.readRoute(first.trip.id);
  return { ...environment, store, sync: new JourneySync(store, api, clock) };
}
