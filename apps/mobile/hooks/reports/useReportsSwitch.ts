import { useState } from 'react';
import { logger } from '../../services/logger';
import { allowReports, areReportsAllowed, CAN_SEND_REPORTS } from '../../services/reports/error-reports';

interface ReportsSwitch {
  /** False in a build that has no address for reports. */
  canSend: boolean;
  isOn: boolean;
  /** The last choice could not be saved. */
  hasFailed: boolean;
  choose(isAllowed: boolean): void;
}

export function useReportsSwitch(): ReportsSwitch {
  const [isOn, setIsOn] = useState(areReportsAllowed);
  const [hasFailed, setHasFailed] = useState(false);

  const choose = (isAllowed: boolean): void => {
    try {
      allowReports(isAllowed);
      setIsOn(isAllowed);
      setHasFailed(false);
    } catch (error) {
      logger.error('The choice about error reports was not saved', error);
      setHasFailed(true);
    }
  };
  return { canSend: CAN_SEND_REPORTS, isOn, hasFailed, choose };
}
