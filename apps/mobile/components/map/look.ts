import type { LatLon } from '@tjt/core/geo/distance';
import type { SceneLine } from '@tjt/core/map/scene';
import { colors } from '../../constants/theme';

export const mapColors = {
  land: colors.map,
  water: '#08080A',
  border: '#303036',
  casing: '#000000',
  leg: colors.text,
  rest: '#6A6A70',
  cancelledLeg: colors.red,
  cancelledRest: '#8A3436',
  legName: '#C9C9CE',
  restName: colors.grey,
} as const;

export const markerOrder = { stop: 1, label: 2, user: 3, dot: 4 } as const;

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
