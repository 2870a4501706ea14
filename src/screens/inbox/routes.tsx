import {Stack} from '../../navigation/stack';
import {StaffBookingDetailScreen} from './StaffBookingDetailScreen';
import {StaffRequestDetailScreen} from './StaffRequestDetailScreen';

export type InboxRoutes = {
  StaffBookingDetail: {bookingId: string};
  StaffRequestDetail: {requestId: string};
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
  </Stack.Group>
);
