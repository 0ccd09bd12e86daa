import type { LatLon } from '@tjt/core/geo/distance';
import { CLOSE_ZOOM, fitCamera, homeCamera, panDistance, type Camera, type Viewport } from '@tjt/core/map/camera';
import type { Scene } from '@tjt/core/map/scene';
import type { Trip } from '@tjt/core/model/journey';
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useStore } from 'zustand';
import { FLIGHT_DURATION, type CanvasHandle } from '../../components/map/canvas';
import type { DotStore } from '../../components/map/dot';
import { aimCamera, releaseCamera, showLeg, useAim } from '../../context/camera';
import { useReducedMotion } from '../ui/useReducedMotion';
import { useStable } from '../ui/useStable';

const STARTING_TIME = 1500;

/** Names are placed again when the view has changed by this much. */
const NOTICED = { zoomInMotion: 0.3, zoomAtRest: 0.001, pan: 3 };
/** A gesture that changes the zoom by less was a pan. */
const LEAST_ZOOM_GESTURE = 0.05;

interface CameraInput {
  canvas: RefObject<CanvasHandle | null>;
  trip: Trip | undefined;
  scene: Scene | null;
  viewport: Viewport;
  dot: DotStore;
  userLocation: LatLon | null;
  active: boolean;
}

interface CameraControl {
  /** Where the map last said it was, leaving out changes too small to matter. */
  seen: Camera;
  following: boolean;
  /** The traveller has started to move the map, from this zoom. */
  grab(zoom: number): void;
  report(camera: Camera, atRest: boolean): void;
}

/** Keeps the camera on what `context/camera` aims it at, in the part of the map that nothing covers. */
export function useCamera({ canvas, trip, scene, viewport, dot, userLocation, active }: CameraInput): CameraControl {
  const reducedMotion = useReducedMotion();
  const fitted = useStable(
    useMemo(() => (scene ? fitCamera(scene.focus, viewport) : homeCamera(viewport)), [scene, viewport])
  );
  const [seen, setSeen] = useState(fitted);
  // Deferred, since the tap or the drag that changes it fills its own frame.
  const aim = useDeferredValue(useAim());
  const hasDot = useStore(dot, state => state !== null);
  const following = aim.at === 'train' && hasDot;
  // A followed train can lose its dot, as in a long tunnel. The leg is shown until the dot is back.
  const legView = aim.at === 'leg' || (aim.at === 'train' && !hasDot) ? fitted : null;
  const userPoint = aim.at === 'user' ? userLocation : null;
  /** Set while a gesture interrupts the following. */
  const zoomAtGrab = useRef<number>(null);

  // While the app starts, the route and the sheet's height arrive one by one. The camera should just be there.
  const mountedAt = useRef<number>(null);
  const flyTo = useEffectEvent((camera: Camera): number => {
    if (mountedAt.current === null) mountedAt.current = performance.now();
    const isStarting = performance.now() - mountedAt.current < STARTING_TIME;
    const animated = active && !reducedMotion && !isStarting;
    canvas.current?.moveTo(camera, animated);
    return animated ? FLIGHT_DURATION : 0;
  });
  const closeIn = useEffectEvent((center: LatLon, zoom?: number) =>
    flyTo({ center, zoom: zoom ?? Math.max(seen.zoom, CLOSE_ZOOM) })
  );

  // Another trip, or an edit of this one, takes the camera back from the traveller's hand.
  useEffect(() => {
    if (useAim.getState().at !== 'leg') showLeg();
  }, [trip?.id, trip?.trainNumber, trip?.boardingDate, trip?.originEva, trip?.destEva]);

  // Also on `aim`, so that a tap on "fit" always moves the camera, and on `viewport`, which shifts a native map.
  useLayoutEffect(() => {
    if (legView) flyTo(legView);
  }, [aim, legView, viewport]);

  useLayoutEffect(() => {
    if (userPoint) closeIn(userPoint);
  }, [aim, userPoint, viewport]);

  useLayoutEffect(() => {
    const start = dot.getState();
    if (aim.at !== 'train' || !start) return;
    zoomAtGrab.current = null;
    const landing = performance.now() + closeIn(start.point, aim.zoom);
    return dot.subscribe(moved => {
      if (moved && zoomAtGrab.current === null && performance.now() >= landing) {
        canvas.current?.keepCentred(moved.point);
      }
    });
  }, [aim, hasDot, canvas, dot, viewport]);

  const grab = (zoom: number): void => {
    if (following && zoomAtGrab.current === null) zoomAtGrab.current = zoom;
    if (!following && aim.at !== 'hand') releaseCamera();
  };

  // Google's map does not tell a pinch from a pan, so that is decided by where the gesture ends.
  const endGesture = ({ zoom }: Camera): void => {
    const startZoom = zoomAtGrab.current;
    zoomAtGrab.current = null;
    if (startZoom === null || !following) return;
    if (Math.abs(zoom - startZoom) < LEAST_ZOOM_GESTURE) releaseCamera();
    else aimCamera({ at: 'train', zoom });
  };

  const report = (camera: Camera, atRest: boolean): void => {
    if (atRest) endGesture(camera);
    // As a transition, placing the names gives way to the frames of a move.
    startTransition(() => setSeen(last => (isNoticed(last, camera, atRest) ? camera : last)));
  };

  return { seen, following, grab, report };
}

function isNoticed(last: Camera, camera: Camera, atRest: boolean): boolean {
  const zoomed = Math.abs(camera.zoom - last.zoom);
  if (!atRest) return zoomed >= NOTICED.zoomInMotion;
  return zoomed >= NOTICED.zoomAtRest || panDistance(last, camera) >= NOTICED.pan;
}
