import type { Run, Stopover } from '@tjt/core/model/run';

function isSameStop(part: Stopover, whole: Stopover): boolean {
  return (
    part.eva === whole.eva &&
    (part.plannedArr === null || part.plannedArr === whole.plannedArr) &&
    (part.plannedDep === null || part.plannedDep === whole.plannedDep)
  );
}

function isPartOf(part: Run, whole: Run): boolean {
  return part.stopovers.every(stop => whole.stopovers.some(other => isSameStop(stop, other)));
}

function departure(run: Run): string {
  return run.stopovers[0].plannedDep ?? '';
}

/**
 * Feeds list one train several times: once per operator, per section or per feed. This drops each run that another
 * contains, stop for stop, and puts the rest in order of departure.
 */
export function mergeRuns(runs: Run[]): Run[] {
  const kept: Run[] = [];
  for (const run of runs.toSorted((a, b) => b.stopovers.length - a.stopovers.length)) {
    if (!kept.some(longer => isPartOf(run, longer))) kept.push(run);
  }
  return kept.sort((a, b) => departure(a).localeCompare(departure(b)));
}
