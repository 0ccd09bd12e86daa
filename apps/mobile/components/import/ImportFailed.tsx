import { describeFailure, type ImportFailure } from '@tjt/core/import/failure';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ImportFailedProps {
  failure: ImportFailure;
  onEnter(): void;
  onBack(): void;
}

export function ImportFailed({ failure, onEnter, onBack }: ImportFailedProps): ReactElement {
  const { title, explanation } = describeFailure(failure);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={explanation}>
      <Button label="Enter manually" onPress={onEnter} />
      <Button label="Back" kind="secondary" onPress={onBack} />
    </EmptyState>
  );
}
