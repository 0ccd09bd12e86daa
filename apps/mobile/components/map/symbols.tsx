import type { PlacedStop, Label } from '@tjt/core/map/stop-layout';
import type { DelayLevel } from '@tjt/core/status/delay';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { colors, delayColors, TOUCH_TARGET } from '../../constants/theme';
import { mapColors } from './look';

// Plain views only: a native map draws a marker once, into a bitmap, and would miss an icon font that loads later.

export const DOT_SIZE = TOUCH_TARGET;
export const USER_SIZE = 28;

function circle(diameter: number, backgroundColor: string): ViewStyle {
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return { ...centred, width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

/** It points north; its marker is turned to the train's heading. */
export function DotSymbol({ level, moving }: { level: DelayLevel; moving: boolean }): ReactElement {
  const color = delayColors[level];
  return (
    <View style={circle(DOT_SIZE, `${color}38`)}>
      <View style={[circle(22, color), styles.dotRing]}>
        {moving && <View style={styles.arrow} />}
        {moving && <View style={[styles.arrow, styles.notch, { borderBottomColor: color }]} />}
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

export function StopSymbol({ stop: { role, radius, cancelled } }: { stop: PlacedStop }): ReactElement {
  const size = 2 * radius;
  const onLeg = role === 'legEnd' || role === 'onLeg';
  if (cancelled) {
    const bar = [styles.bar, { width: radius }];
    return (
      <View style={[circle(size, onLeg ? mapColors.cancelledLeg : mapColors.cancelledRest), styles.casing]}>
        <View style={[bar, { transform: [{ rotate: '45deg' }] }]} />
        <View style={[bar, { transform: [{ rotate: '-45deg' }] }]} />
      </View>
    );
  }
  if (role === 'legEnd') return <View style={[circle(size, mapColors.leg), styles.casing]} />;
  const ring = { borderWidth: 2, borderColor: onLeg ? mapColors.leg : mapColors.rest };
  return <View style={[circle(size, role === 'runEnd' ? mapColors.rest : mapColors.casing), ring]} />;
}

const NAME_COLORS = {
  legEnd: colors.text,
  onLeg: mapColors.legName,
  runEnd: mapColors.restName,
  offLeg: mapColors.restName,
};

const ALIGN_ITEMS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export function StopName({ stop, label }: { stop: PlacedStop; label: Label }): ReactElement {
  const { width, height, lines, font, align } = label;
  const type = {
    color: stop.cancelled ? colors.red : NAME_COLORS[stop.role],
    fontSize: font.size,
    fontWeight: font.bold ? '700' : '500',
    lineHeight: height / lines.length,
    textDecorationLine: stop.cancelled ? 'line-through' : 'none',
  } as const;
  return (
    <View testID="stop-name" style={{ width, height, alignItems: ALIGN_ITEMS[align] }}>
      {lines.map(line => (
        // The layout has already applied the user's text size.
        <Text key={line} allowFontScaling={false} adjustsFontSizeToFit numberOfLines={1} style={[styles.name, type]}>
          {line}
        </Text>
      ))}
    </View>
  );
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
    borderBottomColor: colors.inverse,
  },
  notch: { top: 10, borderBottomWidth: 3 },
  userRing: { borderWidth: 2, borderColor: colors.text },
  casing: { borderWidth: 2, borderColor: mapColors.casing },
  bar: { position: 'absolute', height: 1.5, backgroundColor: colors.text },
  name: { textShadowColor: mapColors.land, textShadowRadius: 3 },
});
