import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {repositoryRoot} from '../dev/stack/settings';
import {
  callApi,
  expect,
  runConsole,
  test,
  waitForCode,
  waitUntilSearchable,
} from './harness';
import {dropNextResponse} from './steps/dropNextResponse';
import {openProfile} from './steps/openProfile';
import {openTeam} from './steps/openTeam';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const getField = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

async function openAccountRow(page: Page, title: RegExp) {
  await page.getByRole('tab', {name: 'Account'}).click();
  await getButton(page, title).click();
}

async function signUp(page: Page, displayName: string) {
  const email = `${randomUUID()}@example.com`;
  await openAccountRow(page, /^Sign in$/);
  await getButton(page, 'Create an account').click();
  await getField(page, 'Full name').fill(displayName);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getField(page, 'Password').press('Enter');
  await getField(page, '6-digit code').fill(await waitForCode(email));
  await expect(page.getByRole('heading', {name: displayName})).toBeVisible();
}

async function completeEditorSteps(page: Page, name: string) {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Licence number').fill('OMK-2041');
  await getButton(page, 'Add specialty').click();
  await page.getByRole('checkbox', {name: 'Cardiology'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Add service').click();
  await getField(page, 'Service name').fill('Heart check');
  await getField(page, 'Price (€)').fill('15,50');
  await getButton(page, 'Continue').click();

  await getField(page, 'Phone').fill('044 123 456');
  await page
    .getByRole('combobox', {name: 'City'})
    .selectOption({label: 'Prizren'});
  await getField(page, 'Address').fill('Rr. Adem Jashari 5');
  await getButton(page, 'Continue').click();

  await getField(page, 'Coordinates or maps link').fill('42.2121, 20.7351');
  await getButton(page, 'Continue').click();
}

async function submitProfessionalProfile(page: Page, name: string) {
  await openAccountRow(page, /^Add professional profile/);
  await completeEditorSteps(page, name);
  await getButton(page, 'Send for review').click();
  await expect(page.getByText('We’re checking the profile')).toBeVisible();
}

/** Finds the profile in the console's review queue, as the administrator does. */
async function publishInConsole(name: string) {
  const queue: {id: string; name: string}[] = JSON.parse(
    await runConsole('providers', 'list', '--needs-review', '--json'),
  );
  const id = queue.find(provider => provider.name === name)?.id;
  if (!id) {
    throw new Error(`"${name}" is not in the review queue`);
  }
  await runConsole('providers', 'publish', id);
  await waitUntilSearchable({id, name});
}

async function searchFor(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

test('acceptance 11: a new profile is absent from search until it is published', async ({
  app,
  secondApp,
  page,
  factory,
}) => {
  const name = 'Dr. Ylberina Vrajolli';
  const guestPage = secondApp.page;
  await app.launch({actor: await factory.createPatient()});
  await submitProfessionalProfile(page, name);

  await secondApp.launch();
  await searchFor(guestPage, name);
  await expect(
    guestPage.getByText('No listed professionals match.'),
  ).toBeVisible();

  await publishInConsole(name);

  await secondApp.launch();
  await searchFor(guestPage, name);
  await expect(guestPage.getByTestId('result-card')).toContainText([name]);
});

test('a new doctor goes from sign-up through approval to a first booking', async ({
  app,
  secondApp,
  page,
  factory,
}) => {
  test.slow();
  const name = 'Dr. Xhevahire Spahiu';
  await app.launch();
  await signUp(page, 'Xhevahire Spahiu');
  await submitProfessionalProfile(page, name);

  await getButton(page, /^Set working hours/).click();
  await page.getByRole('switch', {name: /^Online bookings/}).click();
  await page.getByRole('switch', {name: /^Monday/}).click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Schedule saved')).toBeVisible();
  await publishInConsole(name);

  const patientPage = secondApp.page;
  await secondApp.launch({
    actor: await factory.createPatient({displayName: 'Agron Tahiri'}),
  });
  await openProfile(patientPage, name);
  await getButton(patientPage, 'Book a time').click();
  await patientPage
    .getByRole('radio', {name: /^\d\d:\d\d$/})
    .last()
    .click();
  await getButton(patientPage, 'Continue').click();
  await getButton(patientPage, 'Confirm booking').click();
  await expect(patientPage.getByText('You’re booked')).toBeVisible();

  await page.getByRole('tab', {name: 'Inbox'}).click();
  await page.getByRole('tab', {name: /^Bookings/}).click();
  await expect(page.getByText('Agron Tahiri')).toBeVisible();
});

test('a manager’s retry after a lost response adds one professional', async ({
  app,
  page,
  factory,
  t,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({kind: 'clinic'});
  await app.launch({actor: owner});
  await openTeam(page, t);
  await getButton(page, /^Add without an account/).click();
  await completeEditorSteps(page, 'Dr.  Mira Hoti');
  await dropNextResponse(page, '**/professionals');
  await getButton(page, 'Send for review').click();
  await expect(page.getByRole('alert')).toHaveText('Needs internet');

  await getButton(page, 'Send for review').click();

  await expect(page.getByText('We’re checking the profile')).toBeVisible();
  expect(
    await callApi('GET', `/clinics/${provider.id}/team`, {actor: owner}),
  ).toMatchObject({professionals: [{provider: {name: 'Dr. Mira Hoti'}}]});
});

test('an uploaded photo shows on the listing', async ({app, page, factory}) => {
  const {owner} = await factory.createOwnedProvider({name: 'Dr. Fisnik Zeqa'});
  await app.launch({actor: owner});
  await openAccountRow(page, /^Public profile/);
  await getButton(page, /^Add a photo/).click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (
    await fileChooser
  ).setFiles(
    path.join(repositoryRoot, 'server/internal/photo/testdata/red.webp'),
  );
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save changes').click();

  await expect(page.locator('img[src$="-profile.jpg"]')).toHaveJSProperty(
    'naturalWidth',
    48,
  );
});
