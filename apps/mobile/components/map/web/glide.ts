import type { LatLon } from '@tjt/core/geo/distance';
import type { LatLng, Map } from 'leaflet';
import { STRETCH } from './drawing';

const GLIDE = { duration: 450, easing: 'cubic-bezier(0.25, 0, 0.2, 1)' };

/** Whether the picture drawn for a view also covers the present one. */
export function isNear(map: Map, centre: LatLng, zoom: number): boolean {
  const { x, y } = map.getSize();
  const offset = map.project(centre, zoom).subtract(map.project(map.getCenter(), zoom));
  return Math.abs(zoom - map.getZoom()) <= STRETCH && Math.abs(offset.x) <= x / 2 && Math.abs(offset.y) <= y / 2;
}

/** Jumps to a view that is near, and lets the browser slide and scale the finished picture there from the old one. */
export function glide(map: Map, centre: LatLng, zoom: number): void {
  const anchor: LatLon = [centre.lat, centre.lng];
  const before = map.latLngToContainerPoint(anchor);
  const scale = map.getZoomScale(map.getZoom(), zoom);
  map.setView(centre, zoom, { animate: false });
  const { x, y } = before.subtract(map.latLngToContainerPoint(anchor).multiplyBy(scale));
  map.getPane('mapPane')!.animate({ translate: [`${x}px ${y}px`, '0 0'], scale: [scale, 1] }, GLIDE);
}
