import type { ViewStyle } from 'react-native';

/** For the view that a sheet reaches beyond. */
export const CLIPPING: ViewStyle = { overflow: 'hidden' };

/** For a view that is moved in every frame. */
export const MOVING: ViewStyle = {};
