import type { Camera } from '@tjt/core/map/camera';
import 'leaflet/dist/leaflet.css';
import {
  startTransition,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { CanvasProps } from './canvas';
import { mapColors } from './look';
import { BaseMap } from './web/BaseMap';
import { DotMarker, PlaceMarkers, RouteLines, UserMarker } from './web/layers';
import { LeafletView } from './web/LeafletView';
import { MapFoot } from './web/MapFoot';

/** The browser preview's map: Leaflet over bundled outlines, with no request to anyone else. */
export function MapCanvas({ ref, ...props }: CanvasProps): ReactElement {
  const { description, lines, markers, dot, userLocation, viewport, camera, onPressDot } = props;
  const container = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<LeafletView | null>(null);
  // Moving every marker in each frame of a flight costs too much, and the names would not fit the zoom.
  const [isFlying, setIsFlying] = useState(false);

  const onCameraChange = useEffectEvent((seen: Camera, atRest: boolean) => {
    props.onCameraChange(seen, atRest);
    // In the same transition as the markers for the new view.
    if (atRest) startTransition(() => setIsFlying(false));
  });
  const onGesture = useEffectEvent(props.onGesture);
  const onPress = useEffectEvent(props.onPress);
  const createView = useEffectEvent(
    (element: HTMLElement) =>
      new LeafletView(element, viewport, camera, {
        onCameraChange: (seen, atRest) => onCameraChange(seen, atRest),
        onGesture: zoom => onGesture(zoom),
        onFlight: () => setIsFlying(true),
      })
  );

  useLayoutEffect(() => {
    const created = createView(container.current!);
    created.map.on('click', ({ latlng, originalEvent }) => {
      const isOnDot = (originalEvent.target as Element).closest('button') !== null;
      if (!isOnDot) onPress([latlng.lat, latlng.lng]);
    });
    setView(created);
    return () => created.dispose();
  }, []);
  useLayoutEffect(() => view?.setViewport(viewport), [view, viewport]);
  useImperativeHandle(ref, () => view!, [view]);

  return (
    <>
      <div ref={container} role="region" aria-label={description} data-zoom={camera.zoom} style={CONTAINER_STYLE} />
      {view && (
        <>
          <BaseMap map={view.map} zoom={camera.zoom} />
          <RouteLines map={view.map} lines={lines} />
          {!isFlying && <PlaceMarkers view={view} markers={markers} />}
          {userLocation && <UserMarker map={view.map} point={userLocation} />}
          <DotMarker map={view.map} dot={dot} onPressDot={onPressDot} />
        </>
      )}
      <MapFoot camera={camera} bottom={viewport.bottom} />
    </>
  );
}

// The z-index keeps Leaflet's panes, which have high ones of their own, under the controls.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land } as const;
