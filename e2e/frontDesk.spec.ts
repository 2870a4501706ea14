import type {Page} from '@playwright/test';
import type {SlotDays} from '../src/api/generated';
import {
  callApi,
  expect,
  getKosovoDate,
  getKosovoInstant,
  test,
  waitUntilSearchable,
} from './harness';
import {dropNextResponse} from './steps/dropNextResponse';
import {openProfile} from './steps/openProfile';

const hours = [{weekdays: [0, 1, 2, 3, 4, 5, 6], start: '09:00', end: '12:00'}];

async function openInbox(page: Page, view: string) {
  await page.getByRole('tab', {name: 'Inbox'}).click();
  await page.getByRole('tab', {name: view}).click();
}

async function openTimeOffForm(page: Page) {
  await page.getByRole('tab', {name: 'Schedule'}).click();
  await page.getByRole('button', {name: 'Time off'}).click();
  await page.getByRole('button', {name: 'Add time off'}).click();
}

async function blockTomorrowAndCancel(page: Page, name: string, note: string) {
  await openTimeOffForm(page);
  await page.getByRole('button', {name: 'Block this time'}).click();
  await page.getByRole('checkbox', {name}).click();
  await page.getByLabel('Note to the patients').fill(note);
  await page.getByRole('button', {name: 'Save and cancel 1'}).click();
}

async function listStartsTomorrow(providerId: string) {
  const path = `/providers/${providerId}/slots?from=${getKosovoDate(1)}`;
  const {days} = await callApi<SlotDays>('GET', path);
  return days[0]?.slots.map(({start}) => new Date(start));
}

test('acceptance 9: a provider cancels a booking 90 minutes ahead with a note', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider();
  const patient = await factory.createPatient({displayName: 'Besa Çeku'});
  await factory.createBooking({
    provider,
    patient,
    start: new Date(Date.now() + 90 * 60_000),
  });
  await app.launch({actor: owner});
  await openInbox(page, 'Bookings');

  await page.getByRole('button', {name: 'Cancel with note, Besa Çeku'}).click();
  await page.getByLabel('Note to the patient').fill('The doctor is ill');
  await page.getByRole('button', {name: 'Yes, cancel'}).click();

  await expect(page.getByText('Call the patient')).toBeVisible();
  expect(await callApi('GET', '/bookings', {actor: patient})).toMatchObject({
    items: [
      {status: 'cancelledByProvider', cancellationNote: 'The doctor is ill'},
    ],
  });
});

test('accepting a request gives the patient the time and blocks its slot', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({hours});
  const patient = await factory.createPatient({displayName: 'Besa Çeku'});
  await factory.createRequest({
    provider,
    patient,
    fromDate: getKosovoDate(1),
    partOfDay: 'morning',
  });
  await app.launch({actor: owner});
  await openInbox(page, 'Requests');

  await page.getByRole('button', {name: 'Accept, Besa Çeku'}).click();
  await page.getByRole('radio', {name: '10:30'}).click();
  await page.getByRole('button', {name: 'Accept · Tomorrow 10:30'}).click();

  await expect(page.getByRole('heading', {name: 'Accepted'})).toBeVisible();
  const start = getKosovoInstant(1, '10:30');
  expect(await callApi('GET', '/requests', {actor: patient})).toMatchObject({
    items: [
      {
        status: 'accepted',
        proposedStart: start.toISOString().replace('.000', ''),
      },
    ],
  });
  expect(await listStartsTomorrow(provider.id)).not.toContainEqual(start);
});

test('edited hours become the slots that patients see', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({hours});
  await app.launch({actor: owner});
  await page.getByRole('tab', {name: 'Schedule'}).click();
  const weekday = new Date(getKosovoDate(1)).toLocaleDateString('en', {
    weekday: 'long',
    timeZone: 'UTC',
  });

  await page.getByRole('button', {name: `${weekday}, from: 09:00`}).click();
  await page.getByLabel('HH:MM').fill('11:00');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Save changes'}).click();

  await expect(page.getByText('Schedule saved')).toBeVisible();
  expect(await listStartsTomorrow(provider.id)).toEqual([
    getKosovoInstant(1, '11:00'),
    getKosovoInstant(1, '11:30'),
  ]);
});

test('time off cancels the affected bookings that staff tick', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({hours});
  const patient = await factory.createPatient({displayName: 'Besa Çeku'});
  await factory.createBooking({
    provider,
    patient,
    start: getKosovoInstant(1, '09:00'),
  });
  await app.launch({actor: owner});

  await blockTomorrowAndCancel(page, 'Besa Çeku', 'Closed tomorrow');

  await expect
    .poll(() => callApi('GET', '/bookings', {actor: patient}))
    .toMatchObject({items: [{cancellationNote: 'Closed tomorrow'}]});
  expect(await listStartsTomorrow(provider.id)).toEqual([]);
});

test('time off cancels an affected accepted request that staff tick', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({hours});
  const patient = await factory.createPatient({displayName: 'Besa Çeku'});
  await factory.createRequest({
    provider,
    patient,
    proposedStart: getKosovoInstant(1, '10:00'),
  });
  await app.launch({actor: owner});

  await blockTomorrowAndCancel(page, 'Besa Çeku', 'Closed tomorrow');

  await expect
    .poll(() => callApi('GET', '/requests', {actor: patient}))
    .toMatchObject({
      items: [{status: 'cancelled', providerNote: 'Closed tomorrow'}],
    });
});

test('retrying time off after a lost response adds it once', async ({
  app,
  page,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({hours});
  await app.launch({actor: owner});
  await openTimeOffForm(page);
  await dropNextResponse(page, '**/blocked-dates');
  await page.getByRole('button', {name: 'Block this time'}).click();
  await expect(page.getByRole('alert')).toHaveText('Needs internet');

  await page.getByRole('button', {name: 'Block this time'}).click();

  await expect(page.getByText('Schedule saved')).toBeVisible();
  expect(
    await callApi('GET', `/providers/${provider.id}/blocked-dates`, {
      actor: owner,
    }),
  ).toMatchObject({items: [{fromDate: getKosovoDate(1)}]});
});

test('a phone booking removes the slot from a patient’s open picker', async ({
  app,
  page,
  secondApp,
  factory,
}) => {
  const {provider, owner} = await factory.createOwnedProvider({
    name: 'Dr. Rrezarta Telefoni',
    hours,
  });
  await waitUntilSearchable(provider);
  const patientPage = secondApp.page;
  await secondApp.launch();
  await openProfile(patientPage, provider.name);
  await patientPage.getByRole('button', {name: 'Book a time'}).click();
  await patientPage.getByRole('tab', {name: 'Tomorrow'}).click();
  await expect(patientPage.getByRole('radio', {name: '09:00'})).toBeVisible();
  await app.launch({actor: owner});
  await openInbox(page, 'Agenda');

  await page.getByRole('tab', {name: 'Tomorrow'}).click();
  await page.getByRole('button', {name: 'Free 09:00–12:00'}).click();
  await page.getByLabel('Patient’s name').fill('Besa Çeku');
  await page.getByLabel('Phone number').fill('049 123 456');
  await page.getByRole('button', {name: 'Book', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Besa Çeku'})).toBeVisible();
  await expect(patientPage.getByRole('radio', {name: '09:00'})).toBeHidden();
  await expect(patientPage.getByRole('radio', {name: '09:30'})).toBeVisible();
});
