import type { LatLon } from '@tjt/core/geo/distance';
import { polygon, svg, type Map } from 'leaflet';
import { useEffect } from 'react';
import { mapColors } from '../look';
import { OVERDRAW } from './LeafletView';

const AFTER_FIRST_PAINT = 150;

/** A ring is stored as steps of latitude and longitude, in whole units. */
function decodeRing(steps: number[], unit: number): LatLon[] {
  const ring: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < steps.length; i += 2) ring.push([(lat += steps[i]) * unit, (lon += steps[i + 1]) * unit]);
  return ring;
}

async function loadLand(): Promise<LatLon[][][]> {
  const { rings, unit } = (await import('./europe.generated.json')).default;
  return rings.map(steps => [decodeRing(steps, unit)]);
}

/** Europe's coasts and borders in place of tiles. They load once the route has been painted. */
export function Countries({ map }: { map: Map }): null {
  useEffect(() => {
    const land = polygon([], {
      renderer: svg({ pane: 'tilePane', padding: OVERDRAW }),
      interactive: false,
      color: mapColors.border,
      weight: 1,
      fillColor: mapColors.land,
      fillOpacity: 1,
      fillRule: 'nonzero',
    });
    let isMounted = true;
    const show = (rings: LatLon[][][]): void => {
      if (!isMounted) return;
      land.setLatLngs(rings).addTo(map);
      map.getContainer().style.background = mapColors.water;
    };
    // Offline and not cached, the route stands on plain ground.
    const timer = setTimeout(() => loadLand().then(show, () => {}), AFTER_FIRST_PAINT);
    return () => {
      isMounted = false;
      clearTimeout(timer);
      land.remove();
    };
  }, [map]);
  return null;
}
