import {Stack} from '../../navigation/stack';
import {RequestFormScreen} from './RequestFormScreen';

export type RequestRoutes = {
  RequestForm: {providerId: string};
};

export const requestScreens = (
  <Stack.Group>
    <Stack.Screen name="RequestForm" component={RequestFormScreen} />
  </Stack.Group>
);
