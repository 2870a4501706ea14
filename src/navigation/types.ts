import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccountRoutes} from '../screens/account/routes';
import type {AppointmentsRoutes} from '../screens/appointments/routes';
import type {AuthRoutes} from '../screens/auth/routes';
import type {BookingRoutes} from '../screens/booking/routes';
import type {ClinicRoutes} from '../screens/clinic/routes';
import type {InboxRoutes} from '../screens/inbox/routes';
import type {ListingRoutes} from '../screens/listing/routes';
import type {NotificationsRoutes} from '../screens/notifications/routes';
import type {ProfileRoutes} from '../screens/profile/routes';
import type {RequestRoutes} from '../screens/request/routes';
import type {ScheduleRoutes} from '../screens/schedule/routes';
import type {SearchRoutes} from '../screens/search/routes';

export type TabRoutes = {
  Search: undefined;
  Appointments: {list?: 'bookings' | 'requests'} | undefined;
  Inbox: undefined;
  Schedule: {providerId?: string} | undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AppointmentsRoutes &
  AuthRoutes &
  BookingRoutes &
  ClinicRoutes &
  InboxRoutes &
  ListingRoutes &
  NotificationsRoutes &
  ProfileRoutes &
  RequestRoutes &
  ScheduleRoutes &
  SearchRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

type DestinationRoutes = Omit<StackRoutes, 'SignIn'>;

/** A screen with its params. */
export type Destination = {
  [Name in keyof DestinationRoutes]: {
    name: Name;
  } & (undefined extends DestinationRoutes[Name]
    ? {params?: DestinationRoutes[Name]}
    : {params: DestinationRoutes[Name]});
}[keyof DestinationRoutes];
