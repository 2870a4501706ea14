import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, type SlotDays} from '../../api';
import {QueryContent, type QueryState} from '../../components';
import {useLiveSlots} from '../../live';
import {ContactOptions} from './ContactOptions';
import {listSlots} from './slotDays';
import {SlotPicker, SlotPickerSkeleton} from './SlotPicker';
import type {SlotSelection} from './useSlotSelection';

/** Whether `query` gives the patient anything to pick. */
export function hasSlots({currentData, error}: QueryState<SlotDays>): boolean {
  return (
    getErrorCode(error) !== 'bookings_disabled' &&
    listSlots(currentData?.days).length > 0
  );
}

interface SlotsContentProps {
  provider: ComponentProps<typeof ContactOptions>['provider'];
  query: QueryState<SlotDays>;
  selection: SlotSelection;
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
          selectedStart={selection.selectedStart}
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
