import * as z from 'zod';

import type { Notifications } from '../notifications/types';
import { defineSlot, type Cell } from '../storage/cell';
import type { Alert } from './alerts';

const announcedSchema = z.object({ shown: z.array(z.string()), scheduled: z.array(z.string()) });

/** The alerts that the system has shown, and those that it will show by itself. */
export const announcedSlot = defineSlot('announced-alerts', announcedSchema, {
  shown: [],
  scheduled: [],
});

const REMEMBERED = 500;
/** More than this at once, as on a new phone, would only be noise: the app lists them all. */
const MAX_AT_ONCE = 3;

/** Notifies each unread alert once, and times the coming ones. Without permission it does neither. */
export async function announceAlerts(
  { current, coming }: { current: Alert[]; coming: Alert[] },
  announced: Cell<z.infer<typeof announcedSchema>>,
  notifications: Notifications,
): Promise<void> {
  if ((await notifications.permission()) !== 'granted') return;
  const before = await announced.refresh();
  const known = new Set([...before.shown, ...before.scheduled]);
  const fresh = current.filter((alert) => !alert.isRead && !known.has(alert.id));
  // Today's reminder is in the app from midnight, and may still be waiting for its hour.
  const waiting = current.filter((alert) => !alert.isRead && before.scheduled.includes(alert.id));
  const scheduled = await notifications.schedule([...waiting, ...coming]);
  const shown = [...new Set([...current.map(({ id }) => id), ...before.shown])].slice(
    0,
    REMEMBERED,
  );
  await announced.update(() => ({ shown, scheduled }));
  for (const alert of fresh.slice(0, MAX_AT_ONCE)) await notifications.show(alert);
}
