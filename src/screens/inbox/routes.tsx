import {Stack} from '../../navigation/stack';
import {MoveBookingScreen} from './MoveBookingScreen';
import {StaffBookingDetailScreen} from './StaffBookingDetailScreen';
import {StaffBookingFormScreen} from './StaffBookingFormScreen';
import {StaffRequestDetailScreen} from './StaffRequestDetailScreen';

export type InboxRoutes = {
  StaffBookingDetail: {bookingId: string};
  StaffRequestDetail: {requestId: string};
  StaffBookingForm: {providerId: string; start?: string};
  MoveBooking: {bookingId: string};
};

export const inboxScreens = (
  <Stack.Group>
    <Stack.Screen
      name="StaffBookingDetail"
      component={StaffBookingDetailScreen}
    />
    <Stack.Screen
      name="StaffRequestDetail"
      component={StaffRequestDetailScreen}
    />
    <Stack.Screen name="StaffBookingForm" component={StaffBookingFormScreen} />
    <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
  </Stack.Group>
);
