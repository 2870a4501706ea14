import {useReminderSync, useReminderTaps} from '../../reminders';
import {useInvitationOffer} from '../clinic/useInvitationOffer';

/** Keeps reminders in step and offers invitations, whichever screen is open. */
export function NotificationTasks() {
  useReminderSync();
  useReminderTaps();
  useInvitationOffer();
  return null;
}
