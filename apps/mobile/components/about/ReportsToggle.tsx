import { useState, type ReactElement } from 'react';
import { allowReports, areReportsAllowed, CAN_SEND_REPORTS } from '../../services/reports/error-reports';
import { ErrorText } from '../ui/ErrorText';
import { SwitchRow } from '../ui/SwitchRow';

const HINT = CAN_SEND_REPORTS
  ? 'Tells Sentry which kind of error happened where in the code. No trips, tickets, names or screenshots.'
  : 'This build sends none. Your choice is kept for one that does.';

export function ReportsToggle(): ReactElement {
  const [isOn, setIsOn] = useState(areReportsAllowed);
  const [error, setError] = useState<string | null>(null);

  const choose = (isAllowed: boolean): void => {
    try {
      allowReports(isAllowed);
      setIsOn(isAllowed);
      setError(null);
    } catch {
      setError('Your choice could not be saved. Try again.');
    }
  };

  return (
    <>
      <SwitchRow label="Error reports" hint={HINT} isOn={isOn} onChange={choose} />
      <ErrorText text={error} />
    </>
  );
}
