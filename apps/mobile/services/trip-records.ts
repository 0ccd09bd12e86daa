import { mergeNotes, mergeTwins } from '@tjt/core/journey/twins';
import type { Journey } from '@tjt/core/model/journey';
import type { Segment } from '@tjt/core/model/run';
import type { Services } from './services';

type Stores = Pick<Services, 'store' | 'routes' | 'notes'>;

/** All that the phone has stored of one trip. */
export interface TripRecord {
  journey: Journey;
  note: string;
  route: Segment[] | null;
}

/** Null if there is no such trip. */
export async function readRecord({ store, routes, notes }: Stores, id: string): Promise<TripRecord | null> {
  const [note] = await Promise.all([notes.read(id), routes.load(id)]);
  const journey = store.find(id);
  return journey ? { journey, note, route: routes.get(id) ?? null } : null;
}

/** Puts a deleted trip back. Its alerts follow by themselves, since the server's mirror follows the store. */
export async function restoreRecord({ store, routes, notes }: Stores, record: TripRecord): Promise<void> {
  const { id } = record.journey.trip;
  await store.restore(record.journey);
  await notes.write(id, record.note);
  if (record.route) await routes.save(id, record.route);
}

/** Makes one trip of two that are the same. The second is deleted last, so that a failure loses nothing. */
export async function mergeRecords(stores: Stores, keptId: string, droppedId: string): Promise<void> {
  const { store, routes, notes } = stores;
  const [kept, dropped] = await Promise.all([readRecord(stores, keptId), readRecord(stores, droppedId)]);
  if (!kept || !dropped) return;
  await notes.write(keptId, mergeNotes(kept.note, dropped.note));
  await store.update(keptId, journey => mergeTwins(journey, dropped.journey));
  if (!kept.route && dropped.route) await routes.save(keptId, dropped.route);
  if (store.state.getState().selectedId === droppedId) store.select(keptId);
  await store.remove(droppedId);
}
