import { distanceMetres } from '@tjt/core/geo/distance';
import list from '@tjt/core/stations/all-rail.generated.json' with { type: 'json' };
import { placeKey } from '@tjt/core/stations/names';

/** Stations of one name that lie further apart are namesakes. */
const SAME_STATION_METRES = 1000;

const stations = list.stations as [eva: string, name: string, lat: number, lon: number][];

let levelsByEva: Map<string, string[]> | undefined;

function findLevels(): Map<string, string[]> {
  const levels = new Map<string, string[]>();
  for (const named of Map.groupBy(stations, ([, name]) => placeKey(name)).values()) {
    if (named.length === 1) continue;
    for (const [eva, , lat, lon] of named) {
      const near = named.filter(other => distanceMetres(lat, lon, other[2], other[3]) <= SAME_STATION_METRES);
      levels.set(
        eva,
        near.map(([level]) => level)
      );
    }
  }
  return levels;
}

/** Every EVA number of a station, such as those of Berlin Hbf's two levels. A timetable may use any of them. */
export function stationLevels(eva: string): string[] {
  return (levelsByEva ??= findLevels()).get(eva) ?? [eva];
}
