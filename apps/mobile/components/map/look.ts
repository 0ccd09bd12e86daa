import type { LatLon } from '@tjt/core/geo/distance';
import type { Place } from '@tjt/core/map/place';
import type { SceneLine } from '@tjt/core/map/scene';
import { colors } from '../../constants/theme';

export const mapColors = {
  land: colors.map,
  water: '#08080A',
  river: '#1D2631',
  border: '#303036',
  casing: '#000000',
  leg: colors.text,
  rest: '#6A6A70',
  cancelledLeg: colors.red,
  cancelledRest: '#8A3436',
  legName: '#C9C9CE',
  restName: colors.grey,
  passed: '#8E8E94',
  minorName: '#86868C',
  /** Darker than the grey of text, to stand out from its white ring and the white line. */
  unknownDot: '#5E5E66',
} as const;

export const markerOrder = { label: 1, place: 2, user: 3, dot: 4, card: 5 } as const;

export function markerTestID({ role }: Place): string {
  return role === 'nonStop' || role === 'town' ? `${role}-marker` : 'stop-marker';
}

export interface Stroke {
  key: string;
  points: LatLon[];
  color: string;
  width: number;
  /** Higher is drawn on top. */
  order: number;
  testID?: string;
}

function strokesOfLine({ key, points, onLeg, cancelled }: SceneLine): Stroke[] {
  if (!onLeg) {
    const color = cancelled ? mapColors.cancelledRest : mapColors.rest;
    return [{ key: `rest ${key}`, points, color, width: 2.5, order: 1, testID: 'route-rest' }];
  }
  const casing = { key: `casing ${key}`, points, color: mapColors.casing, width: cancelled ? 6.5 : 8, order: 2 };
  const line = cancelled
    ? { key: `cancelled ${key}`, color: mapColors.cancelledLeg, width: 2.5, order: 3, testID: 'route-cancelled' }
    : { key: `leg ${key}`, color: mapColors.leg, width: 4, order: 4, testID: 'route-leg' };
  return [casing, { ...line, points }];
}

/** From the bottom up. No line is dashed: Google's map counts dashes in metres on iOS and in pixels on Android. */
export function strokesOf(lines: readonly SceneLine[] = []): Stroke[] {
  return lines.flatMap(strokesOfLine).sort((a, b) => a.order - b.order);
}
