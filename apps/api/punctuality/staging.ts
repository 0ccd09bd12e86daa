import { ON_TIME_UNDER_MIN } from '@tjt/core/punctuality/summary';
import Database from 'better-sqlite3';
import type { StopRow } from './history-file.ts';
import { memoize } from './memoize.ts';
import type { Arrival } from './read-arrivals.ts';

interface StopTally {
  key: [trainKey: string, month: string, eva: string];
  arrivals: number;
  onTime: number;
  delayMin: number;
  /** Of the arrivals counted, so that later files can tell which they repeat. */
  planned: number[];
  inEarlierFiles: Set<number> | null;
}

export interface FileTally {
  /** False if an earlier file of this import had the same arrival. */
  add(arrival: Arrival): boolean;
  finish(): void;
}

/** The sums of one import's files so far. They wait in a temporary database, so memory holds one file's at most. */
export class Staging {
  private readonly db = new Database('').exec(`
    CREATE TABLE stops (train_key, month, eva, arrivals, on_time, delay_min, planned);
    CREATE INDEX by_stop ON stops (train_key, month, eva)`);

  startFile(isLast: boolean): FileTally {
    const earlier = this.db.prepare('SELECT planned FROM stops WHERE train_key = ? AND month = ? AND eva = ?').pluck();
    const tallies: StopTally[] = [];

    function newTally(...key: StopTally['key']): StopTally {
      const known = (earlier.all(key) as string[]).flatMap((planned): number[] => JSON.parse(planned));
      const inEarlierFiles = known.length > 0 ? new Set(known) : null;
      const tally: StopTally = { key, arrivals: 0, onTime: 0, delayMin: 0, planned: [], inEarlierFiles };
      tallies.push(tally);
      return tally;
    }
    const inMonth = memoize((month: string) =>
      memoize((trainKey: string) => memoize((eva: string) => newTally(trainKey, month, eva)))
    );
    const onDate = memoize((date: string) => inMonth(date.slice(0, 7)));

    const insert = this.db.prepare('INSERT INTO stops VALUES (?, ?, ?, ?, ?, ?, ?)');
    return {
      add({ date, trainKey, eva, planned, delayMin }) {
        const tally = onDate(date)(trainKey)(eva);
        if (tally.inEarlierFiles?.has(planned)) return false;
        if (!isLast) tally.planned.push(planned);
        tally.arrivals++;
        tally.delayMin += delayMin;
        if (delayMin < ON_TIME_UNDER_MIN) tally.onTime++;
        return true;
      },
      finish: this.db.transaction(() => {
        for (const { key, planned, arrivals, onTime, delayMin } of tallies) {
          insert.run(key, arrivals, onTime, delayMin, JSON.stringify(planned));
        }
      }),
    };
  }

  *stopRows(): Generator<StopRow> {
    const sql = `SELECT train_key, month, eva, sum(arrivals), sum(on_time), sum(delay_min) FROM stops GROUP BY 1, 2, 3`;
    yield* this.db.prepare<[], StopRow>(sql).raw().iterate();
  }

  [Symbol.dispose](): void {
    this.db.close();
  }
}
