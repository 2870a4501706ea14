import {NavigationContainer} from '@react-navigation/native';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {createFakeApi} from '../../dev/fakeApi';
import {createStandInDevice, type StandInState} from '../../dev/standIns';
import {api, type Role, type Session} from '../api';
import {AppProviders, AppRoot} from '../AppRoot';
import type {Destination, TabRoutes} from '../navigation/types';
import {startApp} from '../startApp';
import {signedIn} from '../store/actions';
import {membershipSelected} from '../store/sessionSlice';
import type {AppStore} from '../store/store';

interface RenderOptions {
  fakeApi?: ReturnType<typeof createFakeApi>;
  /** The state of the simulated phone. Pass an earlier `controls.getState()` to restart the app. */
  device?: Partial<StandInState>;
  session?: Session;
  /** The role of the membership of `session` that is active. Defaults to the patient. */
  role?: Role;
}

interface RenderAppOptions extends RenderOptions {
  tab?: keyof TabRoutes;
  /** A screen that is open above the tabs. */
  route?: Destination | {name: 'SignIn'; params?: object};
}

const stores: AppStore[] = [];

// The timers of lists and animations then fire only while a test waits, and not outside `act`.
beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));

// Unmounting starts the API cache's expiry timers, which would keep Jest running.
afterEach(async () => {
  cleanup();
  await act(async () => {});
  stores.splice(0).forEach(store => store.dispatch(api.util.resetApiState()));
});

async function startTestApp({
  fakeApi = createFakeApi(),
  device: deviceState,
  session,
  role,
}: RenderOptions) {
  const {device, controls} = createStandInDevice(deviceState);
  fakeApi.isReachable = () => controls.getState().isOnline;
  const runtime = await startApp({
    device,
    apiUrl: 'http://127.0.0.1',
    apiAdapter: fakeApi.adapter,
    openSocket: fakeApi.live.openSocket,
  });
  const {store} = runtime;
  stores.push(store);

  if (session) {
    fakeApi.state.sessions.push(session);
    // The store freezes what it is given, and tests change the fake's records.
    store.dispatch(signedIn(JSON.parse(JSON.stringify(session))));
    const membership = session.memberships.find(
      candidate => candidate.role === role,
    );
    if (membership) {
      store.dispatch(membershipSelected(membership.id));
    }
  }
  await Promise.all([
    store.dispatch(api.endpoints.listCities.initiate()),
    store.dispatch(api.endpoints.listSpecialties.initiate()),
  ]);
  return {runtime, store, controls, fakeApi, user: userEvent.setup()};
}

/** Renders the whole app against the fake API and a simulated phone. */
export async function renderApp({
  tab,
  route,
  ...options
}: RenderAppOptions = {}) {
  const context = await startTestApp(options);
  const tabs = {name: 'Tabs', state: {routes: [{name: tab ?? 'Account'}]}};
  const initialState =
    tab || route ? {routes: route ? [tabs, route] : [tabs]} : undefined;
  render(<AppRoot runtime={context.runtime} initialState={initialState} />);
  await act(async () => {});
  return context;
}

/** Renders one component with the app's contexts but without its screens. */
export async function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const context = await startTestApp(options);
  render(element, {
    wrapper: ({children}) => (
      <AppProviders runtime={context.runtime}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    ),
  });
  await act(async () => {});
  return context;
}

/** Picks `value` in the NativePicker labelled `label`. */
export async function pickOption(label: string, value: string) {
  fireEvent.press(await screen.findByRole('combobox', {name: label}));
  fireEvent(await screen.findByTestId('picker-wheel'), 'valueChange', value);
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
}
