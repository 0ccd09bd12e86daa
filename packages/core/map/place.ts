import type { LatLon } from '../geo/distance.ts';
import type { Caption } from './label-text.ts';

/** In order of importance. A `nonStop` is a station that the train passes without stopping. */
const PLACE_ROLES = ['change', 'legEnd', 'onLeg', 'runEnd', 'offLeg', 'nonStop', 'town'] as const;
export type PlaceRole = (typeof PLACE_ROLES)[number];

/** Anything that gets a marker and a name. */
export interface Place {
  /** A station's EVA number. */
  id: string;
  name: string;
  shortName: string;
  point: LatLon;
  role: PlaceRole;
  cancelled: boolean;
}

/** What the map says of a stop at this moment. */
export interface StopState {
  isPassed: boolean;
  isNext: boolean;
  /** Always under its name. */
  caption: Caption | null;
  /** On the card that a tap opens. */
  details: Caption[];
}

/** By the stop's id. */
export type StopStates = Record<string, StopState | undefined>;

export function byImportance(a: Place, b: Place): number {
  const isMain = (place: Place): number => Number(/Hbf\b/.test(place.name));
  return (
    PLACE_ROLES.indexOf(a.role) - PLACE_ROLES.indexOf(b.role) ||
    Number(b.cancelled) - Number(a.cancelled) ||
    isMain(b) - isMain(a)
  );
}
