import type { LatLon } from '@tjt/core/geo/distance';
import type { PlacedStop } from '@tjt/core/map/stop-layout';
import { divIcon, DomEvent, DomUtil, layerGroup, marker, polyline, type Map, type ZoomAnimEvent } from 'leaflet';
import { memo, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import type { CanvasProps } from '../canvas';
import { markerOrder, strokesOf } from '../look';
import { DOT_SIZE, DotSymbol, StopName, StopSymbol } from '../symbols';

/** Leaflet stacks markers by their height on the screen, plus an offset. */
const ORDER_STEP = 1_000_000;

export function RouteLines({ map, lines }: { map: Map } & Pick<CanvasProps, 'lines'>): null {
  useLayoutEffect(() => {
    const group = layerGroup().addTo(map);
    for (const { points, color, width, testID } of strokesOf(lines)) {
      const line = polyline(points, { color, weight: width, smoothFactor: 0.25, interactive: false }).addTo(group);
      if (testID) line.getElement()?.setAttribute('data-testid', testID);
    }
    return () => void group.remove();
  }, [map, lines]);
  return null;
}

interface PinnedProps {
  map: Map;
  point: LatLon;
  order: number;
  /** From the point to the children's top left corner. */
  left: number;
  top: number;
  children: ReactNode;
}

export function Pinned({ map, point, order, left, top, children }: PinnedProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useLayoutEffect(() => {
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    const pin = marker(point, { icon, interactive: false, keyboard: false, zIndexOffset: order * ORDER_STEP });
    pin.addTo(map);
    return () => void pin.remove();
  }, [map, element, point, order]);
  return createPortal(<div style={{ position: 'absolute', left, top }}>{children}</div>, element);
}

export const StopMarker = memo(function StopMarker({ map, stop }: { map: Map; stop: PlacedStop }): ReactElement {
  const { point, radius, label } = stop;
  return (
    <>
      <Pinned map={map} point={point} order={markerOrder.stop} left={-radius} top={-radius}>
        <div data-testid="stop-marker" data-name={stop.name} data-cancelled={stop.cancelled}>
          <StopSymbol stop={stop} />
        </div>
      </Pinned>
      {label && (
        <Pinned map={map} point={point} order={markerOrder.label} left={label.x} top={label.y}>
          <StopName stop={stop} label={label} />
        </Pinned>
      )}
    </>
  );
});

type DotMarkerProps = { map: Map } & Pick<CanvasProps, 'dot' | 'onPressDot'>;

/** React draws its look. Its place is written straight to the element, in fractions of a pixel, which a marker rounds. */
export function DotMarker({ map, dot: store, onPressDot }: DotMarkerProps): ReactElement | null {
  const level = useStore(store, dot => dot?.level);
  const moving = useStore(store, dot => typeof dot?.heading === 'number');
  const description = useStore(store, dot => dot?.description);
  const button = useRef<HTMLButtonElement>(null);
  const isShown = level !== undefined;

  useLayoutEffect(() => {
    if (button.current) return trackDot(map, store, button.current);
  }, [map, store, isShown]);

  if (!isShown) return null;
  return createPortal(
    <button
      ref={button}
      data-testid="train-dot"
      data-level={level}
      aria-label={description}
      className="leaflet-zoom-animated"
      style={DOT_STYLE}
      onClick={onPressDot}
    >
      <div>
        <DotSymbol level={level} moving={moving} />
      </div>
    </button>,
    map.getPane('popupPane')!
  );
}

function trackDot(map: Map, store: CanvasProps['dot'], element: HTMLElement): () => void {
  const symbol = element.firstElementChild as HTMLElement;
  let isZooming = false;

  const draw = (): void => {
    const dot = store.getState();
    if (!dot || isZooming) return;
    DomUtil.setPosition(element, map.latLngToLayerPoint(dot.point));
    symbol.style.transform = `rotate(${dot.heading ?? 0}deg)`;
    element.dataset.lat = String(dot.point[0]);
    element.dataset.lon = String(dot.point[1]);
  };
  const events = {
    // A wheel's zoom is a CSS transition, which takes the dot along if it is given its place at the end.
    zoomanim: ({ center, zoom }: ZoomAnimEvent) => {
      const dot = store.getState();
      if (!dot) return;
      isZooming = true;
      const fromCentre = map.project(dot.point, zoom).subtract(map.project(center, zoom));
      DomUtil.setPosition(element, map.containerPointToLayerPoint(map.getSize().divideBy(2)).add(fromCentre));
    },
    zoomend: () => {
      isZooming = false;
      draw();
    },
    zoom: draw,
    viewreset: draw,
  };

  draw();
  map.on(events);
  DomEvent.on(element, 'dblclick', DomEvent.stopPropagation);
  const unsubscribe = store.subscribe(draw);
  return () => {
    unsubscribe();
    map.off(events);
  };
}

const DOT_STYLE = {
  position: 'absolute',
  left: -DOT_SIZE / 2,
  top: -DOT_SIZE / 2,
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
  willChange: 'transform',
} as const;
