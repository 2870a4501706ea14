import {Stack} from '../../navigation/stack';
import {SavedProvidersScreen} from './SavedProvidersScreen';

export type SearchRoutes = {
  SavedProviders: undefined;
};

export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="SavedProviders" component={SavedProvidersScreen} />
  </Stack.Group>
);
