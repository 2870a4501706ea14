import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, getErrorCode, type Booking} from '../../api';
import {FormTextField, Notice, Sheet, SubmitButton} from '../../components';
import {noteLimit, useNoteForm} from '../inbox/useNoteForm';
import {CallList, Checklist} from './AffectedBookingLists';

export interface AffectedBookings {
  bookings: Booking[];
  /** Bookings that the active membership may not see. */
  hiddenCount: number;
}

interface AffectedBookingsSheetProps {
  affected: AffectedBookings;
  saveChange(): Promise<unknown>;
  onHidden(isSaved: boolean): void;
}

/** Saves a change, cancels the bookings that the user ticks, then lists the patients to phone. */
export function AffectedBookingsSheet({
  affected,
  saveChange,
  onHidden,
}: AffectedBookingsSheetProps) {
  const {t} = useTranslation();
  const [cancelBooking] = api.useCancelBookingMutation();
  const [isOpen, setIsOpen] = useState(true);
  const [isSaved, setIsSaved] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const [bookingsToCall, setBookingsToCall] = useState<Booking[]>();
  const [error, setError] = useState<unknown>();
  const openBookings = affected.bookings.filter(
    ({id}) => !closedIds.includes(id),
  );
  const selectedBookings = openBookings.filter(({id}) =>
    selectedIds.includes(id),
  );
  const count = selectedBookings.length;
  const form = useNoteForm({isRequired: count > 0});
  const {isSubmitting} = form.formState;

  // The change is saved first, so that a freed time is never offered to another patient.
  async function saveAndCancel(note: string) {
    if (!isSaved) {
      await saveChange();
      setIsSaved(true);
    }
    for (const {id} of selectedBookings) {
      const result = await cancelBooking({id, cancellationInput: {note}});
      if (result.error && getErrorCode(result.error) !== 'appointment_closed') {
        throw result.error;
      }
      setClosedIds(ids => [...ids, id]);
    }
    const urgentBookings = affected.bookings.filter(
      booking =>
        selectedIds.includes(booking.id) &&
        booking.requiresCall &&
        booking.contactPhone,
    );
    if (urgentBookings.length > 0) {
      setBookingsToCall(urgentBookings);
    } else {
      setIsOpen(false);
    }
  }

  const submit = form.handleSubmit(({note}) => {
    setError(undefined);
    return saveAndCancel(note).catch(setError);
  });

  const sheetProps = {
    isOpen,
    onClose() {
      if (!isSubmitting) {
        setIsOpen(false);
      }
    },
    onHidden: () => onHidden(isSaved),
  };

  if (bookingsToCall) {
    return (
      <Sheet {...sheetProps} title={t('schedule.affected.callTitle')}>
        <CallList bookings={bookingsToCall} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('schedule.affected.title', {
        count: affected.bookings.length + affected.hiddenCount,
      })}
      closeLabel={t(isSaved ? 'common.actions.close' : 'common.actions.back')}
      footer={
        <SubmitButton
          variant={count > 0 ? 'danger' : 'filled'}
          label={
            count > 0
              ? t('schedule.affected.saveAndCancel', {count})
              : t('schedule.affected.saveAndKeep')
          }
          loading={isSubmitting}
          error={error}
          onPress={submit}
        />
      }>
      {isSaved && error !== undefined && (
        <Notice tone="warning" message={t('schedule.affected.partlyDone')} />
      )}
      {affected.hiddenCount > 0 && (
        <Notice
          message={t('schedule.affected.hidden', {count: affected.hiddenCount})}
        />
      )}
      {openBookings.length > 0 && (
        <Checklist
          bookings={openBookings}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      )}
      {count > 0 && (
        <FormTextField
          multiline
          control={form.control}
          name="note"
          label={t('schedule.affected.note')}
          characterLimit={noteLimit}
        />
      )}
    </Sheet>
  );
}
