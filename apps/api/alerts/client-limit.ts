import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import type { Clock } from '@tjt/core/time/clock';
import { HOUR, SECOND } from '@tjt/core/time/instant';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { asInputError } from '../input/input-error.ts';

const REMEMBERED_CLIENTS = 100_000;

/** Counts a request. Returns 0 if it is within the limit, or else the seconds until it would be. */
export type ClientLimit = (request: IncomingMessage) => number;

function trustedProxies(): ReturnType<typeof proxyAddr.compile> {
  try {
    return proxyAddr.compile((process.env.TJT_TRUSTED_PROXIES || 'loopback').trim().split(/[\s,]+/));
  } catch (error) {
    throw asInputError('TJT_TRUSTED_PROXIES', error);
  }
}

/** One IPv6 customer has a whole /64 to choose addresses from. Some proxies append the port. */
function networkOf(forwarded = ''): string {
  const address = forwarded.replace(/^(?:\[(.*)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return '';
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join('.');
}

/** Counts in memory, under a keyed hash of the address. Key and counts are thrown away every hour. */
export function createHourlyLimit(max: number, clock: Clock): ClientLimit {
  const isTrusted = trustedProxies();
  const counts = new LRUCache<string, number>({ max: REMEMBERED_CLIENTS });
  let key = randomBytes(32);
  let resetAt = clock() + HOUR;

  return request => {
    if (clock() >= resetAt) {
      counts.clear();
      key = randomBytes(32);
      resetAt = clock() + HOUR;
    }
    const network = networkOf(proxyAddr(request, isTrusted));
    const client = createHmac('sha256', key).update(network).digest('base64');
    const count = (counts.get(client) ?? 0) + 1;
    counts.set(client, count);
    return count <= max ? 0 : Math.ceil((resetAt - clock()) / SECOND);
  };
}
