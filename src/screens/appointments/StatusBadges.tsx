import {useTranslation} from 'react-i18next';
import type {
  AppointmentRequest,
  Booking,
  BookingStatus,
  RequestStatus,
} from '../../api';
import {Badge, Notice} from '../../components';
import {useFormat} from '../../i18n/format';
import type {Tone} from '../../theme';

const bookingTones: Record<BookingStatus, Tone> = {
  confirmed: 'success',
  completed: 'info',
  cancelledByPatient: 'neutral',
  cancelledByProvider: 'error',
};

const requestTones: Record<RequestStatus, Tone> = {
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

/** A neutral notice would have the colour of the page behind it. */
const toNoticeTone = (tone: Tone) => (tone === 'neutral' ? 'info' : tone);

export function BookingStatusNotice({
  booking: {status, cancellationNote},
}: {
  booking: Booking;
}) {
  const {t} = useTranslation();
  return (
    <Notice
      tone={toNoticeTone(bookingTones[status])}
      title={t(`appointments.bookingStatuses.${status}`)}
      message={cancellationNote}
    />
  );
}

export function RequestStatusNotice({
  request: {status, expiresAt, providerNote},
}: {
  request: AppointmentRequest;
}) {
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const explanations: Partial<Record<RequestStatus, string>> = {
    pending: t('appointments.detail.pending', {
      time: formatInlineDateTime(expiresAt),
    }),
    expired: t('appointments.detail.expired'),
  };
  return (
    <Notice
      tone={toNoticeTone(requestTones[status])}
      icon={status === 'pending' ? 'timer-sand' : undefined}
      title={t(`appointments.requestStatuses.${status}`)}
      message={explanations[status] ?? providerNote}
    />
  );
}
