/** The server that serves the preview is also its API. */
export const API_URL: string = window.location.origin;

export const IS_API_URL_USABLE: boolean = true;
