import { about } from '@tjt/core/text/en/about';

export const CREDITS = {
  builtIn: about.notices.builtInTrack,
  db: about.notices.dbTrack,
  openStreetMap: about.notices.openStreetMap,
  /** Lines without attributes are nearly always traced from OpenStreetMap, whose licence asks for credit. */
  unknown: about.notices.unknownTrack,
} as const;
