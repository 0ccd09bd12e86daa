import type { LatLon } from '../geo/distance.ts';
import { toWorld } from './camera.ts';
import { contains } from './geometry.ts';
import type { Marker } from './markers.ts';

/** Half a thumb, in points. */
const REACH = 22;

/** The stop that a tap means: the one whose label it hits, or else the nearest within reach. */
export function tappedStop(markers: readonly Marker[], tap: LatLon, zoom: number): Marker | null {
  const finger = toWorld(tap);
  let nearest: Marker | null = null;
  let least = REACH;
  for (const marker of markers) {
    if (!marker.state) continue;
    const { x, y } = toWorld(marker.point);
    const offset = { x: (finger.x - x) * 2 ** zoom, y: (finger.y - y) * 2 ** zoom };
    if (marker.label && contains(marker.label, offset)) return marker;
    const distance = Math.hypot(offset.x, offset.y);
    if (distance < least) {
      nearest = marker;
      least = distance;
    }
  }
  return nearest;
}
