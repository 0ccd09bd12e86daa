import type { ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ServerAddressError } from '../services/app-services';
import { DatabaseInUseError, NewerDatabaseError } from '../services/storage/database';

function explain(problem: Error): { title: string; message: string } {
  if (problem instanceof ServerAddressError) {
    return {
      title: 'This build has no usable server',
      message: `${problem.message}. Build the app again with an address that starts with https://.`,
    };
  }
  if (problem instanceof DatabaseInUseError) {
    return {
      title: 'Open in another tab',
      message: 'Your trips can be open in one tab at a time. Close the other one.',
    };
  }
  if (problem instanceof NewerDatabaseError) {
    return {
      title: 'Update the app',
      message: 'A newer version saved your trips. They are safe, and it can open them.',
    };
  }
  return { title: 'Your trips could not be opened', message: `Nothing was changed. The cause: ${problem.message}` };
}

export function StorageProblem({ problem, onRetry }: { problem: Error; onRetry(): void }): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" {...explain(problem)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
