import {useTranslation} from 'react-i18next';
import type {Booking} from '../../api';
import {ButtonRow} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {joinDetails} from '../../utils/text';
import {toLocalDate} from '../../utils/time';
import {
  acceptsAppointments,
  BookAgainButton,
  DirectionsButton,
  RescheduleButton,
} from './ActionButtons';
import {AppointmentCard} from './AppointmentCard';
import {CancelBookingButton} from './CancelButtons';
import {CancellationDeadline} from './CancellationDeadline';
import {EarlierSlotOffer} from './EarlierSlot';
import {BookingStatusBadge} from './StatusBadges';

interface BookingCardProps {
  booking: Booking;
  /** The soonest booking shows its address and actions; the others keep them on their detail screen. */
  isNext: boolean;
}

export function BookingCard({booking, isNext}: BookingCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useFormat();
  const {formatAddress, formatSpecialties} = useCatalog();
  const {provider, attendeeName} = booking;
  const isUpcoming = booking.status === 'confirmed';

  return (
    <AppointmentCard
      provider={provider}
      start={booking.start}
      details={[
        joinDetails(
          formatSpecialties(provider.specialtyIds.slice(0, 1)),
          booking.serviceName,
        ),
        attendeeName && t('appointments.attendee', {name: attendeeName}),
        isNext && formatAddress(provider),
        !isUpcoming && formatDate(toLocalDate(booking.start)),
      ]}
      badge={<BookingStatusBadge status={booking.status} />}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }>
      <EarlierSlotOffer booking={booking} />
      {isNext && (
        <>
          <ButtonRow>
            <DirectionsButton provider={provider} />
            {provider.bookingsEnabled && (
              <RescheduleButton compact variant="tonal" booking={booking} />
            )}
            <CancelBookingButton compact booking={booking} />
          </ButtonRow>
          <CancellationDeadline cancellableUntil={booking.cancellableUntil} />
        </>
      )}
      {!isUpcoming && acceptsAppointments(provider) && (
        <BookAgainButton
          compact
          variant="tonal"
          provider={provider}
          serviceId={booking.serviceId}
        />
      )}
    </AppointmentCard>
  );
}
