import { describeFailure, type ImportFailure, type ImportSource } from '@tjt/core/import/failure';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { t } from '../../constants/language';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ImportFailedProps {
  failure: ImportFailure;
  source: ImportSource;
  onEnter(): void;
  onBack(): void;
}

export function ImportFailed({ failure, source, onEnter, onBack }: ImportFailedProps): ReactElement {
  const { title, explanation } = describeFailure(t, failure, source);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={explanation}>
      <Button label={t('form.enter')} onPress={onEnter} />
      <Button label={t('common.back')} kind="secondary" onPress={onBack} />
    </EmptyState>
  );
}
