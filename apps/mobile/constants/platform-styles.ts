import type { TextStyle, ViewStyle } from 'react-native';

/** For the view that a sheet reaches beyond. */
export const CLIPPING: ViewStyle = { overflow: 'hidden' };

/** For a view that is moved in every frame. */
export const MOVING: ViewStyle = {};

/** For a layer that stays laid out while nobody sees it. */
export const UNSEEN: ViewStyle = {};

/** For a text area whose height does not come from a number of lines, and the view round it. */
export const TEXT_AREA: { parent?: ViewStyle; input?: TextStyle } = {};
