import type { MonthHistory } from '@tjt/core/model/punctuality';
import { chartPoints } from '@tjt/core/punctuality/chart';
import { formatMonth, monthName } from '@tjt/core/punctuality/months';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { Hint } from '../ui/Hint';

const WIDTH = 112;
const HEIGHT = 40;
const DOT_RADIUS = 2.5;

function within(length: number, share: number): number {
  return DOT_RADIUS + share * (length - 2 * DOT_RADIUS);
}

export function DelayChart({ months }: { months: MonthHistory[] }): ReactElement | null {
  const points = chartPoints(months);
  if (points.length === 0) return null;

  const line = points.map(({ x, y, followsPrevious }) => {
    return `${followsPrevious ? 'L' : 'M'}${within(WIDTH, x)} ${within(HEIGHT, y)}`;
  });
  const spoken = points.map(({ month, avgDelayMin }) => `${formatMonth(month)}: ${avgDelayMin.toFixed(1)}`);
  return (
    <View accessible role="img" aria-label={`Average delay in minutes by month. ${spoken.join(', ')}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={line.join(' ')} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
        {points.map(({ month, x, y }) => (
          <Circle key={month} cx={within(WIDTH, x)} cy={within(HEIGHT, y)} r={DOT_RADIUS} fill={colors.text} />
        ))}
      </Svg>
      <View style={styles.axis}>
        <Hint size="caption">{monthName(points[0].month)}</Hint>
        <Hint size="caption">{monthName(points[points.length - 1].month)}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', justifyContent: 'space-between' } });
