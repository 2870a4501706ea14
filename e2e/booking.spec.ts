import type {Page} from '@playwright/test';
import {addMinutes} from 'date-fns/addMinutes';
import type {Factory} from '../dev/data/Factory';
import {
  callApi,
  expect,
  getKosovoInstant,
  test,
  waitUntilSearchable,
  type Actor,
  type AppDriver,
  type Provider,
} from './harness';
import {
  getSlot,
  openAppointments,
  pickTomorrow,
  tapButton,
} from './steps/booking';
import {openProfile} from './steps/openProfile';

async function openSlotPicker(
  app: AppDriver,
  provider: Provider,
  actor?: Actor,
) {
  await waitUntilSearchable(provider);
  await app.launch({actor});
  await openProfile(app.page, provider.name);
  await tapButton(app.page, 'Book a time');
}

async function listConfirmedStarts(factory: Factory, patient: Actor) {
  const rows = await factory.query<{starts_at: Date}>(
    `SELECT starts_at FROM bookings WHERE patient_user_id = $1 AND status = 'confirmed'`,
    [patient.userId],
  );
  return rows.map(row => row.starts_at);
}

const getSuccessTitle = (page: Page) =>
  page.getByRole('heading', {name: 'You’re booked'});

test('acceptance 7: of two patients who confirm one slot, the second sees it taken', async ({
  app,
  secondApp,
  factory,
}) => {
  const provider = await factory.createProvider({name: 'Dr. Ylberina Qosja'});
  for (const phone of [app, secondApp]) {
    await openSlotPicker(phone, provider, await factory.createPatient());
    await pickTomorrow(phone.page, '10:00');
    await tapButton(phone.page, 'Continue');
  }

  await tapButton(app.page, 'Confirm booking');
  await expect(getSuccessTitle(app.page)).toBeVisible();
  await tapButton(secondApp.page, 'Confirm booking');

  await expect(
    secondApp.page.getByText('That time was just taken'),
  ).toBeVisible();
  await expect(getSlot(secondApp.page, '10:30')).toBeVisible();
  await expect(getSlot(secondApp.page, '10:00')).toHaveCount(0);
  expect(
    await factory.query('SELECT status FROM bookings WHERE provider_id = $1', [
      provider.id,
    ]),
  ).toEqual([{status: 'confirmed'}]);
});

test('acceptance 9: a patient cannot cancel a booking that starts in 90 minutes', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  const start = addMinutes(new Date(), 90);
  const bookingId = await factory.createBooking({
    provider: await factory.createProvider(),
    patient,
    start,
  });
  await app.launch({actor: patient});
  await openAppointments(page);

  await tapButton(page, 'Cancel booking');

  await expect(page.getByText('can’t be changed in the app')).toBeVisible();
  await expect(
    callApi('PATCH', `/bookings/${bookingId}/cancel`, {
      actor: patient,
      body: {},
    }),
  ).rejects.toThrow('cancellation_window_closed');
  expect(await listConfirmedStarts(factory, patient)).toEqual([start]);
});

test('a guest keeps the picked slot through sign-in', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  await openSlotPicker(
    app,
    await factory.createProvider({name: 'Dr. Zgjim Xharra'}),
  );
  await pickTomorrow(page, '14:30');
  await tapButton(page, 'Continue');

  await page.getByLabel('Email', {exact: true}).fill(patient.email);
  await page.getByLabel('Password', {exact: true}).fill(patient.password);
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Confirm booking');

  await expect(getSuccessTitle(page)).toBeVisible();
  expect(await listConfirmedStarts(factory, patient)).toEqual([
    getKosovoInstant(1, '14:30'),
  ]);
});

test('a returning patient books in 5 taps from launch', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  await factory.createBooking({
    provider: await factory.createProvider(),
    patient,
    status: 'completed',
    start: getKosovoInstant(-30, '10:00'),
  });
  await app.launch({actor: patient});

  await openAppointments(page);
  await tapButton(page, 'Book again');
  await page.getByRole('radio').last().click();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Confirm booking');

  await expect(getSuccessTitle(page)).toBeVisible();
  expect(await listConfirmedStarts(factory, patient)).toHaveLength(1);
});

test('a patient cancels a booking', async ({app, page, factory}) => {
  const patient = await factory.createPatient();
  await factory.createBooking({
    provider: await factory.createProvider(),
    patient,
    start: getKosovoInstant(2, '10:00'),
  });
  await app.launch({actor: patient});
  await openAppointments(page);

  await tapButton(page, 'Cancel booking');
  await tapButton(page, 'Yes, cancel');

  await expect(page.getByText('Cancelled by you')).toBeVisible();
  expect(await listConfirmedStarts(factory, patient)).toEqual([]);
});

test('a reschedule that loses a race keeps the old time', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider();
  const patient = await factory.createPatient();
  const oldStart = getKosovoInstant(3, '09:00');
  await factory.createBooking({provider, patient, start: oldStart});
  await app.launch({actor: patient});
  await openAppointments(page);
  await tapButton(page, 'Reschedule');
  await pickTomorrow(page, '10:00');

  const release = await app.holdRequests('PATCH /bookings/*/reschedule');
  await tapButton(page, 'Move booking');
  await callApi('POST', '/bookings', {
    actor: await factory.createPatient(),
    body: {providerId: provider.id, start: getKosovoInstant(1, '10:00')},
  });
  release();

  await expect(page.getByText('That time was just taken')).toBeVisible();
  await expect(getSlot(page, '10:00')).toHaveCount(0);
  expect(await listConfirmedStarts(factory, patient)).toEqual([oldStart]);
});

test('a freed earlier slot is offered, and one tap moves the booking', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider();
  const [patient, otherPatient] = [
    await factory.createPatient(),
    await factory.createPatient(),
  ];
  const earlierStart = getKosovoInstant(2, '09:00');
  const earlierId = await factory.createBooking({
    provider,
    patient: otherPatient,
    start: earlierStart,
  });
  await factory.createBooking({
    provider,
    patient,
    start: getKosovoInstant(9, '15:00'),
  });
  await app.launch({actor: patient});
  await openAppointments(page);
  await page.getByText('Confirmed').click();
  const alertSaved = page.waitForResponse('**/earlier-slot-alert');
  await page.getByRole('switch', {name: /earlier time/}).click();
  await alertSaved;

  await callApi('PATCH', `/bookings/${earlierId}/cancel`, {
    actor: otherPatient,
    body: {},
  });
  await tapButton(page, 'Move to this time');

  await expect(page.getByText(/^Moved to/)).toBeVisible();
  expect(await listConfirmedStarts(factory, patient)).toEqual([earlierStart]);
});
