import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Told } from '@tjt/core/alerts/told';
import { findAlerts, type Findings } from '@tjt/core/alerts/triggers';
import type { Mirror } from '@tjt/core/model/alerts';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import type { Database } from 'better-sqlite3';
import type { TrainService } from '../service/train-service.ts';
import { type Device, devicesIn } from './devices.ts';
import { createRideFinder, type RideFinder } from './find-ride.ts';
import { ROW_COLUMNS, type SubscriptionRow, type Waiting } from './subscriptions.ts';

/** Rows for one transaction. Requests are answered between two of them. */
const BATCH = 2000;

export interface CycleOptions {
  db: Database;
  service: TrainService;
  clock: Clock;
  /** Called once new events for that phone are safely stored. */
  onEvents(device: Device): void;
  /** Called with a cycle's first failure to check a trip. The other trips are still checked. */
  onError(error: unknown): void;
  /** Ends the cycle after its current batch. */
  signal: AbortSignal;
}

type Position = Pick<SubscriptionRow, 'device' | 'tripId'> & { date: string; train: string };
type Row = SubscriptionRow & Position;

const START: Position = { date: '', train: '', device: 0, tripId: '' };
const POSITION = '(boarding_date, train, device, trip_id)';

/** Erases what has expired, then checks every trip whose travel day has begun. */
export async function runCheckCycle(options: CycleOptions): Promise<void> {
  const { db, clock, signal } = options;
  const devices = devicesIn(db);
  const eraseMirrors = db.prepare(
    `DELETE FROM subscriptions WHERE ${POSITION} IN
       (SELECT boarding_date, train, device, trip_id FROM subscriptions WHERE expires_at <= ? LIMIT ?)`
  );
  // Erasing touches pages all over the file, so it takes smaller steps.
  const erasures = BATCH / 10;
  const steps = [
    () => eraseMirrors.run(clock(), erasures).changes > 0,
    () => devices.eraseExpired(clock(), erasures) > 0,
    batchChecker(options),
  ];
  for (const step of steps) while (!signal.aborted && step()) await nextTurn();
}

/** Each call checks the next batch, and says whether more may follow. */
function batchChecker({ db, service, clock, onEvents, onError }: CycleOptions): () => boolean {
  const select = db.prepare<Position & { today: string }, Row>(
    `SELECT boarding_date AS date, train, ${ROW_COLUMNS} FROM subscriptions
     WHERE ${POSITION} > (:date, :train, :device, :tripId) AND boarding_date <= :today
     ORDER BY boarding_date, train, device, trip_id LIMIT ${BATCH}`
  );
  // By the primary key, whose pages have just been read; SQLite would go by the index of devices.
  const update = db.prepare(
    `UPDATE subscriptions INDEXED BY sqlite_autoindex_subscriptions_1 SET told = ?, waiting = ? WHERE ${POSITION} = (?, ?, ?, ?)`
  );
  const findRide = createRideFinder(service);
  let position = START;
  let hasFailed = false;

  function judgeSafely(row: Row): Findings | null {
    try {
      return judge(row, findRide, clock());
    } catch (error) {
      if (!hasFailed) onError(error);
      hasFailed = true;
      return null;
    }
  }

  const checkBatch = db.transaction(() => {
    const rows = select.all({ ...position, today: berlinDate(clock()) });
    // Travellers on one leg who were told the same share a verdict.
    const verdicts = new Map<string, Findings | null>();
    const alerted: Device[] = [];
    for (const row of rows) {
      const key = row.mirror + row.told;
      if (!verdicts.has(key)) verdicts.set(key, judgeSafely(row));
      const verdict = verdicts.get(key);
      if (!verdict) continue;

      const waiting = JSON.parse(row.waiting) as Waiting;
      for (const { kind, body } of verdict.alerts) waiting[kind] = { id: randomUUID(), body };
      update.run(JSON.stringify(verdict.told), JSON.stringify(waiting), row.date, row.train, row.device, row.tripId);
      if (verdict.alerts.length > 0) alerted.push(row.device);
    }
    position = rows.at(-1) ?? position;
    return { alerted, isFull: rows.length === BATCH };
  });

  return () => {
    const { alerted, isFull } = checkBatch.immediate();
    alerted.forEach(onEvents);
    return isFull;
  };
}

/** Null if there is nothing to store. */
function judge(row: SubscriptionRow, findRide: RideFinder, now: number): Findings | null {
  const mirror = JSON.parse(row.mirror) as Mirror;
  const ride = findRide(mirror);
  if (!ride) return null;
  const told = JSON.parse(row.told) as Told;
  const findings = findAlerts(ride.reading, ride.leg, told, now);
  if (findings.told === told) return null;
  if (!ride.reading.demo || mirror.demo) return findings;

  // The phone does not know yet that its trip is on a demo train, so the title will not say so.
  return { ...findings, alerts: findings.alerts.map(alert => ({ ...alert, body: `${alert.body} (demo data)` })) };
}
