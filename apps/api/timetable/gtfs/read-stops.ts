import { type CsvRow, readCsv } from '../../input/csv.ts';
import { InputError } from '../../input/input-error.ts';
import { ifoptStationOf, isKeyedByEva, matchStation, type StopPlace } from '../match-station.ts';
import type { FeedFiles } from './feed-files.ts';
import type { FeedStop } from './feed.ts';
import { platformOf } from './platform-code.ts';
import { degreesIn, plainId, textIn } from './values.ts';

const COLUMNS = {
  required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optional: ['parent_station', 'platform_code', 'stop_desc'],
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
    parentId: plainId(textIn(row, 'parent_station')),
    platform: platformOf(textIn(row, 'platform_code'), row.get('stop_desc')),
  };
}

/** "München-Pasing" for "München-Pasing Gleis 3". */
function withoutPlatform(name: string): string {
  return name.replace(/[\s,(]+(Gleis|Gl\.) ?\d\w*\)?$/, '');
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
  const used = [...rows.values()];
  const parentIds = new Set(used.flatMap(stop => stop.parentId || []));
  // Where parent_station is missing, a station's platforms share the start of their ids, or their name.
  const ifoptIds = new Set(used.map(stop => ifoptStationOf(stop.id)));
  const names = new Set(used.map(stop => withoutPlatform(stop.name)));
  const unlinked: StopRow[] = [];
  await readCsv(file, COLUMNS, row => {
    const id = row.get('stop_id');
    if (parentIds.has(id) || parentIds.has(plainId(row.get('parent_station')))) return keep(row);
    if (row.get('platform_code') === '' || rows.has(id)) return;
    if (ifoptIds.has(ifoptStationOf(id)) || names.has(withoutPlatform(row.get('stop_name').normalize()))) {
      unlinked.push(stopRow(row));
    }
  });

  const keyedByEva = isKeyedByEva([...rows.values()]);
  const stops = new Map<string, FeedStop>();
  for (const stop of [...rows.values(), ...unlinked]) {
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
