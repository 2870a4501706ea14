import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {flattenPages} from '../../api/pages';
import {Card, EmptyState} from '../../components';
import {useFormat} from '../../i18n/format';
import {toLocalDate} from '../../utils/time';
import {SectionedList} from '../appointments/SectionedList';
import {BookingActions, RequestActions} from './ActionRows';
import {BookingRow} from './AppointmentRows';
import {Quote} from './Quote';
import {RequestSummary} from './RequestSummary';
import type {AppointmentActions} from './useAppointmentActions';

interface ListProps {
  header: ReactNode;
  /** Undefined selects every calendar. */
  providerId: string | undefined;
  actions: AppointmentActions;
  onEmptyAction(): void;
}

/** Pending requests, then accepted ones that have not ended. */
export function RequestList({
  header,
  providerId,
  actions,
  onEmptyAction,
}: ListProps) {
  const {t} = useTranslation();
  const query = api.useRequestPagesInfiniteQuery({state: 'open', providerId});

  return (
    <SectionedList
      query={query}
      items={flattenPages(query.currentData)}
      header={header}
      getHeading={({status}) =>
        status === 'accepted' ? t('inbox.requests.accepted') : undefined
      }
      renderCard={request => (
        <Card>
          <RequestSummary request={request} />
          <RequestActions request={request} actions={actions} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="inbox-outline"
          title={t('inbox.requests.emptyTitle')}
          hint={t('inbox.requests.emptyHint')}
          action={{
            label: t('inbox.requests.emptyAction'),
            onPress: onEmptyAction,
          }}
        />
      }
    />
  );
}

/** Upcoming bookings under day headings. */
export function BookingList({
  header,
  providerId,
  actions,
  onEmptyAction,
}: ListProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormat();
  const query = api.useBookingPagesInfiniteQuery({
    period: 'upcoming',
    providerId,
  });

  return (
    <SectionedList
      query={query}
      items={flattenPages(query.currentData)}
      header={header}
      getHeading={({start}) => formatDay(toLocalDate(start))}
      renderCard={booking => (
        <Card>
          <BookingRow booking={booking} />
          <Quote text={booking.note} />
          <BookingActions booking={booking} actions={actions} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('inbox.bookings.emptyTitle')}
          hint={t('inbox.bookings.emptyHint')}
          action={{
            label: t('inbox.bookings.emptyAction'),
            onPress: onEmptyAction,
          }}
        />
      }
    />
  );
}
