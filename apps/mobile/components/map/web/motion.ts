import type { LatLon } from '@tjt/core/geo/distance';
import type { Layer, LatLng, Map } from 'leaflet';

// How the preview's camera moves without missing frames. Placing every marker anew in each frame costs too much.

/** The pane of the markers that a flight leaves behind: all but the dot and an open card. */
export const PLACE_PANE = 'shadowPane';

const GLIDE = { duration: 450, easing: 'cubic-bezier(0.25, 0, 0.2, 1)' };
const FADE_IN = 'opacity 200ms';
/** While zooming Leaflet scales the picture. After this many levels it is drawn afresh, before lines swell. */
const STRETCH = 1;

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

export function arePlacesHidden(map: Map): boolean {
  return map.getPane(PLACE_PANE)!.style.opacity === '0';
}

export function hidePlaces(map: Map): void {
  Object.assign(map.getPane(PLACE_PANE)!.style, { opacity: '0', transition: 'none' });
}

/** A frame after the move's end, in which the lines are drawn. */
export function showPlacesAtRest(map: Map): void {
  let frame = 0;
  const show = (): void => {
    Object.assign(map.getPane(PLACE_PANE)!.style, { opacity: '1', transition: FADE_IN });
    // On this, each marker takes its place.
    map.fire('zoom');
  };
  map.on('moveend', () => {
    if (arePlacesHidden(map)) frame = requestAnimationFrame(show);
  });
  map.on('zoomstart unload', () => cancelAnimationFrame(frame));
}

/** Keeps the lines sharp through a flight or a pinch. */
export function redrawWhileZooming(map: Map): void {
  let drawnZoom = map.getZoom();
  let stretched: Layer[] = [];

  map.on('zoom', event => {
    if (!('pinch' in event || 'flyTo' in event)) return;
    if (Math.abs(map.getZoom() - drawnZoom) >= STRETCH && stretched.length === 0) {
      drawnZoom = map.getZoom();
      map.eachLayer(layer => stretched.push(layer));
    }
    // One layer a frame.
    const layer = stretched.pop();
    layer?.getEvents?.().viewreset.call(layer, event);
  });

  map.on('zoomend', () => {
    drawnZoom = map.getZoom();
    stretched = [];
  });
  map.on('moveend', () => {
    // A flight that a drag cuts short has no "zoomend", and Leaflet would leave its lines at the wrong scale.
    if (drawnZoom === map.getZoom()) return;
    drawnZoom = map.getZoom();
    map.fire('viewreset');
  });
}
