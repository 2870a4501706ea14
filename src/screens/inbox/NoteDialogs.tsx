import {useTranslation} from 'react-i18next';
import {api, type AppointmentRequest, type Booking} from '../../api';
import {
  Dialog,
  FormTextField,
  showToast,
  type DialogProps,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {useRequestTime} from '../appointments/useRequestTime';
import {useAppointmentNames} from './useAppointmentNames';
import {useCallStep} from './useCallStep';
import {noteLimit, useNoteForm} from './useNoteForm';

interface NoteDialogProps extends Pick<
  DialogProps,
  'title' | 'message' | 'confirmLabel' | 'error'
> {
  isRequired: boolean;
  /** Replaces the content in the same modal, since iOS cannot swap two modals at once. */
  nextStep?: DialogProps;
  onSubmit(note: string): Promise<void>;
  onClose(): void;
}

function NoteDialog({
  isRequired,
  nextStep,
  onSubmit,
  onClose,
  ...dialogProps
}: NoteDialogProps) {
  const {t} = useTranslation();
  const form = useNoteForm({isRequired});
  const {isSubmitting} = form.formState;
  if (nextStep) {
    return <Dialog {...nextStep} />;
  }
  return (
    <Dialog
      {...dialogProps}
      destructive
      icon="calendar-remove-outline"
      cancelLabel={t('common.actions.back')}
      isSubmitting={isSubmitting}
      onConfirm={form.handleSubmit(({note}) => onSubmit(note))}
      onCancel={onClose}>
      <FormTextField
        multiline
        optional={!isRequired}
        control={form.control}
        name="note"
        label={t('inbox.noteToPatient')}
        characterLimit={noteLimit}
      />
    </Dialog>
  );
}

export function CancelBookingDialog({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();
  const buildCallStep = useCallStep();
  const [cancelBooking, {data: cancelled, error}] =
    api.useCancelBookingMutation();

  async function submitNote(note: string) {
    const {data} = await cancelBooking({
      id: booking.id,
      cancellationInput: {note},
    });
    if (data && !data.requiresCall) {
      showToast(t('inbox.cancel.bookingDone'));
      onClose();
    }
  }

  return (
    <NoteDialog
      isRequired
      title={t('inbox.cancel.bookingTitle')}
      message={`${getVisitorName(booking)}\n${formatDateTime(booking.start)}`}
      confirmLabel={t('inbox.cancel.confirm')}
      error={error}
      nextStep={
        cancelled?.requiresCall ? buildCallStep(cancelled, onClose) : undefined
      }
      onSubmit={submitNote}
      onClose={onClose}
    />
  );
}

/** Declines a pending request, or cancels an accepted one, which needs a note. */
export function CloseRequestDialog({
  request,
  onClose,
}: {
  request: AppointmentRequest;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {time} = useRequestTime(request);
  const {getVisitorName} = useAppointmentNames();
  const cancellation = api.useCancelRequestMutation();
  const refusal = api.useDeclineRequestMutation();
  const {proposedStart} = request;
  const action = proposedStart ? 'cancel' : 'decline';
  const [closeRequest, {error}] = proposedStart ? cancellation : refusal;

  async function submitNote(providerNote: string) {
    const {data} = await closeRequest({
      id: request.id,
      providerNoteInput: {providerNote},
    });
    if (data) {
      showToast(t(`inbox.${action}.requestDone`));
      onClose();
    }
  }

  return (
    <NoteDialog
      isRequired={action === 'cancel'}
      title={t(`inbox.${action}.requestTitle`)}
      message={`${getVisitorName(request)}\n${time}`}
      confirmLabel={t(`inbox.${action}.confirm`)}
      error={error}
      onSubmit={submitNote}
      onClose={onClose}
    />
  );
}
