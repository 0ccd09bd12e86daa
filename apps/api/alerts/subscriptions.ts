import { mirrorExpiry } from '@tjt/core/alerts/mirror';
import { kindsKeptByEdit } from '@tjt/core/alerts/notified';
import { ALERT_KINDS, type AlertEvent, type AlertKind, MAX_EVENTS, type Mirror } from '@tjt/core/model/alerts';
import { trainKey } from '@tjt/core/model/train';
import type { Translate } from '@tjt/core/text/translate';
import type { Database } from 'better-sqlite3';
import type { SubscriptionChecker } from './check-subscription.ts';
import type { Device, Devices } from './devices.ts';
import { type Waiting, wordEvents } from './waiting-alerts.ts';

/** The last three are JSON, of a Mirror, a Notified and a Waiting. */
export interface SubscriptionRow {
  device: Device;
  tripId: string;
  mirror: string;
  notified: string;
  waiting: string;
}
export const ROW_COLUMNS = 'device, trip_id AS tripId, mirror, notified, waiting';

/** What a phone can do, each only with its own subscriptions. */
export interface Subscriptions {
  has(device: Device, tripId: string): boolean;
  tripIds(device: Device): string[];
  save(device: Device, tripId: string, mirror: Mirror): void;
  erase(device: Device, tripId: string): void;
  hasWaiting(device: Device): boolean;
  /** Stores what `check` makes of each subscription that has alerts waiting. */
  recheckWaiting(device: Device, check: SubscriptionChecker): void;
  /** The gravest last. */
  waitingEvents(t: Translate, device: Device): AlertEvent[];
  /** Returns how many were still waiting. */
  acknowledge(device: Device, eventIds: string[]): number;
}

function keeping(kinds: AlertKind[], json: string): string {
  const byKind = JSON.parse(json) as Record<AlertKind, unknown>;
  return JSON.stringify(Object.fromEntries(kinds.map(kind => [kind, byKind[kind]])));
}

export function subscriptionsIn(db: Database, devices: Devices): Subscriptions {
  const ONE = 'WHERE device = ? AND trip_id = ?';
  const select = db.prepare<[Device, string], SubscriptionRow>(`SELECT ${ROW_COLUMNS} FROM subscriptions ${ONE}`);
  const selectWaiting = db.prepare<[Device], SubscriptionRow>(
    `SELECT ${ROW_COLUMNS} FROM subscriptions WHERE device = ? AND waiting <> '{}'`
  );
  const tripIds = db.prepare<[Device], string>('SELECT trip_id FROM subscriptions WHERE device = ?').pluck();
  const replace = db.prepare('INSERT OR REPLACE INTO subscriptions VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const update = db.prepare(`UPDATE subscriptions SET notified = ?, waiting = ? ${ONE}`);
  const erase = db.prepare(`DELETE FROM subscriptions ${ONE}`);

  return {
    has: (device, tripId) => select.get(device, tripId) !== undefined,
    tripIds: device => tripIds.all(device),
    erase: (device, tripId) => void erase.run(device, tripId),
    hasWaiting: device => selectWaiting.get(device) !== undefined,

    recheckWaiting(device, check) {
      for (const row of selectWaiting.all(device)) {
        const changed = check(row);
        if (changed) update.run(changed.notified, changed.waiting, device, row.tripId);
      }
    },

    waitingEvents: (t, device) =>
      selectWaiting
        .all(device)
        .flatMap(row => wordEvents(t, row.tripId, JSON.parse(row.mirror) as Mirror, JSON.parse(row.waiting) as Waiting))
        .sort((a, b) => ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind))
        .slice(0, MAX_EVENTS),

    save: db.transaction((device: Device, tripId: string, mirror: Mirror) => {
      const before = select.get(device, tripId);
      const kept = before ? kindsKeptByEdit(JSON.parse(before.mirror) as Mirror, mirror) : [];
      const [notified, waiting] = [before?.notified, before?.waiting].map(json => keeping(kept, json ?? '{}'));
      const expiry = mirrorExpiry(mirror);
      replace.run(
        mirror.boardingDate,
        trainKey(mirror),
        device,
        tripId,
        expiry,
        JSON.stringify(mirror),
        notified,
        waiting
      );
      devices.keepBeyond(device, expiry);
    }),

    acknowledge: db.transaction((device: Device, eventIds: string[]) => {
      let acknowledged = 0;
      for (const row of selectWaiting.all(device)) {
        const waiting = JSON.parse(row.waiting) as Waiting;
        const kinds = ALERT_KINDS.filter(kind => waiting[kind]);
        const left = kinds.filter(kind => !eventIds.includes(waiting[kind]!.id));
        if (left.length < kinds.length) update.run(row.notified, keeping(left, row.waiting), device, row.tripId);
        acknowledged += kinds.length - left.length;
      }
      return acknowledged;
    }),
  };
}
