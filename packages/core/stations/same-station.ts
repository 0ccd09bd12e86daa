import { distanceMetres } from '../geo/distance.ts';
import type { Station } from './catalog.ts';
import { placeKey } from './names.ts';

/** About a platform's length. Two stops this close are one station, whatever they are called. */
export const PLATFORM_METRES = 400;
/** A station's levels and wings share its name. Further apart than this, two of one name are namesakes. */
const STATION_METRES = 1000;

/** Sources give a station's levels, or a station abroad, different numbers. To a traveller they are one place. */
export function isSameStation(a: Station, b: Station): boolean {
  if (a.eva === b.eva) return true;
  const metres = distanceMetres(a.lat, a.lon, b.lat, b.lon);
  return metres <= PLATFORM_METRES || (metres <= STATION_METRES && placeKey(a.name) === placeKey(b.name));
}
