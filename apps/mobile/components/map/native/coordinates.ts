import type { LatLon } from '@tjt/core/geo/distance';
import type { Camera } from '@tjt/core/map/camera';
import type { Camera as NativeCamera, LatLng } from 'react-native-maps';

export function toLatLng([latitude, longitude]: LatLon): LatLng {
  return { latitude, longitude };
}

/** Android throws on an initial camera without pitch and heading. */
export function toNativeCamera({ center, zoom }: Camera): NativeCamera {
  return { center: toLatLng(center), zoom, pitch: 0, heading: 0 };
}
