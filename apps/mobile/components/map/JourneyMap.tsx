import type { LatLon } from '@tjt/core/geo/distance';
import type { Viewport } from '@tjt/core/map/camera';
import type { Size } from '@tjt/core/map/geometry';
import type { Scene } from '@tjt/core/map/scene';
import { stopStates } from '@tjt/core/map/stop-states';
import { isShownAt, positionAt, type Course } from '@tjt/core/position/course';
import { pointAt } from '@tjt/core/position/path';
import type { TripState } from '@tjt/core/status/trip-state';
import { startTransition, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { showTrain } from '../../context/camera';
import { haptics } from '../../utils/haptics';
import type { CanvasHandle } from './canvas';
import { createDotStore } from './dot';
import { useCamera } from '../../hooks/map/useCamera';
import { useMovingDot } from '../../hooks/map/useMovingDot';
import { useScene } from '../../hooks/map/useScene';
import { useSize } from '../../hooks/map/useSize';
import { useStable } from '../../hooks/ui/useStable';
import { useMarkers } from '../../hooks/map/useMarkers';
import { MapCanvas } from './MapCanvas';
import { controlsBox, MapControls } from './MapControls';

export interface JourneyMapProps {
  state: TripState | null;
  /** That trip and those that changes link it to, in the order of travel. */
  chain: TripState[];
  /** What the status bar and notices, and the sheet, cover. */
  insets: { top: number; bottom: number };
  userLocation: LatLon | null;
  /** False while nobody can see the map; then it runs no timers and asks for no frames. */
  active: boolean;
  onOpenAbout(): void;
}

/** The map of one journey, with its controls. It fills its parent. */
export function JourneyMap(props: JourneyMapProps): ReactElement {
  const { size, attach, onLayout } = useSize();
  return (
    <View ref={attach} testID="journey-map" style={styles.map} onLayout={onLayout}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function pressDot(): void {
  haptics.tap();
  showTrain();
}

function describe(scene: Scene | null): string {
  if (!scene) return t('map.ofGermany');
  const [origin, destination] = scene.ends;
  return t('map.ofRoute', { origin: origin.name, destination: destination.name });
}

/** To the minute, which is near enough for names to keep clear of the dot. */
function trainPoint(course: Course, now: number): LatLon | null {
  return isShownAt(course, now) ? pointAt(course.path, positionAt(course, now).distance) : null;
}

function SizedMap({
  state,
  chain,
  insets,
  userLocation,
  active,
  onOpenAbout,
  size,
}: JourneyMapProps & { size: Size }): ReactElement {
  const canvas = useRef<CanvasHandle>(null);
  const viewport = useStable<Viewport>({ ...size, ...insets, controls: controlsBox(size.width, insets.top) });
  const { scene, course } = useScene(state, chain);
  const [dot] = useState(createDotStore);
  const hasDot = useStore(dot, shown => shown !== null);
  const camera = useCamera({ canvas, trip: state?.journey.trip, scene, viewport, dot, userLocation, active });
  const tripId = state?.journey.trip.id;
  const states = useStable(useMemo(() => stopStates(t, chain, tripId), [chain, tripId]));
  const train = useStable(state && course && trainPoint(course, state.now));
  // A new viewport usually moves the camera too. In one transition with its report, the names are placed once for both.
  const [seenViewport, setSeenViewport] = useState(viewport);
  useLayoutEffect(() => startTransition(() => setSeenViewport(viewport)), [viewport]);
  const { markers, select } = useMarkers({ scene, states, train, camera: camera.seen, viewport: seenViewport });
  useMovingDot(dot, course, camera.seen.zoom, active);

  return (
    <>
      <MapCanvas
        ref={canvas}
        description={describe(scene)}
        lines={scene?.lines}
        markers={markers}
        dot={dot}
        userLocation={userLocation}
        viewport={viewport}
        camera={camera.seen}
        onCameraChange={camera.report}
        onGesture={camera.grab}
        onPress={select}
        onPressDot={pressDot}
      />
      <MapControls
        box={viewport.controls}
        hasRoute={scene !== null}
        hasDot={hasDot}
        following={camera.following}
        onOpenAbout={onOpenAbout}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, backgroundColor: colors.map, overflow: 'hidden' },
});
