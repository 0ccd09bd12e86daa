import { boundsOf, grow } from '@tjt/core/map/geometry';
import type { Label, Marker } from '@tjt/core/map/markers';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useStore } from 'zustand';
import type { CanvasProps } from '../canvas';
import { markerOrder, markerTestID, strokesOf } from '../look';
import { PlaceLabel, TEXT_SLACK } from '../PlaceLabel';
import { DotSymbol, PlaceSymbol } from '../symbols';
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

type PlaceMarkerProps = { marker: Marker } & Pick<CanvasProps, 'onPress'>;

/** On iOS a tap goes through to the map. On Android every marker takes it, and so has to hand it on. */
export const PlaceMarker = memo(function PlaceMarker({ marker, onPress }: PlaceMarkerProps): ReactElement {
  const { point, role, line, cancelled, state, label } = marker;
  const look = JSON.stringify([role, line, cancelled, state?.isPassed, state?.isNext, state?.change, label?.isCard]);
  const press = (): void => onPress(point);
  return (
    <>
      <ViewMarker key={look} testID={markerTestID(marker)} point={point} zIndex={markerOrder.place} onPress={press}>
        <PlaceSymbol marker={marker} />
      </ViewMarker>
      {label && <LabelMarker key={look + JSON.stringify(label)} marker={marker} label={label} onPress={press} />}
    </>
  );
});

/** An anchor has to lie within its marker, so the marker spans both the label and the place. */
function LabelMarker({ marker, label, onPress }: { marker: Marker; label: Label; onPress(): void }): ReactElement {
  const topLeft = { x: label.x - TEXT_SLACK, y: label.y };
  const bottomRight = { x: label.x + label.width + TEXT_SLACK, y: label.y + label.height };
  const { x, y, width, height } = grow(boundsOf([{ x: 0, y: 0 }, topLeft, bottomRight]), 2);
  return (
    <ViewMarker
      point={marker.point}
      anchor={{ x: -x / width, y: -y / height }}
      zIndex={label.isCard ? markerOrder.card : markerOrder.label}
      onPress={onPress}
    >
      <View style={{ width, height, paddingLeft: label.x - x, paddingTop: label.y - y }}>
        <PlaceLabel marker={marker} label={label} />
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
