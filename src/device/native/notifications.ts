import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  KeyValueStorage,
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../types';

const channelId = 'reminders';
const permissionRequestedKey = 'device.notificationPermissionRequested';

function toPermission(status: AuthorizationStatus): NotificationPermission {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Registers notifee's event handlers, so call it once, from the entry point. */
export function createNotificationService(
  storage: KeyValueStorage,
): NotificationService {
  const listeners = new Set<(data: NotificationData) => void>();
  // A tap that launches the app arrives before any listener exists.
  let pendingTap: NotificationData | null = null;

  function dispatchTap({data = {}}: Notification) {
    const tap = Object.fromEntries(
      Object.entries(data).map(([key, value]) => [key, String(value)]),
    );
    pendingTap = listeners.size === 0 ? tap : null;
    listeners.forEach(listener => listener(tap));
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      dispatchTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching tap as a foreground event instead.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      initial => initial && dispatchTap(initial.notification),
      error => console.warn('Reading the initial notification failed.', error),
    );
  }

  return {
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      const permission = toPermission(authorizationStatus);
      // Android reports "denied" before the first request too.
      if (Platform.OS === 'android' && permission === 'denied') {
        const wasRequested = await storage.getItem(permissionRequestedKey);
        return wasRequested ? 'denied' : 'undetermined';
      }
      return permission;
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      await storage.setItem(permissionRequestedKey, 'true');
      return toPermission(authorizationStatus);
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async schedule({timestamp, ...notification}, channelName) {
      await notifee.createChannel({
        id: channelId,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.createTriggerNotification(
        {
          ...notification,
          android: {
            channelId,
            smallIcon: 'ic_notification',
            visibility: AndroidVisibility.PRIVATE,
            pressAction: {id: 'default'},
          },
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // An inexact alarm fires in Doze mode and needs no special permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),

    addTapListener(listener) {
      listeners.add(listener);
      if (pendingTap) {
        listener(pendingTap);
        pendingTap = null;
      }
      return () => listeners.delete(listener);
    },

    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
