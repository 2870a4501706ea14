import {Stack} from '../../navigation/stack';
import {SlotPickerScreen} from './SlotPickerScreen';
import {RescheduleScreen} from './RescheduleScreen';

export type BookingRoutes = {
  SlotPicker: {providerId: string; serviceId?: string};
  Reschedule: {bookingId: string};
};

export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
  </Stack.Group>
);
