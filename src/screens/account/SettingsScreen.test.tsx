import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {buildSession} from '../../../dev/fakeApi';
import {fakeCredentials} from '../../../dev/fakeApi/accountRoutes';
import {searchRecorded, selectRecentSearches} from '../../store/historySlice';
import {renderApp} from '../../testing/renderApp';

const renderSettings = (session = buildSession()) =>
  renderApp({session, route: {name: 'Settings'}});

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});

const getDialogButton = (title: string, name: string) =>
  within(screen.getByLabelText(title)).getByRole('button', {name});

test('a guest can switch the language', async () => {
  const {user} = await renderApp({route: {name: 'Settings'}});

  await user.press(screen.getByRole('radio', {name: 'Shqip'}));

  expect(screen.getByRole('heading', {name: 'Cilësimet'})).toBeOnTheScreen();
});

test('the language is saved to the account, for emails', async () => {
  const session = buildSession({language: 'en'});
  const {user} = await renderSettings(session);

  await user.press(screen.getByRole('radio', {name: 'Shqip'}));

  await waitFor(() => expect(session.user.language).toBe('sq'));
});

test('a changed name shows in its row', async () => {
  const {user} = await renderSettings();
  await user.press(getButton(/Full name/));

  fireEvent.changeText(
    screen.getByDisplayValue('Liridona Morina'),
    'Liridona Çela',
  );
  await user.press(getButton('Save changes'));

  expect(await screen.findByText('Liridona Çela')).toBeOnTheScreen();
});

test('reminders can be turned off', async () => {
  const {user} = await renderSettings();

  await user.press(screen.getByRole('switch'));

  expect(await screen.findByRole('switch', {checked: false})).toBeOnTheScreen();
});

test('a failed save leaves reminders on and shows the error', async () => {
  const {user, fakeApi} = await renderSettings();
  fakeApi.fail('PATCH /me', 500, 'internal_error');

  await user.press(screen.getByRole('switch'));

  await screen.findByText(/Vizita is having a problem/);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('Clear history removes recent searches', async () => {
  const {user, store} = await renderSettings();
  await act(async () => store.dispatch(searchRecorded('psikiatër')));

  await user.press(getButton(/Clear history/));
  await user.press(getButton('Clear'));

  expect(selectRecentSearches(store.getState())).toEqual([]);
});

test('the export goes to the share sheet', async () => {
  const {user, controls} = await renderSettings();

  await user.press(getButton(/Export my data/));

  await waitFor(() =>
    expect(controls.getState().shares[0]?.message).toContain(
      'liridona@example.com',
    ),
  );
});

test('the ambulance can be called from the emergency numbers', async () => {
  const {user, controls} = await renderApp({route: {name: 'Settings'}});

  await user.press(getButton(/Emergency numbers/));
  await user.press(getButton(/^Ambulance/));

  expect(controls.getState().openedUrls).toEqual(['tel:194']);
});

test('the data credits name OpenStreetMap', async () => {
  const {user} = await renderApp({route: {name: 'Settings'}});

  await user.press(getButton('Data credits'));

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

describe('sign out', () => {
  async function signOut(
    user: Awaited<ReturnType<typeof renderSettings>>['user'],
  ) {
    await user.press(getButton('Sign out'));
    await user.press(getDialogButton('Sign out?', 'Sign out'));
  }

  test('revokes the session on the server', async () => {
    const session = buildSession();
    const {user, fakeApi} = await renderSettings(session);

    await signOut(user);

    const [request] = fakeApi.listRequests('POST /auth/logout');
    expect(request?.getHeader('Authorization')).toBe(`Bearer ${session.token}`);
  });

  test('clears the keychain while offline too', async () => {
    const {user, controls} = await renderSettings();
    await act(async () => controls.setState({isOnline: false}));

    await signOut(user);

    await waitFor(() => expect(controls.getState().token).toBeNull());
  });
});

describe('delete account', () => {
  test('asks first', async () => {
    const {user, fakeApi} = await renderSettings();

    await user.press(getButton('Delete account'));

    expect(screen.getByText('This can’t be undone.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('DELETE /me')).toEqual([]);
  });

  test('leaves no email in storage', async () => {
    const {user, controls} = await renderSettings();
    await user.press(getButton('Delete account'));

    await user.press(getButton('Delete'));

    await screen.findByText('Your account was deleted');
    expect(JSON.stringify(controls.getState())).not.toContain('liridona@');
  });

  test('keeps the user signed in after a failure', async () => {
    const {user, fakeApi, controls} = await renderSettings();
    fakeApi.fail('DELETE /me', 503, 'unavailable');
    await user.press(getButton('Delete account'));

    await user.press(getButton('Delete'));

    await screen.findByText(/briefly unavailable/);
    expect(controls.getState().token).not.toBeNull();
  });
});

describe('password', () => {
  async function submitPassword(
    fields: Record<string, string>,
    session = buildSession(),
  ) {
    const {user} = await renderApp({session, route: {name: 'Password'}});
    for (const [label, text] of Object.entries(fields)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
    await user.press(getButton('Save changes'));
  }

  test('a change is confirmed', async () => {
    await submitPassword({
      'Current password': fakeCredentials.password,
      'New password': 'my new password',
    });

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });

  test('a wrong current password shows under its field', async () => {
    await submitPassword({
      'Current password': 'wrong',
      'New password': 'my new password',
    });

    expect(
      await screen.findByText('That password is wrong.'),
    ).toBeOnTheScreen();
  });

  test('an account without one needs only the new password', async () => {
    await submitPassword(
      {'New password': 'my new password'},
      buildSession({hasPassword: false}),
    );

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });
});
