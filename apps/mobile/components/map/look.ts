import type { LatLon } from '@tjt/core/geo/distance';
import type { LineRole, Place } from '@tjt/core/map/place';
import type { SceneLine } from '@tjt/core/map/scene';
import { colors } from '../../constants/theme';

export const mapColors = {
  land: colors.map,
  water: '#08080A',
  river: '#1D2631',
  border: '#303036',
  coast: '#48484F',
  casing: '#000000',
  leg: colors.text,
  otherLeg: '#A4A4AB',
  rest: '#5C5C62',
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

/** Each line's casing lies just under it, and over the dimmer lines. */
const LINES: Record<LineRole, { width: number; order: number; cancelledColor: string; testID: string }> = {
  rest: { width: 2.5, order: 1, cancelledColor: mapColors.cancelledRest, testID: 'route-rest' },
  otherLeg: { width: 4, order: 3, cancelledColor: mapColors.cancelledLeg, testID: 'route-other-leg' },
  leg: { width: 4, order: 5, cancelledColor: mapColors.cancelledLeg, testID: 'route-leg' },
};
const CANCELLED_WIDTH = 2.5;
const CASING = 4;

function strokesOfLine({ key, points, role, cancelled }: SceneLine): Stroke[] {
  const { width, order, cancelledColor, testID } = LINES[role];
  const look = cancelled ? { color: cancelledColor, width: CANCELLED_WIDTH } : { color: mapColors[role], width };
  const line = { key: `${role} ${cancelled} ${key}`, points, ...look, order, testID };
  if (role === 'rest') return [line];

  const casing = { key: `casing ${line.key}`, points, color: mapColors.casing, width: line.width + CASING };
  return [{ ...casing, order: order - 1 }, cancelled ? { ...line, testID: 'route-cancelled' } : line];
}

/** From the bottom up. No line is dashed: Google's map counts dashes in metres on iOS and in pixels on Android. */
export function strokesOf(lines: readonly SceneLine[] = []): Stroke[] {
  return lines.flatMap(strokesOfLine).sort((a, b) => a.order - b.order);
}
