import type {Actor, Provider} from '../dev/data/types';
import type {Booking} from '../src/api/generated';
import {callApi, expect, getKosovoInstant, listMail, test} from './harness';

const start = getKosovoInstant(3, '10:00');

const book = (patient: Actor, provider: Provider) =>
  callApi<Booking>('POST', '/bookings', {
    actor: patient,
    body: {providerId: provider.id, start},
  });

test('an open inbox shows a new request by itself', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider();
  const patient = await factory.createPatient({displayName: 'Vjosa Rexhepi'});
  await app.launch({actor: owner});
  await page.getByRole('tab', {name: 'Inbox'}).click();
  await expect(page.getByText('No requests are waiting')).toBeVisible();

  await factory.createRequest({provider, patient});

  await expect(page.getByText('Vjosa Rexhepi')).toBeVisible();
  await expect(page.getByRole('tab', {name: /1 new request/})).toBeVisible();
});

test('a notification opens its booking under the right profile', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider();
  await app.launch({actor: await factory.getActor(owner.email, 'patient')});
  await expect(page.getByRole('button', {name: 'Notifications'})).toBeVisible();
  await book(
    await factory.createPatient({displayName: 'Vjosa Rexhepi'}),
    provider,
  );

  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('button', {name: /New booking/}).click();

  await expect(
    page.getByRole('button', {name: 'Cancel with note'}),
  ).toBeVisible();
});

test('a booking is confirmed by email', async ({factory}) => {
  const patient = await factory.createPatient();

  await book(patient, await factory.createProvider());

  await expect
    .poll(() => listMail(patient.email))
    .toMatchObject([{subject: 'Your appointment is confirmed'}]);
});

test('a cancellation by the doctor removes the reminders from an open app', async ({
  app,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider();
  const patient = await factory.createPatient();
  const {id} = await book(patient, provider);
  await app.launch({actor: patient, notificationPermission: 'granted'});
  const listReminders = async () =>
    (await app.getDeviceState()).scheduledNotifications;
  await expect.poll(listReminders).toHaveLength(2);

  await callApi('PATCH', `/bookings/${id}/cancel`, {
    actor: owner,
    body: {note: 'I am ill.'},
  });

  await expect.poll(listReminders).toEqual([]);
});

test('revoking the session opens Sign in on an idle phone', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  await app.launch({actor: patient});
  await expect(page.getByTestId('result-card').first()).toBeVisible();

  await factory.query('DELETE FROM sessions WHERE user_id = $1', [
    patient.userId,
  ]);

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});
