import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { useReportsSwitch } from '../../hooks/reports/useReportsSwitch';
import { ErrorText } from '../ui/ErrorText';
import { SwitchRow } from '../ui/SwitchRow';

export function ReportsToggle(): ReactElement {
  const { canSend, isOn, hasFailed, choose } = useReportsSwitch();
  const hint = t(canSend ? 'about.reportsHint' : 'about.noReportsHint');
  return (
    <>
      <SwitchRow label={t('about.reports')} hint={hint} isOn={isOn} onChange={choose} />
      <ErrorText text={hasFailed ? t('about.choiceNotSaved') : null} />
    </>
  );
}
