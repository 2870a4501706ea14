import type {Slot} from '../../api';
import {Stack} from '../../navigation/stack';
import type {BookingFormValues} from './bookingForm';
import {BookingSuccessScreen} from './BookingSuccessScreen';
import {ConfirmBookingScreen} from './ConfirmBookingScreen';
import {RescheduleScreen} from './RescheduleScreen';
import {SlotPickerScreen} from './SlotPickerScreen';

interface BookingParams {
  providerId: string;
  serviceId?: string;
  /** What the patient typed before their slot was taken. */
  draft?: BookingFormValues;
}

export type BookingRoutes = {
  SlotPicker: BookingParams;
  ConfirmBooking: BookingParams & {slot: Slot};
  BookingSuccess: {bookingId: string};
  Reschedule: {bookingId: string};
};

export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
    <Stack.Screen name="ConfirmBooking" component={ConfirmBookingScreen} />
    <Stack.Screen
      name="BookingSuccess"
      component={BookingSuccessScreen}
      options={{animation: 'fade'}}
    />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
  </Stack.Group>
);
