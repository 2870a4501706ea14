import {Stack} from '../../navigation/stack';
import {ProfileScreen} from './ProfileScreen';
import {ProviderMapScreen} from './ProviderMapScreen';

export type ProfileRoutes = {
  Profile: {providerId: string};
  ProviderMap: {providerId: string};
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProviderMap" component={ProviderMapScreen} />
  </Stack.Group>
);
