import type { Segment, Stopover } from '@tjt/core/model/run';
import { routeStops } from '@tjt/core/status/stopovers';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database } from './storage/database';
import { parseStored } from './storage/stored-json';

/** By trip id. Null: the trip has no route yet. Absent: it has not been read from the database. */
export type LoadedRoutes = Readonly<Record<string, Segment[] | null | undefined>>;

function stopsOf(segments: readonly Segment[]): string {
  return [segments[0]?.fromEva, ...segments.map(segment => segment.toEva)].join();
}

/** The trips' routes. They are large, so only those that someone looks at are kept in memory. */
export class RouteStore {
  readonly state = createStore<LoadedRoutes>(() => ({}));
  private readonly inTurn = pLimit(1);
  /** By trip id, the stations that the stored route joins. Read at the first need. */
  private storedStops: Map<string, string | null> | undefined;
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  get(tripId: string): Segment[] | null | undefined {
    return this.state.getState()[tripId];
  }

  load(tripId: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.get(tripId) !== undefined) return;
      const row = await this.database.getFirstAsync<{ segments: string }>(
        'SELECT segments FROM routes WHERE trip_id = ?',
        [tripId]
      );
      const segments = row && parseStored<Segment[]>(row.segments);
      this.state.setState({ [tripId]: segments?.length ? segments : null });
    });
  }

  /** Whether the stored route joins just the stops that the run now serves. */
  async fits(tripId: string, stopovers: readonly Stopover[]): Promise<boolean> {
    const stored = this.storedStops ?? (await this.inTurn(() => this.readStops()));
    const evas = routeStops(stopovers).map(stop => stop.eva);
    return stored.get(tripId) === evas.join();
  }

  /** Does nothing for a trip that has been deleted meanwhile. */
  save(tripId: string, segments: Segment[]): Promise<void> {
    return this.inTurn(async () => {
      const [text, stops, loaded] = [JSON.stringify(segments), stopsOf(segments), this.get(tripId)];
      // An unchanged route keeps its identity, so that the map does not draw it again.
      const isShown = loaded ? JSON.stringify(loaded) === text : false;
      if (isShown && this.storedStops?.get(tripId) === stops) return;
      await this.database.runAsync(
        'INSERT OR REPLACE INTO routes (trip_id, segments, stops) SELECT id, ?, ? FROM trips WHERE id = ?',
        [text, stops, tripId]
      );
      this.storedStops?.set(tripId, stops);
      if (loaded !== undefined && !isShown) this.state.setState({ [tripId]: segments });
    });
  }

  remove(tripId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.database.runAsync('DELETE FROM routes WHERE trip_id = ?', [tripId]);
      this.storedStops?.delete(tripId);
      if (this.get(tripId)) this.state.setState({ [tripId]: null });
    });
  }

  /** An index holds them, so the routes themselves are not read. */
  private async readStops(): Promise<Map<string, string | null>> {
    if (!this.storedStops) {
      const sql = 'SELECT trip_id, stops FROM routes';
      const rows = await this.database.getAllAsync<{ trip_id: string; stops: string | null }>(sql);
      this.storedStops = new Map(rows.map(row => [row.trip_id, row.stops]));
    }
    return this.storedStops;
  }
}
