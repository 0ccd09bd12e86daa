import type { LatLon } from '@tjt/core/geo/distance';
import { CLOSE_ZOOM, fitCamera, homeCamera, panDistance, type Camera, type Viewport } from '@tjt/core/map/camera';
import type { Scene } from '@tjt/core/map/scene';
import { startTransition, useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from '../ui/useReducedMotion';
import { FLIGHT_DURATION, type CanvasHandle } from '../../components/map/canvas';
import type { DotStore } from '../../components/map/dot';
import { useStable } from '../ui/useStable';

/** Who has the camera. Once it is the user's hand, only a tap or another trip takes it back. */
type Aim = { at: 'leg' | 'train' | 'hand' } | { at: 'place'; point: LatLon };

const HAND: Aim = { at: 'hand' };
const STARTING_TIME = 1500;

/** Names are placed again when the view has changed by this much. */
const NOTICED = { zoomInMotion: 0.3, zoomAtRest: 0.001, pan: 3 };

interface CameraInput {
  canvas: RefObject<CanvasHandle | null>;
  tripId: string | undefined;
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
  fit(): void;
  follow(): void;
  release(): void;
  report(camera: Camera, atRest: boolean): void;
}

export function useCamera({ canvas, tripId, scene, viewport, dot, userLocation, active }: CameraInput): CameraControl {
  const reducedMotion = useReducedMotion();
  const fitted = useStable(
    useMemo(() => (scene ? fitCamera(scene.focus, viewport) : homeCamera(viewport)), [scene, viewport])
  );
  const [seen, setSeen] = useState(fitted);
  const [aim, setAim] = useAim(tripId, userLocation);
  const target = aim.at === 'leg' ? fitted : null;

  // While the app starts, the route and the sheet's height arrive one by one. The camera should just be there.
  const mountedAt = useRef<number>(null);
  const flyTo = useEffectEvent((camera: Camera): number => {
    mountedAt.current ??= performance.now();
    const isStarting = performance.now() - mountedAt.current < STARTING_TIME;
    const animated = active && !reducedMotion && !isStarting;
    canvas.current?.moveTo(camera, animated);
    return animated ? FLIGHT_DURATION : 0;
  });
  const closeIn = useEffectEvent((center: LatLon) => flyTo({ center, zoom: Math.max(seen.zoom, CLOSE_ZOOM) }));

  // Also on `aim`, so that a tap on "fit" always moves the camera, and on `viewport`, which shifts a native map.
  useEffect(() => {
    if (target) flyTo(target);
  }, [aim, target, viewport]);

  useEffect(() => {
    if (aim.at === 'place') closeIn(aim.point);
  }, [aim, viewport]);

  useEffect(() => {
    const start = dot.getState();
    if (aim.at !== 'train' || !start) return;
    const landing = performance.now() + closeIn(start.point);
    return dot.subscribe(moved => {
      if (!moved) setAim(HAND);
      else if (performance.now() >= landing) canvas.current?.keepCentred(moved.point);
    });
  }, [aim, setAim, canvas, dot, viewport]);

  return {
    seen,
    following: aim.at === 'train',
    fit: () => setAim({ at: 'leg' }),
    follow: () => setAim({ at: 'train' }),
    release: () => setAim(HAND),
    // As a transition, placing the names gives way to the frames of a move.
    report: (camera, atRest) =>
      startTransition(() => setSeen(last => (isNoticed(last, camera, atRest) ? camera : last))),
  };
}

function useAim(tripId: string | undefined, userLocation: LatLon | null): [Aim, (aim: Aim) => void] {
  const [aim, setAim] = useState<Aim>({ at: 'leg' });
  const [known, setKnown] = useState({ tripId, userLocation });
  if (known.tripId !== tripId || known.userLocation !== userLocation) {
    setKnown({ tripId, userLocation });
    if (known.tripId !== tripId) setAim({ at: 'leg' });
    else if (userLocation) setAim({ at: 'place', point: userLocation });
  }
  return [aim, setAim];
}

function isNoticed(last: Camera, camera: Camera, atRest: boolean): boolean {
  const zoomed = Math.abs(camera.zoom - last.zoom);
  if (!atRest) return zoomed >= NOTICED.zoomInMotion;
  return zoomed >= NOTICED.zoomAtRest || panDistance(last, camera) >= NOTICED.pan;
}
