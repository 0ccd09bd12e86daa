import { MemoryPushService } from '@tjt/core/testing/memory-push';
import { PLATFORM_CHANGE_TRAIN } from '@tjt/core/demo/fixtures';
import type { Environment } from '../services/services';
import { addDemoTrip, fakeNotifier, testServices } from './services';

/** Services with one saved trip, and the stand-ins behind them. */
export async function servicesWithTrip(overrides: Partial<Environment> = {}) {
  const [push, notifier] = [new MemoryPushService(), fakeNotifier()];
  const services = await testServices({ push, notifier, ...overrides });
  const id = await addDemoTrip(services, PLATFORM_CHANGE_TRAIN);
  /** The app as it starts after a kill. */
  const reopen = () => testServices({ push, notifier, ...overrides, database: services.database });
  return { ...services, services, push, notifier, id, reopen };
}

/** The same, with the trip's notifications on and mirrored. */
export async function servicesWithSubscription(overrides: Partial<Environment> = {}) {
  const app = await servicesWithTrip(overrides);
  await app.mirrors.setNotify(app.id, true);
  await app.mirrors.reconcile();
  return app;
}
