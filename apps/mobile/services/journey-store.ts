import { createJourney, isSameTrip, type TripChoice } from '@tjt/core/journey/create';
import type { Journey, TripSource } from '@tjt/core/model/journey';
import type { Segment } from '@tjt/core/model/run';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database } from './storage/database';
import { deleteJourney, readRoute, writeJourney, writeRoute } from './storage/journey-table';

export interface JourneyState {
  journeys: Journey[];
  /** The trips whose `segments` have been read from the database. */
  routesRead: ReadonlySet<string>;
  /** The trip that the traveller picked for the map, in place of the next one. */
  selectedId: string | null;
}

/** The saved journeys. Changes run one at a time, and reach the screen only once they are in the database. */
export class JourneyStore {
  readonly state = createStore<JourneyState>(() => ({ journeys: [], routesRead: new Set(), selectedId: null }));
  private readonly inTurn = pLimit(1);
  private readonly database: Database;
  private readonly clock: Clock;

  constructor(database: Database, clock: Clock, journeys: Journey[]) {
    this.database = database;
    this.clock = clock;
    this.state.setState({ journeys });
  }

  get all(): Journey[] {
    return this.state.getState().journeys;
  }

  find(id: string): Journey | undefined {
    return this.all.find(journey => journey.trip.id === id);
  }

  select(id: string | null): void {
    this.state.setState({ selectedId: id });
  }

  /** Saves a trip, unless the same one is there already. */
  add(choice: TripChoice, source: TripSource): Promise<{ id: string; isNew: boolean }> {
    return this.inTurn(async () => {
      const twin = this.all.find(({ trip }) => isSameTrip(trip, choice.plan));
      if (twin) return { id: twin.trip.id, isNew: false };

      const id = randomUUID();
      const journey = createJourney(choice, { id, note: '', notify: false, source, createdAt: toIso(this.clock()) });
      await writeJourney(this.database, journey);
      this.state.setState({ journeys: [...this.all, journey] });
      return { id, isNew: true };
    });
  }

  /** Applies a change to the journey as it is when its turn comes. A deleted journey stays deleted. */
  update(id: string, change: (journey: Journey) => Journey): Promise<void> {
    return this.inTurn(async () => {
      const before = this.find(id);
      const after = before && change(before);
      if (!after || after === before) return;
      if (after.segments !== before.segments) await writeRoute(this.database, id, after.segments);
      await writeJourney(this.database, after);
      this.state.setState({ journeys: this.replacing(after) });
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await deleteJourney(this.database, id);
      this.state.setState({ journeys: this.all.filter(journey => journey.trip.id !== id) });
    });
  }

  /** A trip's route, which this does not keep in memory: hundreds would fill it. */
  peekRoute(id: string): Promise<Segment[]> {
    return this.inTurn(() => (this.hasRoute(id) ? (this.find(id)?.segments ?? []) : readRoute(this.database, id)));
  }

  hasRoute(id: string): boolean {
    return this.state.getState().routesRead.has(id);
  }

  readRoute(id: string): Promise<void> {
    return this.inTurn(async () => {
      const journey = this.find(id);
      const { routesRead } = this.state.getState();
      if (!journey || routesRead.has(id)) return;
      const segments = await readRoute(this.database, id);
      this.state.setState({
        journeys: this.replacing({ ...journey, segments }),
        routesRead: new Set(routesRead).add(id),
      });
    });
  }

  private replacing(changed: Journey): Journey[] {
    return this.all.map(journey => (journey.trip.id === changed.trip.id ? changed : journey));
  }
}
