import path from 'node:path';
import { berlinTime } from '@tjt/core/time/berlin';
import { DAY } from '@tjt/core/time/instant';
import { readCsv } from '../../input/csv.ts';
import type { FeedFiles } from './feed-files.ts';

const MAX_CREDITED = 5;

/** Compares the clocks once a week for a year, which catches both another offset and other days of change. */
function keepsBerlinTime(timeZone: string): boolean {
  try {
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    const weeks = Array.from({ length: 53 }, (_, week) => Date.UTC(2025, 0, 1, 12) + week * 7 * DAY);
    return weeks.every(instant => clock.format(instant) === berlinTime(instant));
  } catch {
    return false;
  }
}

/** Refuses a feed whose times would be misread as Berlin's. */
export async function checkTimeZone(files: FeedFiles): Promise<void> {
  const agencies = files.optional('agency');
  if (!agencies) return;
  const checked = new Set(['Europe/Berlin']);
  await readCsv(agencies, { required: ['agency_timezone'] }, row => {
    const zone = row.get('agency_timezone');
    if (!checked.has(zone) && !keepsBerlinTime(zone)) {
      throw row.error(`agency_timezone is ${JSON.stringify(zone)}; only zones that keep Berlin's time are supported`);
    }
    checked.add(zone);
  });
}

async function namesIn(files: FeedFiles, table: string, name: string, url: string): Promise<string[]> {
  const file = files.optional(table);
  const names: string[] = [];
  if (file?.size) {
    await readCsv(file, { required: [name], optional: [url] }, row => {
      names.push(row.get(url) ? `${row.get(name)} (${row.get(url)})` : row.get(name));
    });
  }
  return names;
}

/** Whom the feed says to credit. GTFS has no field for a licence. It is shown in every language. */
export async function readCredit(files: FeedFiles): Promise<string> {
  const publishers = [
    ...(await namesIn(files, 'feed_info', 'feed_publisher_name', 'feed_publisher_url')),
    ...(await namesIn(files, 'attributions', 'organization_name', 'attribution_url')),
  ];
  const named = publishers.length > 0 ? publishers : await namesIn(files, 'agency', 'agency_name', 'agency_url');
  const names = [...new Set(named)];
  if (names.length > MAX_CREDITED) return `${names.slice(0, MAX_CREDITED).join('; ')}; …`;
  return names.join('; ') || `GTFS: ${path.basename(files.label)}`;
}
