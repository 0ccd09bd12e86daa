import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SMALL_FEED, stopTimes, table, writeFolder } from '../../testing/feeds.ts';
import { readFeeds } from './read-feed.ts';

const BY_DAY = ['t,10:00,,8000105,1', 't,11:05,,8000191,2'];
const BY_NIGHT = ['t,23:00,,8000105,1', 't,29:00,,8000191,2'];
const ABROAD = ['t,10:00,,8000105,1', 't,15:00,,8100002,2'];

const cases: [what: string, agency: string, routeType: number, number: number, calls: string[], types?: string][] = [
  ['a domestic day train', 'DB Fernverkehr AG', 102, 2375, BY_DAY, 'IC'],
  ['a domestic high-speed train', 'DB Fernverkehr AG', 101, 598, BY_DAY, 'ICE'],
  ['a train through the night', 'DB Fernverkehr AG', 102, 2021, BY_NIGHT, 'IC/NJ'],
  ['a train that goes abroad', 'DB Fernverkehr AG', 102, 1217, ABROAD, 'IC/EC/ECE/RJ'],
  ['an international number', 'DB Fernverkehr AG', 101, 63, BY_DAY, 'ICE/ECE/RJ'],
  ["FlixTrain's train", 'FlixTrain-de', 102, 1240, BY_DAY, 'FLX'],
  ["another brand's train", 'WESTbahn Management GmbH', 102, 960, ABROAD],
];

for (const [what, agency, routeType, number, calls, types] of cases) {
  test(`with only a class: ${what}`, async () => {
    const folder = writeFolder({
      ...SMALL_FEED,
      'agency.txt': `${SMALL_FEED['agency.txt']}b,${agency},Europe/Berlin\n`,
      'routes.txt': table('route_id,agency_id,route_short_name,route_type', `r,b,26,${routeType}`),
      'trips.txt': table('route_id,service_id,trip_id,trip_short_name', `r,daily,t,${number}`),
      'stops.txt': `${SMALL_FEED['stops.txt']}8100002,Salzburg Hbf,47.8131,13.0456\n`,
      'stop_times.txt': stopTimes(...calls),
    });
    const [{ trips }] = await readFeeds(folder, () => {});
    assert.equal(trips[0]?.types.join('/'), types);
  });
}
