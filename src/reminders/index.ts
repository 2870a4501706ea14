export {ReminderPermissionCard} from './ReminderPermissionCard';
export {useNotificationPermission} from './useNotificationPermission';
export {useReminderSync, useReminderTaps} from './useReminders';
