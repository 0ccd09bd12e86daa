import type { LatLon } from '@tjt/core/geo/distance';
import type { Map, Point, ZoomAnimEvent } from 'leaflet';

export interface Pin {
  /** To be called when the place has changed. */
  update(): void;
  release(): void;
}

interface PinOptions {
  place(): LatLon | undefined;
  /** Text is sharp only on whole pixels. */
  snap: boolean;
}

/**
 * Keeps an element of the class `leaflet-zoom-animated` at a place. It writes nothing but the transform, whereas a
 * Leaflet marker also changes its stacking in each frame of a zoom, and has the map painted again.
 */
export function pin(map: Map, element: HTMLElement, { place, snap }: PinOptions): Pin {
  let isZooming = false;
  // Leaflet's own transform is 3D. That gives each element a layer, and many layers slow down every frame.
  const moveTo = (point: Point): void => {
    const { x, y } = snap ? point.round() : point;
    element.style.transform = `translate(${x}px, ${y}px)`;
  };

  const update = (): void => {
    const point = place();
    if (point && !isZooming) moveTo(map.latLngToLayerPoint(point));
  };
  const events = {
    // A wheel's zoom is a CSS transition, which takes the element along if it is given its place at the end.
    zoomanim: ({ center, zoom }: ZoomAnimEvent) => {
      const point = place();
      if (!point) return;
      isZooming = true;
      const fromCentre = map.project(point, zoom).subtract(map.project(center, zoom));
      moveTo(map.containerPointToLayerPoint(map.getSize().divideBy(2)).add(fromCentre));
    },
    zoomend: () => {
      isZooming = false;
      update();
    },
    zoom: update,
    viewreset: update,
  };

  update();
  map.on(events);
  return { update, release: () => void map.off(events) };
}
