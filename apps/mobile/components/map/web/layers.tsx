import type { LatLon } from '@tjt/core/geo/distance';
import { stepTowards } from '@tjt/core/map/marker-steps';
import type { Marker } from '@tjt/core/map/markers';
import { DomEvent, type Map } from 'leaflet';
import {
  memo,
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { t } from '../../../constants/language';
import { MOVING } from '../../../constants/platform-styles.web';
import type { CanvasProps } from '../canvas';
import { markerOrder, markerTestID, strokesOf } from '../look';
import { PlaceLabel } from '../PlaceLabel';
import { DOT_SIZE, DotSymbol, PlaceSymbol, USER_SIZE, UserSymbol } from '../symbols';
import { drawFigures, STRETCH } from './drawing';
import type { LeafletView } from './LeafletView';
import { pin } from './pin';

/** How far, in points, the drawn line may lie from the route. */
const LINE_TOLERANCE = 0.4;
const MARKERS_PER_STEP = 5;

export function RouteLines({ map, lines }: { map: Map } & Pick<CanvasProps, 'lines'>): null {
  useLayoutEffect(() => {
    const figures = strokesOf(lines).map(({ points, color, width, testID }) => ({
      lines: [points],
      width,
      attributes: { stroke: color, 'data-testid': testID },
    }));
    return drawFigures(map, 'overlayPane', figures, { tolerance: LINE_TOLERANCE, stretch: STRETCH });
  }, [map, lines]);
  return null;
}

interface PinnedProps {
  map: Map;
  point: LatLon;
  order: number;
  /** They place themselves, from the point. */
  children: ReactNode;
}

function Pinned({ map, point, order, children }: PinnedProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => pin(map, element.current!, { place: () => point, snap: true }).release, [map, point]);
  return createPortal(
    <div ref={element} className="leaflet-zoom-animated" style={{ ...PIN_STYLE, zIndex: order }}>
      {children}
    </div>,
    map.getPane('markerPane')!
  );
}

/** New markers come a few at a time, while the map rests. All at once, they would take several frames. */
export function PlaceMarkers({ view, markers }: { view: LeafletView } & Pick<CanvasProps, 'markers'>): ReactElement[] {
  const [shown, setShown] = useState<Marker[]>([]);
  useEffect(() => {
    if (shown === markers) return;
    return view.motion.atRest.add(() => startTransition(() => setShown(stepTowards(shown, markers, MARKERS_PER_STEP))));
  }, [view, shown, markers]);
  return shown.map(marker => <PlaceMarker key={marker.id} map={view.map} marker={marker} />);
}

const PlaceMarker = memo(function PlaceMarker({ map, marker }: { map: Map; marker: Marker }): ReactElement {
  const { point, name, cancelled, radius, state, label } = marker;
  return (
    <Pinned map={map} point={point} order={label?.isCard ? markerOrder.card : markerOrder.place}>
      <div
        data-testid={markerTestID(marker)}
        data-name={name}
        data-cancelled={cancelled}
        data-passed={state?.isPassed}
        style={cornerAt(-radius)}
      >
        <PlaceSymbol marker={marker} />
      </div>
      {label && (
        <div style={cornerAt(label.x, label.y)}>
          <PlaceLabel marker={marker} label={label} />
        </div>
      )}
    </Pinned>
  );
});

export function UserMarker({ map, point }: { map: Map; point: LatLon }): ReactElement {
  return (
    <Pinned map={map} point={point} order={markerOrder.user}>
      <div
        data-testid="user-location"
        role="img"
        aria-label={t('shell.location.marker')}
        style={cornerAt(-USER_SIZE / 2)}
      >
        <UserSymbol />
      </div>
    </Pinned>
  );
}

type DotMarkerProps = { map: Map } & Pick<CanvasProps, 'dot' | 'onPressDot'>;

/** React draws its look. Its place is written straight to the element, in fractions of a pixel. */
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
    map.getPane('markerPane')!
  );
}

function trackDot(map: Map, store: CanvasProps['dot'], element: HTMLElement): () => void {
  const symbol = element.firstElementChild as HTMLElement;
  const pinned = pin(map, element, { place: () => store.getState()?.point, snap: false });
  let drawnHeading = 0;

  const draw = (): void => {
    const dot = store.getState();
    if (!dot) return;
    pinned.update();
    // In whole degrees, so that most frames leave the symbol as it is.
    const heading = Math.round(dot.heading ?? 0);
    if (heading !== drawnHeading) symbol.style.transform = `rotate(${heading}deg)`;
    drawnHeading = heading;
    element.dataset.lat = String(dot.point[0]);
    element.dataset.lon = String(dot.point[1]);
  };

  draw();
  DomEvent.on(element, 'dblclick', DomEvent.stopPropagation);
  const unsubscribe = store.subscribe(draw);
  return () => {
    unsubscribe();
    pinned.release();
  };
}

function cornerAt(left: number, top = left): CSSProperties {
  return { position: 'absolute', left, top };
}

const PIN_STYLE = { ...cornerAt(0), pointerEvents: 'none', userSelect: 'none' } as const;

const DOT_STYLE = {
  ...cornerAt(-DOT_SIZE / 2),
  zIndex: markerOrder.dot,
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
  ...MOVING,
} as const;
