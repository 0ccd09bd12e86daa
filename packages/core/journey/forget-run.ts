import type { Journey } from '../model/journey.ts';

/** What the traveller entered, without what the server said of it. The next refresh fetches that again. */
export function forgetRun({ trip, demo }: Pick<Journey, 'trip' | 'demo'>): Journey {
  return { trip, demo, match: 'pending', stopovers: [], reading: null, syncedAt: null };
}
