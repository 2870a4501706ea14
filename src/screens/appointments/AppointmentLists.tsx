import {useTranslation} from 'react-i18next';
import {api, type AppointmentRequest, type Booking} from '../../api';
import {EmptyState, type IconName} from '../../components';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {toLocalDate} from '../../utils/time';
import {BookingCard} from './BookingCard';
import {chainQueries} from './chainQueries';
import {RequestCard} from './RequestCard';
import {SectionedList} from './SectionedList';
import {isRequestOpen} from './useRequestTime';

export type ListName = 'bookings' | 'requests';

const emptyIcons: Record<ListName, IconName> = {
  bookings: 'calendar-blank-outline',
  requests: 'message-text-outline',
};

function EmptyList({name}: {name: ListName}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={emptyIcons[name]}
      title={t(`appointments.empty.${name}Title`)}
      hint={t(`appointments.empty.${name}Hint`)}
      action={{
        label: t('appointments.empty.action'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Search'}),
      }}
    />
  );
}

/** Upcoming bookings by day, then the rest. */
export function BookingList() {
  const {t} = useTranslation();
  const {formatDay} = useFormat();
  const {query, items} = chainQueries(
    api.useBookingPagesInfiniteQuery({period: 'upcoming'}),
    api.useBookingPagesInfiniteQuery({period: 'past'}),
  );
  const nextBooking = items.find(({status}) => status === 'confirmed');
  const getHeading = ({status, start}: Booking) =>
    status === 'confirmed'
      ? formatDay(toLocalDate(start))
      : t('appointments.sections.past');

  return (
    <SectionedList
      testID="bookings-list"
      query={query}
      items={items}
      getHeading={getHeading}
      empty={<EmptyList name="bookings" />}
      renderCard={booking => (
        <BookingCard booking={booking} isNext={booking === nextBooking} />
      )}
    />
  );
}

/** Pending requests, then accepted ones by day, then the rest. */
export function RequestList() {
  const {t} = useTranslation();
  const {formatDay} = useFormat();
  const {query, items} = chainQueries(
    api.useRequestPagesInfiniteQuery({state: 'open'}),
    api.useRequestPagesInfiniteQuery({state: 'closed'}),
  );

  function getHeading(request: AppointmentRequest) {
    if (!isRequestOpen(request)) {
      return t('appointments.sections.closed');
    }
    return request.proposedStart
      ? formatDay(toLocalDate(request.proposedStart))
      : t('appointments.sections.pending');
  }

  return (
    <SectionedList
      testID="requests-list"
      query={query}
      items={items}
      getHeading={getHeading}
      empty={<EmptyList name="requests" />}
      renderCard={request => <RequestCard request={request} />}
    />
  );
}
