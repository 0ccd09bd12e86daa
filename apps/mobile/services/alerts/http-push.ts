import {
  acknowledgedSchema,
  eventsReplySchema,
  MAX_WAIT_SECONDS,
  registrationSchema,
  subscriptionSchema,
} from '@tjt/core/model/alerts';
import { errorReplySchema } from '@tjt/core/model/api';
import {
  NotRegisteredError,
  SubscriptionRefusedError,
  type EventHandler,
  type PushService,
} from '@tjt/core/model/push-service';
import { SECOND } from '@tjt/core/time/instant';
import type { ZodType } from 'zod';
import { t } from '../../constants/language';
import { readBody, readJson, request, REQUEST_TIMEOUT, type RequestOptions } from '../http';
import { readAnonymousId, writeAnonymousId } from './anonymous-id';

const REFUSALS = [400, 409];

type CallOptions = Pick<RequestOptions, 'method' | 'signal' | 'timeout'> & { json?: object };

export function createHttpPush(serverUrl: string): PushService {
  const base = `${serverUrl.replace(/\/+$/, '')}/v1/alerts`;
  let handler: EventHandler | undefined;

  async function call<Reply>(path: string, schema: ZodType<Reply>, { json, ...options }: CallOptions): Promise<Reply> {
    const id = await readAnonymousId();
    if (id === null) throw new NotRegisteredError();
    const headers = { authorization: `Bearer ${id}`, ...(json && { 'content-type': 'application/json' }) };

    return request(base + path, { ...options, headers, body: JSON.stringify(json) }, async response => {
      if (response.status !== 401 && !REFUSALS.includes(response.status)) return readJson(response, schema);
      // A hotspot's own error page fails here, and so counts as being offline.
      const { error } = errorReplySchema.parse(await readBody(response));
      if (response.status === 401) throw new NotRegisteredError(error);
      // Only a 409 is worded for travellers, in their language.
      throw new SubscriptionRefusedError(response.status === 409 ? error : t('alerts.notAccepted'));
    });
  }

  return {
    async register() {
      const { anonId } = await request(`${base}/registrations`, { method: 'POST' }, response =>
        readJson(response, registrationSchema)
      );
      await writeAnonymousId(anonId);
    },

    async subscribe({ id, ...mirror }) {
      await call(`/subscriptions/${id}`, subscriptionSchema, { method: 'PUT', json: mirror });
    },

    async unsubscribe(tripId) {
      await call(`/subscriptions/${tripId}`, subscriptionSchema, { method: 'DELETE' }).catch(error => {
        // A server that does not know the id holds nothing for it.
        if (!(error instanceof NotRegisteredError)) throw error;
      });
    },

    onEvent(next) {
      handler = next;
    },

    async receive(signal) {
      const wait = signal ? MAX_WAIT_SECONDS : 0;
      const timeout = wait * SECOND + REQUEST_TIMEOUT;
      const { events, tripIds } = await call(`/events?wait=${wait}`, eventsReplySchema, { signal, timeout });
      if (!handler || events.length === 0) return tripIds;
      for (const event of events) await handler(event);
      const eventIds = events.map(event => event.id);
      await call('/acknowledgements', acknowledgedSchema, { method: 'POST', json: { eventIds } });
      return tripIds;
    },
  };
}
