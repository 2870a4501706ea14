import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotDays} from '../../api';
import {EmptyState, QueryContent, type QueryState} from '../../components';
import {getToday, toLocalDate} from '../../utils/time';
import {SlotPicker, SlotPickerSkeleton} from '../booking/SlotPicker';
import {DateButton} from './DateButton';
import {getStripStart} from './stripDates';

/** The two weeks that a StaffSlotPicker shows, and the start chosen in them. */
export function useStaffSlotChoice(initialStart?: string) {
  const [start, setStart] = useState(initialStart);
  const [fromDate, setFromDate] = useState(() =>
    getStripStart(toLocalDate(initialStart ?? Date.now())),
  );
  return {
    start,
    setStart,
    fromDate,
    showDate(date: string) {
      setFromDate(date);
      setStart(undefined);
    },
    /** Undefined once `slotDays` no longer offers the chosen start. */
    findSlot: (slotDays: SlotDays | undefined) =>
      slotDays?.days
        .flatMap(day => day.slots)
        .find(slot => slot.start === start),
  };
}

interface StaffSlotPickerProps {
  query: QueryState<SlotDays>;
  choice: ReturnType<typeof useStaffSlotChoice>;
  /** The start of the booking that is being moved, which is not offered. */
  currentStart?: string;
}

/** The patient's slot picker, without its limit of 14 days. */
export function StaffSlotPicker({
  query,
  choice,
  currentStart,
}: StaffSlotPickerProps) {
  const {t} = useTranslation();
  return (
    <>
      <QueryContent query={query} skeleton={<SlotPickerSkeleton />}>
        {({days}) => (
          <SlotPicker
            key={choice.fromDate}
            days={days.map(day => ({
              ...day,
              slots: day.slots.filter(({start}) => start !== currentStart),
            }))}
            selectedStart={choice.start}
            onSelect={slot => choice.setStart(slot?.start)}
            empty={
              <EmptyState
                icon="calendar-remove-outline"
                title={t('booking.slots.noneTitle')}
                hint={t('inbox.noSlotsHint')}
              />
            }
          />
        )}
      </QueryContent>
      <DateButton
        value={choice.fromDate}
        minimumDate={getToday()}
        onChange={choice.showDate}
      />
    </>
  );
}
