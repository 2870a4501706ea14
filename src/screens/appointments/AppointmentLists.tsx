import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {api, type AppointmentRequest, type Booking} from '../../api';
import {
  EmptyState,
  PagedList,
  SectionTitle,
  type IconName,
  type PagedQueryState,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {spacing} from '../../theme';
import {toLocalDate} from '../../utils/time';
import {BookingCard} from './BookingCard';
import {chainQueries} from './chainQueries';
import {insertHeadings, type ListEntry} from './insertHeadings';
import {RequestCard} from './RequestCard';
import {isRequestOpen} from './useRequestTime';

export type ListName = 'bookings' | 'requests';

const emptyIcons: Record<ListName, IconName> = {
  bookings: 'calendar-blank-outline',
  requests: 'message-text-outline',
};

interface SectionedListProps<Item> {
  name: ListName;
  query: PagedQueryState;
  entries: ListEntry<Item>[];
  renderCard(item: Item): ReactElement;
}

function SectionedList<Item>({
  name,
  query,
  entries,
  renderCard,
}: SectionedListProps<Item>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      testID={`${name}-list`}
      query={query}
      items={entries}
      renderItem={({item: entry}) =>
        'item' in entry ? (
          renderCard(entry.item)
        ) : (
          <SectionTitle style={styles.heading}>{entry.heading}</SectionTitle>
        )
      }
      empty={
        <EmptyState
          icon={emptyIcons[name]}
          title={t(`appointments.empty.${name}Title`)}
          hint={t(`appointments.empty.${name}Hint`)}
          action={{
            label: t('appointments.empty.action'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Search'}),
          }}
        />
      }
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
      name="bookings"
      query={query}
      entries={insertHeadings(items, getHeading)}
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
      name="requests"
      query={query}
      entries={insertHeadings(items, getHeading)}
      renderCard={request => <RequestCard request={request} />}
    />
  );
}

const styles = StyleSheet.create({heading: {marginBottom: -spacing.tiny}});
