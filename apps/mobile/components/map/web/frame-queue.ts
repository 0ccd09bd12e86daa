type Job = () => void;

const waiting = new Set<Job>();
let isRunning = false;

function runNext(): void {
  const [job] = waiting;
  isRunning = waiting.delete(job);
  if (!isRunning) return;
  requestAnimationFrame(() => requestAnimationFrame(runNext));
  job();
}

/** Runs one job in every second frame. On a slow phone a job overruns its frame, and the next makes up for that. */
export function queueJob(job: Job): void {
  waiting.add(job);
  if (!isRunning) requestAnimationFrame(runNext);
  isRunning = true;
}

export function cancelJob(job: Job): void {
  waiting.delete(job);
}
