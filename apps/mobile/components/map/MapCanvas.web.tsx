import 'leaflet/dist/leaflet.css';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, space } from '../../constants/theme';
import type { CanvasProps } from './canvas';
import { mapColors } from './look';
import { Countries } from './web/Countries';
import { DotMarker, RouteLines, StopMarker, UserMarker } from './web/layers';
import { LeafletView } from './web/LeafletView';

/** The browser preview's map: Leaflet over bundled outlines, with no request to anyone else. */
export function MapCanvas({ ref, ...props }: CanvasProps): ReactElement {
  const { description, lines, stops, dot, userLocation, viewport, camera, onPressDot } = props;
  const container = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<LeafletView | null>(null);

  const onCameraChange = useEffectEvent(props.onCameraChange);
  const onGesture = useEffectEvent(props.onGesture);
  const createView = useEffectEvent(
    (element: HTMLElement) =>
      new LeafletView(element, viewport, camera, {
        onCameraChange: (seen, atRest) => onCameraChange(seen, atRest),
        onGesture: zoom => onGesture(zoom),
      })
  );

  useLayoutEffect(() => {
    const created = createView(container.current!);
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
          <Countries map={view.map} />
          <RouteLines map={view.map} lines={lines} />
          {stops.map(stop => (
            <StopMarker key={stop.eva} map={view.map} stop={stop} />
          ))}
          {userLocation && <UserMarker map={view.map} point={userLocation} />}
          <DotMarker map={view.map} dot={dot} onPressDot={onPressDot} />
        </>
      )}
      {lines && <Text style={[styles.credit, { bottom: viewport.bottom + space.xs }]}>{CREDIT}</Text>}
    </>
  );
}

/** About names the sources that this server has loaded. */
const CREDIT = 'Track © OpenStreetMap and others';
// The z-index keeps Leaflet's panes, which have high ones of their own, under the controls.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land } as const;

const styles = StyleSheet.create({
  credit: { position: 'absolute', left: space.xxl, fontSize: 9, color: colors.secondary, pointerEvents: 'none' },
});
