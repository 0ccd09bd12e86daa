import { hash } from 'node:crypto';
import { parseTrainType, type Train, trainKey } from '@tjt/core/model/train';
import { isServiceDate, type StopTime } from '@tjt/core/timetable/schedule';

/** Everything in a run's id comes from the run itself, so no later import can give the id to another train. */
export interface RunKey extends Train {
  serviceDate: string;
  fingerprint: string;
}

function shortHash(parts: string[]): string {
  return hash('sha1', parts.join()).slice(0, 12);
}

/** Platforms are left out, since a new one does not make another run. So is the standing time at either end. */
export function fingerprintOf(stopTimes: readonly StopTime[]): string {
  const last = stopTimes.length - 1;
  return shortHash(
    stopTimes.map(({ station, arr, dep }, i) => `${station.eva} ${i === 0 ? dep : arr} ${i === last ? arr : dep}`)
  );
}

/** Of a run that is made of those trips. */
export function joinedFingerprint(fingerprints: string[]): string {
  return fingerprints.length === 1 ? fingerprints[0] : shortHash(fingerprints);
}

/** "ICE-598-2019-03-14-1a2b3c4d5e6f" */
export function formatRunId(key: RunKey): string {
  return `${trainKey(key)}-${key.serviceDate}-${key.fingerprint}`;
}

export function parseRunId(id: string): RunKey | null {
  const [, type = '', trainNumber, serviceDate, fingerprint] = /^([A-Z]+)-(\d+)-(.{10})-(\w+)$/.exec(id) ?? [];
  const trainType = parseTrainType(type);
  const isValid = trainType !== null && isServiceDate(serviceDate);
  return isValid ? { trainType, trainNumber, serviceDate, fingerprint } : null;
}
