import type { TripDraft } from '@tjt/core/journey/draft';
import type { MissingStop, TimeConflict } from '@tjt/core/journey/form-outcome';
import { movedDate, type TripForm } from '@tjt/core/journey/trip-form';
import { trainName } from '@tjt/core/model/train';
import { formatDate, formatMoment } from '@tjt/core/time/format';
import { t } from '../../constants/language';

export function describeConflict({ ride, end, timetable, own }: TimeConflict): string {
  return t(`form.timeConflict.${end}`, {
    train: trainName(ride.run),
    station: ride.run.stopovers[ride[end]].name,
    timetable: formatMoment(t, timetable, own),
    own: formatMoment(t, own, timetable),
  });
}

/** Null unless the stop is missing because the timetable forbids the one that was named. */
export function describeRestriction({ end, restrictedStation: station }: MissingStop): string | null {
  return station && t(`form.restricted.${end}`, { station });
}

export function describeMovedDate(form: TripForm): string | null {
  const date = movedDate(form);
  return date && t('form.dateMoved', { station: form.draft.origin.name, date: formatDate(t, date, date) });
}

/** "ICE 598", valid or not. */
export function typedTrain({ type, number }: TripDraft): string {
  return `${type} ${number}`.trim();
}
