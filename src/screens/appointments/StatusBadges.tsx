import {useTranslation} from 'react-i18next';
import type {BookingStatus, RequestStatus} from '../../api';
import {Badge} from '../../components';
import type {Tone} from '../../theme';

export const bookingTones: Record<BookingStatus, Tone> = {
  confirmed: 'success',
  completed: 'info',
  cancelledByPatient: 'neutral',
  cancelledByProvider: 'error',
};

export const requestTones: Record<RequestStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'error',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface BookingStatusBadgeProps {
  status: BookingStatus;
  /** Words a patient's cancellation for staff instead of for that patient. */
  forStaff?: boolean;
}

export function BookingStatusBadge({
  status,
  forStaff,
}: BookingStatusBadgeProps) {
  const {t} = useTranslation();
  const label =
    forStaff && status === 'cancelledByPatient'
      ? t(`appointments.staffBookingStatuses.${status}`)
      : t(`appointments.bookingStatuses.${status}`);
  return <Badge label={label} tone={bookingTones[status]} />;
}

export function RequestStatusBadge({status}: {status: RequestStatus}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`appointments.requestStatuses.${status}`)}
      tone={requestTones[status]}
    />
  );
}
