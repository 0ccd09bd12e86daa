import { URL_SCHEME } from './names';

export const APP_LINK = `${URL_SCHEME}://`;
const TRIP_PREFIX = `${APP_LINK}trip/`;

export function tripLink(tripId: string): string {
  return TRIP_PREFIX + tripId;
}

/** Null for any other link, such as those of the share extension. */
export function linkedTripId(url: string | null): string | null {
  return url?.startsWith(TRIP_PREFIX) ? url.slice(TRIP_PREFIX.length) : null;
}
