import type { ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { t } from '../constants/language';
import type { StartProblem } from '../services/start-problem';

export function StartProblemScreen({ problem, onRetry }: { problem: StartProblem; onRetry(): void }): ReactElement {
  const { kind, cause } = problem;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`shell.start.${kind}`)}
      message={t(`shell.start.${kind}Hint`, { cause })}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
