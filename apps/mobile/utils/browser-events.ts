// Events of a browser that a phone does not have, and that must not reach the app.

/** In points: a pointer that moved further was dragging. */
const TAP_SLOP = 10;

/** A browser reports the end of a drag as a click on whatever moved along under the pointer, such as a sheet. */
export function ignoreClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  const checkClick = (event: MouseEvent): void => {
    const isByPointer = event.detail > 0;
    if (isByPointer && Math.hypot(event.x - start.x, event.y - start.y) > TAP_SLOP) event.stopPropagation();
  };
  addEventListener('click', checkClick, true);
}

/** Only a text area's `input` is of use. React and react-native-web would work through five more events for each key. */
export function ignoreKeysInTextAreas(): void {
  const checkEvent = (event: Event): void => {
    const isWayBack = event instanceof KeyboardEvent && event.key === 'Escape';
    if (event.target instanceof HTMLTextAreaElement && !isWayBack) event.stopPropagation();
  };
  for (const type of ['keydown', 'keypress', 'textInput', 'keyup', 'selectionchange']) {
    addEventListener(type, checkEvent, true);
  }
}
