import { readCsv } from '../../input/csv.ts';
import type { FeedFiles } from './feed-files.ts';
import type { Tally, TrainIdentity, TripIds } from './feed.ts';
import { isRailRoute } from './route-type.ts';
import { identifyTrain, type RouteNames } from './train-identity.ts';
import { integerIn, textIn, timeIn } from './values.ts';

export interface StopTimeRow {
  stopId: string;
  sequence: number;
  arr: number | null;
  dep: number | null;
  canBoard: boolean;
  canAlight: boolean;
}

/** A trip as the feed lists it, before its stops and days are known. */
export interface ListedTrip extends TrainIdentity, TripIds {
  serviceId: string;
  rows: StopTimeRow[];
  passedStopIds: string[];
}

interface RailRoute extends RouteNames {
  agencyId: string | null;
}

/** The value of pickup_type and drop_off_type where nobody gets on or off. */
const NOT_AVAILABLE = 1;

async function readAgencyNames(files: FeedFiles): Promise<Map<string, string>> {
  const file = files.optional('agency');
  const names = new Map<string, string>();
  if (file) {
    await readCsv(file, { required: ['agency_timezone'], optional: ['agency_id', 'agency_name'] }, row => {
      names.set(textIn(row, 'agency_id'), textIn(row, 'agency_name'));
    });
  }
  return names;
}

/** Null for a route that is not rail. */
async function readRailRoutes(files: FeedFiles): Promise<Map<string, RailRoute | null>> {
  const agencies = await readAgencyNames(files);
  const onlyAgencyId = agencies.size === 1 ? [...agencies.keys()][0] : null;
  const routes = new Map<string, RailRoute | null>();
  await readCsv(
    files.required('routes'),
    { required: ['route_id'], optional: ['route_short_name', 'route_long_name', 'route_type', 'agency_id'] },
    row => {
      const routeType = integerIn(row, 'route_type');
      if (!isRailRoute(routeType)) return void routes.set(textIn(row, 'route_id'), null);
      const names = { shortName: textIn(row, 'route_short_name'), longName: textIn(row, 'route_long_name') };
      const agencyId = onlyAgencyId ?? textIn(row, 'agency_id');
      routes.set(textIn(row, 'route_id'), {
        ...names,
        routeType,
        agencyId: agencyId || null,
        agencyName: agencies.get(agencyId),
      });
    }
  );
  return routes;
}

/** The feed's long-distance trips by trip_id, still without stop times. */
export async function readTrips(
  files: FeedFiles,
  keepUnnumbered: boolean,
  tally: Tally
): Promise<Map<string, ListedTrip>> {
  const routes = await readRailRoutes(files);
  const trips = new Map<string, ListedTrip>();
  await readCsv(
    files.required('trips'),
    { required: ['route_id', 'service_id', 'trip_id'], optional: ['trip_short_name', 'block_id'] },
    row => {
      const route = routes.get(row.get('route_id'));
      if (route === undefined) return tally.count('trips left out: their route_id is not in routes.txt');
      const train = route && identifyTrain(route, row.get('trip_short_name'));
      if (!route || !train) return tally.count('trips left out: not a supported train type');
      if (train.number === null && !keepUnnumbered) return tally.count('trips left out: a line but no train number');

      const trip: ListedTrip = {
        ...train,
        tripId: textIn(row, 'trip_id'),
        routeId: textIn(row, 'route_id'),
        agencyId: route.agencyId,
        routeType: route.routeType,
        blockId: textIn(row, 'block_id') || null,
        serviceId: textIn(row, 'service_id'),
        rows: [],
        passedStopIds: [],
      };
      const earlier = trips.get(trip.tripId);
      if (earlier && JSON.stringify(earlier) !== JSON.stringify(trip)) {
        throw row.error(`trip_id ${JSON.stringify(trip.tripId)} is used for two different trips`);
      }
      trips.set(trip.tripId, trip);
    }
  );
  return trips;
}

/** Adds each trip's stop times, in the file's order, and returns the stop_ids that they use. */
export async function readStopTimes(
  files: FeedFiles,
  trips: Map<string, ListedTrip>,
  tally: Tally
): Promise<Set<string>> {
  // One copy of each id, however many rows repeat it.
  const stopIds = new Map<string, string>();
  await readCsv(
    files.required('stop_times'),
    {
      required: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
      optional: ['pickup_type', 'drop_off_type'],
    },
    row => {
      const trip = trips.get(row.get('trip_id'));
      if (!trip) return;
      const canBoard = integerIn(row, 'pickup_type') !== NOT_AVAILABLE;
      const canAlight = integerIn(row, 'drop_off_type') !== NOT_AVAILABLE;
      if (!canBoard && !canAlight) {
        trip.passedStopIds.push(textIn(row, 'stop_id'));
        return tally.count('stop times left out: nobody gets on or off');
      }
      const sequence = integerIn(row, 'stop_sequence');
      if (sequence === null) throw row.error('stop_sequence is empty');

      let stopId = stopIds.get(row.get('stop_id'));
      if (stopId === undefined) stopIds.set((stopId = textIn(row, 'stop_id')), stopId);
      const [arr, dep] = [timeIn(row, 'arrival_time'), timeIn(row, 'departure_time')];
      trip.rows.push({ stopId, sequence, arr, dep, canBoard, canAlight });
    }
  );
  return new Set(stopIds.keys());
}
