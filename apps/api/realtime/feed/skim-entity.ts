// Over nine tenths of a national feed are about buses and local trains. Their ids tell so, without decoding the rest.
import protobuf from 'protobufjs/minimal.js';
import { LENGTH_DELIMITED } from './field-splitter.ts';
import type { WantedIds } from './snapshot.ts';

// Field numbers from gtfs-realtime.proto.
const ENTITY = { tripUpdate: 3, alert: 5 };
const TRIP_UPDATE = { trip: 1 };
const TRIP_DESCRIPTOR = { tripId: 1 };
const ALERT = { informedEntity: 5 };
const SELECTOR = { routeId: 2, trip: 4, stopId: 5 };

/** Where a message or a string lies in an entity's bytes. */
interface Span {
  start: number;
  end: number;
}

/** The first value of a field between `start` and `end`. */
function findField(reader: protobuf.Reader, { start, end }: Span, field: number): Span | null {
  reader.pos = start;
  while (reader.pos < end) {
    const tag = reader.uint32();
    if (tag === field * 8 + LENGTH_DELIMITED) {
      const size = reader.uint32();
      return { start: reader.pos, end: reader.pos + size };
    }
    reader.skipType(tag % 8);
  }
  return null;
}

/** False only if decoding the entity would show that it names none of our trains. Throws if it is damaged. */
export function mayBeOurs(entity: Buffer, wanted: WantedIds): boolean {
  const reader = new protobuf.Reader(entity);
  const find = (message: Span | null, field: number): Span | null => message && findField(reader, message, field);
  const textOf = (span: Span | null): string => (span ? entity.toString('utf8', span.start, span.end) : '');
  const isOurTrip = (trip: Span | null): boolean => wanted.trips.has(textOf(find(trip, TRIP_DESCRIPTOR.tripId)));

  function maySelectOurs(selector: Span): boolean {
    const trip = find(selector, SELECTOR.trip);
    if (trip) return isOurTrip(trip);
    const routeId = textOf(find(selector, SELECTOR.routeId));
    if (routeId) return wanted.routes.has(routeId);
    const stopId = textOf(find(selector, SELECTOR.stopId));
    return !stopId || wanted.stops.has(stopId);
  }

  const whole = { start: 0, end: entity.length };
  const update = find(whole, ENTITY.tripUpdate);
  if (update && isOurTrip(find(update, TRIP_UPDATE.trip))) return true;

  const alert = find(whole, ENTITY.alert);
  if (!alert) return false;
  let selector = find(alert, ALERT.informedEntity);
  while (selector && !maySelectOurs(selector)) {
    selector = find({ start: selector.end, end: alert.end }, ALERT.informedEntity);
  }
  return selector !== null;
}
