import {
  captureScreen,
  expect,
  getKosovoDate,
  test,
  testLogins,
} from '../harness';
import {captureLoaded, createBusyPractice, tapFirst} from '../steps/frontDesk';

test('schedule editor', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tapFirst(page, 'tab', t('common.tabs.Schedule'));
  await captureLoaded(page, 'schedule');
  const weekdays = t('common.calendar.weekdays', {returnObjects: true});
  await tapFirst(
    page,
    'switch',
    weekdays[new Date(getKosovoDate(1)).getUTCDay()] ?? '',
  );
  await captureScreen(page, 'schedule-edited');
  await tapFirst(page, 'button', t('common.actions.save'));
  await tapFirst(page, 'checkbox', 'Besnik Hoxha');
  await captureScreen(page, 'schedule-affected');
  await page.getByLabel(t('schedule.affected.note')).fill('Jemi në pushim.');
  await tapFirst(
    page,
    'button',
    t('schedule.affected.saveAndCancel', {count: 1}),
  );
  await expect(page.getByText(t('schedule.affected.callTitle'))).toBeVisible();
  await captureScreen(page, 'schedule-call-patients');
});

test('schedule without content', async ({app, page, factory, t}) => {
  await app.launch({
    actor: (await factory.createOwnedProvider({hours: []})).owner,
  });
  const stopFailing = await app.failRequests('GET /providers/*/schedule');
  const release = await app.holdRequests('GET /providers/*/schedule');
  await tapFirst(page, 'tab', t('common.tabs.Schedule'));
  await captureScreen(page, 'schedule-loading');
  release();
  await captureLoaded(page, 'schedule-error');
  stopFailing();
  await tapFirst(page, 'button', t('common.actions.retry'));
  await captureLoaded(page, 'schedule-empty');
  await tapFirst(page, 'button', t('schedule.timeOff.title'));
  await captureLoaded(page, 'schedule-time-off-empty');
});

test('schedule while saving', async ({app, page, factory, t}) => {
  await app.launch({actor: (await factory.createOwnedProvider()).owner});
  await tapFirst(page, 'tab', t('common.tabs.Schedule'));
  await tapFirst(page, 'switch', t('schedule.bookings'));
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'schedule-offline');
  await app.setDeviceState({isOnline: true});
  await app.holdRequests('PUT /providers/*/schedule');
  await tapFirst(page, 'button', t('common.actions.save'));
  await captureScreen(page, 'schedule-submitting');
});

test('schedule time off', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tapFirst(page, 'tab', t('common.tabs.Schedule'));
  await tapFirst(page, 'button', t('schedule.timeOff.title'));
  await captureLoaded(page, 'schedule-time-off');
  await tapFirst(page, 'button', t('schedule.holidays.title'));
  await captureLoaded(page, 'schedule-holidays');
  await tapFirst(page, 'button', t('common.actions.back'));
  await tapFirst(page, 'button', t('schedule.timeOff.add'));
  await tapFirst(page, 'switch', t('schedule.timeOff.allDay'));
  await captureScreen(page, 'schedule-time-off-form');
});

test('schedule of a linked professional', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.getActor(
      testLogins.clinicManager.email,
      'clinicManager',
    ),
  });
  await tapFirst(page, 'tab', t('common.tabs.Schedule'));
  await tapFirst(page, 'radio', 'Dr. Arta Krasniqi');
  await captureLoaded(page, 'schedule-clinic');
});
