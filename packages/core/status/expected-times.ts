/** What a time rests on: the source's word, a known delay at an earlier stop, or only the timetable. */
export type Basis = 'live' | 'carried' | 'planned';

export interface ExpectedTime {
  time: number;
  basis: Basis;
}

/** An arrival or a departure. Null is unknown. */
export interface TimedEvent {
  planned: number | null;
  live: number | null;
}

/**
 * One time for each event of a run, none before the one that precedes it; null where neither time is known.
 * A delay carries forward to events without a live time. Running early does not, since a train waits for its time.
 */
export function expectTimes(events: readonly TimedEvent[]): (ExpectedTime | null)[] {
  let delay: number | null = null;
  const times = events.map(({ planned, live }): ExpectedTime | null => {
    if (live !== null) {
      if (planned !== null) delay = Math.max(0, live - planned);
      return { time: live, basis: 'live' };
    }
    if (planned === null) return null;
    return delay === null ? { time: planned, basis: 'planned' } : { time: planned + delay, basis: 'carried' };
  });

  const known = times.filter(time => time !== null);
  yieldToLaterLiveTimes(known);
  waitForEarlierTimes(known);
  return times;
}

function yieldToLaterLiveTimes(times: ExpectedTime[]): void {
  let nextLive = Infinity;
  for (const expected of [...times].reverse()) {
    if (expected.basis === 'live') nextLive = expected.time;
    else expected.time = Math.min(expected.time, nextLive);
  }
}

/** Where the source contradicts itself, the later stop waits for the earlier one, and its time is then an estimate. */
function waitForEarlierTimes(times: ExpectedTime[]): void {
  let latest = -Infinity;
  for (const expected of times) {
    if (expected.time < latest) {
      expected.time = latest;
      if (expected.basis === 'live') expected.basis = 'carried';
    }
    latest = expected.time;
  }
}
