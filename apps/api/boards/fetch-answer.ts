import { text } from 'node:stream/consumers';
import { SECOND } from '@tjt/core/time/instant';
import { fetchBytes, HttpError } from '../input/fetch-bytes.ts';
import { addressOf, type BoardsAddress } from './address.ts';
import { type BoardRequest, pathOf } from './scheduler.ts';

/** A large station's changes take about 150 kB, and several times that on a bad day. */
const MAX_BYTES = 4e6;
const SILENCE_MS = 10 * SECOND;
const NO_SUCH_PLAN = [404, 410];

/** Makes exactly one request. Null is a plan that the source does not have. */
export async function fetchAnswer(address: BoardsAddress, request: BoardRequest): Promise<string | null> {
  const headers = { ...address.headers, accept: 'application/xml' };
  // A redirect would be a request outside the budget.
  const options = { headers, maxBytes: MAX_BYTES, silenceMs: SILENCE_MS, refuseRedirects: true };
  try {
    return await text(fetchBytes(addressOf(address, pathOf(request)), options));
  } catch (error) {
    if (request.hour !== undefined && error instanceof HttpError && NO_SUCH_PLAN.includes(error.status)) return null;
    throw error;
  }
}
