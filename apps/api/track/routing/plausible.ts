const DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_METRES = 10_000;
const FASTEST_AVERAGE_KMH = 270;
/** A way this direct is taken even if the timetable makes it too fast, since then the timetable is at fault. */
const DIRECT_FACTOR = 1.4;

function longestDetourMetres(directMetres: number): number {
  return DETOUR_FACTOR * directMetres + DETOUR_ALLOWANCE_METRES;
}

function furthestMetresIn(minutes: number | null): number {
  return minutes === null ? Infinity : (FASTEST_AVERAGE_KMH * 1000 * minutes) / 60;
}

/** A longer way is a detour round a hole in the data, and a straight line is nearer the truth. */
export function longestPlausibleMetres(directMetres: number, minutes: number | null): number {
  const direct = DIRECT_FACTOR * directMetres + DETOUR_ALLOWANCE_METRES / 2;
  return Math.min(longestDetourMetres(directMetres), Math.max(direct, furthestMetresIn(minutes)));
}

export function isPlausible(metres: number, directMetres: number, minutes: number | null): boolean {
  return metres < Math.min(longestDetourMetres(directMetres), furthestMetresIn(minutes));
}
