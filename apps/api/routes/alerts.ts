import rateLimit from '@fastify/rate-limit';
import { mirrorExpiry } from '@tjt/core/alerts/mirror';
import {
  acknowledgedSchema,
  acknowledgementSchema,
  eventsQuerySchema,
  eventsReplySchema,
  MAX_SUBSCRIPTIONS,
  mirrorSchema,
  registrationSchema,
  subscriptionParamsSchema,
  subscriptionSchema,
} from '@tjt/core/model/alerts';
import { errorReplySchema } from '@tjt/core/model/api';
import { translate } from '@tjt/core/text/translate';
import { berlinDate, daysBetween } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { SECOND } from '@tjt/core/time/instant';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { openAlertsFile } from '../alerts/alerts-file.ts';
import { collectionChecker } from '../alerts/check-subscription.ts';
import { hourlyLimit } from '../alerts/client-limit.ts';
import { type Device, devicesIn } from '../alerts/devices.ts';
import { cycleLength, repeatCheckCycle } from '../alerts/schedule.ts';
import { subscriptionsIn } from '../alerts/subscriptions.ts';
import { WaitingRoom } from '../alerts/waiting-room.ts';
import type { Log } from '../input/progress.ts';
import type { TrainService } from '../service/train-service.ts';
import { origin } from './errors.ts';
import { requestedLanguage } from './language.ts';
import { BEARER_ID } from './openapi.ts';

// Thousands of phones can share a carrier's or a train's address, but each registers only once.
export const REGISTRATIONS_PER_HOUR = 600;
const MIRRORS_PER_HOUR = 6000;
const MAX_DAYS_AHEAD = 730;

const UNKNOWN_ID = { error: 'This id is not known here; register again' };

const errors = { 400: errorReplySchema, 401: errorReplySchema, 503: errorReplySchema };
const SUBSCRIPTION = '/alerts/subscriptions/:tripId';
const subscription = {
  security: BEARER_ID,
  params: subscriptionParamsSchema,
  response: { 200: subscriptionSchema, ...errors },
};

export interface AlertOptions {
  service: TrainService;
  clock: Clock;
  dataDir: string;
  log: Log;
}

export const alertRoutes: FastifyPluginAsyncZod<AlertOptions> = async (app, { service, clock, dataDir, log }) => {
  const length = cycleLength();
  const registrationLimit = hourlyLimit(REGISTRATIONS_PER_HOUR, clock);
  const mirrorLimit = hourlyLimit(MIRRORS_PER_HOUR, clock);
  await app.register(rateLimit, { global: false });
  const db = openAlertsFile(dataDir);
  const devices = devicesIn(db);
  const subscriptions = subscriptionsIn(db, devices);
  const room = new WaitingRoom();

  const closing = new AbortController();
  const cycles = repeatCheckCycle(length, {
    db,
    service,
    clock,
    signal: closing.signal,
    onEvents: device => room.wake(device),
    onError(error) {
      // A live source reports its own outages.
      const fault = error as FastifyError;
      if (fault.statusCode !== 503) log(`The alert check failed: ${origin(fault)}`);
    },
  });
  app.addHook('preClose', async () => room.wakeAll());
  app.addHook('onClose', async () => {
    closing.abort();
    await cycles;
    db.close();
  });

  app.decorateRequest('device', 0);
  const deviceOf = (request: FastifyRequest): Device => request.getDecorator<Device>('device');
  async function identify(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const device = devices.find(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (device === null) return reply.code(401).header('www-authenticate', 'Bearer').send(UNKNOWN_ID);
    request.setDecorator('device', device);
  }
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.post(
    '/alerts/registrations',
    {
      config: { rateLimit: registrationLimit },
      schema: {
        summary: 'Get an anonymous id',
        response: { 201: registrationSchema, 429: errorReplySchema, 503: errorReplySchema },
      },
    },
    async (_request, reply) => reply.code(201).send({ anonId: devices.register(clock()) })
  );

  const response = { ...subscription.response, 409: errorReplySchema, 429: errorReplySchema };
  app.put(
    SUBSCRIPTION,
    {
      onRequest: identify,
      config: { rateLimit: mirrorLimit },
      schema: { ...subscription, summary: 'Turn on or update the alerts of a trip', body: mirrorSchema, response },
    },
    async (request, reply) => {
      const [device, { tripId }, mirror] = [deviceOf(request), request.params, request.body];
      const t = translate[requestedLanguage(request)];
      if (daysBetween(berlinDate(clock()), mirror.boardingDate) > MAX_DAYS_AHEAD) {
        return reply.code(409).send({ error: t('alerts.tooFarAhead') });
      }
      if (!subscriptions.has(device, tripId) && subscriptions.tripIds(device).length >= MAX_SUBSCRIPTIONS) {
        return reply.code(409).send({ error: t('alerts.tooManyTrips', { limit: MAX_SUBSCRIPTIONS }) });
      }

      const active = clock() < mirrorExpiry(mirror);
      if (active) subscriptions.save(device, tripId, mirror);
      else subscriptions.erase(device, tripId);
      return reply.send({ tripId, active });
    }
  );

  app.get(
    SUBSCRIPTION,
    { onRequest: identify, schema: { ...subscription, summary: 'Whether a trip has alerts on' } },
    async request => {
      const { tripId } = request.params;
      return { tripId, active: subscriptions.has(deviceOf(request), tripId) };
    }
  );

  app.delete(
    SUBSCRIPTION,
    { onRequest: identify, schema: { ...subscription, summary: 'Erase a trip and its alerts' } },
    async request => {
      const { tripId } = request.params;
      subscriptions.erase(deviceOf(request), tripId);
      return { tripId, active: false };
    }
  );

  app.get(
    '/alerts/events',
    {
      onRequest: identify,
      schema: {
        summary: 'Collect alerts, waiting for the first if asked to',
        security: BEARER_ID,
        querystring: eventsQuerySchema,
        response: { 200: eventsReplySchema, ...errors },
      },
    },
    async request => {
      const [device, { wait }] = [deviceOf(request), request.query];
      if (wait > 0 && !subscriptions.hasWaiting(device)) await room.wait(device, wait * SECOND);
      // The last cycle can be minutes old, and the phone should hear only what is still true.
      if (subscriptions.hasWaiting(device)) subscriptions.recheckWaiting(device, collectionChecker(service, clock()));
      const events = subscriptions.waitingEvents(translate[requestedLanguage(request)], device);
      return { events, tripIds: subscriptions.tripIds(device) };
    }
  );

  app.post(
    '/alerts/acknowledgements',
    {
      onRequest: identify,
      schema: {
        summary: 'Confirm that alerts were shown',
        security: BEARER_ID,
        body: acknowledgementSchema,
        response: { 200: acknowledgedSchema, ...errors },
      },
    },
    async request => ({ acknowledged: subscriptions.acknowledge(deviceOf(request), request.body.eventIds) })
  );
};
