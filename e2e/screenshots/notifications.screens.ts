import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {captureScreen, expect, getKosovoInstant, test} from '../harness';

const openNotifications = (page: Page, t: TFunction) =>
  page.getByRole('button', {name: t('notifications.title')}).click();

test('notifications', async ({app, page, factory, t}) => {
  const patient = await factory.createPatient();
  const provider = await factory.createProvider({name: 'Dr. Arbnor Gashi'});
  const practice = await factory.createProvider({name: 'Dr. Liridona Morina'});
  const doctor = await factory.addStaff(practice, patient);
  const start = getKosovoInstant(2, '09:30');
  const asPatient = {
    membership_id: patient.membershipId,
    provider_id: provider.id,
    booking_id: await factory.createBooking({provider, patient, start}),
    starts_at: start,
  };
  const asDoctor = {
    membership_id: doctor.membershipId,
    provider_id: practice.id,
  };
  const requestId = await factory.createRequest({
    provider: practice,
    patient: await factory.createPatient({displayName: 'Faton Shala'}),
  });
  const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000);
  for (const row of [
    {
      ...asDoctor,
      type: 'profilePublished',
      created_at: hoursAgo(80),
      read_at: start,
    },
    {
      ...asPatient,
      type: 'bookingConfirmed',
      created_at: hoursAgo(50),
      read_at: start,
    },
    {
      ...asPatient,
      type: 'bookingCancelled',
      created_at: hoursAgo(26),
      read_at: start,
    },
    {
      ...asPatient,
      type: 'bookingMoved',
      created_at: hoursAgo(2),
      previous_start: getKosovoInstant(1, '14:00'),
    },
    {
      ...asDoctor,
      type: 'requestReceived',
      created_at: hoursAgo(0.3),
      request_id: requestId,
    },
  ]) {
    await factory.insertRow('notifications', row);
  }
  await app.launch({actor: patient});

  await openNotifications(page, t);
  await expect(page.getByText('Faton Shala')).toBeVisible();
  await captureScreen(page, 'notifications');

  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'notifications-offline');
});

test('notifications without content', async ({app, page, factory, t}) => {
  await app.launch({actor: await factory.createPatient()});
  const release = await app.holdRequests('GET /notifications');
  await openNotifications(page, t);
  await captureScreen(page, 'notifications-loading');

  release();
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('notifications that fail to load', async ({app, page, factory, t}) => {
  await app.failRequests('GET /notifications');
  await app.launch({actor: await factory.createPatient()});
  await openNotifications(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-error');
});

test('reminders without permission', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.createPatient(),
    notificationPermission: 'denied',
  });
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await page
    .getByRole('button', {name: t('account.menu.settingsHint')})
    .click();
  await page
    .getByRole('button', {name: t('notifications.permission.denied.action')})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-denied');
});
