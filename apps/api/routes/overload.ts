import type { onRequestHookHandler } from 'fastify';

/** A turn of the event loop that takes longer than this means that requests are queueing. */
const TURN_MS = 25;
/** A queue that drains within this time was a burst or a pause, and nobody is turned away for it. */
const PATIENCE_MS = 1000;

const OVERLOADED = Object.assign(new Error('Overloaded'), { statusCode: 503 });

/**
 * Once requests have queued for a while, each turn of the event loop answers what it has time for and refuses the
 * rest. So a flood is still served in part, and the first request after it is answered.
 */
export function shedOverload(): onRequestHookHandler {
  let turnStart: number | null = null;
  let lastLongTurn = { end: -Infinity, ms: 0 };
  let queueingSince = 0;

  function startTurn(start: number): number {
    if (start - lastLongTurn.end > TURN_MS) queueingSince = start;
    setImmediate(() => {
      const end = performance.now();
      if (end - start > TURN_MS) lastLongTurn = { end, ms: end - start };
      turnStart = null;
    });
    return start;
  }

  return (_request, _reply, done) => {
    const now = performance.now();
    turnStart ??= startTurn(now);
    // Refusing takes time too, and must not crowd out the answers.
    const answeringMs = Math.max(TURN_MS, lastLongTurn.ms / 2);
    done(now - queueingSince > PATIENCE_MS && now - turnStart > answeringMs ? OVERLOADED : undefined);
  };
}
