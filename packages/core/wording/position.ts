import type { Position } from '../position/course.ts';
import type { Translate } from '../text/translate.ts';
import { spokenDelay } from './call.ts';

/** What the dot shows, in words for a screen reader. */
export function describePosition(t: Translate, { lastStop, nextStop, delayMin }: Position): string {
  const delay = delayMin === null ? t('trip.position.byTimetable') : spokenDelay(t, delayMin);
  if (nextStop === null) return t('trip.position.at', { station: lastStop, delay });
  return t('trip.position.between', { from: lastStop, to: nextStop, delay });
}
