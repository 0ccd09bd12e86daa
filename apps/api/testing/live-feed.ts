import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';
import bindings, { type transit_realtime as Gtfs } from 'gtfs-realtime-bindings';

const { FeedMessage } = bindings.transit_realtime;

type Instant = string | number;
type Entity = Record<string, unknown>;

export const posix = (instant: Instant) => Math.floor(new Date(instant).getTime() / 1000);

export interface StopChange {
  sequence?: number;
  stopId?: string;
  /** Of both arrival and departure. */
  delayMin?: number;
  arr?: Instant;
  dep?: Instant;
  status?: 'SKIPPED' | 'NO_DATA';
  /** The stop_id of another platform. */
  assignedStopId?: string;
}

export interface TripChange {
  /** "2030-03-14" */
  date?: string;
  status?: 'CANCELED' | 'DELETED' | 'REPLACEMENT' | 'ADDED' | 'DUPLICATED';
  delayMin?: number;
  /** The update's own timestamp. */
  madeAt?: Instant;
}

function event(time: Instant | undefined, delayMin: number | undefined) {
  if (time === undefined && delayMin === undefined) return undefined;
  return { time: time && posix(time), delay: delayMin && delayMin * 60 };
}

/** Such as `tripUpdate('t', [{ sequence: 2, delayMin: 12 }], { date: '2030-03-14' })`. */
export function tripUpdate(tripId: string, stops: StopChange[], trip: TripChange = {}): Entity {
  const { date, status, delayMin, madeAt } = trip;
  return {
    tripUpdate: {
      trip: { tripId, startDate: date?.replaceAll('-', ''), scheduleRelationship: status },
      timestamp: madeAt && posix(madeAt),
      delay: delayMin && delayMin * 60,
      stopTimeUpdate: stops.map(stop => ({
        stopSequence: stop.sequence,
        stopId: stop.stopId,
        arrival: event(stop.arr, stop.delayMin),
        departure: event(stop.dep, stop.delayMin),
        scheduleRelationship: stop.status,
        stopTimeProperties: stop.assignedStopId && { assignedStopId: stop.assignedStopId },
      })),
    },
  };
}

/** The text is a header, or a header and a description. */
export function alert(
  text: string | [string, string],
  about: Gtfs.IEntitySelector,
  period?: [from: Instant, until: Instant]
): Entity {
  const [headerText, descriptionText] = [text].flat().map(each => ({ translation: [{ text: each }] }));
  return {
    alert: {
      informedEntity: [about],
      activePeriod: period && [{ start: posix(period[0]), end: posix(period[1]) }],
      headerText,
      descriptionText,
    },
  };
}

/** A GTFS-Realtime feed that its source made at that instant; null leaves the instant out. */
export function liveFeed(madeAt: Instant | null, ...entities: Entity[]): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: madeAt && posix(madeAt) };
  const entity = entities.map((content, index) => ({ id: `${index}`, ...content }));
  return FeedMessage.encode(FeedMessage.fromObject({ header, entity })).finish();
}

/** Each poll starts a thread, so polls that would only repeat the last answer are kept waiting this long for news. */
const HOLD_MS = 2000;

/** A live source on loopback for the length of one test. It answers with a feed, or with an HTTP status. */
export async function serveLiveFeed(test: TestContext, first: Uint8Array | number) {
  let answer = first;
  const requests: IncomingMessage[] = [];
  const events = new EventEmitter();
  let isNews = true;
  const server = createServer(async (request, response) => {
    requests.push(request);
    if (!isNews) await once(events, 'published', { signal: AbortSignal.timeout(HOLD_MS) }).catch(() => {});
    // Its server has stopped, and the next one needs an answer at once.
    isNews = response.destroyed;
    if (response.destroyed) return;
    if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(answer);
    events.emit('answered');
  }).listen(0, '127.0.0.1');
  test.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/live.pb`;

  return {
    url,
    requests,
    /** For `startServer`. */
    args: ['--realtime', url, '--realtime-interval', '0.2'],
    /** Resolves once the server has taken it in: polls never overlap, so the start of the next one proves that. */
    async publish(next: Uint8Array | number) {
      answer = next;
      isNews = true;
      events.emit('published');
      await once(events, 'answered');
      await once(server, 'request');
    },
  };
}
