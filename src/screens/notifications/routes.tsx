import {Stack} from '../../navigation/stack';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const notificationsScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
  </Stack.Group>
);
