import notifee, {
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';

import { i18n } from '../language/i18n';
import type { Note, Notifications } from './types';

/** iOS keeps 64 timed notifications for an app. */
const MAX_TIMED = 64;

async function toNotification({ id, title, body }: Note): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'alerts', name: i18n.t('alerts.title') });
  const android = { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
  return { id, title, body, android };
}

export const notifications: Notifications = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  async show(note) {
    await notifee.displayNotification(await toNotification(note));
  },
  async schedule(notes) {
    await notifee.cancelTriggerNotifications();
    // The library refuses a time that has passed on the phone's own clock.
    const ahead = notes.filter(({ at }) => at > Date.now());
    const timed = ahead.sort((a, b) => a.at - b.at).slice(0, MAX_TIMED);
    for (const note of timed) {
      // A reminder needs no exact alarm, for which Android would want another permission.
      const trigger = {
        type: TriggerType.TIMESTAMP,
        timestamp: note.at,
        alarmManager: false,
      } as const;
      await notifee.createTriggerNotification(await toNotification(note), trigger);
    }
    return timed.map(({ id }) => id);
  },
};
