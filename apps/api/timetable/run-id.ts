import { hash } from 'node:crypto';
import { parseTrainType, type Train, trainKey } from '@tjt/core/model/train';
import { isServiceDate, type StopTime } from '@tjt/core/timetable/schedule';

/** Everything in a run's id comes from the run itself, so no later import can give the id to another train. */
export interface RunKey extends Train {
  serviceDate: string;
  fingerprint: string;
}

/** Platforms are left out: a new one does not make another run. */
export function fingerprintOf(stopTimes: readonly StopTime[]): string {
  return hash('sha1', stopTimes.map(({ station, arr, dep }) => `${station.eva} ${arr} ${dep}`).join()).slice(0, 12);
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
