import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { Directory, File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { App } from '../../App';
import { openSheet, removeSheet, useOverlays } from '../../context/overlays';
import { addDemoTrip, testServices } from '../../testing/services';

/** The library's native side, which reports a waiting share when it is asked. */
const mockPhone = {
  link: null as string | null,
  waiting: null as (() => unknown) | null,
  listeners: new Set<(event: unknown) => void>(),
  send: (value: unknown) => mockPhone.listeners.forEach(listener => listener({ value })),
};

jest.mock('../../components/map/JourneyMap', () => ({ JourneyMap: () => null }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPhone.link,
  useLinkingURL: () => mockPhone.link,
  createURL: (path: string) => `app://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  __esModule: true,
  default: {
    addListener(event: string, listener: () => void) {
      if (event === 'onChange') mockPhone.listeners.add(listener);
      return { remove: () => mockPhone.listeners.delete(listener) };
    },
    getShareIntent: async () => mockPhone.waiting && mockPhone.send(mockPhone.waiting()),
    hasShareIntent: () => false,
    clearShareIntent: () => (mockPhone.waiting = null),
  },
}));

const caseFile = (name: string) => readFileSync(`${__dirname}/../../../../packages/core/import/testing/cases/${name}`);
const TICKET = caseFile('ticket-new-direct.pdf');
const CONNECTION = caseFile('paste-app-de-direct.txt').toString();
const appGroup = new Directory('file:///private/var/AppGroup/');
const mimeType = 'application/pdf';

async function saved(file: File, content: Uint8Array = TICKET) {
  file.create({ intermediates: true, overwrite: true });
  await file.write(new Uint8Array(content));
  return file;
}

async function start() {
  const services = await testServices();
  await render(<App openServices={async () => services} />);
  return services;
}

const reviewShown = () => screen.findByText('Mannheim Hbf', {}, { timeout: 100_000 });
const fromAndroid = (filePath: string, contentUri: string) => ({ files: [{ filePath, contentUri, mimeType }] });

beforeEach(() => {
  Object.assign(mockPhone, { link: null, waiting: null });
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ 'group.app': appGroup });
  removeSheet();
});

test('a start deletes the tickets and the text that a crash left, and nothing else', async () => {
  jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory('file:///app/Library/Caches/'));
  const leftovers = await Promise.all(
    [
      new File(Paths.cache, 'DocumentPicker', 'a.pdf'),
      new File('file:///app/tmp/org.app-Inbox/Ticket.pdf'),
      new File(Paths.cache, 'Ticket without extension'),
      new File(appGroup, 'b.PDF'),
    ].map(file => saved(file))
  );
  const other = await saved(new File(appGroup, 'widget.json'), new Uint8Array([123, 125]));
  mockPhone.waiting = () => JSON.stringify({ text: CONNECTION });
  await start();
  await screen.findByText('No trips yet');
  expect(mockPhone.waiting).toBeNull();
  expect(leftovers.filter(file => file.exists)).toEqual([]);
  expect(other.exists).toBe(true);
  jest.spyOn(Paths, 'cache', 'get').mockRestore();
});

test('a share that starts the app on iOS is spared by the sweep, reviewed, and deleted', async () => {
  const [copy, leftover] = [await saved(new File(appGroup, 'new.pdf')), await saved(new File(appGroup, 'old.pdf'))];
  mockPhone.link = 'app://dataUrl=appShareKey#file';
  mockPhone.waiting = () => JSON.stringify({ files: [{ path: copy.uri, mimeType }], type: 'file' });
  await start();
  await reviewShown();
  expect([copy.exists, leftover.exists, mockPhone.waiting]).toEqual([false, false, null]);
});

test('a share to the running app on Android is read from its copy in the cache, whatever its name', async () => {
  await start();
  await screen.findByText('No trips yet');
  const copy = await saved(new File(Paths.cache, 'Ticket #2 100%.pdf'));
  await act(async () => mockPhone.send(fromAndroid('/mock/cache/Ticket #2 100%.pdf', 'content://mail/1')));
  await reviewShown();
  expect(copy.exists).toBe(false);
});

test("the user's own file is read through its content URI, and stays", async () => {
  await start();
  await screen.findByText('No trips yet');
  const own = await saved(new File('content://documents/ticket.pdf'));
  await act(async () => mockPhone.send(fromAndroid('/storage/emulated/0/Download/ticket.pdf', own.uri)));
  await reviewShown();
  expect(useOverlays.getState().sheet).toEqual({ kind: 'add', sharedFile: own.uri });
  expect(own.exists).toBe(true);
});

test('a text that starts the app on iOS is reviewed, and taken out of the storage that it came through', async () => {
  mockPhone.link = 'app://dataUrl=appShareKey#text';
  mockPhone.waiting = () => JSON.stringify({ text: CONNECTION, type: 'text' });
  await start();
  await reviewShown();
  expect(mockPhone.waiting).toBeNull();
});

test('a shared text that holds no connection says so, without a word of a ticket', async () => {
  await start();
  await screen.findByText('No trips yet');
  await act(async () => mockPhone.send({ text: 'https://example.org/journey', type: 'text' }));
  await screen.findByText('Could not read this connection');
  expect(screen.getByText(/A link alone holds no trip/)).toBeTruthy();
});

async function startAndType() {
  const services = await start();
  await screen.findByText('No trips yet');
  await act(async () => openSheet({ kind: 'add' }));
  await fireEvent.press(await screen.findByText('Paste connection'));
  await fireEvent.changeText(screen.getByLabelText('Connection'), 'half a connection');
  return services;
}

// The library takes everything beside a modal sheet for hidden, even a dialog above it.
const answer = (label: string) => fireEvent.press(screen.getByText(label, { includeHiddenElements: true }));

async function share() {
  const copy = await saved(new File(Paths.cache, 'Ticket.pdf'));
  await act(async () => mockPhone.send(fromAndroid('/mock/cache/Ticket.pdf', 'content://mail/1')));
  return copy;
}

test('a share asks before it replaces typed text, and a declined one leaves no copy', async () => {
  await startAndType();
  const declined = await share();
  await answer('Stay here');
  expect(screen.getByDisplayValue('half a connection')).toBeTruthy();
  expect(declined.exists).toBe(false);

  await share();
  await share();
  await answer('Read the ticket');
  await reviewShown();
});

test('a share replaces a sheet without input at once', async () => {
  await start();
  await screen.findByText('No trips yet');
  await act(async () => openSheet({ kind: 'add' }));
  await share();
  await reviewShown();
});

test('a tap on a notification asks too', async () => {
  const services = await startAndType();
  const tripId = await act(() => addDemoTrip(services, DELAYED_TRAIN));
  await act(async () => jest.mocked(services.notifier.onTap).mock.lastCall[0](tripId));
  expect(useOverlays.getState().sheet).toEqual({ kind: 'add' });
  await answer('Show trip');
  expect(useOverlays.getState().sheet).toEqual({ kind: 'detail', tripId });
});
