import type { LatLon } from '@tjt/core/geo/distance';
import { canvas, polygon, type Map } from 'leaflet';
import { useEffect } from 'react';
import { mapColors } from '../look';

const OVERDRAW = 0.5;

/** A ring is stored as steps of latitude and longitude, in whole units. */
function decodeRing(steps: number[], unit: number): LatLon[] {
  const ring: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < steps.length; i += 2) ring.push([(lat += steps[i]) * unit, (lon += steps[i + 1]) * unit]);
  return ring;
}

/** Europe's coasts and borders in place of tiles. They load after the route is on screen. */
export function Countries({ map }: { map: Map }): null {
  useEffect(() => {
    const land = polygon([], {
      renderer: canvas({ pane: 'tilePane', padding: OVERDRAW }),
      interactive: false,
      color: mapColors.border,
      weight: 1,
      fillColor: mapColors.land,
      fillOpacity: 1,
      fillRule: 'nonzero',
    });
    let isMounted = true;
    import('./europe.generated.json')
      .then(({ default: { rings, unit } }) => {
        if (!isMounted) return;
        land.setLatLngs(rings.map(steps => [decodeRing(steps, unit)])).addTo(map);
        map.getContainer().style.background = mapColors.water;
      })
      // Offline and not cached: the route stands on plain ground.
      .catch(() => {});
    return () => {
      isMounted = false;
      land.remove();
    };
  }, [map]);
  return null;
}
