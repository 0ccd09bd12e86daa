import type { Marker } from '@tjt/core/map/markers';
import type { DelayLevel } from '@tjt/core/status/delay';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, delayColors, TOUCH_TARGET } from '../../constants/theme';
import { mapColors } from './look';

// Plain views only: a native map draws a marker once, into a bitmap, and would miss an icon font that loads later.

export const DOT_SIZE = TOUCH_TARGET;
export const USER_SIZE = 28;

function circle(diameter: number, backgroundColor: string): ViewStyle {
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return { ...centred, width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

/** It points north; its marker is turned to the train's heading. A dark casing parts its ring from the white line. */
export function DotSymbol({ level, moving }: { level: DelayLevel; moving: boolean }): ReactElement {
  const color = level === 'unknown' ? mapColors.unknownDot : delayColors[level];
  const arrowColor = level === 'unknown' ? colors.text : colors.inverse;
  return (
    <View style={circle(DOT_SIZE, `${delayColors[level]}38`)}>
      <View style={circle(27, mapColors.casing)}>
        <View style={[circle(22, color), styles.dotRing]}>
          {moving && <View style={[styles.arrow, { borderBottomColor: arrowColor }]} />}
          {moving && <View style={[styles.arrow, styles.notch, { borderBottomColor: color }]} />}
        </View>
      </View>
    </View>
  );
}

/** The blue dot of every phone's map, which no station or train resembles. */
export function UserSymbol(): ReactElement {
  return (
    <View style={circle(USER_SIZE, `${colors.location}40`)}>
      <View style={[circle(16, colors.location), styles.userRing]} />
    </View>
  );
}

export function PlaceSymbol({ marker }: { marker: Marker }): ReactElement {
  const { line, radius, cancelled } = marker;
  if (!cancelled) return <View style={discOf(marker)} />;

  const bar = [styles.bar, { width: radius }];
  return (
    <View
      style={[circle(2 * radius, line === 'rest' ? mapColors.cancelledRest : mapColors.cancelledLeg), styles.casing]}
    >
      <View style={[bar, { transform: [{ rotate: '45deg' }] }]} />
      <View style={[bar, { transform: [{ rotate: '-45deg' }] }]} />
    </View>
  );
}

/** As in the run list, a stop that is still to come is a ring, and a passed one is filled. */
function discOf({ role, line, radius, state, label }: Marker): ViewStyle {
  const disc = (fill: string, borderColor: string, borderWidth = 2): ViewStyle => ({
    ...circle(2 * radius, fill),
    borderColor,
    borderWidth,
  });
  const color = mapColors[line];
  if (label?.isCard) return disc(mapColors.casing, mapColors.leg, 3);
  switch (role) {
    case 'town':
    case 'nonStop':
    case 'runEnd':
      return circle(2 * radius, color);
    case 'offLeg':
      return disc(state?.isPassed ? color : mapColors.casing, color);
    case 'onLeg':
      return state?.isPassed ? disc(mapColors.passed, mapColors.casing, 1.5) : disc(mapColors.casing, color);
    default:
      return disc(state?.isPassed ? mapColors.passed : mapColors.leg, mapColors.casing);
  }
}

const styles = StyleSheet.create({
  dotRing: { borderWidth: 3, borderColor: colors.text },
  arrow: {
    position: 'absolute',
    top: 2.5,
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 10,
    borderColor: 'transparent',
  },
  notch: { top: 10, borderBottomWidth: 3 },
  userRing: { borderWidth: 2, borderColor: colors.text },
  casing: { borderWidth: 2, borderColor: mapColors.casing },
  bar: { position: 'absolute', height: 1.5, backgroundColor: colors.text },
});
