import type { LatLon } from '@tjt/core/geo/distance';
import type { Map } from 'leaflet';
import { useEffect } from 'react';
import { mapColors } from '../look';
import { drawFigures } from './drawing';

const AFTER_FIRST_PAINT = 150;
const COAST_TOLERANCE = 1;
const LAND = { fill: mapColors.land, stroke: mapColors.border, 'stroke-width': 1 };

/** A ring is stored as steps of latitude and longitude, in whole units. */
function decodeRing(steps: number[], unit: number): LatLon[] {
  const ring: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < steps.length; i += 2) ring.push([(lat += steps[i]) * unit, (lon += steps[i + 1]) * unit]);
  return [...ring, ring[0]];
}

async function loadLand(): Promise<LatLon[][]> {
  const { rings, unit } = (await import('./europe.generated.json')).default;
  return rings.map(steps => decodeRing(steps, unit));
}

/** Europe's coasts and borders in place of tiles. They load once the route has been painted. */
export function Countries({ map }: { map: Map }): null {
  useEffect(() => {
    let erase: (() => void) | undefined;
    let isMounted = true;
    const show = (rings: LatLon[][]): void => {
      if (!isMounted) return;
      erase = drawFigures(map, 'tilePane', [{ lines: rings, attributes: LAND }], COAST_TOLERANCE);
      map.getContainer().style.background = mapColors.water;
    };
    // Offline and not cached, the route stands on plain ground.
    const timer = setTimeout(() => loadLand().then(show, () => {}), AFTER_FIRST_PAINT);
    return () => {
      isMounted = false;
      clearTimeout(timer);
      erase?.();
    };
  }, [map]);
  return null;
}
