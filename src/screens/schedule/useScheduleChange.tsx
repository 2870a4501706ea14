import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type BlockedDateInput, type ScheduleChangeInput} from '../../api';
import {showToast} from '../../components';
import {
  AffectedBookingsSheet,
  type AffectedBookings,
} from './AffectedBookingsSheet';

type SaveChange = () => Promise<unknown>;

/**
 * Saves a change of hours or time off. If it affects bookings, `reviewSheet` lists them first, so render it.
 * `onFinish` runs once the change is saved and the sheet has closed.
 */
export function useScheduleChange(providerId: string, onFinish?: () => void) {
  const {t} = useTranslation();
  const [listAffectedBookings] = api.useListAffectedBookingsMutation();
  const [review, setReview] = useState<{
    affected: AffectedBookings;
    saveChange: SaveChange;
  }>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();

  // Every page is loaded now, because the saved hours no longer affect these bookings.
  async function loadAffected(
    scheduleChangeInput: ScheduleChangeInput,
    page = 1,
  ): Promise<AffectedBookings> {
    const {items, nextPage, hiddenCount} = await listAffectedBookings({
      id: providerId,
      scheduleChangeInput,
      page,
    }).unwrap();
    const later = nextPage
      ? await loadAffected(scheduleChangeInput, nextPage)
      : undefined;
    return {bookings: [...items, ...(later?.bookings ?? [])], hiddenCount};
  }

  function finish() {
    showToast(t('schedule.saved'));
    onFinish?.();
  }

  async function submit(change: ScheduleChangeInput, saveChange: SaveChange) {
    setError(undefined);
    setIsSubmitting(true);
    try {
      const affected = await loadAffected(change);
      if (affected.bookings.length + affected.hiddenCount > 0) {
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
    <AffectedBookingsSheet
      {...review}
      onHidden={isSaved => {
        setReview(undefined);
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

/** Adds time off to `providerId` through useScheduleChange. */
export function useAddTimeOff(providerId: string, onFinish: () => void) {
  const [createBlockedDates] = api.useCreateBlockedDatesMutation();
  const change = useScheduleChange(providerId, onFinish);
  return {
    ...change,
    addTimeOff: (items: BlockedDateInput[]) =>
      change.submit({blockedDates: items}, () =>
        createBlockedDates({
          id: providerId,
          blockedDatesInput: {items},
        }).unwrap(),
      ),
  };
}
