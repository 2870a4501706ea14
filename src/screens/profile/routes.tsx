import type {Provider, ProviderCard} from '../../api';
import {Stack} from '../../navigation/stack';
import {ProfileScreen} from './ProfileScreen';
import {ProviderMapScreen} from './ProviderMapScreen';
import {ReportListingScreen} from './ReportListingScreen';

export type ProfileRoutes = {
  /** `card` shows until the profile loads. */
  Profile: {providerId: string; card?: ProviderCard};
  ReportListing: {providerId: string};
  /** Carries the whole `provider`, which lets an owner see an unpublished profile. */
  ProviderMap: {provider: Provider};
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen
      name="ProviderMap"
      component={ProviderMapScreen}
      // From iOS 26 a swipe anywhere goes back, which would take over a pan of the map.
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="ReportListing" component={ReportListingScreen} />
  </Stack.Group>
);
