import { MINUTE } from '../time/instant.ts';

export const READING_LIFETIME = 10 * MINUTE;

/** The first instant at which a reading is too old to place the train by. */
export function readingExpiry(fetchedAt: string | null): number {
  return fetchedAt === null ? -Infinity : Date.parse(fetchedAt) + READING_LIFETIME;
}
