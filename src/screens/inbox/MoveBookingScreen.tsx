import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Slot} from '../../api';
import {
  Avatar,
  Card,
  Dialog,
  Header,
  ListRow,
  Screen,
  ScrollContent,
  showToast,
} from '../../components';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {getToday} from '../../utils/time';
import {SlotFooter} from '../booking/SlotFooter';
import {useSlotSelection} from '../booking/useSlotSelection';
import {StaffSlotPicker} from './StaffSlotPicker';
import {useAppointmentNames} from './useAppointmentNames';
import {useCallStep} from './useCallStep';

export function MoveBookingScreen({
  route,
  navigation,
}: ScreenProps<'MoveBooking'>) {
  const {bookingId: id} = route.params;
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();
  const buildCallStep = useCallStep();
  const booking = api.useGetBookingQuery({id}).currentData;
  const [fromDate, setFromDate] = useState(getToday);
  const query = api.useListRescheduleSlotsQuery({id, from: fromDate});
  const selection = useSlotSelection(query.currentData?.days);
  const [rescheduleBooking, {data: moved, error, isLoading, originalArgs}] =
    api.useRescheduleBookingMutation();
  const isSubmittedSlot =
    originalArgs?.rescheduleInput.start === selection.selectedStart;

  async function moveBooking({start}: Slot) {
    const {data} = await rescheduleBooking({id, rescheduleInput: {start}});
    if (data && !data.requiresCall) {
      showToast(t('inbox.move.done', {time: formatInlineDateTime(start)}));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      header={<Header title={t('inbox.move.title')} />}
      footer={
        <SlotFooter
          label={t('inbox.move.submit')}
          slot={selection.slot}
          loading={isLoading}
          error={isSubmittedSlot ? error : undefined}
          onSubmit={moveBooking}
        />
      }>
      <ScrollContent>
        {booking && (
          <Card list>
            <ListRow
              leading={<Avatar name={getVisitorName(booking)} size={44} />}
              title={getVisitorName(booking)}
              description={t('inbox.move.current', {
                time: formatInlineDateTime(booking.start),
              })}
            />
          </Card>
        )}
        <StaffSlotPicker
          query={query}
          selection={selection}
          fromDate={fromDate}
          onChangeFromDate={setFromDate}
          currentStart={booking?.start}
        />
      </ScrollContent>
      {moved?.requiresCall && (
        <Dialog {...buildCallStep(moved, navigation.goBack)} />
      )}
    </Screen>
  );
}
