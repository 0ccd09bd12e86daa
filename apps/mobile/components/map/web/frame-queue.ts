type Job = () => void;

const waiting = new Set<Job>();
let isFrameAsked = false;

function runFirst(): void {
  const [job] = waiting;
  waiting.delete(job);
  isFrameAsked = waiting.size > 0;
  if (isFrameAsked) requestAnimationFrame(runFirst);
  job?.();
}

/** Runs a job in a frame that has no other. On a slow phone, two would make the frame late. */
export function queueJob(job: Job): void {
  waiting.add(job);
  if (!isFrameAsked) requestAnimationFrame(runFirst);
  isFrameAsked = true;
}

export function cancelJob(job: Job): void {
  waiting.delete(job);
}
