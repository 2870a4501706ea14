import {
  captureScreen,
  expect,
  test,
  testLogins,
  waitUntilSearchable,
} from '../harness';
import {openProfile} from '../steps/openProfile';

test('a professional', async ({app, page, t}) => {
  await app.launch();
  await openProfile(page, 'Dr. Arta Krasniqi');
  await expect(page.getByText(t('profile.services'))).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByText(t('common.disclaimer')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');

  await app.setDeviceState({isOnline: false});
  await page.getByText(t('profile.services')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-offline');
});

test('a clinic', async ({app, page, t}) => {
  await app.launch();
  await openProfile(page, 'Klinika Dentare Ulpiana');
  await expect(page.getByText(t('profile.services'))).toBeVisible();
  await captureScreen(page, 'profile-clinic');
});

test('a long name with an approximate pin', async ({app, page, factory, t}) => {
  const provider = await factory.createProvider({
    name: 'Ordinanca Specialistike Otorinolaringologjike Abdurrahmani 2',
    specialties: ['ear-nose-and-throat', 'allergy-and-immunology'],
    pinSource: 'town',
    requestsEnabled: false,
    bookingsEnabled: false,
    hours: [],
  });
  await waitUntilSearchable(provider);
  await app.launch();
  await openProfile(page, provider.name);
  await expect(page.getByText(t('profile.noHours'))).toBeAttached();
  await captureScreen(page, 'profile-long-name');

  await page
    .getByRole('button', {name: t('common.actions.directions')})
    .click();
  await captureScreen(page, 'profile-approximate-pin');
});

test('a profile while loading and after an error', async ({app, page, t}) => {
  await app.launch();
  await app.holdRequests('GET /providers/*');
  await openProfile(page, 'Dr. Arta Krasniqi');
  await captureScreen(page, 'profile-loading');

  await app.failRequests('GET /providers/*');
  await app.restart();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'profile-error');

  await app.failRequests('GET /providers/*', {status: 404, code: 'not_found'});
  await app.restart();
  await expect(page.getByText(t('profile.unlisted.title'))).toBeVisible();
  await captureScreen(page, 'profile-unlisted');
});

test('reporting a listing', async ({app, page, factory, t}) => {
  await app.launch({
    actor: await factory.getActor(testLogins.patient.email, 'patient'),
  });
  await openProfile(page, 'Dr. Arta Krasniqi');
  await page.getByRole('button', {name: t('profile.report.title')}).click();
  await captureScreen(page, 'profile-report');

  await page.getByRole('textbox').fill('Rr. Agim Ramadani 42');
  await app.failRequests('POST /providers/*/reports');
  const release = await app.holdRequests('POST /providers/*/reports');
  await page.getByRole('button', {name: t('profile.report.send')}).click();
  await captureScreen(page, 'profile-report-submitting');

  release();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-report-error');

  await page.getByRole('button', {name: t('common.actions.back')}).click();
  await captureScreen(page, 'profile-report-discard');
});

test('saved doctors', async ({app, page, t}) => {
  await app.launch();
  await page.getByRole('button', {name: t('search.saved.title')}).click();
  await captureScreen(page, 'saved-empty');

  await page.getByRole('button', {name: t('search.saved.findDoctor')}).click();
  await openProfile(page, 'Dr. Arta Krasniqi');
  await page
    .getByRole('button', {name: t('profile.save'), exact: true})
    .click();
  await page.getByRole('button', {name: t('common.actions.back')}).click();
  await page.getByRole('button', {name: t('search.saved.title')}).click();
  await captureScreen(page, 'saved');
});
