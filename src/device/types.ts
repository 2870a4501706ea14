import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

/** The session token, in the keychain. Every method rejects on a keychain error. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Unencrypted storage. Every method rejects when the storage is corrupt or full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Position {
  lat: number;
  lng: number;
}

/** `timeout` also covers a device that cannot provide a position at all. */
export type LocationResult =
  | {status: 'granted'; position: Position; accuracyMeters?: number}
  | {status: 'denied'}
  | {status: 'timeout'};

export interface LocationService {
  /** Asks for permission if needed, then waits up to 10 s for a position. */
  getCurrentPosition(options?: {precise?: boolean}): Promise<LocationResult>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Delivery time in milliseconds since the epoch; must be in the future. */
  timestamp: number;
  data: NotificationData;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Replaces a scheduled notification with the same id. Android shows
   * `channelName` in the app's notification settings.
   */
  schedule(
    notification: ScheduledNotification,
    channelName: string,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  addTapListener(listener: (data: NotificationData) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

/** Values are `YYYY-MM-DD` for a date and `HH:MM` for a time, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Language of month names on iOS. Android uses the system language. */
  language?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface PickedImage {
  /** Source for an `Image` preview. */
  uri: string;
  /** Builds a multipart body with the image under `fieldName`. */
  toFormData(fieldName: string): FormData;
}

export type ImagePickerResult =
  | {status: 'picked'; image: PickedImage}
  | {status: 'cancelled'}
  | {status: 'denied'};

export interface ImagePickerService {
  /** Picks a photo and lets the user crop it to a square. */
  pickImage(source: 'library' | 'camera'): Promise<ImagePickerResult>;
}

export interface ConnectivityService {
  /** Reports the current state, then each change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Each method rejects when no installed app handles the URL. */
export interface LinkService {
  dial(phoneNumber: string): Promise<void>;
  openDirections(destination: Position & {name: string}): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface ShareContent {
  title: string;
  message: string;
}

/** Everything that the app needs from native code, other than views. */
export interface DeviceServices {
  keychain: TokenStore;
  storage: KeyValueStorage;
  location: LocationService;
  notifications: NotificationService;
  imagePicker: ImagePickerService;
  connectivity: ConnectivityService;
  links: LinkService;
  /** A modal picker. It is open while mounted: unmount it in both callbacks. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  share(content: ShareContent): Promise<void>;
  /** ISO 639-1 codes, most preferred first. */
  getLanguages(): string[];
  hideSplash(): Promise<void>;
}
