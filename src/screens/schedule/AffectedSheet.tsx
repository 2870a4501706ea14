import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField, Notice, Sheet, SubmitButton} from '../../components';
import {noteLimit, useNoteForm} from '../inbox/useNoteForm';
import {CallList, Checklist} from './AffectedLists';
import {
  useCancelAffected,
  type AffectedAppointment,
  type AffectedAppointments,
} from './useAffectedAppointments';

interface AffectedSheetProps {
  affected: AffectedAppointments;
  defaultNote: string;
  saveChange(): Promise<unknown>;
  onHidden(result: {isSaved: boolean; note: string}): void;
}

/** Saves a change, cancels the appointments that the user ticks, then lists the patients to phone. */
export function AffectedSheet({
  affected: {appointments, hiddenCount},
  defaultNote,
  saveChange,
  onHidden,
}: AffectedSheetProps) {
  const {t} = useTranslation();
  const cancelAppointment = useCancelAffected();
  const [isOpen, setIsOpen] = useState(true);
  const [isSaved, setIsSaved] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const [callList, setCallList] = useState<AffectedAppointment[]>();
  const [error, setError] = useState<unknown>();
  const openAppointments = appointments.filter(
    ({id}) => !closedIds.includes(id),
  );
  const selected = openAppointments.filter(({id}) => selectedIds.includes(id));
  const count = selected.length;
  const form = useNoteForm({isRequired: count > 0, defaultNote});
  const {isSubmitting} = form.formState;

  /** Closes the sheet, unless a patient among `cancelledIds` still has to be phoned. */
  function finishReview(cancelledIds: string[]) {
    const urgent = appointments.filter(
      ({id, requiresCall, contactPhone}) =>
        cancelledIds.includes(id) && requiresCall && contactPhone,
    );
    if (urgent.length > 0 && !callList) {
      setCallList(urgent);
    } else {
      setIsOpen(false);
    }
  }

  // The change is saved first, so that a freed time is never offered to another patient.
  async function saveAndCancel(note: string) {
    if (!isSaved) {
      await saveChange();
      setIsSaved(true);
    }
    for (const appointment of selected) {
      await cancelAppointment(appointment, note);
      setClosedIds(ids => [...ids, appointment.id]);
    }
    finishReview(selectedIds);
  }

  const submit = form.handleSubmit(({note}) => {
    setError(undefined);
    return saveAndCancel(note).catch(setError);
  });

  const sheetProps = {
    isOpen,
    onClose() {
      if (!isSubmitting) {
        finishReview(closedIds);
      }
    },
    onHidden: () => onHidden({isSaved, note: form.getValues('note')}),
  };

  if (callList) {
    return (
      <Sheet {...sheetProps} title={t('schedule.affected.callTitle')}>
        <CallList appointments={callList} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('schedule.affected.title', {
        count: appointments.length + hiddenCount,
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
      {hiddenCount > 0 && (
        <Notice message={t('schedule.affected.hidden', {count: hiddenCount})} />
      )}
      {openAppointments.length > 0 && (
        <Checklist
          appointments={openAppointments}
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
