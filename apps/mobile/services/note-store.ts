import pLimit from 'p-limit';
import type { Database } from './storage/database';
import { parseStored } from './storage/stored-json';

/** The trips' notes. Nothing but the note's own field depends on them, so typing one disturbs nothing else. */
export class NoteStore {
  private readonly inTurn = pLimit(1);
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  read(tripId: string): Promise<string> {
    return this.inTurn(async () => {
      const sql = 'SELECT note FROM notes WHERE trip_id = ?';
      const row = await this.database.getFirstAsync<{ note: string }>(sql, [tripId]);
      return (row && parseStored<string>(row.note)) ?? '';
    });
  }

  /** Does nothing for a trip that has been deleted meanwhile. As JSON, so that any character survives. */
  write(tripId: string, note: string): Promise<void> {
    return this.inTurn(async () => {
      const sql = 'INSERT OR REPLACE INTO notes SELECT id, ? FROM trips WHERE id = ?';
      await this.database.runAsync(sql, [JSON.stringify(note), tripId]);
    });
  }
}
