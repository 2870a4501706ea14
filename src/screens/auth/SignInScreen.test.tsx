import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildSession, createFakeApi} from '../../../dev/fakeApi';
import {fakeCredentials} from '../../../dev/fakeApi/accountRoutes';
import {api} from '../../api';
import {renderApp} from '../../testing/renderApp';

const email = 'liridona@example.com';
const newEmail = 'ana@example.com';

const renderSignIn = (params?: object, isOnline = true) =>
  renderApp({
    fakeApi: createFakeApi({sessions: [buildSession({email})]}),
    route: {name: 'SignIn', params},
    device: {isOnline},
  });

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

async function submitPassword(password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestCode(link: string, address: string) {
  await pressButton(link);
  await fillField('Email', address);
  await pressButton('Send code');
}

async function submitSignUp(address: string, password = 'my new password') {
  await pressButton('Create an account');
  await fillField('Full name', ' Ana Çela ');
  await fillField('Email', address);
  await fillField('Password', password);
  await pressButton('Continue');
}

const findAccountHeading = (name: string) =>
  screen.findByRole('heading', {name});

describe('with a password', () => {
  test('a sign-in stores the token in the keychain', async () => {
    const {controls, fakeApi} = await renderSignIn();

    await submitPassword(fakeCredentials.password);

    await findAccountHeading('Liridona Morina');
    expect(controls.getState().token).toBe(fakeApi.state.sessions[0]?.token);
  });

  test('a sign-in opens the screen that asked for it', async () => {
    await renderSignIn({next: {name: 'Settings'}});

    await submitPassword(fakeCredentials.password);

    expect(
      await screen.findByRole('heading', {name: 'Settings'}),
    ).toBeOnTheScreen();
  });

  test('the reason shows under the title', async () => {
    await renderSignIn({reason: 'to book Tuesday 09:30'});

    expect(screen.getByText('to book Tuesday 09:30')).toBeOnTheScreen();
  });

  test('a wrong password shows an inline error', async () => {
    await renderSignIn();

    await submitPassword('wrong');

    expect(
      await screen.findByText('That email and password don’t match.'),
    ).toBeOnTheScreen();
  });

  test('a server failure keeps what was typed', async () => {
    const {fakeApi} = await renderSignIn();
    fakeApi.fail('POST /auth/login', 503, 'unavailable');

    await submitPassword('typed password');

    await screen.findByText(/briefly unavailable/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'typed password',
    );
  });

  test('signing in is disabled while offline', async () => {
    await renderSignIn(undefined, false);

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
  });
});

describe('with a code', () => {
  const link = 'Email me a code instead';

  test('the typed email carries over', async () => {
    await renderSignIn();
    await fillField('Email', email);

    await pressButton(link);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('an invalid email is refused before it is sent', async () => {
    const {fakeApi} = await renderSignIn();

    await requestCode(link, 'liridona@');

    await screen.findByText(/Enter an email address/);
    expect(fakeApi.listRequests('POST /auth/code/request')).toEqual([]);
  });

  test('a pasted code signs in without another tap', async () => {
    await renderSignIn();
    await requestCode(link, email);

    await fillField('6-digit code', '123 456');

    expect(await findAccountHeading('Liridona Morina')).toBeOnTheScreen();
  });

  test('a wrong code shows an inline error', async () => {
    await renderSignIn();
    await requestCode(link, email);

    await fillField('6-digit code', '000000');

    expect(
      await screen.findByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
  });

  test('a new email is asked for a name', async () => {
    await renderSignIn();
    await requestCode(link, newEmail);
    await fillField('6-digit code', fakeCredentials.code);

    await fillField('Full name', 'Ana Çela');
    await pressButton('Create an account');

    expect(await findAccountHeading('Ana Çela')).toBeOnTheScreen();
  });

  test('Back returns to the email, to correct it', async () => {
    await renderSignIn();
    await requestCode(link, newEmail);
    await screen.findByLabelText('6-digit code');

    await pressButton('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(newEmail);
  });

  test('a new code can be requested after 30 seconds', async () => {
    const {fakeApi} = await renderSignIn();
    await requestCode(link, email);
    await screen.findByRole('button', {name: /New code in/, disabled: true});
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await screen.findByRole(
      'button',
      {name: 'Send a new code'},
      {timeout: 5000},
    );
    clock.mockRestore();

    await pressButton('Send a new code');

    await waitFor(() =>
      expect(fakeApi.listRequests('POST /auth/code/request')).toHaveLength(2),
    );
  });
});

describe('sign-up', () => {
  test('the code is sent together with the details', async () => {
    const {fakeApi} = await renderSignIn();
    await submitSignUp(newEmail);

    await fillField('6-digit code', fakeCredentials.code);

    await findAccountHeading('Ana Çela');
    expect(fakeApi.listRequests('POST /auth/signup')[0]?.body).toEqual({
      email: newEmail,
      code: fakeCredentials.code,
      password: 'my new password',
      displayName: 'Ana Çela',
      language: 'en',
    });
  });

  test('a short password is refused', async () => {
    await renderSignIn();

    await submitSignUp(newEmail, 'short');

    expect(await screen.findByText('This is too short.')).toBeOnTheScreen();
  });

  test('a password of 64 emoji is accepted, as on the server', async () => {
    await renderSignIn();

    await submitSignUp(newEmail, '🦷'.repeat(64));

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('an email that has an account is signed in', async () => {
    await renderSignIn();
    await submitSignUp(email);

    await fillField('6-digit code', fakeCredentials.code);

    expect(await findAccountHeading('Liridona Morina')).toBeOnTheScreen();
  });

  test('the privacy notice opens in the language of the app', async () => {
    const {controls} = await renderSignIn();
    await pressButton('Create an account');

    await pressButton('Privacy notice');

    expect(controls.getState().openedUrls).toEqual([
      'http://127.0.0.1/privacy?language=en',
    ]);
  });
});

describe('forgot password', () => {
  async function submitReset(address: string) {
    await requestCode('Forgot password?', address);
    await fillField('6-digit code', fakeCredentials.code);
    await fillField('New password', 'my new password');
    await pressButton('Set password');
  }

  test('a code and a new password sign in', async () => {
    await renderSignIn();

    await submitReset(email);

    expect(await findAccountHeading('Liridona Morina')).toBeOnTheScreen();
  });

  test('an email without an account is offered one', async () => {
    await renderSignIn();

    await submitReset(newEmail);

    expect(
      await screen.findByText(/This email is new to Vizita/),
    ).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  async function renderExpiredSession() {
    const session = buildSession({email});
    const context = await renderApp({session, route: {name: 'Settings'}});
    session.token = 'token of the next sign-in';
    await act(async () => {
      context.store.dispatch(api.util.invalidateTags(['Account']));
    });
    await screen.findByText('Your session ended. Sign in again to continue.');
    return context;
  }

  test('signing in returns to the open screen', async () => {
    await renderExpiredSession();

    await fillField('Password', fakeCredentials.password);
    await pressButton('Sign in');

    expect(
      await screen.findByRole('heading', {name: 'Settings'}),
    ).toBeOnTheScreen();
  });

  test('closing Sign in signs out', async () => {
    const {controls} = await renderExpiredSession();

    await pressButton('Close');

    expect(controls.getState().token).toBeNull();
  });
});
