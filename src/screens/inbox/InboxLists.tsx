import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {flattenPages} from '../../api/pages';
import {Card, EmptyState, PagedList, SectionTitle} from '../../components';
import {useFormat} from '../../i18n/format';
import {toLocalDate} from '../../utils/time';
import {insertHeadings} from '../appointments/insertHeadings';
import {BookingActions, RequestActions} from './ActionRows';
import {Quote} from './Quote';
import {RequestSummary} from './RequestSummary';
import {BookingRow} from './TimedRow';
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
  // Pending requests come first and need no heading.
  const entries = insertHeadings(flattenPages(query.currentData), ({status}) =>
    status === 'accepted' ? t('inbox.requests.accepted') : '',
  ).filter(entry => 'item' in entry || entry.heading);

  return (
    <PagedList
      query={query}
      items={entries}
      header={header}
      renderItem={({item: entry}) =>
        'heading' in entry ? (
          <SectionTitle>{entry.heading}</SectionTitle>
        ) : (
          <Card>
            <RequestSummary request={entry.item} />
            <RequestActions request={entry.item} actions={actions} />
          </Card>
        )
      }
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
  const entries = insertHeadings(flattenPages(query.currentData), ({start}) =>
    formatDay(toLocalDate(start)),
  );

  return (
    <PagedList
      query={query}
      items={entries}
      header={header}
      renderItem={({item: entry}) =>
        'heading' in entry ? (
          <SectionTitle>{entry.heading}</SectionTitle>
        ) : (
          <Card>
            <BookingRow booking={entry.item} />
            <Quote text={entry.item.note} />
            <BookingActions booking={entry.item} actions={actions} />
          </Card>
        )
      }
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
