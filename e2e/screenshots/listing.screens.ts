import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {captureScreen, expect, test} from '../harness';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const getField = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

async function openAccountRow(page: Page, t: TFunction, title: string) {
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await page.getByRole('button', {name: title}).click();
}

const openListing = (page: Page, t: TFunction) =>
  openAccountRow(page, t, t('account.menu.listing'));

test('onboarding', async ({app, page, factory, t}) => {
  test.slow();
  const pressContinue = () =>
    getButton(page, t('common.actions.continue')).click();
  await app.launch({actor: await factory.createPatient()});
  await openAccountRow(page, t, t('account.menu.addProfessional'));

  await pressContinue();
  await expect(page.getByText(t('errors.field.too_few'))).toBeVisible();
  await captureScreen(page, 'onboarding-1-errors');

  await getField(page, t('listing.fields.name.professional')).fill(
    'Dr. Vlora Rexhepi',
  );
  await getField(page, t('listing.fields.licenceNumber')).fill('OSK-2041');
  await getButton(page, t('listing.fields.addSpecialty')).click();
  await page
    .getByRole('checkbox', {name: /^(Dentistry|Stomatologji)$/})
    .click();
  await page.getByRole('checkbox', {name: /^Ort(h?)odon/}).click();
  await getButton(page, t('common.actions.done')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'onboarding-1-identity');

  await pressContinue();
  await captureScreen(page, 'onboarding-2-about');
  await app.setDeviceState({imagePickerStatus: 'denied'});
  await getButton(page, t('listing.photo.camera')).click();
  await captureScreen(page, 'onboarding-2-photo-denied');

  await pressContinue();
  await captureScreen(page, 'onboarding-3-services-empty');
  await getButton(page, t('listing.services.add')).click();
  await getField(page, t('listing.services.name')).fill('Pastrim i dhëmbëve');
  await getField(page, t('listing.services.price')).fill('25');
  await captureScreen(page, 'onboarding-3-services');

  await pressContinue();
  await getField(page, t('listing.fields.phone')).fill('044 123 456');
  await page
    .getByRole('combobox', {name: t('listing.fields.city')})
    .selectOption({label: 'Prizren'});
  await getField(page, t('listing.fields.address')).fill('Rr. Adem Jashari 5');
  await captureScreen(page, 'onboarding-4-contact');

  await pressContinue();
  await expect(page.getByText(t('map.editor.townTitle'))).toBeVisible();
  await captureScreen(page, 'onboarding-5-pin');

  await pressContinue();
  await captureScreen(page, 'onboarding-6-summary');

  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'onboarding-6-offline');
  await app.setDeviceState({isOnline: true});

  const release = await app.holdRequests('POST /providers');
  await getButton(page, t('listing.editor.submit')).click();
  await captureScreen(page, 'onboarding-6-submitting');

  release();
  await expect(
    page.getByText(t('listing.status.inReview.title')),
  ).toBeVisible();
  await captureScreen(page, 'listing-in-review');

  await getButton(page, t('listing.preview.open')).click();
  await captureScreen(page, 'listing-preview');
});

test('published, with pending changes', async ({app, page, factory, t}) => {
  const clinic = await factory.createProvider({
    kind: 'clinic',
    name: 'Poliklinika Arbëria',
  });
  const {provider, owner} = await factory.createOwnedProvider({
    name: 'Dr. Teuta Berisha',
    title: 'Specialiste',
    clinic,
  });
  await factory.query(
    `INSERT INTO pending_changes (provider_id, name, title, specialty_ids, submitted_at)
     SELECT id, 'Dr. Teuta Berisha Gashi', title, specialty_ids, now()
     FROM providers
     WHERE id = $1`,
    [provider.id],
  );
  await app.launch({actor: owner});
  await openListing(page, t);
  await expect(page.getByText(t('listing.pending.title'))).toBeVisible();
  await captureScreen(page, 'listing-published');

  await getButton(page, t('listing.edit')).click();
  await expect(getButton(page, t('common.actions.save'))).toBeVisible();
  await captureScreen(page, 'listing-editor');

  await page
    .getByRole('button', {name: t('listing.steps.about.title')})
    .click();
  await page.getByLabel(t('listing.fields.description')).fill('Stomatologe.');
  await getButton(page, t('common.actions.done')).click();
  await expect(page.getByText(t('listing.editor.unsaved'))).toBeVisible();
  await captureScreen(page, 'listing-editor-unsaved');
});

for (const status of ['pending', 'hidden'] as const) {
  test(`${status}, with a reason`, async ({app, page, factory, t}) => {
    const {owner} = await factory.createOwnedProvider({
      kind: 'clinic',
      name: 'Qendra Specialistike Diagnostike dhe Terapeutike Shëndeti Ynë',
      status,
      reviewReason: 'Numri i licencës nuk gjendet në regjistër.',
    });
    await app.launch({actor: owner});
    await openListing(page, t);
    await expect(page.getByText(t('listing.status.reason'))).toBeVisible();
    await captureScreen(
      page,
      status === 'pending' ? 'listing-rejected' : 'listing-hidden',
    );
  });
}

test('loading', async ({app, page, factory, t}) => {
  await app.launch({actor: (await factory.createOwnedProvider({})).owner});
  await app.holdRequests('GET /providers/*/listing');
  await openListing(page, t);
  await captureScreen(page, 'listing-loading');
});

test('error', async ({app, page, factory, t}) => {
  await app.launch({actor: (await factory.createOwnedProvider({})).owner});
  await app.failRequests('GET /providers/*/listing');
  await openListing(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'listing-error');
});
