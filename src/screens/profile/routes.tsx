import type {Provider, ProviderCard} from '../../api';
import {Stack} from '../../navigation/stack';
import {ProfileScreen} from './ProfileScreen';
import {ProviderMapScreen} from './ProviderMapScreen';
import {ReportListingScreen} from './ReportListingScreen';

export type ProfileRoutes = {
  /** `card` shows until the profile loads. */
  Profile: {providerId: string; card?: ProviderCard};
  ReportListing: {providerId: string};
  /** `provider` saves a request, and lets an owner see an unpublished profile. */
  ProviderMap: {provider: Provider};
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProviderMap" component={ProviderMapScreen} />
    <Stack.Screen name="ReportListing" component={ReportListingScreen} />
  </Stack.Group>
);
