import { alertTitle, mirrorExpiry } from '@tjt/core/alerts/mirror';
import { kindsKeptByEdit } from '@tjt/core/alerts/told';
import { ALERT_KINDS, type AlertEvent, type AlertKind, MAX_EVENTS, type Mirror } from '@tjt/core/model/alerts';
import { trainKey } from '@tjt/core/model/train';
import type { Database } from 'better-sqlite3';
import type { Device, Devices } from './devices.ts';

/** The events that a phone has not acknowledged: of each kind, the newest. */
export type Waiting = Partial<Record<AlertKind, Pick<AlertEvent, 'id' | 'body'>>>;

/** The last three are JSON, of a Mirror, a Told and a Waiting. */
export interface SubscriptionRow {
  device: Device;
  tripId: string;
  mirror: string;
  told: string;
  waiting: string;
}
export const ROW_COLUMNS = 'device, trip_id AS tripId, mirror, told, waiting';

/** What a phone can do, each only with its own subscriptions. */
export interface Subscriptions {
  has(device: Device, tripId: string): boolean;
  count(device: Device): number;
  save(device: Device, tripId: string, mirror: Mirror): void;
  erase(device: Device, tripId: string): void;
  waitingEvents(device: Device): AlertEvent[];
  /** Returns how many were still waiting. */
  acknowledge(device: Device, eventIds: string[]): number;
}

function keeping(kinds: AlertKind[], json: string): string {
  const byKind = JSON.parse(json) as Record<AlertKind, unknown>;
  return JSON.stringify(Object.fromEntries(kinds.map(kind => [kind, byKind[kind]])));
}

function eventsOf({ tripId, mirror, waiting }: SubscriptionRow): AlertEvent[] {
  const events = JSON.parse(waiting) as Waiting;
  const title = alertTitle(JSON.parse(mirror) as Mirror);
  return ALERT_KINDS.flatMap(kind => (events[kind] ? [{ ...events[kind], tripId, kind, title }] : []));
}

export function subscriptionsIn(db: Database, devices: Devices): Subscriptions {
  const ONE = 'WHERE device = ? AND trip_id = ?';
  const select = db.prepare<[Device, string], SubscriptionRow>(`SELECT ${ROW_COLUMNS} FROM subscriptions ${ONE}`);
  const selectWaiting = db.prepare<[Device], SubscriptionRow>(
    `SELECT ${ROW_COLUMNS} FROM subscriptions WHERE device = ? AND waiting <> '{}'`
  );
  const count = db.prepare<[Device], number>('SELECT count(*) FROM subscriptions WHERE device = ?').pluck();
  const replace = db.prepare('INSERT OR REPLACE INTO subscriptions VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const setWaiting = db.prepare(`UPDATE subscriptions SET waiting = ? ${ONE}`);
  const erase = db.prepare(`DELETE FROM subscriptions ${ONE}`);

  return {
    has: (device, tripId) => select.get(device, tripId) !== undefined,
    count: device => count.get(device) ?? 0,
    erase: (device, tripId) => void erase.run(device, tripId),
    waitingEvents: device => selectWaiting.all(device).flatMap(eventsOf).slice(0, MAX_EVENTS),

    save: db.transaction((device: Device, tripId: string, mirror: Mirror) => {
      const before = select.get(device, tripId);
      const kept = before ? kindsKeptByEdit(JSON.parse(before.mirror) as Mirror, mirror) : [];
      const [told, waiting] = [before?.told, before?.waiting].map(json => keeping(kept, json ?? '{}'));
      const expiry = mirrorExpiry(mirror);
      replace.run(mirror.boardingDate, trainKey(mirror), device, tripId, expiry, JSON.stringify(mirror), told, waiting);
      devices.keepBeyond(device, expiry);
    }),

    acknowledge: db.transaction((device: Device, eventIds: string[]) => {
      let acknowledged = 0;
      for (const row of selectWaiting.all(device)) {
        const events = eventsOf(row);
        const left = events.filter(event => !eventIds.includes(event.id)).map(event => event.kind);
        if (left.length < events.length) setWaiting.run(keeping(left, row.waiting), device, row.tripId);
        acknowledged += events.length - left.length;
      }
      return acknowledged;
    }),
  };
}
