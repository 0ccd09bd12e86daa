import type { Train } from '@tjt/core/model/train';
import { summarizeHistory } from '@tjt/core/punctuality/summary';
import { describeBriefly } from '@tjt/core/punctuality/wording';
import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { usePunctuality } from '../../hooks/punctuality/usePunctuality';
import { Hint } from '../ui/Hint';

/** The punctuality card in one line, such as "Often late · 56 % on time". Without history it shows nothing. */
export function PunctualityLine({ train }: { train: Train }): ReactElement | null {
  const { history } = usePunctuality(train);
  // One line has no room to say that the figures are those of another train with this number.
  if (!history || history.demoNamesake) return null;
  const summary = summarizeHistory(history.months);
  if (!summary) return null;

  const line = describeBriefly(t, summary);
  return <Hint testID="punctuality-line">{history.demo ? `${line} · ${t('common.demoData')}` : line}</Hint>;
}
