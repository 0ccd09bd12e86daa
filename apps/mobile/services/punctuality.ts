import { journeysByTrain } from '@tjt/core/journey/saved-index';
import type { Punctuality } from '@tjt/core/model/punctuality';
import { trainKey } from '@tjt/core/model/train';
import { agendaAt } from '@tjt/core/status/agenda';
import { logger } from './logger';
import type { Environment, Services } from './services';
import { dropUnusedHistories, keepHistory } from './storage/punctuality-table';

/** Histories are fetched ahead for this many upcoming trips. For any other, that happens when it is opened. */
const TRIPS_AHEAD = 20;

/** Asks the server, and keeps the answer for offline use if a saved trip is on that train. */
export async function fetchHistory({ api, database }: Environment, key: string): Promise<Punctuality | null> {
  const history = await api.getPunctuality(key);
  // A full disk is no reason to hide the answer.
  if (history) await keepHistory(database, history).catch(error => logger.error('Storing a history failed', error));
  return history;
}

/** Keeps the stored histories in step with the saved trips, until the returned function is called. */
export function followSavedTrains(services: Services): () => void {
  const { store, sync, database, clock } = services;
  const asked = new Set<string>();
  let saved: Set<string> | undefined;

  async function fetchUpcoming(): Promise<void> {
    for (const { trip } of agendaAt(store.all, clock()).upcoming.slice(0, TRIPS_AHEAD)) {
      const key = trainKey(trip);
      if (asked.has(key) || !saved?.has(key)) continue;
      asked.add(key);
      try {
        await fetchHistory(services, key);
      } catch (error) {
        logger.warn('Fetching a history failed', error);
        asked.delete(key);
        return;
      }
    }
  }

  function onTrips(): void {
    const keys = new Set(journeysByTrain(store.all).keys());
    if (keys.size === saved?.size && [...saved].every(key => keys.has(key))) return;
    saved = keys;
    for (const key of asked) {
      if (!keys.has(key)) asked.delete(key);
    }
    dropUnusedHistories(database).catch(error => logger.error('Dropping unused histories failed', error));
    void fetchUpcoming();
  }

  onTrips();
  const subscriptions = [
    store.state.subscribe(onTrips),
    sync.state.subscribe(({ isOffline }) => isOffline || void fetchUpcoming()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
