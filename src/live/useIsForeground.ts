import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True unless the app is in the background. iOS is "inactive" under a system prompt, which counts as foreground. */
export function useIsForeground() {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
