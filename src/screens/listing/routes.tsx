import type {ProviderKind} from '../../api';
import {Stack} from '../../navigation/stack';
import {ListingScreen} from './ListingScreen';
import {ListingEditorScreen} from './ListingEditorScreen';

export type ListingRoutes = {
  Listing: {providerId: string};
  ListingEditor:
    | {mode: 'create'; kind: ProviderKind}
    | {mode: 'createForClinic'; clinicId: string}
    | {mode: 'edit'; providerId: string};
};

export const listingScreens = (
  <Stack.Group>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
  </Stack.Group>
);
