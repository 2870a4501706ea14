import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type AppointmentRequest, type Booking} from '../../api';
import {Button, Dialog, showToast} from '../../components';
import {useFormat} from '../../i18n/format';
import {useIsOnline} from '../../store/hooks';
import {useDeadlineGuard} from './useDeadlineGuard';
import {useRequestTime} from './useRequestTime';

interface CancelButtonProps {
  kind: 'booking' | 'request';
  appointment: Booking | AppointmentRequest;
  time: string;
  /** For a card in a list. */
  compact?: boolean;
  mutation: {error?: unknown; isLoading: boolean; reset(): void};
  onConfirm(): Promise<{error?: unknown}>;
}

function CancelButton({
  kind,
  appointment,
  time,
  compact,
  mutation,
  onConfirm,
}: CancelButtonProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {runBeforeDeadline, tooLateDialog} = useDeadlineGuard(appointment);
  const [isAsking, setIsAsking] = useState(false);
  const fullLabel = t(`appointments.cancel.${kind}.action`);

  function closeDialog() {
    setIsAsking(false);
    mutation.reset();
  }

  async function confirmCancellation() {
    const {error} = await onConfirm();
    if (!error) {
      setIsAsking(false);
      showToast(t(`appointments.cancel.${kind}.done`));
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        compact={compact}
        label={compact ? t('common.actions.cancel') : fullLabel}
        accessibilityLabel={fullLabel}
        disabled={!isOnline}
        onPress={() => runBeforeDeadline(() => setIsAsking(true))}
      />
      {tooLateDialog}
      {isAsking && (
        <Dialog
          destructive
          icon="calendar-remove-outline"
          title={t(`appointments.cancel.${kind}.title`)}
          message={`${appointment.provider.name}\n${time}`}
          cancelLabel={t('appointments.cancel.keep')}
          confirmLabel={t('appointments.cancel.confirm')}
          isSubmitting={mutation.isLoading}
          error={mutation.error}
          onCancel={closeDialog}
          onConfirm={confirmCancellation}
        />
      )}
    </>
  );
}

export function CancelBookingButton({
  booking,
  compact,
}: {
  booking: Booking;
  compact?: boolean;
}) {
  const {formatDateTime} = useFormat();
  const [cancelBooking, mutation] = api.useCancelBookingMutation();
  return (
    <CancelButton
      kind="booking"
      appointment={booking}
      time={formatDateTime(booking.start)}
      onConfirm={() => cancelBooking({id: booking.id, cancellationInput: {}})}
      {...{compact, mutation}}
    />
  );
}

export function CancelRequestButton({
  request,
  compact,
}: {
  request: AppointmentRequest;
  compact?: boolean;
}) {
  const {time} = useRequestTime(request);
  const [cancelRequest, mutation] = api.useCancelRequestMutation();
  return (
    <CancelButton
      kind="request"
      appointment={request}
      onConfirm={() => cancelRequest({id: request.id, providerNoteInput: {}})}
      {...{time, compact, mutation}}
    />
  );
}
