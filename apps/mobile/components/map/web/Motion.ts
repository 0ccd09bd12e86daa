import type { Map } from 'leaflet';
import { FLIGHT_DURATION } from '../canvas';
import { cancelJob, queueJob, RestQueue, type Job } from './frame-queue';

/** A hand that is lifted for no longer, in milliseconds, is still moving the map. */
const HAND_PAUSE = 150;
/** Leaflet reports no end of a flight that a second finger or the wheel has stopped. */
const LONGEST_MOVE = FLIGHT_DURATION + 300;

interface MotionListeners {
  onGrab(): void;
  onRest(): void;
}

/** Knows who is moving a map, which Leaflet's events do not say, and when it has come to rest. */
export class Motion {
  readonly atRest = new RestQueue();
  private readonly map: Map;
  private readonly listeners: MotionListeners;
  private mover: 'hand' | 'app' | null = null;
  /** True while a move of the app's starts. */
  private isStarting = false;
  /** The steps that lead to such a move, until it has started. */
  private leadUp: Job[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(map: Map, listeners: MotionListeners) {
    this.map = map;
    this.listeners = listeners;
    map.on('dragstart zoomstart', () => !this.isStarting && this.grab());
    map.on('movestart', () => this.stir());
    map.on('moveend', () => {
      clearTimeout(this.timer);
      if (this.mover === 'hand') this.timer = setTimeout(queueJob, HAND_PAUSE, this.rest);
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
    this.timer = setTimeout(() => this.map.fire('moveend'), LONGEST_MOVE);
  }

  /** Runs each preparation, and then the move, in a frame of its own. Together they are too much for a slow phone. */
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
    clearTimeout(this.timer);
    cancelJob(this.rest);
    this.atRest.hold();
  }

  private readonly rest = (): void => {
    clearTimeout(this.timer);
    this.mover = null;
    this.listeners.onRest();
    this.atRest.release();
  };
}
