import {Stack} from '../../navigation/stack';
import type {Destination} from '../../navigation/types';
import {SignInScreen} from './SignInScreen';

export type AuthRoutes = {
  SignIn:
    | {
        /** Shown under the title, such as "to book Tuesday 09:30". */
        reason?: string;
        /** Opens in place of this screen after a successful sign-in. */
        next?: Destination;
      }
    | undefined;
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      // The iOS back swipe would close every step at once, and lose a code that was sent.
      options={{animation: 'slide_from_bottom', gestureEnabled: false}}
    />
  </Stack.Group>
);
