export type Job = () => void;

/** In milliseconds. A frame that starts later than this after its time is still making up for the one before. */
const LATENESS = 7;
/** A job runs after so many late frames all the same. */
const MOST_SKIPPED = 3;

const waiting = new Set<Job>();
let isRunning = false;
let skipped = 0;

function runNext(frameTime: number): void {
  const [job] = waiting;
  isRunning = job !== undefined;
  if (!isRunning) return;
  requestAnimationFrame(runNext);
  if (performance.now() - frameTime > LATENESS && skipped++ < MOST_SKIPPED) return;
  skipped = 0;
  waiting.delete(job);
  job();
}

/** Runs one job in each frame that has time for it. */
export function queueJob(job: Job): void {
  waiting.add(job);
  if (!isRunning) requestAnimationFrame(runNext);
  isRunning = true;
}

export function cancelJob(job: Job): void {
  waiting.delete(job);
}

/** Jobs that wait while the map moves. */
export class RestQueue {
  private readonly jobs = new Set<Job>();
  private isHeld = false;

  /** Call the returned function to withdraw the job, also after it has run. */
  add(job: Job): () => void {
    this.jobs.add(job);
    if (!this.isHeld) queueJob(job);
    return () => {
      this.jobs.delete(job);
      cancelJob(job);
    };
  }

  hold(): void {
    this.isHeld = true;
    this.jobs.forEach(cancelJob);
  }

  release(): void {
    this.isHeld = false;
    this.jobs.forEach(queueJob);
  }
}
