export const CREDITS = {
  db: 'DB InfraGO AG (formerly DB Netz AG), CC BY 4.0; simplified',
  openStreetMap: '© OpenStreetMap contributors, ODbL',
  /** Lines without attributes are nearly always traced from OpenStreetMap, whose licence asks for credit. */
  unknown: 'Lines of no stated source, which may be © OpenStreetMap contributors, ODbL',
} as const;
