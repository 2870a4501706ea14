import type {ProviderKind} from '../../api';
import {Stack} from '../../navigation/stack';
import type {FormStep} from './editor/listingForm';
import {ListingEditorScreen} from './ListingEditorScreen';
import {ListingPreviewScreen} from './ListingPreviewScreen';
import {ListingScreen} from './ListingScreen';

export type EditorTarget =
  | {mode: 'create'; kind: ProviderKind}
  | {mode: 'createForClinic'; clinicId: string}
  | {mode: 'edit'; providerId: string; step?: FormStep};

export type ListingRoutes = {
  Listing: {providerId: string};
  ListingPreview: {providerId: string};
  ListingEditor: EditorTarget;
};

export const listingScreens = (
  <Stack.Group>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="ListingPreview" component={ListingPreviewScreen} />
    <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
  </Stack.Group>
);
