import type {Page} from '@playwright/test';
import type {Factory} from '../../dev/data/Factory';
import {
  captureScreen,
  expect,
  getKosovoDate,
  getKosovoInstant,
  test,
  testLogins,
} from '../harness';

const tap = (
  page: Page,
  role: 'button' | 'tab' | 'switch' | 'radio' | 'checkbox',
  name: string,
) => page.getByRole(role, {name}).first().click();

async function captureLoaded(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

/** A dentist whose tomorrow holds every kind of agenda item. */
async function createBusyPractice(factory: Factory) {
  const {provider, owner} = await factory.createOwnedProvider({
    name: 'Dr. Teuta Gashi',
    hours: [
      {weekdays: [0, 1, 2, 3, 4, 5, 6], start: '08:30', end: '12:00'},
      {weekdays: [1, 2, 3, 4, 5], start: '13:00', end: '17:00'},
    ],
  });
  const patient = await factory.createPatient({displayName: 'Liridona Morina'});
  const parent = await factory.createPatient({displayName: 'Faton Shala'});
  const service = provider.services[0];
  await factory.createBooking({
    provider,
    service,
    callerName: 'Besnik Hoxha',
    start: getKosovoInstant(1, '08:30'),
  });
  await factory.createBooking({
    provider,
    service,
    patient: parent,
    attendeeName: 'Ema Shala',
    note: 'Ka pak frikë nga dentisti.',
    start: getKosovoInstant(1, '10:00'),
  });
  await factory.createRequest({
    provider,
    patient,
    fromDate: getKosovoDate(1),
    partOfDay: 'morning',
    reason: 'Më dhemb dhëmballa e poshtme që nga e premtja.',
  });
  await factory.createRequest({
    provider,
    patient: parent,
    createdAt: new Date(Date.now() - 6.1 * 86_400_000),
  });
  await factory.createRequest({
    provider,
    patient,
    proposedStart: getKosovoInstant(1, '10:15'),
  });
  await factory.insertRow('blocked_dates', {
    provider_id: provider.id,
    from_date: getKosovoDate(1),
    to_date: getKosovoDate(3),
    start_minute: 11 * 60,
    end_minute: 12 * 60,
    reason: 'Trajnim',
  });
  return owner;
}

test('inbox requests', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tap(page, 'tab', t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-requests');
  await tap(page, 'button', `${t('inbox.actions.decline')}, Liridona`);
  await captureScreen(page, 'inbox-decline');
  await tap(page, 'button', t('common.actions.back'));
  await tap(page, 'button', `${t('inbox.actions.accept')}, Liridona`);
  await captureScreen(page, 'inbox-accept');
});

test('inbox agenda', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tap(page, 'tab', t('common.tabs.Inbox'));
  await tap(page, 'tab', t('inbox.tabs.agenda'));
  await tap(page, 'tab', t('common.calendar.tomorrow'));
  await captureLoaded(page, 'inbox-agenda');
  await tap(page, 'button', 'Ema Shala');
  await captureLoaded(page, 'inbox-booking-detail');
  await tap(page, 'button', t('common.actions.back'));
  await tap(page, 'button', 'Liridona Morina');
  await captureLoaded(page, 'inbox-request-detail');
  await tap(page, 'button', t('common.actions.back'));
  await tap(page, 'button', t('inbox.agenda.bookGap', {time: '09:00–10:00'}));
  await page.getByLabel(t('inbox.form.name')).fill('Besa Çeku');
  await captureLoaded(page, 'inbox-new-booking');
});

test('inbox bookings', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tap(page, 'tab', t('common.tabs.Inbox'));
  await tap(page, 'tab', t('inbox.tabs.bookings'));
  await captureLoaded(page, 'inbox-bookings');
  await tap(page, 'button', `${t('inbox.actions.move')}, Besnik`);
  await tap(page, 'tab', t('common.calendar.tomorrow'));
  await tap(page, 'radio', '09:30');
  await captureLoaded(page, 'inbox-move');
  await tap(page, 'button', t('inbox.move.submit'));
  await expect(page.getByText(t('inbox.callStep.title'))).toBeVisible();
  await captureScreen(page, 'inbox-call-patient');
});

test('inbox of a clinic', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.getActor(
      testLogins.clinicManager.email,
      'clinicManager',
    ),
  });
  await tap(page, 'tab', t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-clinic');
  await tap(page, 'tab', t('inbox.tabs.agenda'));
  await captureLoaded(page, 'inbox-clinic-agenda');
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'inbox-offline');
});

test('inbox without content', async ({app, page, factory, t}) => {
  const {owner} = await factory.createOwnedProvider();
  const releaseRequests = await app.holdRequests('GET /requests');
  await app.failRequests('GET /agenda');
  await app.launch({actor: owner});
  await tap(page, 'tab', t('common.tabs.Inbox'));
  await captureScreen(page, 'inbox-loading');
  releaseRequests();
  await captureLoaded(page, 'inbox-empty');
  await tap(page, 'tab', t('inbox.tabs.agenda'));
  await captureLoaded(page, 'inbox-error');
});

test('schedule editor', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tap(page, 'tab', t('common.tabs.Schedule'));
  await captureLoaded(page, 'schedule');
  const weekdays = t('common.calendar.weekdays', {returnObjects: true});
  await tap(
    page,
    'switch',
    weekdays[new Date(getKosovoDate(1)).getUTCDay()] ?? '',
  );
  await captureScreen(page, 'schedule-edited');
  await tap(page, 'button', t('common.actions.save'));
  await tap(page, 'checkbox', 'Besnik Hoxha');
  await captureScreen(page, 'schedule-affected');
});

test('schedule time off', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tap(page, 'tab', t('common.tabs.Schedule'));
  await tap(page, 'button', t('schedule.timeOff.title'));
  await captureLoaded(page, 'schedule-time-off');
  await tap(page, 'button', t('schedule.holidays.title'));
  await captureLoaded(page, 'schedule-holidays');
  await tap(page, 'button', t('common.actions.back'));
  await tap(page, 'button', t('schedule.timeOff.add'));
  await tap(page, 'switch', t('schedule.timeOff.allDay'));
  await captureScreen(page, 'schedule-time-off-form');
});

test('schedule of a linked professional', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.getActor(
      testLogins.clinicManager.email,
      'clinicManager',
    ),
  });
  await tap(page, 'tab', t('common.tabs.Schedule'));
  await tap(page, 'radio', 'Dr. Arta Krasniqi');
  await captureLoaded(page, 'schedule-clinic');
});
