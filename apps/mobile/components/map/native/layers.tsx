import { boundsOf, grow } from '@tjt/core/map/geometry';
import type { Label, PlacedStop } from '@tjt/core/map/stop-layout';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useStore } from 'zustand';
import type { CanvasProps } from '../canvas';
import { markerOrder, strokesOf } from '../look';
import { DotSymbol, StopName, StopSymbol } from '../symbols';
import { toLatLng } from './coordinates';
import { ViewMarker } from './ViewMarker';

export const RouteLines = memo(function RouteLines({ lines }: Pick<CanvasProps, 'lines'>): ReactElement[] {
  return strokesOf(lines).map(({ key, points, color, width, order, testID }) => (
    <Polyline
      key={key}
      testID={testID}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={order}
    />
  ));
});

export const StopMarker = memo(function StopMarker({ stop }: { stop: PlacedStop }): ReactElement {
  const look = `${stop.role} ${stop.cancelled}`;
  return (
    <>
      <ViewMarker key={look} testID="stop-marker" point={stop.point} zIndex={markerOrder.stop}>
        <StopSymbol stop={stop} />
      </ViewMarker>
      {stop.label && <NameMarker key={look + JSON.stringify(stop.label)} stop={stop} label={stop.label} />}
    </>
  );
});

/** An anchor has to lie within its marker, so the marker spans both the name and the stop. */
function NameMarker({ stop, label }: { stop: PlacedStop; label: Label }): ReactElement {
  const corner = { x: label.x + label.width, y: label.y + label.height };
  const { x, y, width, height } = grow(boundsOf([{ x: 0, y: 0 }, label, corner]), 2);
  return (
    <ViewMarker point={stop.point} anchor={{ x: -x / width, y: -y / height }} zIndex={markerOrder.label}>
      <View style={{ width, height, paddingLeft: label.x - x, paddingTop: label.y - y }}>
        <StopName stop={stop} label={label} />
      </View>
    </ViewMarker>
  );
}

/** The only part of the map that renders when the train moves. */
export function DotMarker({ dot: store, onPressDot }: Pick<CanvasProps, 'dot' | 'onPressDot'>): ReactElement | null {
  const dot = useStore(store);
  if (!dot) return null;
  const moving = dot.heading !== null;
  return (
    <ViewMarker
      key={`${dot.level} ${moving}`}
      testID="train-dot"
      point={dot.point}
      rotation={dot.heading ?? 0}
      zIndex={markerOrder.dot}
      flat
      tappable
      onPress={onPressDot}
    >
      <DotSymbol level={dot.level} moving={moving} />
    </ViewMarker>
  );
}
