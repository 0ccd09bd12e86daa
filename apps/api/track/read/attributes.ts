import { type LineAttributes, TRAIT } from '../network/line.ts';

/** A line's attribute by its lower-case name, as lower-case text; empty where it has none. */
export type Tags = (name: string) => string;

const KM_PER_MILE = 1.609;
const FASTEST_KMH = 400;
const SLOWEST_KMH = 10;

/** The highest figure in "160", "160 km/h", "ab 120 bis 160 km/h", "120;160" or "100 mph". */
function parseKmh(text: string): number | null {
  const figures = text.match(/\d+(?:[.,]\d+)?/g)?.slice(0, 10) ?? [];
  const highest = Math.max(...figures.map(figure => parseInt(figure)));
  const kmh = Math.round(text.includes('mph') ? highest * KM_PER_MILE : highest);
  return kmh >= SLOWEST_KMH && kmh <= FASTEST_KMH ? kmh : null;
}

/** Each rule names an attribute of DB's or a tag of OpenStreetMap's. */
const TRAIT_RULES: [name: string, value: RegExp, trait: number][] = [
  ['elektrifizierung', /^nicht/, TRAIT.unelectrified],
  ['elektrifizierung', /^stromschiene/, TRAIT.suburban],
  ['bahnnutzung', /^(gz-bahn|hafenbahn)/, TRAIT.freight],
  ['bahnnutzung', /^s-bahn/, TRAIT.suburban],
  ['bahnart', /^nebenbahn/, TRAIT.branch],
  ['electrified', /^(no|false)$/, TRAIT.unelectrified],
  ['electrified', /^(4th_)?rail$/, TRAIT.suburban],
  ['railway:traffic_mode', /^freight$/, TRAIT.freight],
  ['usage', /^branch$/, TRAIT.branch],
  ['usage', /^(industrial|military|tourism|test)$/, TRAIT.siding],
  ['service', /^(yard|spur|siding)$/, TRAIT.siding],
  ['highspeed', /^yes$/, TRAIT.highSpeed],
];

const DROP_RULES: [name: string, value: RegExp, reason: string][] = [
  ['bauzustand', /^im bau/, 'under construction'],
  ['railway', /^(construction|proposed)$/, 'under construction'],
  ['railway', /^(abandoned|disused|razed|dismantled)$/, 'out of use'],
  ['railway', /^(?!rail$)./, 'not for main-line trains'],
  ['bahnart', /^schmalspur/, 'not for main-line trains'],
  ['bahnnutzung', /^seilzug/, 'not for main-line trains'],
];

export function attributesOf(tags: Tags): LineAttributes {
  return {
    kmh: parseKmh(tags('geschwindigkeit') || tags('maxspeed')),
    traits: TRAIT_RULES.reduce((traits, [name, value, trait]) => (value.test(tags(name)) ? traits | trait : traits), 0),
  };
}

/** Why no long-distance train can use this line; null if one can. */
export function reasonToDrop(tags: Tags): string | null {
  return DROP_RULES.find(([name, value]) => value.test(tags(name)))?.[2] ?? null;
}
