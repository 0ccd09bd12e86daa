import { setImmediate as nextTurn } from 'node:timers/promises';
import { LONGEST_RUN_DAYS } from '@tjt/core/model/train';
import { addDays, berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import type { Database } from 'better-sqlite3';
import type { TrainService } from '../service/train-service.ts';
import { subscriptionChecker, type RowUpdate } from './check-subscription.ts';
import { type Device, devicesIn } from './devices.ts';
import { createJourneyFinder } from './find-journey.ts';
import { ROW_COLUMNS, type SubscriptionRow } from './subscriptions.ts';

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
  const select = db.prepare<Position & { lastDate: string }, Row>(
    `SELECT boarding_date AS date, train, ${ROW_COLUMNS} FROM subscriptions
     WHERE ${POSITION} > (:date, :train, :device, :tripId) AND boarding_date <= :lastDate
     ORDER BY boarding_date, train, device, trip_id LIMIT ${BATCH}`
  );
  // By the primary key, whose pages have just been read; SQLite would go by the index of devices.
  const update = db.prepare(
    `UPDATE subscriptions INDEXED BY sqlite_autoindex_subscriptions_1 SET notified = ?, waiting = ? WHERE ${POSITION} = (?, ?, ?, ?)`
  );
  const findJourney = createJourneyFinder(service);
  let position = START;
  let hasFailed = false;

  function safely(check: () => RowUpdate | null): RowUpdate | null {
    try {
      return check();
    } catch (error) {
      if (!hasFailed) onError(error);
      hasFailed = true;
      return null;
    }
  }

  const checkBatch = db.transaction(() => {
    // A travel day begins on the run's service date, which can lie days before the boarding date.
    const rows = select.all({ ...position, lastDate: addDays(berlinDate(clock()), LONGEST_RUN_DAYS - 1) });
    const check = subscriptionChecker(findJourney, clock());
    const alerted: Device[] = [];
    for (const row of rows) {
      const changed = safely(() => check(row));
      if (!changed) continue;
      update.run(changed.notified, changed.waiting, row.date, row.train, row.device, row.tripId);
      if (changed.hasNewAlert) alerted.push(row.device);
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
