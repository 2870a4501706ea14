import type {
  LocationResult,
  NotificationPermission,
  ScheduledNotification,
  ShareContent,
} from '../../src/device/types';

/** The whole state of the simulated phone, as plain JSON. */
export interface StandInState {
  languages: string[];
  isOnline: boolean;
  location: LocationResult;
  notificationPermission: NotificationPermission;
  /** The user's answer to the system's notification prompt. */
  notificationPromptAnswer: 'granted' | 'denied';
  imagePickerStatus: 'picked' | 'cancelled' | 'denied';
  isKeychainFailing: boolean;
  isStorageFailing: boolean;
  /** Simulates a tablet with no dialer or maps app. */
  isOpenUrlFailing: boolean;
  token: string | null;
  storage: Record<string, string>;
  /** URLs that the app opened, oldest first. System settings are `app-settings:`. */
  openedUrls: string[];
  shares: ShareContent[];
  scheduledNotifications: ScheduledNotification[];
  isSplashVisible: boolean;
}

export const centralPrishtina = {lat: 42.6629, lng: 21.1655};

export const defaultStandInState: StandInState = {
  languages: ['en'],
  isOnline: true,
  location: {status: 'granted', position: centralPrishtina},
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  imagePickerStatus: 'picked',
  isKeychainFailing: false,
  isStorageFailing: false,
  isOpenUrlFailing: false,
  token: null,
  storage: {},
  openedUrls: [],
  shares: [],
  scheduledNotifications: [],
  isSplashVisible: true,
};
