import { trainName, type Train } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { usePunctuality } from '../../hooks/punctuality/usePunctuality';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';
import { HistoryFigures } from './HistoryFigures';

/** How a train has run in recent months. It brings no padding of its own. */
export function PunctualityCard({ train }: { train: Train }): ReactElement {
  const { state, history, refresh } = usePunctuality(train);
  const name = trainName(train);
  return (
    <View testID="punctuality" style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" size="section" bold>
          {t('punctuality.title')}
        </AppText>
        {history?.demo && <Tag text={t('common.demoData')} />}
      </View>
      {history && <HistoryFigures months={history.months} />}
      {history?.demoNamesake && <Hint>{t('punctuality.namesake', { train: name })}</Hint>}
      {state === 'loading' && <Hint>{t('punctuality.loading')}</Hint>}
      {state === 'missing' && (
        <View testID="punctuality-empty" style={styles.message}>
          <AppText bold>{t('punctuality.missing', { train: name })}</AppText>
          <Hint>{t('punctuality.missingHint')}</Hint>
        </View>
      )}
      {state === 'offline' && (
        <>
          <Hint>{t('punctuality.failed')}</Hint>
          <Button label={t('punctuality.load')} kind="secondary" onPress={refresh} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  message: { gap: 2 },
});
