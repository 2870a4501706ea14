import {captureScreen, expect, test} from '../harness';

test('search results', async ({app, page, t}) => {
  await app.launch();
  await expect(page.getByTestId('result-card').first()).toBeVisible();
  await captureScreen(page, 'search');

  await page.getByRole('checkbox', {name: t('search.nearMe')}).click();
  await page.getByRole('searchbox').fill('dentsit');
  await expect(page.getByText('“dentist”')).toBeVisible();
  await captureScreen(page, 'search-near-me');

  await page.getByRole('button', {name: t('search.filters.button')}).click();
  await page.getByRole('radio', {name: t('search.filters.soonest')}).click();
  await captureScreen(page, 'search-filters');
});

test('search sheets', async ({app, page, t}) => {
  await app.launch();
  await page.getByRole('button', {name: t('search.allSpecialties')}).click();
  await captureScreen(page, 'search-specialties');

  await page.getByRole('button', {name: t('common.actions.done')}).click();
  await page.getByRole('button', {name: t('common.emergency.title')}).click();
  await captureScreen(page, 'search-emergency');
});

test('recent searches', async ({app, page, t}) => {
  await app.launch();
  for (const query of ['mjek i syve', 'pediatër Prizren']) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('searchbox').fill('');
  await expect(page.getByText(t('search.recent'))).toBeVisible();
  await captureScreen(page, 'search-recent');
});

test('search on the map', async ({app, page, t}) => {
  await app.launch();
  await page.getByRole('searchbox').fill('dentist');
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: t('search.map'), exact: true}).click();
  await expect(page.getByTestId('map-tile').first()).toBeAttached();
  await captureScreen(page, 'search-map');

  await page.getByRole('searchbox').fill('Arta Krasniqi');
  await page.getByRole('button', {name: 'Dr. Arta Krasniqi'}).first().click();
  await captureScreen(page, 'search-map-card');
});

test('search while loading and after an error', async ({app, page, t}) => {
  const release = await app.holdRequests('GET /providers');
  await app.launch();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');

  release();
  await app.failRequests('GET /providers');
  await page.getByRole('searchbox').fill('kardiolog');
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('search without a match', async ({app, page, t}) => {
  await app.launch();
  await page.getByRole('combobox').selectOption({label: 'Junik'});
  await page.getByRole('searchbox').fill('neurokirurg');
  await expect(page.getByText(t('search.empty.title'))).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('search with location denied', async ({app, page, t}) => {
  await app.launch({location: {status: 'denied'}});
  await page.getByRole('checkbox', {name: t('search.nearMe')}).click();
  await expect(page.getByText(t('search.location.denied'))).toBeVisible();
  await captureScreen(page, 'search-location-denied');
});

test('search offline', async ({app, page, t}) => {
  await app.launch({isOnline: false});
  await expect(page.getByText(t('search.offline.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'search-offline-empty');

  await app.setDeviceState({isOnline: true});
  await expect(page.getByTestId('result-card').first()).toBeVisible();
  await app.setDeviceState({isOnline: false});
  await app.restart();
  await expect(page.getByTestId('result-card').first()).toBeVisible();
  await captureScreen(page, 'search-offline');

  await page.getByRole('button', {name: t('search.map'), exact: true}).click();
  await expect(page.getByTestId('map-tile').first()).toBeAttached();
  await captureScreen(page, 'search-map-offline');
});
