import type { Notifications } from './types';

/** Phone browsers show notifications only through a service worker, and none can time one. */
export const notifications: Notifications = {
  permission() {
    // Safari on an iPhone has the API only for a site that was added to the home screen.
    const state = 'Notification' in window ? Notification.permission : 'denied';
    return Promise.resolve(state === 'default' ? 'undecided' : state);
  },
  async requestPermission() {
    if ('Notification' in window) await Notification.requestPermission();
  },
  async show({ id, title, body }) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, tag: id });
  },
  schedule: () => Promise.resolve([]),
};
