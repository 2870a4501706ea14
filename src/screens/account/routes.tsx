import {Stack} from '../../navigation/stack';
import {SettingsScreen} from './SettingsScreen';

export type AccountRoutes = {
  Settings: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
