import { freeArea, MAX_ZOOM, MIN_ZOOM, zoomForSpan, type Camera } from '@tjt/core/map/camera';
import type { Marker } from '@tjt/core/map/markers';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type MapPressEvent, type Region } from 'react-native-maps';
import { useStore } from 'zustand';
import { FLIGHT_DURATION, type CanvasProps } from './canvas';
import { mapColors, markerOrder } from './look';
import { toLatLng, toNativeCamera } from './native/coordinates';
import { googleStyle } from './native/googleStyle';
import { DotMarker, PlaceMarker, RouteLines } from './native/layers';
import { ViewMarker } from './native/ViewMarker';
import { UserSymbol } from './symbols';

/** What the open card of a stop says. */
function cardText(markers: Marker[]): string | undefined {
  const stop = markers.find(({ label }) => label?.isCard);
  return stop && [stop.name, ...(stop.state?.details ?? []).map(({ text }) => text)].join(', ');
}

/** The phone's map: Google's, through react-native-maps. */
export function MapCanvas({ ref, ...props }: CanvasProps): ReactElement {
  const { description, lines, markers, dot, userLocation, viewport, camera } = props;
  const { onCameraChange, onGesture, onPress, onPressDot } = props;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const dotDescription = useStore(dot, state => state?.description);
  const card = cardText(markers);

  useEffect(() => {
    if (card) AccessibilityInfo.announceForAccessibility(card);
  }, [card]);

  // Android drops camera commands until the map is ready, so the last one waits.
  const waiting = useRef<Camera | null>(camera);
  const start = (): void => {
    if (waiting.current) map.current?.setCamera(toNativeCamera(waiting.current));
    waiting.current = null;
  };

  useImperativeHandle(ref, () => ({
    moveTo(target, animated) {
      if (waiting.current) waiting.current = target;
      else if (animated) map.current?.animateCamera(toNativeCamera(target), { duration: FLIGHT_DURATION });
      else map.current?.setCamera(toNativeCamera(target));
    },
    keepCentred: point => map.current?.setCamera({ center: toLatLng(point) }),
  }));

  const reportMotion = ({ latitude, longitude, longitudeDelta }: Region, { isGesture }: Details): void => {
    const zoom = zoomForSpan(longitudeDelta, viewport.width);
    if (isGesture) onGesture(zoom);
    onCameraChange({ center: [latitude, longitude], zoom }, false);
  };

  // A region's centre is the mean of its latitudes, which on a Mercator map is some points off the camera's.
  const reportRest = async (): Promise<void> => {
    const rest = await map.current?.getCamera().catch(() => null);
    if (rest?.zoom) onCameraChange({ center: [rest.center.latitude, rest.center.longitude], zoom: rest.zoom }, true);
  };

  // A marker's press bubbles up to the map.
  const reportPress = ({ nativeEvent: { action, coordinate } }: MapPressEvent): void => {
    if (action !== 'marker-press') onPress([coordinate.latitude, coordinate.longitude]);
  };

  const free = freeArea(viewport);
  return (
    <>
      <MapView
        ref={map}
        testID="native-map"
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        customMapStyle={googleStyle(camera.zoom)}
        userInterfaceStyle="dark"
        loadingBackgroundColor={mapColors.land}
        initialCamera={initialCamera}
        // It centres the camera in the free area, and keeps Google's logo above the sheet, as its terms demand.
        mapPadding={{ top: viewport.top, bottom: viewport.bottom, left: 0, right: 0 }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        onMapReady={start}
        onPress={reportPress}
        onRegionChangeStart={reportMotion}
        onRegionChange={reportMotion}
        onRegionChangeComplete={reportRest}
      >
        <RouteLines lines={lines} />
        {markers.map(marker => (
          <PlaceMarker key={marker.id} marker={marker} onPress={onPress} />
        ))}
        {userLocation && (
          <ViewMarker testID="user-location" point={userLocation} zIndex={markerOrder.user}>
            <UserSymbol />
          </ViewMarker>
        )}
        <DotMarker dot={dot} onPressDot={onPressDot} />
      </MapView>
      {/* The library does not hand labels on to the map or its markers, so this view speaks for both. */}
      <View
        accessible
        role="img"
        aria-label={[description, dotDescription, card].filter(Boolean).join('. ')}
        style={[styles.spoken, { top: free.y, height: free.height }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, backgroundColor: mapColors.land },
  spoken: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
