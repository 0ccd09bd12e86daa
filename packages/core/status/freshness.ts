import { MINUTE } from '../time/instant.ts';

export const READING_LIFETIME = 10 * MINUTE;

/** The first instant at which what the source said at that time is too old to place the train by. */
export function readingExpiry(takenAt: string | undefined): number {
  return takenAt === undefined ? -Infinity : Date.parse(takenAt) + READING_LIFETIME;
}
