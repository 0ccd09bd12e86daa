/** Several times the largest real feed: gtfs.de's, with about 50 MB for all of Germany's public transport. */
export const FEED_LIMITS = {
  bytes: 250e6,
  entities: 2e6,
  entityBytes: 1e6,
  /** Stop updates, trip updates and alert scopes that concern our trains, together. */
  keptItems: 250_000,
  stopsPerTrip: 300,
  periodsPerAlert: 500,
  silenceMs: 20_000,
};
