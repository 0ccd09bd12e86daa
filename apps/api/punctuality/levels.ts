import list from '@tjt/core/stations/all-rail.generated.json' with { type: 'json' };
import { placeKey } from '@tjt/core/stations/names';
import { isSameStation } from '@tjt/core/stations/same-station';

const rows = list.stations as [eva: string, name: string, lat: number, lon: number][];

let levelsByEva: Map<string, string[]> | undefined;

function findLevels(): Map<string, string[]> {
  const levels = new Map<string, string[]>();
  const stations = rows.map(([eva, name, lat, lon]) => ({ eva, name, lat, lon }));
  for (const named of Map.groupBy(stations, ({ name }) => placeKey(name)).values()) {
    if (named.length === 1) continue;
    for (const station of named) {
      const near = named.filter(other => isSameStation(station, other));
      levels.set(
        station.eva,
        near.map(level => level.eva)
      );
    }
  }
  return levels;
}

/** Every EVA number of a station, such as those of Berlin Hbf's two levels. A timetable may use any of them. */
export function stationLevels(eva: string): string[] {
  return (levelsByEva ??= findLevels()).get(eva) ?? [eva];
}
