import type { DraftError, DraftErrors, TripDraft } from '@tjt/core/journey/draft';
import { t } from '../../constants/language';

export interface DraftFieldsProps {
  draft: TripDraft;
  errors: DraftErrors;
  onChange(fields: Partial<TripDraft>): void;
}

export function errorText(error: DraftError | undefined): string | undefined {
  return error && t(`form.errors.${error}`);
}
