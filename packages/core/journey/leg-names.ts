import type { TripPlan } from '../model/journey.ts';
import { shortStationName } from '../stations/names.ts';

/** The leg's two ends as people say them, unless that would make them the same. */
export function legNames({ originName, destName }: TripPlan): [origin: string, destination: string] {
  const [origin, destination] = [shortStationName(originName), shortStationName(destName)];
  return origin === destination ? [originName, destName] : [origin, destination];
}
