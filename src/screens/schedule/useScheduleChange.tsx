import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScheduleChangeInput} from '../../api';
import {showToast} from '../../components';
import {AffectedSheet} from './AffectedSheet';
import {
  useLoadAffected,
  type AffectedAppointments,
} from './useAffectedAppointments';

type SaveChange = () => Promise<unknown>;

/**
 * Saves a change of hours or time off. If it affects appointments, `reviewSheet` lists them first, so render it.
 * `onFinish` runs once the change is saved and the sheet has closed.
 */
export function useScheduleChange(providerId: string, onFinish?: () => void) {
  const {t} = useTranslation();
  const loadAffected = useLoadAffected(providerId);
  const [review, setReview] = useState<{
    affected: AffectedAppointments;
    saveChange: SaveChange;
  }>();
  // The note survives going back from the sheet to adjust the change.
  const [unsentNote, setUnsentNote] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();

  function finish() {
    showToast(t('schedule.saved'));
    onFinish?.();
  }

  async function submit(change: ScheduleChangeInput, saveChange: SaveChange) {
    setError(undefined);
    setIsSubmitting(true);
    try {
      const affected = await loadAffected(change);
      if (affected.appointments.length + affected.hiddenCount > 0) {
        setReview({affected, saveChange});
      } else {
        await saveChange();
        finish();
      }
    } catch (submitError) {
      setError(submitError);
    } finally {
      setIsSubmitting(false);
    }
  }

  const reviewSheet = review && (
    <AffectedSheet
      {...review}
      defaultNote={unsentNote}
      onHidden={({isSaved, note}) => {
        setReview(undefined);
        setUnsentNote(isSaved ? '' : note);
        if (isSaved) {
          finish();
        }
      }}
    />
  );

  return {
    submit,
    isSubmitting,
    error,
    reviewSheet,
    clearError: () => setError(undefined),
  };
}
