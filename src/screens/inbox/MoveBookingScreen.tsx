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
import {SlotFooter} from '../booking/SlotFooter';
import {StaffSlotPicker, useStaffSlotChoice} from './StaffSlotPicker';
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
  const choice = useStaffSlotChoice();
  const query = api.useListRescheduleSlotsQuery({id, from: choice.fromDate});
  const [rescheduleBooking, {data: moved, error, isLoading}] =
    api.useRescheduleBookingMutation();

  async function moveBooking({start}: Slot) {
    const {data} = await rescheduleBooking({id, rescheduleInput: {start}});
    if (data && !data.requiresCall) {
      showToast(t('inbox.move.done', {time: formatInlineDateTime(start)}));
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<Header title={t('inbox.move.title')} />}
      footer={
        <SlotFooter
          label={t('inbox.move.submit')}
          slot={choice.findSlot(query.currentData)}
          loading={isLoading}
          error={error}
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
          choice={choice}
          currentStart={booking?.start}
        />
      </ScrollContent>
      {moved?.requiresCall && (
        <Dialog {...buildCallStep(moved, navigation.goBack)} />
      )}
    </Screen>
  );
}
