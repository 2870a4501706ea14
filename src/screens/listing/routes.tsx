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
    {/* The back swipe would leave all steps at once, and compete with panning the pin's map. */}
    <Stack.Screen
      name="ListingEditor"
      component={ListingEditorScreen}
      options={{gestureEnabled: false}}
    />
  </Stack.Group>
);
