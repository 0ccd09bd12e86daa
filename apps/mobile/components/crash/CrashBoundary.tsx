import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCrashHandling } from '../../hooks/reports/useCrashHandling';
import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
  /** What takes the place of the children after a crash; by default a whole screen. */
  fallback?(retry: () => void): ReactElement;
}

const wholeScreen = (retry: () => void): ReactElement => <CrashScreen onRetry={retry} />;

/** Keeps a crash to one part of the app. */
export function CrashBoundary({ children, fallback = wholeScreen }: CrashBoundaryProps): ReactElement {
  const handling = useCrashHandling();
  return (
    <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => fallback(() => resetErrorBoundary())} {...handling}>
      {children}
    </ErrorBoundary>
  );
}
