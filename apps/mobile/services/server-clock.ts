import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import type { Clock } from '@tjt/core/time/clock';
import { MINUTE } from '@tjt/core/time/instant';
import { createStore } from 'zustand/vanilla';

/** A smaller error is left alone, so that countdowns agree with the time in the phone's status bar. */
const TOLERANCE = 3 * MINUTE;

/** The phone's clock, put right by the server's. A reading's age and the dot's place both depend on it. */
export class ServerClock {
  /** The server's time minus the phone's. */
  readonly state = createStore(() => ({ offset: 0 }));
  readonly now: Clock = () => this.phoneClock() + this.offset;
  private readonly phoneClock: Clock;

  constructor(phoneClock: Clock) {
    this.phoneClock = phoneClock;
  }

  get offset(): number {
    return this.state.getState().offset;
  }

  /** The same API, whose readings set this clock. Once it is set, so does the server's own information. */
  listenTo(api: TrainDataApi): TrainDataApi {
    return {
      ...api,
      getLive: runId => this.setBy(() => api.getLive(runId)),
      getServerInfo: () => (this.offset === 0 ? api.getServerInfo() : this.setBy(() => api.getServerInfo())),
    };
  }

  private async setBy<Reply extends { now: string } | null>(ask: () => Promise<Reply>): Promise<Reply> {
    const askedAt = this.phoneClock();
    const reply = await ask();
    // A reply that waited while the app was suspended says nothing of the present.
    if (!reply || Math.abs(this.phoneClock() - askedAt) > MINUTE) return reply;

    const offset = Date.parse(reply.now) - this.phoneClock();
    if (Math.abs(offset - this.offset) > TOLERANCE) {
      this.state.setState({ offset: Math.abs(offset) > TOLERANCE ? offset : 0 });
    }
    return reply;
  }
}
