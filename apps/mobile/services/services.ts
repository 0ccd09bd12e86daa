import type { PushService } from '@tjt/core/model/push-service';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { nextJourney } from '@tjt/core/status/agenda';
import type { Clock } from '@tjt/core/time/clock';
import { AlertInbox } from './alerts/alert-inbox';
import { MirrorSync } from './alerts/mirror-sync';
import type { Notifier } from './alerts/notifier';
import { JourneyStore } from './journey-store';
import { JourneySync } from './journey-sync';
import type { Database } from './storage/database';
import { readJourneys } from './storage/journey-table';

/** What the app takes from the world. Tests give it stand-ins. */
export interface Environment {
  clock: Clock;
  api: TrainDataApi;
  database: Database;
  push: PushService;
  notifier: Notifier;
}

export interface Services extends Environment {
  store: JourneyStore;
  sync: JourneySync;
  mirrors: MirrorSync;
  inbox: AlertInbox;
}

export async function createServices(environment: Environment): Promise<Services> {
  const { clock, api, database } = environment;
  const store = new JourneyStore(database, clock, await readJourneys(database));
  // Read later, the route would wait behind the app's first renders.
  const first = nextJourney(store.all, clock());
  if (first) await store.readRoute(first.trip.id);
  const sync = new JourneySync(store, api, clock);
  const services = { ...environment, store, sync, mirrors: await MirrorSync.open(environment, store) };
  return { ...services, inbox: new AlertInbox(services) };
}
