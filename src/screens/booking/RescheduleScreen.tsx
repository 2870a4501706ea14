import {useTranslation} from 'react-i18next';
import {api, type Booking, type Slot} from '../../api';
import {
  Card,
  Header,
  ProviderRow,
  Screen,
  ScrollContent,
  showToast,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppNavigation} from '../../navigation/stack';
import type {ScreenProps} from '../../navigation/types';
import {LateSlotNotice} from './LateSlotNotice';
import {LoadingScreen} from './LoadingScreen';
import {isSlotGone, omitSlot} from './slotDays';
import {SlotFooter} from './SlotFooter';
import {SlotPickerSkeleton} from './SlotPicker';
import {hasSlots, SlotsContent} from './SlotsContent';
import {useSlotSelection} from './useSlotSelection';

export function RescheduleScreen({route}: ScreenProps<'Reschedule'>) {
  const {t} = useTranslation();
  const query = api.useGetBookingQuery({id: route.params.bookingId});
  return query.currentData ? (
    <RescheduleSlots booking={query.currentData} />
  ) : (
    <LoadingScreen
      title={t('booking.reschedule.title')}
      query={query}
      skeleton={<SlotPickerSkeleton />}
    />
  );
}

function RescheduleSlots({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  const slotsQuery = api.useListRescheduleSlotsQuery(
    {id: booking.id},
    {refetchOnMountOrArgChange: true},
  );
  const query = {
    ...slotsQuery,
    currentData: slotsQuery.currentData && {
      days: omitSlot(slotsQuery.currentData.days, booking.start),
    },
  };
  const selection = useSlotSelection(query.currentData?.days);
  const [rescheduleBooking, {error, isLoading}] =
    api.useRescheduleBookingMutation();

  async function moveBooking({start}: Slot) {
    const result = await rescheduleBooking({
      id: booking.id,
      rescheduleInput: {start},
    });
    if (result.data) {
      showToast(t('booking.reschedule.done', {time: formatDateTime(start)}));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (isSlotGone(result.error)) {
      showToast(getErrorMessage(result.error), 'warning');
    }
  }

  return (
    <Screen
      header={<Header title={t('booking.reschedule.title')} />}
      footer={
        hasSlots(query) && (
          <>
            {selection.slot && <LateSlotNotice start={selection.slot.start} />}
            <SlotFooter
              slot={selection.slot}
              label={t('booking.reschedule.submit')}
              loading={isLoading}
              error={isSlotGone(error) ? undefined : error}
              onSubmit={moveBooking}
            />
          </>
        )
      }>
      <ScrollContent onRefresh={query.refetch}>
        <Card list>
          <ProviderRow
            provider={booking.provider}
            description={t('booking.reschedule.current', {
              time: formatDateTime(booking.start),
            })}
          />
        </Card>
        <SlotsContent provider={booking.provider} {...{query, selection}} />
      </ScrollContent>
    </Screen>
  );
}
