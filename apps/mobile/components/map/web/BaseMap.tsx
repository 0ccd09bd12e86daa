import type { LatLon } from '@tjt/core/geo/distance';
import type { Map } from 'leaflet';
import { useEffect } from 'react';
import { useBaseMapPart } from '../../../hooks/map/useBaseMapPart';
import { mapColors } from '../look';
import { drawFigures } from './drawing';

/** Its faint lines may blur in a flight, which halves the drawing. */
const QUALITY = { tolerance: 1, stretch: 3 };
/** The rivers are drawn to a few kilometres. Closer up they would run on the wrong side of the track. */
const RIVERS_UNTIL_ZOOM = 9;

// A hairline, and corners that are not rounded, take the browser far less time to paint.
const LAND = { fill: mapColors.land, stroke: mapColors.coast, 'stroke-linejoin': 'bevel' };
const LAKE = { fill: mapColors.river };
const RIVER = { stroke: mapColors.river, 'stroke-linejoin': 'bevel', 'data-testid': 'rivers' };

/** A line is stored as steps of latitude and longitude, in whole units. */
function decodeLine(steps: number[], unit: number): LatLon[] {
  const line: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < steps.length; i += 2) line.push([(lat += steps[i]) * unit, (lon += steps[i + 1]) * unit]);
  return line;
}

async function loadOutlines(): Promise<Record<'land' | 'lakes' | 'rivers', LatLon[][]>> {
  const { unit, land, lakes, rivers } = (await import('./europe.generated.json')).default;
  const decode = (lines: number[][]): LatLon[][] => lines.map(steps => decodeLine(steps, unit));
  return { land: decode(land), lakes: decode(lakes), rivers: decode(rivers) };
}

/** Europe's coasts, borders, large rivers and lakes, in place of tiles. */
export function BaseMap({ map, zoom }: { map: Map; zoom: number }): null {
  const outlines = useBaseMapPart(loadOutlines);
  const showsRivers = zoom < RIVERS_UNTIL_ZOOM;

  useEffect(() => {
    if (!outlines) return;
    map.getContainer().style.setProperty('background', mapColors.water);
    const figures = [
      { lines: outlines.land, width: 0.5, attributes: LAND },
      { lines: outlines.rivers, width: 1.5, attributes: { ...RIVER, style: 'opacity: var(--rivers)' } },
      { lines: outlines.lakes, attributes: LAKE },
    ];
    return drawFigures(map, 'tilePane', figures, QUALITY);
  }, [map, outlines]);

  useEffect(() => map.getPane('tilePane')!.style.setProperty('--rivers', showsRivers ? '1' : '0'), [map, showsRivers]);
  return null;
}
