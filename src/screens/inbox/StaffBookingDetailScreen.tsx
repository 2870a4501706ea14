import {useTranslation} from 'react-i18next';
import {api, type Booking} from '../../api';
import {
  Card,
  CardListSkeleton,
  Header,
  ListRow,
  ProviderRow,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {toLocalDate} from '../../utils/time';
import {BookingStatusBadge} from '../appointments/StatusBadges';
import {BookingActions} from './ActionRows';
import {PatientHeading} from './PatientHeading';
import {PhoneRow} from './PhoneRow';
import {Quote} from './Quote';
import {useAppointmentActions} from './useAppointmentActions';

export function StaffBookingDetailScreen({
  route,
}: ScreenProps<'StaffBookingDetail'>) {
  const {t} = useTranslation();
  const query = api.useGetBookingQuery({id: route.params.bookingId});
  const {actions, modals} = useAppointmentActions();

  return (
    <Screen header={<Header title={t('inbox.detail.bookingTitle')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<CardListSkeleton count={2} />}>
          {booking => (
            <>
              <Card>
                <PatientHeading
                  appointment={booking}
                  description={t(`inbox.sources.${booking.source}`)}
                  badge={
                    <BookingStatusBadge forStaff status={booking.status} />
                  }
                />
                <Quote label={t('inbox.detail.note')} text={booking.note} />
                <Quote
                  label={t('inbox.detail.cancellationNote')}
                  text={booking.cancellationNote}
                />
                <BookingActions booking={booking} actions={actions} />
              </Card>
              <BookingFacts booking={booking} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {modals}
    </Screen>
  );
}

function BookingFacts({booking}: {booking: Booking}) {
  const {formatFullDate, formatTimeRange, formatPrice} = useFormat();
  const {start, end, serviceName, priceEur} = booking;
  return (
    <Card list>
      <ListRow
        icon="calendar-check-outline"
        title={formatFullDate(toLocalDate(start))}
        description={formatTimeRange(start, end)}
      />
      {serviceName && (
        <ListRow
          icon="medical-bag"
          title={serviceName}
          description={priceEur && formatPrice(priceEur)}
        />
      )}
      <PhoneRow phone={booking.contactPhone} />
      <ProviderRow provider={booking.provider} />
    </Card>
  );
}
