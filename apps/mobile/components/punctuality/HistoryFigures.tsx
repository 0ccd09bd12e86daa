import type { MonthHistory } from '@tjt/core/model/punctuality';
import { summarizeHistory } from '@tjt/core/punctuality/summary';
import { describeBasis, describeFigures } from '@tjt/core/punctuality/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { DelayChart } from './DelayChart';

export function HistoryFigures({ months }: { months: MonthHistory[] }): ReactElement | null {
  const summary = summarizeHistory(months);
  if (!summary) return null;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText bold>{t(`punctuality.tendency.${summary.tendency}`)}</AppText>
          {describeFigures(t, summary).map(line => (
            <Hint key={line}>{line}</Hint>
          ))}
        </View>
        <DelayChart months={months} />
      </View>
      <Hint size="caption">{describeBasis(t, summary)}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.sm },
  figures: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
