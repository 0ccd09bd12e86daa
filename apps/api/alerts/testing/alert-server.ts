import type { TestContext } from 'node:test';
import type { AlertEvent } from '@tjt/core/model/alerts';
import { at, plannedStops, readingOf, runOf } from '@tjt/core/testing/journeys';
import Fastify, { type InjectOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { alertRoutes } from '../../routes/alerts.ts';
import { errorHandler } from '../../routes/errors.ts';
import type { TrainService } from '../../service/train-service.ts';
import { scratchDir } from '../../testing/cli.ts';
import { openAlertsFile } from '../alerts-file.ts';
import { runCheckCycle } from '../check-cycle.ts';
import { mirrorOn } from './crowd.ts';

export const RUN = runOf();
/** Mannheim 12:44 to Fulda 14:20. */
export const MIRROR = mirrorOn(RUN, 1, 3);
export const TRIP = '00000000-0000-4000-8000-000000000001';

/** The alert routes on one run, whose time and live data the test sets in `world`. */
export async function openAlertServer(t: TestContext, dataDir = scratchDir()) {
  const world = { now: at('11:00'), stopovers: plannedStops(), log: [] as string[] };
  const reading = t.mock.fn((id: string) => (id === RUN.id ? readingOf(world.stopovers, world.now) : null));
  const lookup: TrainService['lookup'] = ({ trainNumber }) => (trainNumber === RUN.trainNumber ? [RUN] : []);
  const options = { service: { reading, lookup } as unknown as TrainService, clock: () => world.now };
  const log = (line: string) => world.log.push(line);

  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  t.after(() => app.close());
  await app.setErrorHandler(errorHandler(log)).register(alertRoutes, { ...options, dataDir, log });

  const register = (request: InjectOptions = {}) =>
    app.inject({ method: 'POST', url: '/alerts/registrations', ...request });

  function phoneWith(anonId: string) {
    const call = (method: InjectOptions['method'], path: string, body?: object) =>
      app.inject({ method, url: `/alerts${path}`, body, headers: { authorization: `Bearer ${anonId}` } });
    const events = async (wait = 0): Promise<AlertEvent[]> => (await call('GET', `/events?wait=${wait}`)).json().events;
    const acknowledge = (taken: AlertEvent[]) =>
      call('POST', '/acknowledgements', { eventIds: taken.map(({ id }) => id) });
    return {
      anonId,
      call,
      events,
      acknowledge,
      subscribe: (mirror: object = MIRROR, trip = TRIP) => call('PUT', `/subscriptions/${trip}`, mirror),
      unsubscribe: () => call('DELETE', `/subscriptions/${TRIP}`),
      isActive: async () => (await call('GET', `/subscriptions/${TRIP}`)).json().active,
      /** Acknowledges what is waiting, and returns its words. */
      async take() {
        const taken = await events();
        await acknowledge(taken);
        return taken.map(event => event.body);
      },
    };
  }

  async function runCycle(stopovers = world.stopovers) {
    world.stopovers = stopovers;
    const db = openAlertsFile(dataDir);
    await runCheckCycle({ ...options, db, signal: t.signal, onEvents() {}, onError: () => log('failed') });
    db.close();
  }

  const newPhone = async () => phoneWith((await register()).json().anonId);
  return { app, world, dataDir, reading, register, phoneWith, newPhone, runCycle };
}

/** Sets an environment variable for one test. */
export function setEnv(t: TestContext, name: string, value: string) {
  process.env[name] = value;
  t.after(() => delete process.env[name]);
}
