import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {AccountScreen} from '../screens/account/AccountScreen';
import {AppointmentsScreen} from '../screens/appointments/AppointmentsScreen';
import {InboxScreen} from '../screens/inbox/InboxScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {useActiveMembership} from '../store/hooks';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const membership = useActiveMembership();
  const isStaff = membership !== undefined && membership.role !== 'patient';

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Search" component={SearchScreen} />
      {isStaff ? (
        // The key discards filters and drafts that belong to another membership.
        <Tabs.Group navigationKey={membership.id}>
          <Tabs.Screen name="Inbox" component={InboxScreen} />
          <Tabs.Screen name="Schedule" component={ScheduleScreen} />
        </Tabs.Group>
      ) : (
        <Tabs.Screen name="Appointments" component={AppointmentsScreen} />
      )}
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
