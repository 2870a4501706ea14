export {ReminderPermissionCard} from './ReminderPermissionCard';
export {useReminderSync, useReminderTaps} from './useReminders';
