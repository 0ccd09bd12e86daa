const TICKET = `Erika Mustermann, Auftrag 4711081542
    at Mannheim Hbf 14:32:00
    at https://trains.example.org/v1/runs/ICE-598/live:14:32
erika@example.org:1:2`;
const FRAME = 'at readTicket (address at /var/containers/Bundle/Application/0A1B-2C3D/Train.app/main.jsbundle:1:8150)';

const mockFiles = new Set<string>();
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: jest.fn((_folder, name) => ({
    exists: mockFiles.has(name),
    create: () => mockFiles.add(name),
    delete: () => mockFiles.delete(name),
  })),
}));

let sent: RequestInit[];
let nativeSdk: Record<string, jest.Mock>;
const sdkLoaded = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

// Outside Hermes the SDK would replace Promise.
Object.assign(globalThis, { HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker } });

/** Starts the app's reports afresh on the real SDK. Its requests end in `sent`, and are never answered. */
function start(dsn = 'https://key@sentry.invalid/1'): typeof import('./error-reports') {
  jest.resetModules();
  delete (globalThis as any).__SENTRY__;
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  jest.requireActual('react-native').NativeModules.RNSentry = nativeSdk;
  jest.doMock('@sentry/react-native', () => {
    sdkLoaded();
    return jest.requireActual('@sentry/react-native');
  });
  jest.requireActual('./start');
  return jest.requireActual('./error-reports');
}

const settle = () => jest.advanceTimersByTimeAsync(10_000);
const envelopes = () => sent.map(({ body }) => (body as string).split('\n').map(line => JSON.parse(line)));

function ticketError(name = 'TypeError') {
  const error = Object.assign(new Error(TICKET, { cause: new Error(TICKET) }), { name, passenger: 'Erika Mustermann' });
  return Object.assign(error, { stack: `${name}: ${TICKET}\n    ${FRAME}` });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  sdkLoaded.mockClear();
  sent = [];
  nativeSdk = { initNativeSdk: jest.fn(), captureEnvelope: jest.fn() };
  globalThis.fetch = jest.fn((_url, init) => new Promise(() => sent.push(init))) as jest.Mock;
  ErrorUtils.setGlobalHandler(() => {});
});
afterEach(() => jest.useRealTimers());

test('a report is the kind of error and its place in the code, and nothing else', async () => {
  start().reportError(ticketError());
  await settle();

  const [id, sdk] = [
    expect.stringMatching(/^[0-9a-f]{32}$/),
    { name: expect.any(String), version: expect.any(String) },
  ];
  const frames = [{ filename: 'app:///main.jsbundle', function: 'readTicket', lineno: 1, colno: 8150 }];
  expect(envelopes()).toEqual([
    [
      { event_id: id, sent_at: expect.any(String), sdk },
      { type: 'event' },
      {
        event_id: id,
        timestamp: expect.any(Number),
        platform: 'javascript',
        level: 'error',
        release: 'train-journey-tracker@0.2.0',
        environment: 'development',
        tags: { os: 'ios' },
        exception: {
          values: [{ type: 'TypeError', mechanism: { type: 'generic', handled: true }, stacktrace: { frames } }],
        },
        sdk: { ...sdk, integrations: [], packages: expect.any(Array), settings: { infer_ip: 'never' } },
      },
    ],
  ]);
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeSdk.captureEnvelope).not.toHaveBeenCalled();
});

test('no ticket data gets out, however it is thrown and whatever the SDK has been told', async () => {
  const { reportError } = start();
  const sentry = jest.requireActual('@sentry/react-native');
  sentry.setUser({ username: 'Erika' });
  sentry.setTag('train', 'ICE-598');
  sentry.setContext('trip', { from: 'Mannheim' });
  sentry.addBreadcrumb({ message: TICKET });

  const thrown = [ticketError('Erika Mustermann'), TICKET, { Mannheim: TICKET }, new RangeError(TICKET)];
  thrown.forEach(reportError);
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ticketError('URIError'));
  ErrorUtils.getGlobalHandler()(ticketError(), true);
  await settle();

  expect(envelopes().map(([, item]) => item)).toEqual(Array(thrown.length + 2).fill({ type: 'event' }));
  expect(envelopes().map(([, , event]) => event.level)).toContain('fatal');
  expect(sent.map(({ body }) => body).join()).not.toMatch(/erika|Muster|4711081542|Mannheim|ICE-598|example|0A1B-/i);
});

test('without a DSN the SDK is not loaded', () => {
  start('').reportError(ticketError());
  expect(sdkLoaded).not.toHaveBeenCalled();
});

test('opting out breaks off what is on its way, and the next start does not load the SDK', async () => {
  const { allowReports, reportError } = start();
  reportError(ticketError());
  await settle();
  ErrorUtils.getGlobalHandler()(ticketError('RangeError'), false);
  allowReports(false);
  reportError(ticketError('SyntaxError'));
  ErrorUtils.getGlobalHandler()(ticketError('EvalError'), true);
  await settle();
  expect(sent.map(({ signal }) => signal?.aborted)).toEqual([true]);

  sdkLoaded.mockClear();
  expect(start().areReportsAllowed()).toBe(false);
  expect(sdkLoaded).not.toHaveBeenCalled();
});

test('opting in again reports only what happens from then on', async () => {
  const { allowReports, reportError } = start();
  allowReports(false);
  reportError(ticketError('RangeError'));
  allowReports(true);
  ErrorUtils.getGlobalHandler()(ticketError('SyntaxError'), false);
  await settle();
  expect(envelopes().map(([, , event]) => event.exception.values[0].type)).toEqual(['SyntaxError']);
  expect(sent[0].signal?.aborted).toBe(false);
});
