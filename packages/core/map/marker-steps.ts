import type { Marker } from './markers.ts';

/**
 * One step from the markers on screen to those wanted. All that are not wanted go, and of the others at most `count`
 * are added or changed, the most important first. The last step returns `wanted` itself.
 */
export function stepTowards<Item extends Pick<Marker, 'id'>>(shown: Item[], wanted: Item[], count: number): Item[] {
  const onScreen = new Map(shown.map(marker => [marker.id, marker]));
  const postponed = new Set(wanted.filter(marker => onScreen.get(marker.id) !== marker).slice(count));
  if (postponed.size === 0) return wanted;
  return wanted.flatMap(marker => (postponed.has(marker) ? (onScreen.get(marker.id) ?? []) : marker));
}
