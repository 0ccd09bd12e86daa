import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { servicesWithSubscription } from '../testing/alerts';
import { startBackgroundTask } from './background-task';
import type { Services } from './services';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const updateGlances = jest.fn();

function start(services: Services) {
  startBackgroundTask(async () => services, updateGlances);
  const [name, task] = jest.mocked(defineTask).mock.lastCall!;
  return { name, run: task as () => Promise<BackgroundTaskResult> };
}

test('the task asks for the shortest interval, 15 minutes', async () => {
  const { name } = start((await servicesWithSubscription()).services);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('with the app closed, it shows an alert, refreshes that trip and then the widget', async () => {
  const { push, notifier, id, reopen } = await servicesWithSubscription();
  push.runCycle();
  const services = await reopen();
  const steps: string[] = [];
  jest.spyOn(services.sync, 'refresh').mockImplementation(async tripId => void steps.push(tripId));
  updateGlances.mockImplementation(async () => void steps.push('widget'));

  expect(await start(services).run()).toBe(BackgroundTaskResult.Success);
  expect(notifier.show.mock.calls).toMatchObject([[{ tripId: id, kind: 'departurePlatform' }]]);
  expect(steps).toEqual([id, 'widget']);
});

test('it passes on a deletion that was still queued', async () => {
  const { push, store, id, reopen } = await servicesWithSubscription();
  await store.remove(id);
  await start(await reopen()).run();
  expect(push.subscriptions.size).toBe(0);
});
