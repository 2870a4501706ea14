import {useTranslation} from 'react-i18next';
import {api, type Booking} from '../../api';
import {
  ButtonRow,
  CardListSkeleton,
  Header,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatPhone} from '../../utils/text';
import {BookingSummary} from '../booking/BookingSummary';
import {
  acceptsAppointments,
  BookAgainButton,
  CallButton,
  RescheduleButton,
} from './ActionButtons';
import {CancelBookingButton} from './CancelButtons';
import {CancellationDeadline} from './CancellationDeadline';
import {DetailsCard} from './DetailsCard';
import {EarlierSlotOffer, EarlierSlotSwitch} from './EarlierSlot';
import {BookingStatusNotice} from './StatusBadges';

export function BookingDetailScreen({route}: ScreenProps<'BookingDetail'>) {
  const {t} = useTranslation();
  const query = api.useGetBookingQuery(
    {id: route.params.bookingId},
    {refetchOnMountOrArgChange: true},
  );
  return (
    <Screen
      header={<Header title={t('appointments.detail.bookingTitle')} />}
      footer={
        // The profile of a deleted account has no phone and takes no appointments.
        query.currentData?.provider.phone && (
          <BookingActions booking={query.currentData} />
        )
      }>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<CardListSkeleton count={2} />}>
          {booking => <BookingDetails booking={booking} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function BookingDetails({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {status, provider, contactPhone} = booking;
  const isUpcoming = status === 'confirmed';

  return (
    <>
      <BookingStatusNotice booking={booking} />
      <EarlierSlotOffer booking={booking} />
      <BookingSummary withLinks booking={booking} />
      {isUpcoming && provider.bookingsEnabled && (
        <EarlierSlotSwitch booking={booking} />
      )}
      <DetailsCard
        details={[
          {
            label: t('appointments.detail.patient'),
            value: booking.attendeeName,
          },
          {
            label: t('appointments.detail.phone'),
            value: contactPhone && formatPhone(contactPhone),
          },
          {label: t('appointments.detail.note'), value: booking.note},
        ]}
      />
      {isUpcoming && (
        <>
          <CancelBookingButton booking={booking} />
          <CancellationDeadline
            centered
            cancellableUntil={booking.cancellableUntil}
          />
        </>
      )}
    </>
  );
}

function BookingActions({booking}: {booking: Booking}) {
  const {provider, serviceId} = booking;
  const isUpcoming = booking.status === 'confirmed';
  return (
    <ButtonRow>
      <CallButton variant="outlined" provider={provider} />
      {isUpcoming && provider.bookingsEnabled && (
        <RescheduleButton booking={booking} />
      )}
      {!isUpcoming && acceptsAppointments(provider) && (
        <BookAgainButton provider={provider} serviceId={serviceId} />
      )}
    </ButtonRow>
  );
}
