import type { LatLon } from '@tjt/core/geo/distance';
import { freeArea, MAX_ZOOM, MIN_ZOOM, type Camera, type Viewport } from '@tjt/core/map/camera';
import { centreOf } from '@tjt/core/map/geometry';
import { SECOND } from '@tjt/core/time/instant';
import { DomUtil, map as createMap, point, type LatLng, type Map, type Point } from 'leaflet';
import { FLIGHT_DURATION, type CanvasHandle, type CanvasProps } from '../canvas';

/** How far, in points, following may shift the picture before Leaflet is told. */
const DRIFT = 40;
/** While zooming Leaflet scales the picture. After this many levels it is drawn afresh, before lines swell. */
const STRETCH = 1;

type Listeners = Pick<CanvasProps, 'onCameraChange' | 'onGesture'>;

/** A Leaflet map whose camera, like Google's with padding, is centred in the free area. */
export class LeafletView implements CanvasHandle {
  readonly map: Map;
  private readonly listeners: Listeners;
  private viewport: Viewport;
  private drawnZoom: number;
  private drift = 0;
  /** True while a move of ours starts. Leaflet's events do not say who caused them. */
  private isSteering = false;
  private readonly disposal = new AbortController();

  constructor(element: HTMLElement, viewport: Viewport, camera: Camera, listeners: Listeners) {
    this.listeners = listeners;
    this.viewport = viewport;
    this.drawnZoom = camera.zoom;
    this.map = createMap(element, {
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 40,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      bounceAtZoomLimits: false,
    });
    // Leaflet rounds every place to a whole pixel, which makes the dot hop and leaves it beside its line.
    this.map.latLngToLayerPoint = place => this.map.project(place).subtract(this.map.getPixelOrigin());
    this.map.getPane('mapPane')!.style.willChange = 'transform';
    this.map.setView(this.leafletCentre(camera), camera.zoom);
    this.watchCamera(listeners);
    this.watchHand(element, listeners);
  }

  setViewport(viewport: Viewport): void {
    const isMoved = viewport !== this.viewport;
    const isResized = viewport.width !== this.viewport.width || viewport.height !== this.viewport.height;
    this.viewport = viewport;
    if (isResized) this.map.invalidateSize();
    // The picture stays, so another place now lies in the middle of the free area.
    else if (isMoved) this.listeners.onCameraChange(this.camera(), true);
  }

  moveTo(camera: Camera, animated: boolean): void {
    const centre = this.leafletCentre(camera);
    const isThere = this.offsetOf(camera.center).distanceTo([0, 0]) < 1.5 && this.map.getZoom() === camera.zoom;
    this.isSteering = true;
    if (isThere) this.map.stop();
    else if (animated) this.flyTo(centre, camera);
    else this.map.setView(centre, camera.zoom, { animate: false });
    this.isSteering = false;
  }

  /** Leaflet's own pans round to whole pixels and redraw every line. This only shifts the finished picture. */
  keepCentred(place: LatLon): void {
    const pane = this.map.getPane('mapPane')!;
    const offset = this.offsetOf(place);
    DomUtil.setPosition(pane, DomUtil.getPosition(pane).subtract(offset));
    this.drift += offset.distanceTo([0, 0]);
    if (this.drift > DRIFT) this.map.fire('moveend');
  }

  dispose(): void {
    this.disposal.abort();
    this.map.remove();
  }

  /** Names are placed once for a flight, for its wider end, so that they never overlap on the way. */
  private flyTo(centre: LatLng, camera: Camera): void {
    this.map.flyTo(centre, camera.zoom, { duration: FLIGHT_DURATION / SECOND });
    if (camera.zoom < this.map.getZoom()) this.listeners.onCameraChange(camera, false);
  }

  private middle(): Point {
    const { x, y } = centreOf(freeArea(this.viewport));
    return point(x, y);
  }

  private offsetOf(place: LatLon): Point {
    return this.map.latLngToContainerPoint(place).subtract(this.middle());
  }

  private leafletCentre({ center, zoom }: Camera): LatLng {
    const shift = point(this.viewport.width / 2, this.viewport.height / 2).subtract(this.middle());
    return this.map.unproject(this.map.project(center, zoom).add(shift), zoom);
  }

  private camera(): Camera {
    const { lat, lng } = this.map.containerPointToLatLng(this.middle());
    return { center: [lat, lng], zoom: this.map.getZoom() };
  }

  private redraw(): void {
    this.drawnZoom = this.map.getZoom();
    this.map.fire('viewreset');
  }

  private watchCamera({ onCameraChange }: Listeners): void {
    this.map.on('zoom', event => {
      if ('pinch' in event) onCameraChange(this.camera(), false);
      else if (!('flyTo' in event)) return;
      if (Math.abs(this.map.getZoom() - this.drawnZoom) >= STRETCH) this.redraw();
    });
    this.map.on('zoomend', () => (this.drawnZoom = this.map.getZoom()));
    this.map.on('moveend', () => {
      this.drift = 0;
      // A flight that a drag cuts short has no "zoomend", and Leaflet would leave its lines at the wrong scale.
      if (this.drawnZoom !== this.map.getZoom()) this.redraw();
      onCameraChange(this.camera(), true);
    });
  }

  private watchHand(element: HTMLElement, { onGesture }: Listeners): void {
    const options = { signal: this.disposal.signal, passive: true, capture: true };
    const grab = (): void => onGesture(this.map.getZoom());
    this.map.on('dragstart zoomstart', () => !this.isSteering && grab());
    element.addEventListener('keydown', event => event.key.startsWith('Arrow') && grab(), options);
  }
}
