import type {NotificationService} from '../../src/device/types';
import type {StandInControls} from './controls';

export function createStandInNotifications(
  {getState, setState, addTapListener}: StandInControls,
  openSettings: () => Promise<void>,
): NotificationService {
  function listScheduledExcept(id: string) {
    return getState().scheduledNotifications.filter(other => other.id !== id);
  }

  return {
    async getPermission() {
      return getState().notificationPermission;
    },
    async requestPermission() {
      if (getState().notificationPermission === 'undetermined') {
        setState({notificationPermission: getState().notificationPromptAnswer});
      }
      return getState().notificationPermission;
    },
    async listScheduledIds() {
      return getState().scheduledNotifications.map(({id}) => id);
    },
    async schedule(notification) {
      // notifee rejects a past trigger too.
      if (notification.timestamp <= Date.now()) {
        throw new Error(`timestamp ${notification.timestamp} is in the past.`);
      }
      setState({
        scheduledNotifications: [
          ...listScheduledExcept(notification.id),
          notification,
        ],
      });
    },
    async cancel(id) {
      setState({scheduledNotifications: listScheduledExcept(id)});
    },
    addTapListener,
    openSettings,
  };
}
