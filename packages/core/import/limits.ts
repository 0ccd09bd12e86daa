import { SECOND } from '../time/instant.ts';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
/** The memory for all that is unpacked to read a PDF's text, which leaves out its pictures. */
export const MAX_UNPACKED_BYTES = 16 * MEGABYTE;
export const MAX_PAGES = 20;
export const MAX_CHARACTERS = 100_000;
export const MAX_TRAINS = 50;
export const MAX_READING_TIME = 20 * SECOND;
/** Of a station or a product. It also keeps every pattern's work short. */
export const MAX_NAME_LENGTH = 100;
