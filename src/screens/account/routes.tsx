import {Stack} from '../../navigation/stack';
import {PasswordScreen} from './PasswordScreen';
import {SettingsScreen} from './SettingsScreen';

export type AccountRoutes = {
  Settings: undefined;
  Password: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
  </Stack.Group>
);
