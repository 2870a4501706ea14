import type {Locator, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {callApi, expect, getKosovoInstant, test, waitForCode} from './harness';

const getButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', {name, exact: true});
const getField = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});
const getTab = (page: Page, name: string) => page.getByRole('tab', {name});

async function openSignIn(page: Page) {
  await getTab(page, 'Account').click();
  await getButton(page, 'Sign in').click();
}

async function openSettings(page: Page) {
  await getTab(page, 'Account').click();
  await page.getByRole('button', {name: /^Settings/}).click();
}

async function submitPassword(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

test('acceptance 10: a long press on the account tab switches to the clinic', async ({
  app,
  page,
  factory,
}) => {
  const {owner} = await factory.createOwnedProvider({
    kind: 'clinic',
    name: 'Klinika Dardania',
  });
  await app.launch({actor: await factory.getActor(owner.email, 'patient')});

  await getTab(page, 'Account').click({delay: 900});
  await page
    .getByRole('dialog')
    .getByRole('radio', {name: /Klinika Dardania/})
    .click();

  await expect(getTab(page, 'Inbox')).toBeVisible();
  await expect(getTab(page, 'Schedule')).toBeVisible();
});

test('a guest signs up with the emailed code', async ({app, page}) => {
  const email = `${randomUUID()}@example.com`;
  await app.launch();
  await openSignIn(page);
  await getButton(page, 'Create an account').click();
  await getField(page, 'Full name').fill('Ana Çela');

  await submitPassword(page, email, 'fjalëkalimi im');
  await getField(page, '6-digit code').fill(await waitForCode(email));

  await expect(page.getByRole('heading', {name: 'Ana Çela'})).toBeVisible();
});

test('a forgotten password is reset with the emailed code', async ({
  app,
  page,
  factory,
}) => {
  const {email, displayName} = await factory.createPatient();
  await app.launch();
  await openSignIn(page);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();

  await getField(page, '6-digit code').fill(await waitForCode(email));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Set password').click();

  await expect(page.getByRole('heading', {name: displayName})).toBeVisible();
  await callApi('POST', '/auth/login', {
    body: {email, password: 'a new password'},
  });
});

test('a 401 opens Sign in and returns to the form with its input', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  await app.launch({actor: patient});
  await openSettings(page);
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(patient.password);
  await getField(page, 'New password').fill('a new password');

  await factory.query('DELETE FROM sessions WHERE user_id = $1', [
    patient.userId,
  ]);
  await app.setDeviceState({isOnline: false});
  await app.setDeviceState({isOnline: true});
  await submitPassword(page, patient.email, patient.password);
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Password saved')).toBeVisible();
});

test('a response that arrives after a sign-out never shows to the next user', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider({name: 'Dr. Besnik Hoti'});
  const firstUser = await factory.createPatient();
  const nextUser = await factory.createPatient({displayName: 'Faton Shala'});
  await factory.createBooking({
    provider,
    patient: firstUser,
    start: getKosovoInstant(2, '10:00'),
  });
  const heldResponses: (() => Promise<void>)[] = [];
  let isFirstUser = true;
  await page.route('**/api/bookings*', async route => {
    const response = await route.fetch();
    if (isFirstUser) {
      heldResponses.push(() => route.fulfill({response}));
    } else {
      await route.fulfill({response});
    }
  });
  await app.launch({actor: firstUser});
  await getTab(page, 'Appointments').click();
  await expect.poll(() => heldResponses).not.toEqual([]);

  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await openSignIn(page);
  isFirstUser = false;
  await submitPassword(page, nextUser.email, nextUser.password);
  await expect(page.getByRole('heading', {name: 'Faton Shala'})).toBeVisible();
  await Promise.all(heldResponses.map(deliver => deliver()));
  await getTab(page, 'Appointments').click();

  await expect(page.getByText('No bookings yet')).toBeVisible();
  await expect(page.getByText('Dr. Besnik Hoti')).toHaveCount(0);
});

test('a deleted account can no longer sign in', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  await app.launch({actor: patient});
  await openSettings(page);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  await openSignIn(page);
  await submitPassword(page, patient.email, patient.password);

  await expect(
    page.getByText('That email and password don’t match.'),
  ).toBeVisible();
});
