import {Stack} from '../../navigation/stack';
import {TimeOffScreen} from './TimeOffScreen';

export type ScheduleRoutes = {
  TimeOff: {providerId: string};
};

export const scheduleScreens = (
  <Stack.Group>
    <Stack.Screen name="TimeOff" component={TimeOffScreen} />
  </Stack.Group>
);
