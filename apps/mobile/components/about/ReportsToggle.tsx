import { useState, type ReactElement } from 'react';
import { t } from '../../constants/language';
import { logger } from '../../services/logger';
import { allowReports, areReportsAllowed, CAN_SEND_REPORTS } from '../../services/reports/error-reports';
import { ErrorText } from '../ui/ErrorText';
import { SwitchRow } from '../ui/SwitchRow';

const HINT = CAN_SEND_REPORTS ? t('about.reportsHint') : t('about.noReportsHint');

export function ReportsToggle(): ReactElement {
  const [isOn, setIsOn] = useState(areReportsAllowed);
  const [error, setError] = useState<string | null>(null);

  const choose = (isAllowed: boolean): void => {
    try {
      allowReports(isAllowed);
      setIsOn(isAllowed);
      setError(null);
    } catch (fault) {
      logger.error('The choice about error reports was not saved', fault);
      setError(t('about.choiceNotSaved'));
    }
  };

  return (
    <>
      <SwitchRow label={t('about.reports')} hint={HINT} isOn={isOn} onChange={choose} />
      <ErrorText text={error} />
    </>
  );
}
