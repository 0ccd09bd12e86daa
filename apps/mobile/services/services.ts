import type { PushService } from '@tjt/core/model/push-service';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { currentTrip } from '@tjt/core/status/current-trip';
import type { Clock } from '@tjt/core/time/clock';
import { AlertInbox } from './alerts/alert-inbox';
import { MirrorSync } from './alerts/mirror-sync';
import type { Notifier } from './alerts/notifier';
import { JourneyStore } from './journey-store';
import { JourneySync } from './journey-sync';
import { logger } from './logger';
import { NoteStore } from './note-store';
import { RouteStore } from './route-store';
import { ServerClock } from './server-clock';
import type { Database } from './storage/database';
import { readNearJourneys } from './storage/read-journeys';

/** What the app takes from the world. Tests give it stand-ins. */
export interface Environment {
  clock: Clock;
  api: TrainDataApi;
  database: Database;
  push: PushService;
  notifier: Notifier;
}

export interface Services extends Environment {
  /** What `clock` reads. */
  serverClock: ServerClock;
  store: JourneyStore;
  routes: RouteStore;
  notes: NoteStore;
  sync: JourneySync;
  mirrors: MirrorSync;
  inbox: AlertInbox;
}

export async function createServices(phone: Environment): Promise<Services> {
  const { database, notifier } = phone;
  const serverClock = new ServerClock(phone.clock);
  const environment = { ...phone, serverClock, clock: serverClock.now, api: serverClock.listenTo(phone.api) };

  const store = new JourneyStore(database, environment.clock, await readNearJourneys(database, environment.clock()));
  const routes = new RouteStore(database);
  store.onRemove(id => {
    Promise.all([routes.remove(id), notifier.dismiss(id)]).catch(error =>
      logger.warn('Could not tidy up a trip', error)
    );
  });

  const [mirrors] = await Promise.all([
    MirrorSync.open(environment, store),
    // A trip that fails here fails on the map too, which offers a way out.
    loadFirstRoute(store, routes, environment.clock()).catch(error => logger.warn('Could not read a route', error)),
  ]);
  const stores = { ...environment, store, routes, notes: new NoteStore(database), mirrors };
  const services = { ...stores, sync: new JourneySync(stores) };
  return { ...services, inbox: new AlertInbox(services) };
}

/** Read later, the route would wait behind the app's first renders. */
async function loadFirstRoute(store: JourneyStore, routes: RouteStore, now: number): Promise<void> {
  const first = currentTrip(store.all, now);
  if (first) await routes.load(first.journey.trip.id);
}
