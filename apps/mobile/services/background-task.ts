import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logger } from './logger';
import type { Services } from './services';

const TASK_NAME = 'collect-alerts';

/** The shortest that the systems allow. Left out, it would be 12 hours. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function startBackgroundTask(
  openServices: () => Promise<Services>,
  updateGlances: (services: Services) => Promise<void>
): void {
  defineTask(TASK_NAME, async () => {
    const services = await openServices();
    await services.mirrors.reconcile();
    const wasAnswered = await services.inbox.collect();
    await updateGlances(services);
    return wasAnswered ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(error =>
    logger.warn('Could not register the background task', error)
  );
}
