/** Focus can scroll hidden overflow, which would leave a sheet standing too high. */
export const CLIPPING = { overflow: 'clip' };

/**
 * The browser moves such an element without painting it again. While an animation of its transform is pending, Chromium
 * also leaves out sorting the whole page into layers in each frame. This one, from public/index.html, never starts.
 */
export const MOVING = { willChange: 'transform', animation: 'pending-move 1s 9999999s' };

/** It keeps a keyboard's focus out of the layer, and the browser from painting it, without restyling its parts. */
export const UNSEEN = { contentVisibility: 'hidden' };

/** A key then lays out the text area alone, and not every view round it. */
export const TEXT_AREA = {
  parent: { display: 'block' },
  input: { display: 'block', width: '100%', contain: 'strict' },
};
