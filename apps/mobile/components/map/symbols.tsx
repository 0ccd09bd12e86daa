import type { Change } from '@tjt/core/changes/change';
import type { Marker } from '@tjt/core/map/markers';
import type { DelayLevel } from '@tjt/core/status/delay';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { colors, delayColors, TOUCH_TARGET } from '../../constants/theme';
import { mapColors } from './look';
import { Shape } from './marker-parts';

// Plain views only: a native map draws a marker once, into a bitmap, and would miss an icon font that loads later.

export const DOT_SIZE = TOUCH_TARGET;
export const USER_SIZE = 28;

function circle(diameter: number, backgroundColor: string): ViewStyle {
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return { ...centred, width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

function casedCircle(radius: number, color: string): ViewStyle {
  return { ...circle(2 * radius, color), borderWidth: 2, borderColor: mapColors.casing };
}

/** It points north; its marker is turned to the train's heading. A dark casing parts its ring from the white line. */
export function DotSymbol({ level, moving }: { level: DelayLevel; moving: boolean }): ReactElement {
  const color = level === 'unknown' ? mapColors.unknownDot : delayColors[level];
  const arrowColor = level === 'unknown' ? colors.text : colors.inverse;
  return (
    <Shape style={circle(DOT_SIZE, `${delayColors[level]}38`)}>
      <Shape style={circle(27, mapColors.casing)}>
        <Shape style={{ ...circle(22, color), ...styles.dotRing }}>
          {moving && <Shape style={{ ...styles.arrow, borderBottomColor: arrowColor }} />}
          {moving && <Shape style={{ ...styles.arrow, ...styles.notch, borderBottomColor: color }} />}
        </Shape>
      </Shape>
    </Shape>
  );
}

/** The blue dot of every phone's map, which no station or train resembles. */
export function UserSymbol(): ReactElement {
  return (
    <Shape style={circle(USER_SIZE, `${colors.location}40`)}>
      <Shape style={{ ...circle(16, colors.location), ...styles.userRing }} />
    </Shape>
  );
}

export function PlaceSymbol({ marker }: { marker: Marker }): ReactElement {
  const { line, radius, cancelled, state } = marker;
  if (state?.change) return <ChangeSymbol radius={radius} {...state.change} />;
  if (!cancelled) return <Shape style={discOf(marker)} />;
  return (
    <Shape style={casedCircle(radius, line === 'rest' ? mapColors.cancelledRest : mapColors.cancelledLeg)}>
      <Cross size={radius} color={colors.text} />
    </Shape>
  );
}

function Cross({ size, color }: { size: number; color: string }): ReactElement[] {
  return ['rotate(45deg)', 'rotate(-45deg)'].map(transform => (
    <Shape key={transform} style={{ ...styles.bar, width: size, backgroundColor: color, transform }} />
  ));
}

/** Two arrows while all is well, an exclamation mark when it is not, and a cross once the train has gone. */
function ChangeSymbol({ radius, state, level }: { radius: number } & Pick<Change, 'state' | 'level'>): ReactElement {
  const neutral = state === 'made' ? mapColors.passed : mapColors.leg;
  return (
    <Shape testID={`change-${state}`} style={casedCircle(radius, level === 'unknown' ? neutral : delayColors[level])}>
      {(state === 'safe' || state === 'made') &&
        ['rotate(0deg)', 'rotate(180deg)'].map(transform => (
          <Shape key={transform} style={{ ...styles.changeArrow, transform }}>
            <Shape style={styles.shaft} />
            <Shape style={styles.head} />
          </Shape>
        ))}
      {(state === 'tight' || state === 'atRisk') &&
        [7, 2.5].map(height => <Shape key={height} style={{ ...styles.mark, height }} />)}
      {state === 'missed' && <Cross size={radius} color={colors.inverse} />}
    </Shape>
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

const styles = {
  dotRing: { position: 'relative', borderWidth: 3, borderColor: colors.text },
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
  bar: { position: 'absolute', height: 2 },
  changeArrow: { flexDirection: 'row', alignItems: 'center' },
  shaft: { width: 7, height: 2, backgroundColor: colors.inverse },
  head: {
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderLeftWidth: 4,
    borderColor: 'transparent',
    borderLeftColor: colors.inverse,
  },
  mark: { width: 2.5, marginBlock: 0.75, borderRadius: 1.25, backgroundColor: colors.inverse },
} satisfies Record<string, ViewStyle>;
