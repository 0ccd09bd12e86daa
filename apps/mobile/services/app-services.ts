import { systemClock } from '@tjt/core/time/clock';
import { API_URL, IS_API_URL_USABLE } from '../constants/server';
import { createHttpPush } from './alerts/http-push';
import { systemNotifier } from './alerts/system-notifier';
import { createHttpTrainData } from './http-train-data';
import { createServices, type Services } from './services';
import { openDatabase } from './storage/open-database';

export class ServerAddressError extends Error {}

let opening: Promise<Services> | undefined;

/** The real services, with every saved trip. */
export async function openAppServices(): Promise<Services> {
  const services = await openFirstServices();
  await services.store.loadAll();
  return services;
}

/** The same, as soon as the first map can be drawn. They are opened once; a failure can be tried again. */
export function openFirstServices(): Promise<Services> {
  if (!IS_API_URL_USABLE) return Promise.reject(new ServerAddressError(`EXPO_PUBLIC_API_URL="${API_URL}"`));
  if (!opening) {
    opening = openDatabase().then(database =>
      createServices({
        clock: systemClock,
        api: createHttpTrainData(API_URL),
        database,
        push: createHttpPush(API_URL),
        notifier: systemNotifier,
      })
    );
    opening.catch(() => (opening = undefined));
  }
  return opening;
}
