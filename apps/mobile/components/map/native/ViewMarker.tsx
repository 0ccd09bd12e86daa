import type { LatLon } from '@tjt/core/geo/distance';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { toLatLng } from './coordinates';

const CENTRE = { x: 0.5, y: 0.5 };
const DRAWING_TIME = 300;

type ViewMarkerProps = Omit<MapMarkerProps, 'coordinate'> & { point: LatLon };

/**
 * A marker that shows its children as they were when it was mounted: give it a new key to change them. While it tracks
 * changes, Android draws a new bitmap on every move and iOS on every frame, so it tracks only until it has been drawn.
 */
export function ViewMarker({ point, children, ...rest }: ViewMarkerProps): ReactElement {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_TIME);
    return () => clearTimeout(timer);
  }, []);

  // On iOS a tap on a tappable marker centres the camera on it.
  return (
    <Marker coordinate={toLatLng(point)} anchor={CENTRE} tappable={false} tracksViewChanges={!isDrawn} {...rest}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
