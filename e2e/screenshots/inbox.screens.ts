import {captureScreen, expect, test, testLogins} from '../harness';
import {captureLoaded, createBusyPractice, tapFirst} from '../steps/frontDesk';

test('inbox requests', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-requests');
  await tapFirst(page, 'button', `${t('inbox.actions.decline')}, Liridona`);
  await captureScreen(page, 'inbox-decline');
  await tapFirst(page, 'button', t('common.actions.back'));
  await tapFirst(page, 'button', `${t('inbox.actions.accept')}, Liridona`);
  await captureScreen(page, 'inbox-accept');
  await app.holdRequests('PATCH /requests/*/accept');
  await tapFirst(page, 'button', t('inbox.accept.confirm', {time: ''}));
  await captureScreen(page, 'inbox-accept-submitting');
});

test('inbox agenda', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await tapFirst(page, 'tab', t('inbox.tabs.agenda'));
  await tapFirst(page, 'tab', t('common.calendar.tomorrow'));
  await captureLoaded(page, 'inbox-agenda');
  await tapFirst(page, 'button', 'Ema Shala');
  await captureLoaded(page, 'inbox-booking-detail');
  await tapFirst(page, 'button', t('common.actions.back'));
  await tapFirst(page, 'button', 'Liridona Morina');
  await captureLoaded(page, 'inbox-request-detail');
  await tapFirst(page, 'button', t('common.actions.back'));
  await tapFirst(
    page,
    'button',
    t('inbox.agenda.bookGap', {time: '09:00–10:00'}),
  );
  await page.getByLabel(t('inbox.form.name')).fill('Besa Çeku');
  await captureLoaded(page, 'inbox-new-booking');
  await app.failRequests('POST /providers/*/bookings', {
    status: 409,
    code: 'conflict',
  });
  await tapFirst(page, 'button', t('inbox.form.submit'));
  await expect(page.getByText(t('errors.api.conflict'))).toBeVisible();
  await captureScreen(page, 'inbox-new-booking-taken');
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'inbox-new-booking-offline');
});

test('inbox bookings', async ({app, page, factory, t}) => {
  await app.launch({actor: await createBusyPractice(factory)});
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await tapFirst(page, 'tab', t('inbox.tabs.bookings'));
  await captureLoaded(page, 'inbox-bookings');
  await tapFirst(page, 'button', `${t('inbox.actions.move')}, Besnik`);
  await tapFirst(page, 'tab', t('common.calendar.tomorrow'));
  await tapFirst(page, 'radio', '09:30');
  await captureLoaded(page, 'inbox-move');
  await tapFirst(page, 'button', t('inbox.move.submit'));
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
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-clinic');
  await tapFirst(page, 'tab', t('inbox.tabs.agenda'));
  await captureLoaded(page, 'inbox-clinic-agenda');
  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'inbox-offline');
});

test('inbox without content', async ({app, page, factory, t}) => {
  const {owner} = await factory.createOwnedProvider();
  const releaseRequests = await app.holdRequests('GET /requests');
  await app.failRequests('GET /agenda');
  const releaseAgenda = await app.holdRequests('GET /agenda');
  await app.launch({actor: owner});
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await captureScreen(page, 'inbox-loading');
  releaseRequests();
  await captureLoaded(page, 'inbox-empty');
  await tapFirst(page, 'tab', t('inbox.tabs.agenda'));
  await captureScreen(page, 'inbox-agenda-loading');
  releaseAgenda();
  await captureLoaded(page, 'inbox-error');
  await tapFirst(page, 'tab', t('inbox.tabs.bookings'));
  await captureLoaded(page, 'inbox-bookings-empty');
});

test('inbox of a profile in review', async ({app, page, factory, t}) => {
  const {owner} = await factory.createOwnedProvider({
    status: 'pending',
    hours: [],
  });
  await app.launch({actor: owner});
  await tapFirst(page, 'tab', t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-in-review');
  await tapFirst(page, 'tab', t('inbox.tabs.agenda'));
  await captureLoaded(page, 'inbox-agenda-empty');
  await tapFirst(page, 'button', t('inbox.form.title'));
  await captureLoaded(page, 'inbox-new-booking-unpublished');
});
