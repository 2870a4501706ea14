import {Stack} from '../../navigation/stack';
import {HolidaysScreen} from './HolidaysScreen';
import {TimeOffFormScreen} from './TimeOffFormScreen';
import {TimeOffScreen} from './TimeOffScreen';

export type ScheduleRoutes = {
  TimeOff: {providerId: string};
  TimeOffForm: {providerId: string};
  Holidays: {providerId: string};
};

export const scheduleScreens = (
  <Stack.Group>
    <Stack.Screen name="TimeOff" component={TimeOffScreen} />
    <Stack.Screen name="TimeOffForm" component={TimeOffFormScreen} />
    <Stack.Screen name="Holidays" component={HolidaysScreen} />
  </Stack.Group>
);
