/** "6 A-C" is "6". A small letter, as in "6a", names a platform of its own. */
function withoutSectors(platform: string): string {
  return platform.replace(/(\d[a-z]?)\s*[A-Z](\s*[-–]\s*[A-Z])?$/, '$1').trim();
}

/** A train that stops in other sectors of its platform has not moved. Null is unknown. */
export function isSamePlatform(a: string | null, b: string | null): boolean {
  if (a === null || b === null) return a === b;
  return withoutSectors(a) === withoutSectors(b);
}
