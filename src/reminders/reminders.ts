import type {TFunction} from 'i18next';
import type {NotificationService, ScheduledNotification} from '../device/types';
import {toLocalTime} from '../utils/time';

/** A confirmed booking or an accepted request. */
export interface UpcomingAppointment {
  kind: 'booking' | 'request';
  id: string;
  start: string;
}

const msPerHour = 60 * 60 * 1000;
const leadHours = {dayBefore: 24, hoursBefore: 3};

/**
 * The reminders that are still ahead of `now`. They show on the lock screen, so they name no provider,
 * and a closed app cannot learn of a cancellation, so they ask the user to check.
 */
export function planReminders(
  appointments: UpcomingAppointment[],
  now: number,
  t: TFunction,
): ScheduledNotification[] {
  return appointments
    .flatMap(({kind, id, start}) =>
      (['dayBefore', 'hoursBefore'] as const).map(lead => ({
        id: `${id}-${lead}`,
        title: t(`notifications.reminders.${lead}`, {time: toLocalTime(start)}),
        body: t('notifications.reminders.body'),
        timestamp: Date.parse(start) - leadHours[lead] * msPerHour,
        data: {kind, id},
      })),
    )
    .filter(({timestamp}) => timestamp > now);
}

/** Makes `reminders` the only notifications that are scheduled on the device. */
export async function replaceReminders(
  notifications: NotificationService,
  reminders: ScheduledNotification[],
  channelName: string,
) {
  for (const scheduledId of await notifications.listScheduledIds()) {
    if (!reminders.some(({id}) => id === scheduledId)) {
      await notifications.cancel(scheduledId);
    }
  }
  for (const reminder of reminders) {
    await notifications.schedule(reminder, channelName);
  }
}
