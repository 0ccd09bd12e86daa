import type { Message } from '@tjt/core/model/run';
import { inEachLanguage, isLanguage, type Language } from '@tjt/core/text/languages';
import { SECOND } from '@tjt/core/time/instant';
import bindings, { type transit_realtime as Gtfs } from 'gtfs-realtime-bindings';
import { isRailRoute } from '../../timetable/gtfs/route-type.ts';
import { FEED_LIMITS } from './limits.ts';
import type { ServiceAlert, AlertScope, EventUpdate, StopUpdate, TripUpdate, WantedIds } from './snapshot.ts';

const TripRelationship = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const StopRelationship = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/**
 * Added, duplicated and unscheduled trips are in no timetable, whatever id they carry. A deleted trip is one that the
 * reference says must not be shown as cancelled, mostly because another trip stands for it.
 */
const TRIP_STATUSES: Record<number, TripUpdate['status']> = {
  [TripRelationship.SCHEDULED]: 'running',
  [TripRelationship.CANCELED]: 'cancelled',
  [TripRelationship.REPLACEMENT]: 'replaced',
};
const STOP_STATUSES: Record<number, StopUpdate['status']> = {
  [StopRelationship.SKIPPED]: 'skipped',
  [StopRelationship.NO_DATA]: 'noData',
};
const MAX_HEADER_LENGTH = 500;
const MAX_TEXT_LENGTH = 2000;

/** An absent field reads as its default, so a delay of 0 and no delay differ only in this. */
function given<Message extends object, Key extends keyof Message>(
  message: Message | null | undefined,
  key: Key
): NonNullable<Message[Key]> | null {
  return message && Object.hasOwn(message, key) ? (message[key] ?? null) : null;
}

/** Feeds write 0 for "no time". */
export function instantOf(posixTime: unknown): number | null {
  return Number(posixTime) * SECOND || null;
}

function delayOf(message: { delay?: number | null } | null | undefined): number | null {
  const seconds = given(message, 'delay');
  return seconds === null ? null : seconds * SECOND;
}

function serviceDateOf(trip: Gtfs.ITripDescriptor | null | undefined): string | null {
  return trip?.startDate?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3') || null;
}

function toEvent(event: Gtfs.TripUpdate.IStopTimeEvent | null | undefined): EventUpdate {
  return { time: instantOf(given(event, 'time')), delay: delayOf(event) };
}

function toStopUpdate(update: Gtfs.TripUpdate.IStopTimeUpdate): StopUpdate {
  return {
    sequence: given(update, 'stopSequence'),
    stopId: update.stopId || null,
    assignedStopId: update.stopTimeProperties?.assignedStopId || null,
    status: STOP_STATUSES[update.scheduleRelationship ?? 0] ?? 'served',
    arrival: toEvent(update.arrival),
    departure: toEvent(update.departure),
  };
}

/** Null unless it concerns one of our trains. */
export function toTripUpdate(update: Gtfs.ITripUpdate, wanted: WantedIds): TripUpdate | null {
  const { tripId, scheduleRelationship } = update.trip;
  const status = TRIP_STATUSES[scheduleRelationship ?? 0];
  if (!tripId || !status || !wanted.trips.has(tripId)) return null;
  const stops = (update.stopTimeUpdate ?? []).map(toStopUpdate);
  if (stops.length > FEED_LIMITS.stopsPerTrip) return null;
  const madeAt = instantOf(update.timestamp);
  return { tripId, serviceDate: serviceDateOf(update.trip), status, madeAt, delay: delayOf(update), stops };
}

function toScope(selector: Gtfs.IEntitySelector, wanted: WantedIds): AlertScope | [] {
  const tripId = selector.trip?.tripId || null;
  const routeId = selector.routeId || null;
  const stopId = selector.stopId || null;
  const agencyId = selector.agencyId || null;
  const routeType = given(selector, 'routeType');
  const isOurs =
    (tripId ?? routeId ?? stopId ?? agencyId ?? routeType) !== null &&
    (tripId === null ? !selector.trip : wanted.trips.has(tripId)) &&
    (routeId === null || wanted.routes.has(routeId)) &&
    (stopId === null || wanted.stops.has(stopId)) &&
    isRailRoute(routeType);
  return isOurs ? { tripId, serviceDate: serviceDateOf(selector.trip), agencyId, routeType, routeId, stopId } : [];
}

/** A text with no language is mostly in the publisher's own, so it goes before English. */
function textOf(translated: Gtfs.ITranslatedString | null | undefined, wanted: Language): string {
  const texts = (translated?.translation ?? []).filter(({ text }) => text.trim());
  const chosen =
    texts.find(({ language }) => isLanguage(language ?? '', wanted)) ??
    texts.find(({ language }) => !language) ??
    texts.find(({ language }) => isLanguage(language ?? '', 'en')) ??
    texts.at(0);
  return chosen?.text.replace(/\s+/g, ' ').trim() ?? '';
}

function shortened(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text;
}

function messageOf(alert: Gtfs.IAlert, language: Language): Message {
  const description = textOf(alert.descriptionText, language);
  const header = shortened(textOf(alert.headerText, language) || description, MAX_HEADER_LENGTH);
  return { header, text: description && description !== header ? shortened(description, MAX_TEXT_LENGTH) : null };
}

/** Null unless it has a text and concerns our trains. */
export function toServiceAlert(alert: Gtfs.IAlert, wanted: WantedIds): ServiceAlert | null {
  const scopes = (alert.informedEntity ?? []).flatMap(selector => toScope(selector, wanted));
  if (scopes.length === 0 || (alert.activePeriod?.length ?? 0) > FEED_LIMITS.periodsPerAlert) return null;
  const message = inEachLanguage(language => messageOf(alert, language));
  if (!message.en.header) return null;
  return {
    message,
    scopes,
    periods: (alert.activePeriod ?? []).map(({ start, end }) => ({
      start: instantOf(start) ?? -Infinity,
      end: instantOf(end) ?? Infinity,
    })),
  };
}
