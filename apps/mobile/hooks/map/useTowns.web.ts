import { townOf, type Town } from '@tjt/core/map/towns';
import { useBaseMapPart } from './useBaseMapPart';

async function loadTowns(): Promise<Town[]> {
  const { towns } = (await import('../../components/map/web/towns.generated.json')).default;
  const rows = towns as [name: string, lat: number, lon: number, thousands: number][];
  return rows.map(([name, lat, lon, thousands]) => townOf(name, [lat, lon], thousands * 1000));
}

export function useTowns(): Town[] | null {
  return useBaseMapPart(loadTowns);
}
