import type { Map } from 'leaflet';
import { cancelJob, queueJob, RestQueue, type Job } from './frame-queue';

/** A hand that is lifted for no longer, in milliseconds, is still moving the map. */
const HAND_PAUSE = 150;

interface MotionListeners {
  onGrab(): void;
  onRest(): void;
}

/** Knows who is moving a map, which Leaflet's events do not say, and when it has come to rest. */
export class Motion {
  readonly atRest = new RestQueue();
  private readonly listeners: MotionListeners;
  private mover: 'hand' | 'app' | null = null;
  /** True while a move of the app's starts. */
  private isStarting = false;
  /** The steps that lead to such a move, until it has started. */
  private leadUp: Job[] = [];
  private handTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(map: Map, listeners: MotionListeners) {
    this.listeners = listeners;
    map.on('dragstart zoomstart', () => !this.isStarting && this.grab());
    map.on('movestart', () => this.stir());
    map.on('moveend', () => {
      clearTimeout(this.handTimer);
      if (this.mover === 'hand') this.handTimer = setTimeout(queueJob, HAND_PAUSE, this.rest);
      else if (this.leadUp.length === 0) queueJob(this.rest);
    });
    map.on('unload', () => this.handOver(null));
  }

  get isSteering(): boolean {
    return this.mover === 'app';
  }

  grab(): void {
    this.handOver('hand');
    this.listeners.onGrab();
  }

  steer(move: () => void): void {
    this.handOver('app');
    this.isStarting = true;
    move();
    this.isStarting = false;
  }

  /** Whatever asked for the move, each preparation and the move's start fill a frame of a slow phone. */
  steerInTurn(preparations: Job[], move: () => void): void {
    this.handOver('app');
    this.leadUp = [...preparations, () => this.steer(move)];
    this.leadUp.forEach(queueJob);
  }

  private handOver(mover: Motion['mover']): void {
    this.stir();
    this.leadUp.forEach(cancelJob);
    this.leadUp = [];
    this.mover = mover;
  }

  private stir(): void {
    clearTimeout(this.handTimer);
    cancelJob(this.rest);
    this.atRest.hold();
  }

  private readonly rest = (): void => {
    this.mover = null;
    this.listeners.onRest();
    this.atRest.release();
  };
}
