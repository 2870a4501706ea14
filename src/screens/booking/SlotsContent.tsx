import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, type SlotDays} from '../../api';
import {QueryContent, type QueryState} from '../../components';
import {useLiveSlots} from '../../live';
import {ContactOptions} from './ContactOptions';
import {
  SlotPicker,
  SlotPickerSkeleton,
  type useSlotSelection,
} from './SlotPicker';

/** Whether a write failed because its slot is no longer free. */
export function isSlotGone(error: unknown): boolean {
  return ['conflict', 'slot_not_offered'].includes(getErrorCode(error));
}

/** Whether `query` gives the patient anything to pick. */
export function hasSlots({currentData, error}: QueryState<SlotDays>): boolean {
  return (
    getErrorCode(error) !== 'bookings_disabled' &&
    Boolean(currentData?.days.some(({slots}) => slots.length > 0))
  );
}

interface SlotsContentProps {
  provider: ComponentProps<typeof ContactOptions>['provider'];
  query: QueryState<SlotDays>;
  selection: ReturnType<typeof useSlotSelection>;
}

/** A patient's slot picker in every state, kept current while it is open. */
export function SlotsContent({provider, query, selection}: SlotsContentProps) {
  const {t} = useTranslation();
  useLiveSlots(provider.id);

  if (getErrorCode(query.error) === 'bookings_disabled') {
    return (
      <ContactOptions
        provider={provider}
        title={t('booking.slots.disabledTitle')}
        hint={t('booking.slots.disabledHint')}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<SlotPickerSkeleton />}>
      {({days}) => (
        <SlotPicker
          days={days}
          selectedStart={selection.slot?.start}
          onSelect={selection.selectSlot}
          empty={
            <ContactOptions
              provider={provider}
              title={t('booking.slots.noneTitle')}
              hint={t('booking.slots.noneHint')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
