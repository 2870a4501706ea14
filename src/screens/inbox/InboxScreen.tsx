import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {Header, IconButton, Screen} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useActiveMembership} from '../../store/hooks';
import {PinnedTabs} from '../appointments/PinnedTabs';
import {NotificationBell} from '../notifications/NotificationBell';
import {CalendarChips} from '../schedule/CalendarChips';
import {Agenda} from './Agenda';
import {BookingList, RequestList} from './InboxLists';
import {UnpublishedNotice} from './UnpublishedNotice';
import {useAppointmentActions} from './useAppointmentActions';

type InboxView = 'requests' | 'agenda' | 'bookings';

export function InboxScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const ownProviderId = useActiveMembership()?.providerId;
  const calendars = api.useListCalendarsQuery().data?.items ?? [];
  const {actions, modals} = useAppointmentActions();
  const [view, setView] = useState<InboxView>('requests');
  const [filterId, setFilterId] = useState<string>();
  // The filter lapses when its professional is unlinked.
  const providerId = calendars.find(({provider}) => provider.id === filterId)
    ?.provider.id;
  const count = api.useRequestPagesInfiniteQuery({state: 'open', providerId})
    .data?.pages[0]?.pendingCount;

  function openBookingForm() {
    const calendarId = providerId ?? ownProviderId;
    if (calendarId) {
      navigation.navigate('StaffBookingForm', {providerId: calendarId});
    }
  }

  const header = (
    <>
      <UnpublishedNotice />
      <CalendarChips
        calendars={calendars}
        selectedId={providerId}
        onSelect={setFilterId}
        onSelectAll={() => setFilterId(undefined)}
      />
    </>
  );
  const headerActions = (
    <>
      <IconButton
        icon="calendar-plus"
        color="onPrimary"
        label={t('inbox.form.title')}
        onPress={openBookingForm}
      />
      <NotificationBell />
    </>
  );

  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('common.tabs.Inbox')}
          actions={headerActions}
        />
      }>
      <PinnedTabs<InboxView>
        value={view}
        onChange={setView}
        options={[
          {
            value: 'requests',
            label: count
              ? t('inbox.tabs.requestsWithCount', {count})
              : t('inbox.tabs.requests'),
          },
          {value: 'agenda', label: t('inbox.tabs.agenda')},
          {value: 'bookings', label: t('inbox.tabs.bookings')},
        ]}
      />
      {view === 'requests' && (
        <RequestList
          {...{header, providerId, actions}}
          onEmptyAction={() => setView('agenda')}
        />
      )}
      {view === 'agenda' && <Agenda {...{header, providerId, calendars}} />}
      {view === 'bookings' && (
        <BookingList
          {...{header, providerId, actions}}
          onEmptyAction={openBookingForm}
        />
      )}
      {modals}
    </Screen>
  );
}
