/**
 * What follows a platform's number to name a part of it: "A-C", "a-c", "ABC", "D" or "Nord". One small letter, as in
 * "6a", names a platform of its own.
 */
const SECTORS = /(\d[a-z]??)\s*([A-Z]([\s,/–-]*[A-Z])*|[a-z]\s*[/–-]\s*[a-z]|Nord|Süd|Ost|West)$/;

/** "6 A-C" is 6, and "6+7" is either. */
function tracksOf(platform: string): string[] {
  return platform
    .trim()
    .replace(SECTORS, '$1')
    .split(/\s*[+/]\s*/);
}

/** A train that stops in other sectors of its platform has not moved. Null is unknown. */
export function isSamePlatform(a: string | null, b: string | null): boolean {
  if (a === b) return true;
  if (a === null || b === null) return false;
  return tracksOf(a).some(track => tracksOf(b).includes(track));
}
