/** Focus can scroll hidden overflow, which would leave a sheet standing too high. */
export const CLIPPING = { overflow: 'clip' };

/**
 * The browser moves such an element without painting it again. While an animation of its transform is pending, Chromium
 * also leaves out sorting the whole page into layers in each frame. This one, from public/index.html, never starts.
 */
export const MOVING = { willChange: 'transform', animation: 'pending-move 1s 9999999s' };
