import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { reportError } from '../../services/reports/error-reports';
import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
  /** What takes the place of the children after a crash; by default a whole screen. */
  fallback?(retry: () => void): ReactElement;
}

const wholeScreen = (retry: () => void): ReactElement => <CrashScreen onRetry={retry} />;

/** Keeps a crash to one part of the app. That part tries again when a trip is deleted, which may have been the cause. */
export function CrashBoundary({ children, fallback = wholeScreen }: CrashBoundaryProps): ReactElement {
  const tripCount = useStore(useServices().store.state, state => state.journeys.length);
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => fallback(() => resetErrorBoundary())}
      onError={reportError}
      resetKeys={[tripCount]}
    >
      {children}
    </ErrorBoundary>
  );
}
