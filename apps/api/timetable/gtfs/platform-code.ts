import { plainNumber } from './values.ts';

/** Around Köln and in München-Pasing, DELFI has a planning system's numbers in place of the platforms'. */
const INTERNAL_CODES = { from: 82, to: 94 };
/** "Bahnsteig Gleis 6+7" */
const DESCRIBED_PLATFORM = /Gleis\s*(\d+)(?:\s*[+/]\s*(\d+))?/;

/** The platform that the station's signs show, from a stop's platform_code and stop_desc; null if unknown. */
export function platformOf(code: string, description: string): string | null {
  const platform = plainNumber(code);
  const number = Number(platform);
  if (!(number >= INTERNAL_CODES.from && number <= INTERNAL_CODES.to)) return platform || null;

  const [, first, second] = DESCRIBED_PLATFORM.exec(description) ?? [];
  if (first === platform || second === platform) return platform;
  // A single number there is no help: both sides of an island platform are described by the lower one.
  return second ? `${first}+${second}` : null;
}
