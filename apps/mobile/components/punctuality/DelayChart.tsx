import type { MonthHistory } from '@tjt/core/model/punctuality';
import { chartPoints } from '@tjt/core/punctuality/chart';
import { describeChart, formatMonth } from '@tjt/core/punctuality/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { Hint } from '../ui/Hint';

const WIDTH = 112;
const HEIGHT = 40;
const DOT_RADIUS = 2.5;

/** A share of the width or height, inset so that a dot at the edge is whole. */
function inset(length: number, share: number): number {
  return DOT_RADIUS + share * (length - 2 * DOT_RADIUS);
}

export function DelayChart({ months }: { months: MonthHistory[] }): ReactElement | null {
  const points = chartPoints(months);
  if (points.length === 0) return null;

  const line = points.map(({ x, y, followsPrevious }) => {
    return `${followsPrevious ? 'L' : 'M'}${inset(WIDTH, x)} ${inset(HEIGHT, y)}`;
  });
  return (
    <View accessible role="img" aria-label={describeChart(t, points)}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={line.join(' ')} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
        {points.map(({ month, x, y }) => (
          <Circle key={month} cx={inset(WIDTH, x)} cy={inset(HEIGHT, y)} r={DOT_RADIUS} fill={colors.text} />
        ))}
      </Svg>
      <View style={styles.axis}>
        <Hint size="caption">{formatMonth(t, points[0].month)}</Hint>
        <Hint size="caption">{formatMonth(t, points[points.length - 1].month)}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', justifyContent: 'space-between' } });
