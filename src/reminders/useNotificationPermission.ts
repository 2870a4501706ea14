import {useEffect, useState} from 'react';
import {useDevice} from '../device';
import type {NotificationPermission} from '../device/types';
import {useIsForeground} from '../live';
import {reportError} from '../utils/reportError';

/** The system reports no change of the permission, so a request tells every mounted hook its answer. */
const listeners = new Set<(permission: NotificationPermission) => void>();

/** `permission` is undefined until it is read, and is read again on each return from the system settings. */
export function useNotificationPermission() {
  const {notifications} = useDevice();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    listeners.add(setPermission);
    return () => {
      listeners.delete(setPermission);
    };
  }, []);

  useEffect(() => {
    if (isForeground) {
      notifications
        .getPermission()
        .then(setPermission)
        .catch(error => reportError('read the notification permission', error));
    }
  }, [isForeground, notifications]);

  return {
    permission,
    requestPermission() {
      notifications
        .requestPermission()
        .then(answer => listeners.forEach(listener => listener(answer)))
        .catch(error => reportError('ask to send notifications', error));
    },
    openSettings() {
      notifications
        .openSettings()
        .catch(error => reportError('open the notification settings', error));
    },
  };
}
