import { replaceEqualDeep } from '@tanstack/react-query';
import type { LatLon } from '@tjt/core/geo/distance';
import type { Camera, Viewport } from '@tjt/core/map/camera';
import { layOutMarkers, type Marker } from '@tjt/core/map/markers';
import type { StopStates } from '@tjt/core/map/place';
import type { Scene } from '@tjt/core/map/scene';
import { tappedStop } from '@tjt/core/map/tap';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { measureText } from '../../components/map/measureText';
import { useFontScale } from '../../utils/font-scale';
import { useTowns } from './useTowns';

interface MarkersInput {
  scene: Scene | null;
  states: StopStates;
  train: LatLon | null;
  camera: Camera;
  viewport: Viewport;
}

interface Markers {
  markers: Marker[];
  /** Opens the card of the stop that a tap means. Any other tap, and a second one, closes it. */
  select(tap: LatLon): void;
}

/** The markers and labels for the present view. Those that stay as they are keep their identity, and are not redrawn. */
export function useMarkers({ scene, states, train, camera, viewport }: MarkersInput): Markers {
  const fontScale = useFontScale();
  const towns = useTowns();
  const [selection, setSelection] = useState<{ id: string; scene: Scene | null } | null>(null);
  const selectedId = selection?.scene === scene ? selection.id : null;

  const options = useMemo(
    () => ({ scene, camera, viewport, fontScale, measure: measureText, states, train, towns, selectedId }),
    [scene, camera, viewport, fontScale, states, train, towns, selectedId]
  );
  const [last, setLast] = useState<{ options: typeof options | null; markers: Marker[] }>({
    options: null,
    markers: [],
  });
  let { markers } = last;
  if (last.options !== options) {
    const previous = new Map(markers.map(marker => [marker.id, marker]));
    markers = layOutMarkers(scene, { ...options, previous: last.options?.scene === scene ? markers : [] }).map(marker =>
      replaceEqualDeep(previous.get(marker.id), marker)
    );
    setLast({ options, markers });
  }

  // Each native marker holds `select`, and would be drawn again if it changed with the view.
  const shown = useRef({ markers, scene, zoom: camera.zoom });
  useLayoutEffect(() => {
    shown.current = { markers, scene, zoom: camera.zoom };
  });
  const select = useCallback((tap: LatLon): void => {
    const stop = tappedStop(shown.current.markers, tap, shown.current.zoom);
    setSelection(stop && !stop.label?.isCard ? { id: stop.id, scene: shown.current.scene } : null);
  }, []);

  return { markers, select };
}
