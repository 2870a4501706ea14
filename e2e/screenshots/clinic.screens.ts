import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Factory} from '../../dev/data/Factory';
import {callApi, captureScreen, expect, test} from '../harness';
import {openTeam} from '../steps/openTeam';

const createClinic = (factory: Factory) =>
  factory.createOwnedProvider(
    {kind: 'clinic', name: 'Poliklinika Dardania'},
    {displayName: 'Mimoza Berisha'},
  );

async function openInvitations(page: Page, t: TFunction) {
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await page.getByRole('button', {name: t('clinic.invitations.title')}).click();
}

test('team', async ({app, page, factory, t}) => {
  const {provider: clinic, owner} = await createClinic(factory);
  await factory.createOwnedProvider({name: 'Dr. Arbër Kelmendi', clinic});
  await factory.createProvider({
    name: 'Dr. Shqipe Bajraktari-Mehmetaj',
    specialties: ['gynaecology-and-obstetrics'],
    status: 'pending',
    clinic,
  });
  await factory.addStaff(
    clinic,
    await factory.createPatient({displayName: 'Faton Shala'}),
  );
  await factory.insertRow('invitations', {
    kind: 'manager',
    clinic_id: clinic.id,
    email: 'recepsioni@example.com',
  });
  await app.launch({actor: owner});
  await openTeam(page, t);
  await expect(page.getByText('Faton Shala')).toBeVisible();
  await captureScreen(page, 'team');

  await app.setDeviceState({isOnline: false});
  await captureScreen(page, 'team-offline');
  await app.setDeviceState({isOnline: true});

  await page.getByRole('button', {name: 'Dr. Shqipe'}).click();
  await captureScreen(page, 'team-professional');

  await page
    .getByRole('button', {name: t('clinic.professional.remove')})
    .click();
  await captureScreen(page, 'team-remove');

  await page.getByRole('button', {name: t('common.actions.cancel')}).click();
  await page
    .getByRole('button', {name: t('clinic.professional.handOver')})
    .click();
  await page.getByLabel(t('clinic.invite.email')).fill('shqipe@');
  await page.getByRole('button', {name: t('clinic.invite.send')}).click();
  await expect(page.getByText(t('errors.field.invalid_email'))).toBeVisible();
  await captureScreen(page, 'team-hand-over');
});

test('a new team', async ({app, page, factory, t}) => {
  await app.launch({actor: (await createClinic(factory)).owner});
  const release = await app.holdRequests('GET /clinics/*/team');
  await openTeam(page, t);
  await captureScreen(page, 'team-loading');

  release();
  await expect(page.getByText(t('clinic.team.noProfessionals'))).toBeVisible();
  await captureScreen(page, 'team-empty');

  await page.getByRole('button', {name: t('clinic.team.invite')}).click();
  await page.getByLabel(t('clinic.invite.search')).fill('Krasniqi');
  const result = page.getByRole('button', {name: 'Dr. Arta Krasniqi'}).first();
  await expect(result).toBeVisible();
  await captureScreen(page, 'team-invite');

  await result.click();
  await captureScreen(page, 'team-invite-confirm');

  await page.getByRole('button', {name: t('common.actions.cancel')}).click();
  await page.getByLabel(t('clinic.invite.search')).fill('Xqzwy');
  await expect(page.getByText(t('clinic.invite.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'team-invite-empty');
});

test('a team that fails to load', async ({app, page, factory, t}) => {
  await app.failRequests('GET /clinics/*/team');
  await app.launch({actor: (await createClinic(factory)).owner});
  await openTeam(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'team-error');
});

test('the offer of an imported listing', async ({app, page, factory, t}) => {
  const user = await factory.createPatient();
  const listing = await factory.createProvider({name: 'Dr. Agron Limani'});
  await factory.insertRow('invitations', {
    kind: 'ownership',
    provider_id: listing.id,
    email: user.email,
  });
  await app.launch({actor: user});
  await openInvitations(page, t);
  await expect(
    page.getByText(t('clinic.invitations.listing.summary')),
  ).toBeVisible();
  await captureScreen(page, 'invitations-listing');

  await page.getByRole('button', {name: t('common.actions.back')}).click();
  await app.restart();
  const row = page.getByRole('button', {name: t('clinic.invitations.title')});
  await expect(row).toBeVisible();
  await app.failRequests('GET /invitations');
  const release = await app.holdRequests('GET /invitations');
  await row.click();
  await captureScreen(page, 'invitations-loading');

  release();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'invitations-error');
});

test('invitations', async ({app, page, factory, t}) => {
  const clinic = await createClinic(factory);
  const {provider, owner} = await factory.createOwnedProvider();
  await callApi('POST', `/clinics/${clinic.provider.id}/invitations`, {
    actor: clinic.owner,
    body: {kind: 'link', providerId: provider.id},
  });
  await app.launch({actor: owner});
  await openInvitations(page, t);
  await expect(
    page.getByText(t('clinic.invitations.link.termsTitle')),
  ).toBeVisible();
  await captureScreen(page, 'invitations');

  await factory.query('DELETE FROM invitations WHERE provider_id = $1', [
    provider.id,
  ]);
  await expect(
    page.getByText(t('clinic.invitations.emptyTitle')),
  ).toBeVisible();
  await captureScreen(page, 'invitations-empty');
});

test('the clinic of a linked professional', async ({app, page, factory, t}) => {
  const {provider: clinic} = await createClinic(factory);
  await app.launch({
    actor: (await factory.createOwnedProvider({clinic})).owner,
  });
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await page.getByRole('button', {name: t('account.menu.listingHint')}).click();
  await page
    .getByRole('button', {name: t('clinic.link.leave')})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'clinic-link');
});
