import {act, screen, waitFor} from '@testing-library/react-native';
import {buildSession} from '../../dev/fakeApi';
import {sessionExpired, signedOut} from '../store/actions';
import {renderApp} from '../testing/renderApp';

const renderSettings = () =>
  renderApp({session: buildSession(), route: {name: 'Settings'}});

// A native modal shows above every screen, so a covered screen does not hide its own.
const queryModalText = (text: string) =>
  screen.queryByText(text, {includeHiddenElements: true});

test('Sign in is not covered by a dialog that was open at the 401', async () => {
  const {user, store} = await renderSettings();
  await user.press(screen.getByRole('button', {name: /Clear history/}));
  expect(queryModalText('Cancel')).toBeOnTheScreen();

  await act(async () => store.dispatch(sessionExpired()));

  expect(queryModalText('Cancel')).toBeNull();
});

test('Sign in is not covered by a sheet that was open at the 401', async () => {
  const {user, store} = await renderSettings();
  await user.press(screen.getByRole('button', {name: /Emergency numbers/}));
  expect(queryModalText('Ambulance')).toBeOnTheScreen();

  await act(async () => store.dispatch(sessionExpired()));

  await waitFor(() => expect(queryModalText('Ambulance')).toBeNull());
});

test('a sign-out closes the screens of the user', async () => {
  const {store} = await renderSettings();

  await act(async () => store.dispatch(signedOut()));

  expect(
    screen.getByRole('tab', {name: 'Search', selected: true}),
  ).toBeOnTheScreen();
});
