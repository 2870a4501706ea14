import {useTranslation} from 'react-i18next';
import type {SlotDays} from '../../api';
import {EmptyState, QueryContent, type QueryState} from '../../components';
import {getToday} from '../../utils/time';
import {listSlots, omitSlot} from '../booking/slotDays';
import {SlotPicker, SlotPickerSkeleton} from '../booking/SlotPicker';
import type {SlotSelection} from '../booking/useSlotSelection';
import {DateButton} from './DateButton';

interface StaffSlotPickerProps {
  query: QueryState<SlotDays>;
  selection: SlotSelection;
  /** The first of the 14 days that `query` loads. */
  fromDate: string;
  onChangeFromDate(date: string): void;
  /** The start of the booking that is being moved, which is not offered. */
  currentStart?: string;
}

/** The patient's slot picker, without its limit of 14 days. */
export function StaffSlotPicker({
  query,
  selection,
  fromDate,
  onChangeFromDate,
  currentStart,
}: StaffSlotPickerProps) {
  const {t} = useTranslation();
  const days = omitSlot(query.currentData?.days ?? [], currentStart);
  const hasSlots = listSlots(days).length > 0;

  function changeFromDate(date: string) {
    selection.selectSlot(undefined);
    onChangeFromDate(date);
  }

  const dateButton = (
    <DateButton
      value={fromDate}
      minimumDate={getToday()}
      onChange={changeFromDate}
    />
  );

  return (
    <>
      <QueryContent query={query} skeleton={<SlotPickerSkeleton />}>
        {() => (
          <SlotPicker
            key={fromDate}
            days={days}
            headingAction={dateButton}
            selectedStart={selection.selectedStart}
            onSelect={selection.selectSlot}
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
      {!hasSlots && dateButton}
    </>
  );
}
