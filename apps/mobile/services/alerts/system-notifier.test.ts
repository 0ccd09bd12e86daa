import * as Notifications from 'expo-notifications';
import { systemNotifier } from './system-notifier';

// With no push token function here, a call to one would fail these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
const library = jest.mocked(Notifications);

test('an alert is shown at once on the channel made before the prompt, and its tap names the trip', async () => {
  expect(await systemNotifier.askPermission()).toBe(true);
  const { setNotificationChannelAsync: makeChannel, requestPermissionsAsync: ask } = library;
  expect(makeChannel.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);

  await systemNotifier.show({ tripId: 'trip', kind: 'delay', title: 'ICE 105', body: 'Late' });
  const [request] = library.scheduleNotificationAsync.mock.lastCall!;
  expect(request.trigger).toEqual({ channelId: makeChannel.mock.calls[0][0] });

  const tap = { notification: { request } } as Notifications.NotificationResponse;
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(tap);
  systemNotifier.onTap(listener);
  expect(listener.mock.calls).toEqual([['trip']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();

  library.addNotificationResponseReceivedListener.mock.lastCall![0](tap);
  expect(listener).toHaveBeenCalledTimes(2);
});
