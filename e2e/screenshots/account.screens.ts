import {randomUUID} from 'node:crypto';
import {captureScreen, expect, test, testLogins, waitForCode} from '../harness';

test('sign-in steps', async ({app, page, t}) => {
  const email = `ana.${randomUUID().slice(0, 4)}@example.com`;
  const getField = (name: string) =>
    page.getByRole('textbox', {name, exact: true});
  const pressButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).click();
  await app.launch();
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await captureScreen(page, 'account-guest');

  await pressButton(t('common.actions.signIn'));
  await getField(t('auth.email')).fill(email);
  await getField(t('auth.password')).fill('wrong password');
  await pressButton(t('common.actions.signIn'));
  await expect(
    page.getByText(t('errors.api.invalid_credentials')),
  ).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await pressButton(t('auth.createAccount'));
  await captureScreen(page, 'auth-sign-up');

  await pressButton(t('common.actions.back'));
  await pressButton(t('auth.forgotPassword'));
  await captureScreen(page, 'auth-email');

  await pressButton(t('auth.sendCode'));
  const code = await waitForCode(email);
  await getField(t('auth.code')).fill(code.slice(0, 4));
  await captureScreen(page, 'auth-code');

  await getField(t('auth.code')).fill(code);
  await getField(t('auth.newPassword')).fill('a new password');
  await pressButton(t('auth.setPassword'));
  await expect(getField(t('auth.name'))).toBeVisible();
  await captureScreen(page, 'auth-name');
});

test('account and switcher', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.getActor(testLogins.allRoles.email, 'clinicManager'),
  });
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await captureScreen(page, 'account');

  await page
    .getByRole('button', {name: t('common.tabs.switchProfile')})
    .click();
  await captureScreen(page, 'account-switcher');
});

test('account with long names', async ({app, page, factory, t}) => {
  const name = 'Qendra Diagnostike Terapeutike Shëndeti i Familjes Prishtinë';
  const {owner} = await factory.createOwnedProvider({
    kind: 'clinic',
    name,
    status: 'pending',
  });
  await app.launch({actor: owner, isOnline: false});
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await captureScreen(page, 'account-offline');
});

test('settings', async ({app, page, factory, t}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', {name}).click();
  await app.launch({actor: await factory.getActor(testLogins.allRoles.email)});
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await pressButton(t('account.settings.title'));
  await captureScreen(page, 'settings');

  await pressButton(t('auth.name'));
  await captureScreen(page, 'settings-name');
  await pressButton(t('common.actions.cancel'));

  await pressButton(t('account.credits.title'));
  await captureScreen(page, 'settings-credits');
  await pressButton(t('common.actions.done'));

  await pressButton(t('account.deletion.title'));
  await captureScreen(page, 'settings-delete');
  await pressButton(t('common.actions.cancel'));
  await captureScreen(page, 'settings-end');

  await pressButton(t('account.password.change'));
  await captureScreen(page, 'settings-password');
});

test('signing in slowly and offline', async ({app, page, t}) => {
  const signInButton = page.getByRole('button', {
    name: t('common.actions.signIn'),
    exact: true,
  });
  await app.launch();
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await signInButton.click();
  await page
    .getByRole('textbox', {name: t('auth.email')})
    .fill(testLogins.patient.email);
  await page
    .getByRole('textbox', {name: t('auth.password')})
    .fill('a password');

  await app.setDeviceState({isOnline: false});
  await expect(signInButton).toBeDisabled();
  await captureScreen(page, 'auth-offline');

  await app.setDeviceState({isOnline: true});
  await app.holdRequests('POST /auth/login');
  await signInButton.click();
  await captureScreen(page, 'auth-submitting');
});

test('a session that expires under a sheet', async ({
  app,
  page,
  factory,
  t,
}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', {name}).click();
  await app.launch({actor: await factory.getActor(testLogins.patient.email)});
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await pressButton(t('account.settings.title'));
  await pressButton(t('auth.name'));

  await app.failRequests('PATCH /me', {status: 401, code: 'unauthorized'});
  await pressButton(t('common.actions.save'));
  await expect(page.getByText(t('auth.subtitles.expired'))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'auth-expired');
});

test('settings offline and signing out', async ({app, page, factory, t}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', {name}).click();
  await app.launch({actor: await factory.createPatient(), isOnline: false});
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await pressButton(t('account.settings.title'));
  await captureScreen(page, 'settings-offline');

  await pressButton(t('account.signOut.title'));
  await captureScreen(page, 'settings-sign-out');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('account.signOut.title')})
    .click();
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await pressButton(t('account.settings.title'));
  await captureScreen(page, 'settings-guest');
});
