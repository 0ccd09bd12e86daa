import type { Change } from '../changes/change.ts';
import type { LatLon } from '../geo/distance.ts';
import type { Caption } from './label-text.ts';

/** In order of importance. A `nonStop` is a station that the train passes without stopping. */
const PLACE_ROLES = ['change', 'legEnd', 'onLeg', 'runEnd', 'offLeg', 'nonStop', 'town'] as const;
export type PlaceRole = (typeof PLACE_ROLES)[number];

/** From the brightest: the current leg, another leg of its chain, and the rest of the current train's run. */
const LINE_ROLES = ['leg', 'otherLeg', 'rest'] as const;
export type LineRole = (typeof LINE_ROLES)[number];

/** Anything that gets a marker and a name. */
export interface Place {
  /** A station's EVA number. */
  id: string;
  name: string;
  shortName: string;
  point: LatLon;
  role: PlaceRole;
  /** The line that it lies on. A town counts with the dimmest. */
  line: LineRole;
  cancelled: boolean;
}

/** What the map says of a stop at this moment. */
export interface StopState {
  isPassed: boolean;
  isNext: boolean;
  change: Pick<Change, 'state' | 'level'> | null;
  /** Under its name, the most important first. */
  captions: Caption[];
  /** On the card that a tap opens. */
  details: Caption[];
}

/** By the stop's id. */
export type StopStates = Record<string, StopState | undefined>;

function byImportance(a: Place, b: Place): number {
  const isMain = (place: Place): number => Number(/Hbf\b/.test(place.name));
  return (
    PLACE_ROLES.indexOf(a.role) - PLACE_ROLES.indexOf(b.role) ||
    LINE_ROLES.indexOf(a.line) - LINE_ROLES.indexOf(b.line) ||
    Number(b.cancelled) - Number(a.cancelled) ||
    isMain(b) - isMain(a)
  );
}

/**
 * The most important first, and else in the order given. A station that occurs twice, on one run or on two, keeps its
 * more important role.
 */
export function rankPlaces(places: readonly Place[]): Place[] {
  const ranked = new Map<string, Place>();
  for (const place of [...places].sort(byImportance)) {
    if (!ranked.has(place.id)) ranked.set(place.id, place);
  }
  return [...ranked.values()];
}
