/** The sources that are imported into a data file, in the order in which they are renewed. */
export const IMPORT_KINDS = ['timetable', 'track', 'punctuality'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The sources that are polled, and kept in memory. */
export const LIVE_KINDS = ['realtime', 'boards'] as const;
export type LiveKind = (typeof LIVE_KINDS)[number];

export const SOURCE_KINDS = [...IMPORT_KINDS, ...LIVE_KINDS];
