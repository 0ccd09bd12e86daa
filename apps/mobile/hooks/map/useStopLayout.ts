import type { Camera, Viewport } from '@tjt/core/map/camera';
import type { Scene } from '@tjt/core/map/scene';
import { layOutStops, type PlacedStop } from '@tjt/core/map/stop-layout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { measureText } from '../../components/map/measureText';

/** The markers and names for the present view. Those that stay as they are keep their identity, and are not redrawn. */
export function useStopLayout(scene: Scene | null, camera: Camera, viewport: Viewport): PlacedStop[] {
  const { fontScale } = useWindowDimensions();
  const view = useMemo(() => ({ scene, camera, viewport, fontScale }), [scene, camera, viewport, fontScale]);
  const [last, setLast] = useState<{ view: typeof view | null; stops: PlacedStop[] }>({ view: null, stops: [] });
  if (last.view === view) return last.stops;

  const previous = last.view?.scene === scene ? last.stops : [];
  const placed = scene ? layOutStops(scene, { camera, viewport, fontScale, measure: measureText, previous }) : [];
  const stops = replaceEqualDeep(last.stops, placed);
  setLast({ view, stops });
  return stops;
}
