import { type CsvRow, readCsv } from '../../input/csv.ts';
import { InputError } from '../../input/input-error.ts';
import { isKeyedByEva, matchStation, type StopPlace } from '../match-station.ts';
import type { FeedFiles } from './feed-files.ts';
import type { FeedStop } from './feed.ts';
import { degreesIn, textIn } from './values.ts';

const COLUMNS = {
  required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optional: ['parent_station', 'platform_code'],
} as const;
type Column = (typeof COLUMNS)[keyof typeof COLUMNS][number];

/** Tariff points on a border or at sea. Case matters: "(GR)" and "(FR)" are Swiss cantons. */
const BORDER_POINT = /[([](Gr\.?|fr|MS)[)\]]$|\b(Staatsg|G)renze\)?$| transito$/;

interface StopRow extends StopPlace {
  parentId: string;
  platform: string | null;
}

function stopRow(row: CsvRow<Column>): StopRow {
  const lat = degreesIn(row, 'stop_lat', 90);
  const lon = degreesIn(row, 'stop_lon', 180);
  return {
    id: textIn(row, 'stop_id'),
    name: textIn(row, 'stop_name').normalize(),
    // Feeds write 0, 0 for "unknown".
    position: lat && lon !== null ? [lat, lon] : null,
    parentId: textIn(row, 'parent_station'),
    platform: textIn(row, 'platform_code') || null,
  };
}

/** The stops with those ids, and their stations' other platforms, to which live data may move a train. */
export async function readStops(files: FeedFiles, usedIds: Set<string>): Promise<Map<string, FeedStop>> {
  const file = files.required('stops');
  const rows = new Map<string, StopRow>();
  const keep = (row: CsvRow<Column>): void => {
    const stop = stopRow(row);
    rows.set(stop.id, stop);
  };

  // Two passes, so that a national feed's half a million bus stops are never held in memory.
  await readCsv(file, COLUMNS, row => usedIds.has(row.get('stop_id')) && keep(row));
  const missing = [...usedIds].find(id => !rows.has(id));
  if (missing !== undefined) {
    throw new InputError(file.label, `it has no stop ${JSON.stringify(missing)}, which stop_times.txt uses`);
  }
  const parentIds = new Set([...rows.values()].flatMap(stop => stop.parentId || []));
  if (parentIds.size > 0) {
    await readCsv(file, COLUMNS, row => {
      if (parentIds.has(row.get('stop_id')) || parentIds.has(row.get('parent_station'))) keep(row);
    });
  }

  const keyedByEva = isKeyedByEva([...rows.values()]);
  const stops = new Map<string, FeedStop>();
  for (const stop of rows.values()) {
    const match = matchStation(stop, rows.get(stop.parentId), keyedByEva);
    if (match) {
      const isBorderPoint = BORDER_POINT.test(stop.name);
      stops.set(stop.id, { ...match, platform: stop.platform, parentId: stop.parentId || null, isBorderPoint });
    } else if (usedIds.has(stop.id)) {
      throw new InputError(file.label, `stop ${JSON.stringify(stop.id)} (${stop.name}) has no coordinates`);
    }
  }
  return stops;
}
