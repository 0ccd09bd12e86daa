import { t } from '../../constants/language';
import type { Notifier } from './notifier';

const tapListeners = new Set<(tripId: string) => void>();
const messageListeners = new Set<(text: string) => void>();
const shown = new Map<string, Notification[]>();
const hasNotifications = 'Notification' in window;

function sayInPage(text: string): void {
  for (const listener of messageListeners) listener(text);
}

export const systemNotifier: Notifier = {
  askPermission: async () => hasNotifications && (await Notification.requestPermission()) === 'granted',

  isPermitted: async () =>
    hasNotifications && (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',

  // A page cannot open the browser's settings.
  openSettings: async () => sayInPage(t('alerts.siteSettings')),

  async show({ tripId, kind, title, body }) {
    sayInPage(`${title}: ${body}`);
    try {
      const notification = new Notification(title, { body, tag: `${tripId}/${kind}` });
      shown.set(tripId, [...(shown.get(tripId) ?? []), notification]);
      notification.onclick = () => {
        window.focus();
        for (const listener of tapListeners) listener(tripId);
      };
    } catch {
      // Browsers on phones let only a service worker do this, which leaves the toast.
    }
  },

  async dismiss(tripId) {
    for (const notification of shown.get(tripId) ?? []) notification.close();
    shown.delete(tripId);
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  onMessage(listener) {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  },
};
