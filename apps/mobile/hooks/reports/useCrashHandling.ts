import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { reportError } from '../../services/reports/error-reports';

/** For an error boundary. It tries again when a trip is deleted, which may have been the cause. */
export function useCrashHandling(): { onError(error: unknown): void; resetKeys: unknown[] } {
  const tripCount = useStore(useServices().store.state, state => state.journeys.length);
  return { onError: reportError, resetKeys: [tripCount] };
}
