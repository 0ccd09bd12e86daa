import { MemoryPushService } from '@tjt/core/testing/memory-push';
import { createDemoApi } from '@tjt/core/testing/demo-api';
import { choiceOf } from '@tjt/core/journey/create';
import type { Train } from '@tjt/core/model/train';
import { at, DATE } from '@tjt/core/testing/journeys';
import type { Notifier } from '../services/alerts/notifier';
import { createServices, type Environment, type Services } from '../services/services';
import { prepareDatabase } from '../services/storage/database';
import { memoryDatabase } from './database';

/** A system that permits notifications, and only records them. */
export function fakeNotifier(): jest.Mocked<Notifier> {
  return {
    askPermission: jest.fn().mockResolvedValue(true),
    isPermitted: jest.fn().mockResolvedValue(true),
    openSettings: jest.fn().mockResolvedValue(undefined),
    show: jest.fn().mockResolvedValue(undefined),
    dismiss: jest.fn().mockResolvedValue(undefined),
    onTap: jest.fn().mockReturnValue(() => {}),
  };
}

/** The app's services on the stand-in, by default at 15:00, when its fixture trains are under way. */
export async function testServices(overrides: Partial<Environment> = {}): Promise<Services> {
  const clock = overrides.clock ?? (() => at('15:00'));
  const database = await prepareDatabase(overrides.database ?? memoryDatabase());
  return createServices({
    clock,
    api: createDemoApi(clock),
    database,
    push: new MemoryPushService(),
    notifier: fakeNotifier(),
    ...overrides,
  });
}

/** A stand-in train from its first stop to its last. */
export async function demoChoice({ trainType, trainNumber }: Train, date = DATE) {
  const runs = await createDemoApi(() => at('00:00')).lookupRun(trainType, trainNumber, date);
  const run = runs.find(({ serviceDate }) => serviceDate === date)!;
  return choiceOf({ run, from: 0, to: run.stopovers.length - 1 });
}

/** Saves and refreshes a trip on a stand-in train, and returns its id. */
export async function addDemoTrip({ store, sync }: Services, train: Train, date = DATE) {
  const [{ id }] = await store.add([await demoChoice(train, date)], 'manual');
  await sync.refresh(id);
  return id;
}
