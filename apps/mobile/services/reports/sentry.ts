import {
  browserGlobalHandlersIntegration,
  captureException,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import { APP_VERSION } from '../../constants/version';
import { bareReport } from './bare-report';

export interface Reporter {
  report(error: unknown): void;
  /** Sends nothing more, and breaks off what is on its way. */
  stop(): void;
}

export function startSentry(dsn: string): Reporter {
  const sending = new AbortController();
  init({
    dsn,
    release: `train-journey-tracker@${APP_VERSION}`,
    // The native SDKs queue reports on disk, and send crashes, hangs and sessions that `beforeSend` never sees.
    // package.json keeps them out of the build.
    enableNative: false,
    enableNativeNagger: false,
    // The defaults record breadcrumbs, requests and the device.
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      browserGlobalHandlersIntegration({ onunhandledrejection: false }),
      dedupeIntegration(),
    ],
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: event => (sending.signal.aborted ? null : bareReport(event)),
    transportOptions: { fetchOptions: { signal: sending.signal, credentials: 'omit', referrerPolicy: 'no-referrer' } },
  });
  return { report: error => void captureException(error), stop: () => sending.abort() };
}
