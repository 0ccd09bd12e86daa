/** Nothing can be shared to the preview, and it keeps no copies of files. */
export function useSharedTicket(): void {}
