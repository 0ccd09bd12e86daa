import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A stand-in for react-native-maps that shows its props, and counts renders and camera commands. */
export const nativeMap = {
  renderMap: jest.fn(),
  renderPolyline: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
};

export const PROVIDER_GOOGLE = 'google';

export default function MapView({ ref, onMapReady, ...props }: any) {
  nativeMap.renderMap();
  useImperativeHandle(ref, () => nativeMap);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a map becomes ready once
  useEffect(() => onMapReady(), []);
  return <View {...props} />;
}

export function Polyline(props: any) {
  nativeMap.renderPolyline();
  return <View {...props} />;
}

export function Marker(props: any) {
  return <View {...props} />;
}
