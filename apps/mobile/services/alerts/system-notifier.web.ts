import { showToast } from '../../context/overlays';
import type { Notifier } from './notifier';

const tapListeners = new Set<(tripId: string) => void>();
const shown = new Map<string, Notification[]>();
const hasNotifications = 'Notification' in window;

export const systemNotifier: Notifier = {
  askPermission: async () => hasNotifications && (await Notification.requestPermission()) === 'granted',

  isPermitted: async () =>
    hasNotifications && (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',

  // A page cannot open the browser's settings.
  openSettings: async () => showToast("Allow notifications in the site settings, beside the browser's address"),

  async show({ tripId, kind, title, body }) {
    showToast(`${title}: ${body}`);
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
};
