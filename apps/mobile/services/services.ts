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
  const [mirrors] = await Promise.all([
    MirrorSync.open(environment, store),
    // A trip that fails here fails on the map too, which offers a way out.
    readFirstRoute(store, clock()).catch(() => {}),
  ]);
  const services = { ...environment, store, mirrors, sync: new JourneySync(store, api, clock) };
  return { ...services, inbox: new AlertInbox(services) };
}

/** Read later, the route would wait behind the app's first renders. */
async function readFirstRoute(store: JourneyStore, now: number): Promise<void> {
  const first = nextJourney(store.all, now);
  if (first) await store.readRoute(first.trip.id);
}
