import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from '../../constants/language';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'trip-alerts';

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Makes Android's channel, or names it again in the current language. On iOS this does nothing. */
async function setChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('shell.alertChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications only. The library contacts nobody unless it is asked for a push token, which we never do. */
export const systemNotifier: Notifier = {
  openSettings,

  async askPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    await setChannel();
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,

  async show({ tripId, kind, title, body }) {
    await setChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: `${tripId}/${kind}`,
      content: { title, body, sound: true, data: { tripId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async dismiss(tripId) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (request.identifier.startsWith(`${tripId}/`)) await Notifications.dismissNotificationAsync(request.identifier);
    }
  },

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const tripId = response?.notification.request.content.data?.tripId;
      if (typeof tripId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(tripId);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
