import {NavigationContainer, type InitialState} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useDevice} from '../device';
import {accountScreens} from '../screens/account/routes';
import {appointmentsScreens} from '../screens/appointments/routes';
import {authScreens} from '../screens/auth/routes';
import {bookingScreens} from '../screens/booking/routes';
import {clinicScreens} from '../screens/clinic/routes';
import {inboxScreens} from '../screens/inbox/routes';
import {listingScreens} from '../screens/listing/routes';
import {notificationsScreens} from '../screens/notifications/routes';
import {profileScreens} from '../screens/profile/routes';
import {requestScreens} from '../screens/request/routes';
import {scheduleScreens} from '../screens/schedule/routes';
import {searchScreens} from '../screens/search/routes';
import {useAppStore} from '../store/hooks';
import {screenChanged, selectUiState} from '../store/uiStateSlice';
import {useTheme} from '../theme';
import {createNavigationTheme} from '../theme/libraryThemes';
import {BackgroundTasks} from './BackgroundTasks';
import {findLastScreen, restoreNavigationState} from './lastScreen';
import {Stack} from './stack';
import {TabNavigator} from './TabNavigator';

/** `initialState` replaces the screen that the last run ended on. */
export function RootNavigator({initialState}: {initialState?: InitialState}) {
  const device = useDevice();
  const store = useAppStore();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  const [restoredState] = useState(() =>
    restoreNavigationState(selectUiState(store.getState()).lastScreen),
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      initialState={initialState ?? restoredState}
      onReady={() => {
        setIsReady(true);
        void device.hideSplash();
      }}
      onStateChange={state =>
        store.dispatch(
          screenChanged({
            lastScreen: findLastScreen(state),
            savedAt: Date.now(),
          }),
        )
      }>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountScreens}
        {appointmentsScreens}
        {authScreens}
        {bookingScreens}
        {clinicScreens}
        {inboxScreens}
        {listingScreens}
        {notificationsScreens}
        {profileScreens}
        {requestScreens}
        {scheduleScreens}
        {searchScreens}
      </Stack.Navigator>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
