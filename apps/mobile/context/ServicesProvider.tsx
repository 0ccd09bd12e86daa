import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { reportError } from '../services/reports/error-reports';
import type { Services } from '../services/services';
import { startProblemOf, type StartProblem } from '../services/start-problem';
import { ServicesContext } from './ServicesContext';

interface ServicesProviderProps {
  open(): Promise<Services>;
  /** What takes the place of the children if the services do not open. */
  fallback(problem: StartProblem, retry: () => void): ReactElement;
  children: ReactNode;
}

// Offline is an answer that the screens show at once, so nothing waits for a connection or tries again.
const askOnce = { retry: false, networkMode: 'always' } as const;

export function ServicesProvider({ open, fallback, children }: ServicesProviderProps): ReactElement | null {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: askOnce, mutations: askOnce } }));
  const [services, setServices] = useState<Services | null>(null);
  const [problem, setProblem] = useState<Error | null>(null);

  useEffect(() => {
    if (problem) reportError(problem);
    else open().then(setServices, setProblem);
  }, [open, problem]);

  if (problem) return fallback(startProblemOf(problem), () => setProblem(null));
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
