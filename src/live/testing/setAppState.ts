import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Moves the app to the background or the foreground, through React Native's mock of AppState. */
export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}
