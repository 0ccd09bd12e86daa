import type { TripDraft } from '../journey/draft.ts';
import { TRAIN_TYPES } from '../model/train.ts';
import type { Catalogue } from '../text/catalogue.ts';
import type { Translate } from '../text/translate.ts';
import { MAX_FILE_BYTES, MAX_PAGES, MAX_TRAINS, MAX_UNPACKED_BYTES, MEGABYTE } from './limits.ts';

export type ImportSource = 'pdf' | 'paste';

/** Each has a fixed message, so that nothing of a ticket can reach a log through one. */
export type Cause = keyof Catalogue['importing']['causes'];

export interface ImportFailure {
  cause: Cause;
  /** What is certain all the same, to pre-fill the manual form. */
  found: Partial<TripDraft>;
}

const LIMITS: Partial<Record<Cause, number>> = {
  'file-too-large': MAX_FILE_BYTES / MEGABYTE,
  'unpacks-too-large': MAX_UNPACKED_BYTES / MEGABYTE,
  'too-many-pages': MAX_PAGES,
  'too-many-trains': MAX_TRAINS,
};

export function failure(cause: Cause, found: Partial<TripDraft> = {}): ImportFailure {
  return { cause, found };
}

export function describeFailure(
  t: Translate,
  { cause }: ImportFailure,
  source: ImportSource
): { title: string; explanation: string } {
  return {
    title: cause === 'regional-only' ? t('form.errors.unsupportedType') : t(`importing.failed.${source}`),
    explanation: t(`importing.causes.${cause}`, { limit: LIMITS[cause], types: TRAIN_TYPES.join(', ') }),
  };
}
