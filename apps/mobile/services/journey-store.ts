import { createJourney, type TripChoice } from '@tjt/core/journey/create';
import { findTwin } from '@tjt/core/journey/twins';
import type { Journey, TripSource } from '@tjt/core/model/journey';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database } from './storage/database';
import { changedParts, deleteJourney, insertJourney, updateJourney } from './storage/journey-table';
import { readAllJourneys, type NearJourneys } from './storage/read-journeys';

export interface JourneyState {
  journeys: Journey[];
  /** False at the start, while only the trips near today have been read. */
  isComplete: boolean;
  /** The trip that the traveller picked for the map, in place of the next one. */
  selectedId: string | null;
}

/** The saved journeys. Changes run one at a time, and reach the screen only once they are in the database. */
export class JourneyStore {
  readonly state = createStore<JourneyState>(() => ({ journeys: [], isComplete: false, selectedId: null }));
  private readonly queue = pLimit(1);
  private readonly removalListeners: ((id: string) => void)[] = [];
  private readonly database: Database;
  private readonly clock: Clock;
  private journeys: Journey[];

  constructor(database: Database, clock: Clock, { journeys, isComplete }: NearJourneys) {
    this.database = database;
    this.clock = clock;
    this.journeys = journeys;
    this.state.setState({ journeys, isComplete });
  }

  get all(): Journey[] {
    return this.journeys;
  }

  /** Brings `state` up to date with `all`. */
  publish(): void {
    if (this.state.getState().journeys !== this.journeys) this.state.setState({ journeys: this.journeys });
  }

  /** The first map does not wait for this. Whatever takes a missing trip for a deleted one must. */
  loadAll(): Promise<void> {
    return this.inTurn(async () => {});
  }

  find(id: string): Journey | undefined {
    return this.all.find(journey => journey.trip.id === id);
  }

  select(id: string | null): void {
    this.state.setState({ selectedId: id });
  }

  /** Tells the listener the id of each trip that is deleted. */
  onRemove(listener: (id: string) => void): void {
    this.removalListeners.push(listener);
  }

  /** Saves each trip, unless the same one is there already. The screens get them all at once. */
  add(choices: TripChoice[], source: TripSource): Promise<{ id: string; isNew: boolean }[]> {
    return this.inTurn(async () => {
      const saved = [];
      for (const choice of choices) {
        const twin = findTwin(this.all, choice.plan);
        const id = twin?.trip.id ?? randomUUID();
        const details = { id, notify: false, source, createdAt: toIso(this.clock()) };
        if (!twin) await this.insert(createJourney(choice, details));
        saved.push({ id, isNew: !twin });
      }
      return saved;
    }).finally(() => this.publish());
  }

  /** Puts a deleted journey back under its id. */
  async restore(journey: Journey): Promise<void> {
    await this.inTurn(() => this.insert(journey));
    this.publish();
  }

  /**
   * Applies a change to the journey as it is when its turn comes. A deleted journey stays deleted. A new `syncedAt`
   * alone waits for the next `publish`: most answers in a round of refreshes bring nothing else.
   */
  update(id: string, change: (journey: Journey) => Journey): Promise<void> {
    return this.inTurn(async () => {
      const before = this.find(id);
      const after = before && change(before);
      if (!before || !after || after === before) return;
      const parts = changedParts(before, after);
      await updateJourney(this.database, after, parts);
      this.journeys = this.journeys.map(journey => (journey === before ? after : journey));
      if (parts.some(part => part !== 'syncedAt')) this.publish();
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await deleteJourney(this.database, id);
      this.journeys = this.journeys.filter(journey => journey.trip.id !== id);
      this.publish();
      for (const listener of this.removalListeners) listener(id);
    });
  }

  private inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.queue(async () => {
      if (!this.state.getState().isComplete) {
        this.journeys = await readAllJourneys(this.database, this.clock(), this.journeys);
        this.state.setState({ journeys: this.journeys, isComplete: true });
      }
      return change();
    });
  }

  private async insert(journey: Journey): Promise<void> {
    await insertJourney(this.database, journey);
    this.journeys = [...this.journeys, journey];
  }
}
