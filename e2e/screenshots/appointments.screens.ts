import {addMinutes} from 'date-fns/addMinutes';
import type {Factory} from '../../dev/data/Factory';
import {captureScreen, expect, getKosovoInstant, test} from '../harness';
import {tapButton} from '../steps/booking';

async function createParties(factory: Factory) {
  return {
    patient: await factory.createPatient(),
    dentist: await factory.createProvider({name: 'Dr. Arbnora Kastrati'}),
    cardiologist: await factory.createProvider({
      name: 'Dr. Ilir Zeqiri',
      specialties: ['cardiology'],
      services: [{name: 'EKG', durationMin: 30, priceEur: 20}],
    }),
  };
}

test('appointments without content', async ({app, page, factory, t}) => {
  const tab = page.getByRole('tab', {name: t('common.tabs.Appointments')});
  await app.launch();
  await tab.click();
  await captureScreen(page, 'appointments-guest');

  const stopFailing = await app.failRequests('GET /bookings');
  const release = await app.holdRequests('GET /bookings');
  await app.launch({actor: await factory.createPatient()});
  await tab.click();
  await captureScreen(page, 'appointments-loading');
  release();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'appointments-error');
  stopFailing();
  await tapButton(page, t('common.actions.retry'));
  await expect(
    page.getByText(t('appointments.empty.bookingsTitle')),
  ).toBeVisible();
  await captureScreen(page, 'appointments-empty');
});

test('bookings and their details', async ({app, page, factory, t}) => {
  const {patient, dentist, cardiologist} = await createParties(factory);
  await factory.createBooking({
    provider: dentist,
    service: dentist.services[0],
    patient,
    start: getKosovoInstant(1, '09:30'),
  });
  const laterId = await factory.createBooking({
    provider: cardiologist,
    service: cardiologist.services[0],
    patient,
    attendeeName: 'Shpresa Morina',
    note: 'Ka tension të lartë që dy javë.',
    start: getKosovoInstant(10, '16:00'),
  });
  await factory.createBooking({
    provider: dentist,
    patient,
    start: getKosovoInstant(-4, '11:00'),
    status: 'cancelledByProvider',
    cancellationNote: 'Mjekja është e sëmurë. Ju kërkojmë ndjesë.',
  });
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();
  await expect(page.getByText(t('appointments.sections.past'))).toBeVisible();
  await captureScreen(page, 'appointments');

  await tapButton(page, t('appointments.cancel.booking.action'));
  await captureScreen(page, 'appointments-cancel');
  await tapButton(page, t('appointments.cancel.keep'));

  await tapButton(page, t('appointments.actions.reschedule'));
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'reschedule');
  await tapButton(page, t('common.actions.back'));

  await page
    .getByText(t('appointments.bookingStatuses.cancelledByProvider'))
    .click();
  await expect(page.getByText('Ju kërkojmë ndjesë')).toBeVisible();
  await captureScreen(page, 'booking-detail-cancelled');
  await tapButton(page, t('common.actions.back'));

  await factory.query(
    'UPDATE bookings SET earlier_slot_alert = true, earlier_slot_start = $2 WHERE id = $1',
    [laterId, getKosovoInstant(2, '10:00')],
  );
  await page.getByText(cardiologist.name).last().click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'booking-detail');
});

test('a booking that is too close to cancel', async ({
  app,
  page,
  factory,
  t,
}) => {
  const {patient, dentist} = await createParties(factory);
  await factory.createBooking({
    provider: dentist,
    patient,
    start: addMinutes(new Date(), 90),
  });
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();
  await tapButton(page, t('appointments.cancel.booking.action'));
  await captureScreen(page, 'appointments-too-late');

  await tapButton(page, t('common.actions.close'));
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'appointments-offline');
});

test('requests and their details', async ({app, page, factory, t}) => {
  const {patient, dentist, cardiologist} = await createParties(factory);
  await factory.createRequest({
    provider: dentist,
    patient,
    partOfDay: 'morning',
  });
  await factory.createRequest({
    provider: cardiologist,
    patient,
    proposedStart: getKosovoInstant(3, '14:00'),
    providerNote: 'Sillni analizat e fundit.',
  });
  await factory.createRequest({provider: dentist, patient, status: 'expired'});
  await app.launch({actor: patient});
  await page.getByRole('tab', {name: t('common.tabs.Appointments')}).click();
  await page.getByRole('tab', {name: t('appointments.tabs.requests')}).click();
  await expect(page.getByText(t('appointments.sections.closed'))).toBeVisible();
  await captureScreen(page, 'requests');

  await page
    .getByText(t('appointments.requestStatuses.pending'), {exact: true})
    .click();
  await expect(
    page.getByText(t('appointments.detail.preferred')),
  ).toBeVisible();
  await captureScreen(page, 'request-detail');
});
