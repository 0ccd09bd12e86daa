import { parseTrainNumber, parseTrainType, type TrainType } from '@tjt/core/model/train';
import type { TrainIdentity } from './feed.ts';
import { isRailRoute } from './route-type.ts';
import { plainNumber } from './values.ts';

export interface RouteNames {
  shortName: string;
  longName: string;
  routeType: number | null;
  agencyName?: string;
}

/** What a train may be when the feed gives only an extended route type, as DELFI often does. */
const TYPES_BY_ROUTE_TYPE: Record<number, TrainType[]> = {
  101: ['ICE', 'ECE', 'RJ'],
  102: ['IC', 'EC', 'ECE', 'RJ', 'NJ'],
  105: ['NJ'],
};

/** "ICE 598", "FLX10", "IC", "000598", or the line "ICE 42.1". */
const NAME = /^([A-Za-z]+)?[\s-]*(?:0*(\d+)(\.\d+|[a-z]|N)?)?$/;

function splitName(name: string): { prefix: string | null; number: string | null } {
  const [, prefix, digits, lineSuffix] = NAME.exec(plainNumber(name)) ?? [];
  const number = digits && digits !== '0' && !lineSuffix ? parseTrainNumber(digits) : null;
  return { prefix: prefix ?? null, number };
}

/** Only FlixTrain runs FLX. The other operators named here run trains of their own brands, none of them supported. */
function typesOfClass({ routeType, agencyName = '' }: RouteNames): TrainType[] {
  if (/flix/i.test(agencyName)) return ['FLX'];
  if (/westbahn|european sleeper|snälltåget|regiojet|eurostar|thalys/i.test(agencyName)) return [];
  return TYPES_BY_ROUTE_TYPE[routeType ?? 0] ?? [];
}

/** Which supported train a trip is, by the conventions of DB, DELFI, ÖBB and gtfs.de; null for any other. */
export function identifyTrain(route: RouteNames, tripShortName: string): TrainIdentity | null {
  if (!isRailRoute(route.routeType)) return null;
  const trip = splitName(tripShortName);
  const line = splitName(route.shortName);
  const long = splitName(route.longName);

  // A long name of letters alone is more likely a place than a type.
  const longPrefix = long.number !== null || parseTrainType(route.longName) ? long.prefix : null;
  const prefix = trip.prefix ?? line.prefix ?? longPrefix;
  const types = prefix ? [parseTrainType(prefix) ?? []].flat() : typesOfClass(route);
  if (types.length === 0) return null;

  // A route's short name is its line, and the other names may only repeat it. FlixTrain's short numbers are all lines.
  const isLine = (number: string): boolean => number.length <= 2 && (number === line.number || types[0] === 'FLX');
  const routeNumber = long.prefix !== null && !/\d/.test(route.shortName) ? long.number : null;
  return { types, number: [trip.number, routeNumber].find(number => number !== null && !isLine(number)) ?? null };
}
