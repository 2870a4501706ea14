import type {Page} from '@playwright/test';
import type {Factory} from '../../dev/data/Factory';
import {captureScreen, expect, getKosovoInstant, test} from '../harness';
import {tapButton} from '../steps/booking';

async function createPastVisit(
  factory: Factory,
  name = 'Dr. Arbnora Kastrati',
) {
  const clinic = await factory.createProvider({
    kind: 'clinic',
    name: 'Klinika Dentare Arbëria',
  });
  const provider = await factory.createProvider({
    name,
    clinic,
    services: [
      {name: 'Kontroll', durationMin: 30, priceEur: 15},
      {name: 'Pastrim i gurëzave', durationMin: 30, priceEur: 25},
      {name: 'Trajtim i kanalit të rrënjës', durationMin: 60, priceEur: 60},
    ],
    hours: [
      {weekdays: [1, 2, 3, 4, 5], start: '08:30', end: '12:00'},
      {weekdays: [1, 2, 3, 4, 5], start: '13:00', end: '16:00'},
    ],
  });
  const patient = await factory.createPatient();
  await factory.createBooking({
    provider,
    patient,
    status: 'completed',
    start: getKosovoInstant(-20, '10:00'),
  });
  return {provider, patient};
}

const getSlots = (page: Page) => page.getByRole('radio', {name: /^\d\d:\d\d$/});

test('slot picker states', async ({app, page, factory, t}) => {
  const {provider, patient} = await createPastVisit(factory);
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();

  const stopFailing = await app.failRequests('GET /providers/*/slots');
  const release = await app.holdRequests('GET /providers/*/slots');
  await tapButton(page, t('appointments.actions.bookAgain'));
  await expect(
    page.getByRole('button', {name: t('booking.service.changeLabel')}),
  ).toBeVisible();
  await captureScreen(page, 'slots-loading');
  release();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'slots-error');
  stopFailing();
  await tapButton(page, t('common.actions.retry'));

  await getSlots(page).first().click();
  await captureScreen(page, 'slots');
  await tapButton(page, t('booking.service.changeLabel'));
  await captureScreen(page, 'slots-services');
  await tapButton(page, t('common.actions.done'));
  await page
    .getByRole('tab', {name: t('common.calendar.closed')})
    .last()
    .click();
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'slots-closed-day-offline');

  await factory.query('DELETE FROM weekly_hours WHERE provider_id = $1', [
    provider.id,
  ]);
  await app.setDeviceState({isOnline: true});
  await expect(page.getByText(t('booking.slots.noneTitle'))).toBeVisible();
  await captureScreen(page, 'slots-empty');
});

test('booking confirmation states', async ({app, page, factory, t}) => {
  const {patient} = await createPastVisit(factory);
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();
  await tapButton(page, t('appointments.actions.bookAgain'));
  await getSlots(page).last().click();
  await tapButton(page, t('common.actions.continue'));
  await captureScreen(page, 'confirm');

  await page.getByRole('switch').click();
  await tapButton(page, t('booking.confirm.submit'));
  await captureScreen(page, 'confirm-invalid');

  await page.getByLabel(t('booking.contact.attendeeName')).fill('Era Morina');
  const release = await app.holdRequests('POST /bookings');
  await tapButton(page, t('booking.confirm.submit'));
  await captureScreen(page, 'confirm-submitting');
  release();
  await expect(
    page.getByRole('button', {name: t('common.actions.directions')}),
  ).toBeVisible();
  await captureScreen(page, 'booking-success');
});

test('request form states', async ({app, page, factory, t}) => {
  const {provider, patient} = await createPastVisit(
    factory,
    'Prof. Dr. Shpresa Abdurrahmani-Gjonbalaj, spec. e ortodoncisë',
  );
  await factory.query(
    'UPDATE providers SET bookings_enabled = false WHERE id = $1',
    [provider.id],
  );
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();
  await tapButton(page, t('appointments.actions.requestAgain'));
  await expect(page.getByText(t('request.when'))).toBeVisible();
  await captureScreen(page, 'request-form');

  await tapButton(page, t('request.submit'));
  await app.setDeviceState({isOnline: false});
  await page.getByText(t('common.emergency.notice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'request-form-invalid-offline');

  await app.setDeviceState({isOnline: true});
  await app.failRequests('POST /requests', {
    status: 422,
    code: 'request_limit_reached',
  });
  await page.getByLabel(t('booking.contact.phone')).fill('044 123 456');
  await tapButton(page, t('request.submit'));
  await expect(
    page.getByText(t('errors.api.request_limit_reached')),
  ).toBeVisible();
  await captureScreen(page, 'request-form-limit');
});
