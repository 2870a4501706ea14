import {useEffect, useRef} from 'react';
import {useAppSelector, useUser} from '../store/hooks';
import {selectIsSessionExpired} from '../store/sessionSlice';
import {useAppNavigation} from './stack';

/** Opens Sign in over the current screen after a 401, and closes a user's screens when they leave. */
export function useSessionNavigation() {
  const navigation = useAppNavigation();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const userId = useUser()?.id;
  const previousUserId = useRef(userId);

  useEffect(() => {
    if (isExpired) {
      navigation.navigate('SignIn');
    }
  }, [isExpired, navigation]);

  useEffect(() => {
    if (previousUserId.current && previousUserId.current !== userId) {
      navigation.reset({routes: [{name: 'Tabs'}]});
    }
    previousUserId.current = userId;
  }, [userId, navigation]);
}
