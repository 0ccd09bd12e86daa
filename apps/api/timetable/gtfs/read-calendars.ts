import { readCsv } from '../../input/csv.ts';
import type { Calendar } from '../calendar.ts';
import type { FeedFiles } from './feed-files.ts';
import { dayIn, integerIn } from './values.ts';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
const ADDED = 1;
const REMOVED = 2;

/** The calendar of each of those service_ids; an empty one where the feed has none. */
export async function readCalendars(files: FeedFiles, serviceIds: string[]): Promise<Map<string, Calendar>> {
  const calendars = new Map<string, Calendar>(serviceIds.map(id => [id, { weekly: [], added: [], removed: [] }]));

  const weeks = files.optional('calendar');
  if (weeks?.size) {
    await readCsv(weeks, { required: ['service_id', 'start_date', 'end_date', ...WEEKDAYS] }, row => {
      calendars.get(row.get('service_id'))?.weekly.push({
        from: dayIn(row, 'start_date'),
        to: dayIn(row, 'end_date'),
        weekdays: WEEKDAYS.reduce((bits, name, bit) => bits | ((integerIn(row, name, 1) ?? 0) << bit), 0),
      });
    });
  }

  const exceptions = files.optional('calendar_dates');
  if (exceptions?.size) {
    await readCsv(exceptions, { required: ['service_id', 'date', 'exception_type'] }, row => {
      const calendar = calendars.get(row.get('service_id'));
      if (!calendar) return;
      const exception = integerIn(row, 'exception_type');
      if (exception !== ADDED && exception !== REMOVED) throw row.error('exception_type must be 1 or 2');
      (exception === ADDED ? calendar.added : calendar.removed).push(dayIn(row, 'date'));
    });
  }
  return calendars;
}
