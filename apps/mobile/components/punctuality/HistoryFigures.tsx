import type { MonthHistory } from '@tjt/core/model/punctuality';
import { formatMonths } from '@tjt/core/punctuality/months';
import { ON_TIME_UNDER_MIN, summarizeHistory, type Tendency } from '@tjt/core/punctuality/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { DelayChart } from './DelayChart';

const TENDENCIES: Record<Tendency, string> = { mostlyOnTime: 'Mostly on time', oftenLate: 'Often late' };
const TRENDS = { up: 'Trend up: delays growing', flat: 'Trend flat', down: 'Trend down: delays shrinking' };

export function HistoryFigures({ months }: { months: MonthHistory[] }): ReactElement | null {
  const summary = summarizeHistory(months);
  if (!summary) return null;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText bold>{TENDENCIES[summary.tendency]}</AppText>
          <Hint>{Math.round(summary.avgDelayMin)} min late on average</Hint>
          <Hint>{summary.trend ? TRENDS[summary.trend] : 'Too few months for a trend'}</Hint>
        </View>
        <DelayChart months={months} />
      </View>
      <Hint size="caption">
        History of {formatMonths(summary.months)}, not a forecast. On time means under {ON_TIME_UNDER_MIN} minutes late.
      </Hint>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.sm },
  figures: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
