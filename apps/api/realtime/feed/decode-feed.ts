import { crc32 } from 'node:zlib';
import bindings, { type transit_realtime as Gtfs } from 'gtfs-realtime-bindings';
import { formatCount } from '../../input/progress.ts';
import { instantOf, toServiceAlert, toTripUpdate } from './entities.ts';
import { FieldSplitter, MalformedFeedError } from './field-splitter.ts';
import { FEED_LIMITS } from './limits.ts';
import { mayBeOurs } from './skim-entity.ts';
import type { Snapshot, WantedIds } from './snapshot.ts';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;
const HEADER_FIELD = 1;
const ENTITY_FIELD = 2;

/** gtfs.de names its sources in an alert on each trip. */
const CREDIT_LINE = /^Echtzeitdaten aufbereitet von /;
const MAX_CREDITS = 5;

function decoded<Message>(decode: () => Message): Message {
  try {
    return decode();
  } catch {
    throw new MalformedFeedError();
  }
}

/** Adds what concerns our trains to the snapshot, and returns how many items that was. */
function keep(entity: Gtfs.FeedEntity, wanted: WantedIds, { trips, alerts, credits }: Snapshot): number {
  if (entity.isDeleted) return 0;
  const trip = entity.tripUpdate && toTripUpdate(entity.tripUpdate, wanted);
  if (trip) trips.push(trip);
  const tripItems = trip ? 1 + trip.stops.length : 0;

  const alert = entity.alert && toServiceAlert(entity.alert, wanted);
  if (!alert) return tripItems;
  const { header } = alert.message.de;
  if (CREDIT_LINE.test(header)) {
    if (credits.length < MAX_CREDITS && !credits.includes(header)) credits.push(header);
    return tripItems;
  }
  alerts.push(alert);
  return tripItems + alert.scopes.length + alert.periods.length;
}

/** Decodes one entity at a time, so memory follows what is kept and not the size of the feed. */
export async function decodeFeed(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  wanted: WantedIds
): Promise<Snapshot> {
  const snapshot: Snapshot = { madeAt: null, digest: '', entityCount: 0, trips: [], alerts: [], credits: [] };
  const splitter = new FieldSplitter();
  let checksum = 0;
  let header: Gtfs.FeedHeader | undefined;
  let keptItems = 0;

  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    for (const [field, bytes] of splitter.push(chunk)) {
      if (field === HEADER_FIELD) header = decoded(() => FeedHeader.decode(bytes));
      if (field !== ENTITY_FIELD) continue;
      const entity = decoded(() => (mayBeOurs(bytes, wanted) ? FeedEntity.decode(bytes) : null));
      if (entity) keptItems += keep(entity, wanted, snapshot);
      if (++snapshot.entityCount > FEED_LIMITS.entities) {
        throw new Error(`the feed has more than ${formatCount(FEED_LIMITS.entities)} entities`);
      }
      if (keptItems > FEED_LIMITS.keptItems) {
        throw new Error(`the feed has more than ${formatCount(FEED_LIMITS.keptItems)} updates of our trains`);
      }
    }
  }
  splitter.end();

  if (snapshot.entityCount === 0) throw new Error('the feed is empty');
  if (!header) throw new MalformedFeedError();
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('differential feeds are not supported');
  }
  return { ...snapshot, madeAt: instantOf(header.timestamp), digest: `${snapshot.entityCount} ${checksum}` };
}
