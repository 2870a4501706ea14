import {expect, test, waitUntilSearchable} from './harness';
import {openTeam} from './steps/openTeam';

test('a clinic invites a professional, who accepts', async ({
  app,
  page,
  secondApp,
  factory,
  t,
}) => {
  const clinic = await factory.createOwnedProvider({kind: 'clinic'});
  const doctor = await factory.createOwnedProvider({name: 'Dr. Ylber Zogiani'});
  await waitUntilSearchable(doctor.provider);
  await secondApp.launch({actor: doctor.owner});
  await app.launch({actor: clinic.owner});
  await openTeam(page, t);

  await page.getByRole('button', {name: 'Invite a professional'}).click();
  await page
    .getByRole('textbox', {name: 'Name, specialty or city'})
    .fill('Ylber Zogiani');
  await page.getByRole('button', {name: 'Dr. Ylber Zogiani'}).click();
  await page.getByRole('button', {name: 'Invite', exact: true}).click();
  await secondApp.page
    .getByRole('button', {name: 'Notifications, 1 unread'})
    .click();
  await secondApp.page
    .getByRole('button', {name: 'Invitation from a clinic'})
    .click();
  await secondApp.page.getByRole('button', {name: 'Accept'}).click();

  await expect(page.getByText('In your team')).toBeVisible();
});

test('a manager unlinks a professional', async ({app, page, factory, t}) => {
  const clinic = await factory.createOwnedProvider({kind: 'clinic'});
  await factory.createOwnedProvider({
    name: 'Dr. Teuta Gjinovci',
    clinic: clinic.provider,
  });
  await app.launch({actor: clinic.owner});
  await openTeam(page, t);

  await page.getByRole('button', {name: 'Dr. Teuta Gjinovci'}).click();
  await page.getByRole('button', {name: 'Remove from the clinic'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(page.getByText('Add the people who work here')).toBeVisible();
});

test('a professional leaves their clinic', async ({app, page, factory}) => {
  const clinic = await factory.createProvider({kind: 'clinic'});
  const {owner} = await factory.createOwnedProvider({clinic});
  await app.launch({actor: owner});
  await page.getByRole('tab', {name: 'Account'}).click();
  await page.getByRole('button', {name: 'Public profile'}).click();

  await page.getByRole('button', {name: 'Leave the clinic'}).click();
  await page.getByRole('button', {name: 'Leave', exact: true}).click();

  await expect(page.getByText('You have left the clinic')).toBeVisible();
  await expect(page.getByText('Your clinic')).toBeHidden();
});

test('an imported listing is offered to its owner at sign-in', async ({
  app,
  page,
  factory,
}) => {
  const user = await factory.createPatient();
  const listing = await factory.createProvider({name: 'Dr. Agron Limani'});
  await factory.insertRow('invitations', {
    kind: 'ownership',
    provider_id: listing.id,
    email: user.email,
  });
  await app.launch();
  await page.getByRole('tab', {name: 'Account'}).click();
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('textbox', {name: 'Email'}).fill(user.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(user.password);
  await page.keyboard.press('Enter');

  await page.getByRole('button', {name: 'Accept'}).click();

  await expect(
    page.getByRole('radio', {name: 'Dr. Agron Limani'}),
  ).toBeVisible();
});
