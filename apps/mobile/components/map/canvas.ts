import type { LatLon } from '@tjt/core/geo/distance';
import type { Camera, Viewport } from '@tjt/core/map/camera';
import type { Marker } from '@tjt/core/map/markers';
import type { SceneLine } from '@tjt/core/map/scene';
import type { Ref } from 'react';
import type { DotStore } from './dot';

export const FLIGHT_DURATION = 700;

export interface CanvasHandle {
  moveTo(camera: Camera, animated: boolean): void;
  /** A step of following the train: cheap enough for every frame. */
  keepCentred(point: LatLon): void;
}

/** What each platform's map is given. It draws, and reports the user's hand; every decision is made above it. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  description: string;
  lines: SceneLine[] | undefined;
  markers: Marker[];
  dot: DotStore;
  userLocation: LatLon | null;
  viewport: Viewport;
  /** The camera as last reported. The map starts there, and afterwards moves only through its handle. */
  camera: Camera;
  onCameraChange(camera: Camera, atRest: boolean): void;
  /** The hand has started to move the map, from this zoom. A report at rest ends the gesture. */
  onGesture(zoom: number): void;
  /** A tap anywhere but on the dot. */
  onPress(point: LatLon): void;
  onPressDot(): void;
}
