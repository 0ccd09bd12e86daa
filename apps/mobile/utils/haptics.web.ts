/** Browsers block vibration that no tap caused, so the preview stays still. */
export const haptics = { tap: (): void => {}, success: (): void => {} };
