import { createHmac, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { Clock } from '@tjt/core/time/clock';
import { HOUR } from '@tjt/core/time/instant';
import { asInputError } from '../input/input-error.ts';

const REMEMBERED_CLIENTS = 100_000;

function trustedProxies(): ReturnType<typeof proxyAddr.compile> {
  try {
    return proxyAddr.compile((process.env.TJT_TRUSTED_PROXIES || 'loopback').trim().split(/[\s,]+/));
  } catch (error) {
    throw asInputError('TJT_TRUSTED_PROXIES', error);
  }
}

/** An IPv4 address, or the /64 from which one IPv6 customer can choose. Some proxies append the port. */
function networkOf(forwarded = ''): string {
  const address = forwarded.replace(/^(?:\[(.*)\]|([\d.]+)):\d+$/, '$1$2');
  return isIP(address) ? normalizeIP(address) : '';
}

/** A route's settings for @fastify/rate-limit. It counts by a hash of the address, whose key is replaced every hour. */
export function hourlyLimit(max: number, clock: Clock): RateLimitOptions {
  const isTrusted = trustedProxies();
  let key = randomBytes(32);
  let replaceAt = clock() + HOUR;

  return {
    max,
    timeWindow: HOUR,
    cache: REMEMBERED_CLIENTS,
    keyGenerator(request) {
      if (clock() >= replaceAt) {
        key = randomBytes(32);
        replaceAt = clock() + HOUR;
      }
      return createHmac('sha256', key)
        .update(networkOf(proxyAddr(request.raw, isTrusted)))
        .digest('base64');
    },
  };
}
