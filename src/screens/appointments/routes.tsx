import {Stack} from '../../navigation/stack';
import {BookingDetailScreen} from './BookingDetailScreen';
import {RequestDetailScreen} from './RequestDetailScreen';

export type AppointmentsRoutes = {
  BookingDetail: {bookingId: string};
  RequestDetail: {requestId: string};
};

export const appointmentsScreens = (
  <Stack.Group>
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
  </Stack.Group>
);
