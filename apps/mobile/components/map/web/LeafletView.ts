import type { LatLon } from '@tjt/core/geo/distance';
import { freeArea, MAX_ZOOM, MIN_ZOOM, type Camera, type Viewport } from '@tjt/core/map/camera';
import { centreOf } from '@tjt/core/map/geometry';
import { SECOND } from '@tjt/core/time/instant';
import { DomUtil, map as createMap, point, type LatLng, type Map, type Point } from 'leaflet';
import { MOVING } from '../../../constants/platform-styles.web';
import { FLIGHT_DURATION, type CanvasHandle, type CanvasProps } from '../canvas';
import { glide, isNear } from './glide';
import { Motion } from './Motion';

/** How far, in points, following may shift the picture before Leaflet is told. */
const DRIFT = 40;
/** A slow train's drift is reported sooner, or names would hang over the edge for most of a minute. */
const SLOW_DRIFT = { points: 5, time: 3 * SECOND };

interface Listeners extends Pick<CanvasProps, 'onCameraChange' | 'onGesture'> {
  /** A report at rest ends the flight. */
  onFlight(): void;
}

/** As Leaflet decides it. */
function isPanKey({ key, altKey, ctrlKey, metaKey, target, currentTarget }: KeyboardEvent): boolean {
  return key.startsWith('Arrow') && target === currentTarget && !altKey && !ctrlKey && !metaKey;
}

/** A Leaflet map whose camera, like Google's with padding, is centred in the free area. */
export class LeafletView implements CanvasHandle {
  readonly map: Map;
  readonly motion: Motion;
  private readonly listeners: Listeners;
  private viewport: Viewport;
  private drift = 0;
  private restedAt = 0;
  private readonly disposal = new AbortController();

  constructor(element: HTMLElement, viewport: Viewport, camera: Camera, listeners: Listeners) {
    this.listeners = listeners;
    this.viewport = viewport;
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
    // With a cursor of their own, the markers are not all styled again when a drag changes the map's.
    Object.assign(this.map.getPane('mapPane')!.style, MOVING, { cursor: 'grab' });
    this.map.setView(this.leafletCentre(camera), camera.zoom);
    this.motion = new Motion(this.map, {
      onGrab: () => listeners.onGesture(this.map.getZoom()),
      onRest: () => this.reportRest(),
    });
    this.map.on('zoom', event => 'pinch' in event && listeners.onCameraChange(this.camera(), false));
    const options = { signal: this.disposal.signal, capture: true };
    element.addEventListener('keydown', event => isPanKey(event) && this.motion.grab(), options);
    this.captureDrags(element);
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
    const { map, motion } = this;
    const { zoom } = camera;
    const centre = this.leafletCentre(camera);
    const isThere = this.offsetOf(camera.center).distanceTo([0, 0]) < 1.5 && map.getZoom() === zoom;
    if (isThere) motion.steer(() => map.stop());
    else if (!animated) motion.steer(() => map.setView(centre, zoom, { animate: false }));
    else if (isNear(map, centre, zoom)) this.glideTo(centre, camera);
    else this.flyTo(centre, camera);
  }

  /** Leaflet's own pans round to whole pixels and redraw every line. This only shifts the finished picture. */
  keepCentred(place: LatLon): void {
    if (this.motion.isSteering) return;
    const pane = this.map.getPane('mapPane')!;
    const offset = this.offsetOf(place);
    DomUtil.setPosition(pane, DomUtil.getPosition(pane).subtract(offset));
    this.drift += offset.distanceTo([0, 0]);
    const limit = performance.now() - this.restedAt > SLOW_DRIFT.time ? SLOW_DRIFT.points : DRIFT;
    if (this.drift > limit) this.map.fire('moveend');
  }

  dispose(): void {
    this.disposal.abort();
    this.map.remove();
  }

  private glideTo(centre: LatLng, camera: Camera): void {
    // At once, so that the names are not first placed for a new viewport with the old camera.
    this.listeners.onCameraChange(camera, true);
    this.motion.steerInTurn([], () => glide(this.map, centre, camera.zoom));
  }

  private flyTo(centre: LatLng, camera: Camera): void {
    const { onFlight, onCameraChange } = this.listeners;
    // The dot and the names get ready for where the flight ends.
    const announce = (): void => onCameraChange(camera, false);
    const duration = FLIGHT_DURATION / SECOND;
    this.motion.steerInTurn([onFlight, announce], () => this.map.flyTo(centre, camera.zoom, { duration }));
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

  private reportRest(): void {
    this.drift = 0;
    this.restedAt = performance.now();
    this.listeners.onCameraChange(this.camera(), true);
  }

  /** Otherwise the browser searches in each frame for what lies under the mouse. It captures a finger by itself. */
  private captureDrags(element: HTMLElement): void {
    let pressed: PointerEvent | undefined;
    element.addEventListener('pointerdown', event => (pressed = event), { signal: this.disposal.signal });
    this.map.on('dragstart', () => pressed?.pointerType === 'mouse' && element.setPointerCapture(pressed.pointerId));
  }
}
