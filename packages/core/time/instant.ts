export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

export function parseInstant(iso: string | null): number | null {
  return iso === null ? null : Date.parse(iso);
}
