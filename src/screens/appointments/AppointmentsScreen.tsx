import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {flattenPages} from '../../api/pages';
import {EmptyState, Header, Screen, ScrollContent} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import type {TabRoutes} from '../../navigation/types';
import {useUser} from '../../store/hooks';
import {NotificationBell} from '../notifications/NotificationBell';
import {BookingList, RequestList, type ListName} from './AppointmentLists';
import {PinnedTabs} from './PinnedTabs';

export function AppointmentsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Appointments'>) {
  const {t} = useTranslation();
  const user = useUser();
  const list = route.params?.list ?? 'bookings';

  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('appointments.title')}
          actions={<NotificationBell />}
        />
      }>
      {user ? (
        <>
          <ListTabs
            list={list}
            onChange={name => navigation.setParams({list: name})}
          />
          {list === 'bookings' ? <BookingList /> : <RequestList />}
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}

function ListTabs({
  list,
  onChange,
}: {
  list: ListName;
  onChange(list: ListName): void;
}) {
  const {t} = useTranslation();
  const {currentData} = api.useRequestPagesInfiniteQuery({state: 'open'});
  const count = flattenPages(currentData).length;
  const requestsLabel =
    count > 0
      ? t('appointments.tabs.requestsWithCount', {count})
      : t('appointments.tabs.requests');

  return (
    <PinnedTabs
      options={[
        {value: 'bookings', label: t('appointments.tabs.bookings')},
        {value: 'requests', label: requestsLabel},
      ]}
      value={list}
      onChange={onChange}
    />
  );
}

function SignInPrompt() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="calendar-check-outline"
        title={t('appointments.guest.title')}
        hint={t('appointments.guest.hint')}
        action={{
          label: t('common.actions.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScrollContent>
  );
}
