/** The server that serves the preview is also its API. */
export const API_URL: string = window.location.origin;
