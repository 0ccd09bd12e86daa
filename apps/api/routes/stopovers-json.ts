import { hash } from 'node:crypto';
import { type Stopover, stopoverSchema } from '@tjt/core/model/run';
import { remember } from '@tjt/core/status/remember';

/** A run's stops are most of every reply and change rarely, so they are checked and written out once. */
export const packStopovers: (stopovers: Stopover[]) => { json: string; tag: string } = remember(stopovers => {
  const json = JSON.stringify(stopovers.map(stop => stopoverSchema.parse(stop)));
  return { json, tag: hash('sha256', json, 'base64url').slice(0, 22) };
});

/** The JSON of an object that has stopovers and at least one other field. */
export function jsonWithStopovers({ stopovers, ...fields }: { stopovers: Stopover[] }): string {
  return `${JSON.stringify(fields).slice(0, -1)},"stopovers":${packStopovers(stopovers).json}}`;
}
