import type {Page} from '@playwright/test';
import {subHours} from 'date-fns/subHours';
import {expect, runConsole, test, waitUntilSearchable} from './harness';
import {openAppointments, tapButton} from './steps/booking';
import {openProfile} from './steps/openProfile';

async function sendRequest(page: Page, providerName: string) {
  await openProfile(page, providerName);
  await tapButton(page, 'Request appointment');
  await page.getByLabel('Reason for the visit').fill('Braces for my son');
  await page.getByLabel('Phone number').fill('049 123 456');
  await tapButton(page, 'Send request');
}

test('acceptance 6: a profile with only requests enabled shows only Request appointment', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider({
    name: 'Dr. Xhevrije Ukshini',
    bookingsEnabled: false,
  });
  await waitUntilSearchable(provider);
  await app.launch();

  await openProfile(page, provider.name);

  await expect(
    page.getByRole('button', {name: 'Request appointment'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Book a time'})).toHaveCount(0);
});

test('a sent request shows as pending in My appointments', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider({name: 'Dr. Qendresa Zhubi'});
  await waitUntilSearchable(provider);
  await app.launch({actor: await factory.createPatient()});

  await sendRequest(page, provider.name);

  await expect(
    page.getByRole('button', {name: /Braces for my son.*Pending/}),
  ).toBeVisible();
});

test('acceptance 8: a fourth pending request is blocked with the limit message', async ({
  app,
  page,
  factory,
}) => {
  const provider = await factory.createProvider({name: 'Dr. Njomza Vokshi'});
  const patient = await factory.createPatient();
  for (let count = 0; count < 3; count++) {
    await factory.createRequest({provider, patient});
  }
  await waitUntilSearchable(provider);
  await app.launch({actor: patient});

  await sendRequest(page, provider.name);

  await expect(
    page.getByText('You already have 3 pending requests'),
  ).toBeVisible();
  expect(
    await factory.query(
      'SELECT id FROM appointment_requests WHERE patient_user_id = $1',
      [patient.userId],
    ),
  ).toHaveLength(3);
});

test('acceptance 12: the hourly job expires a request that is pending for 7 days', async ({
  app,
  page,
  factory,
}) => {
  const patient = await factory.createPatient();
  const requestId = await factory.createRequest({
    provider: await factory.createProvider(),
    patient,
    createdAt: subHours(new Date(), 7 * 24),
  });

  await runConsole('jobs', 'run');

  expect(
    await factory.query(
      'SELECT status FROM appointment_requests WHERE id = $1',
      [requestId],
    ),
  ).toEqual([{status: 'expired'}]);
  await app.launch({actor: patient});
  await openAppointments(page);
  await page.getByRole('tab', {name: 'Requests'}).click();
  await expect(page.getByText('Expired', {exact: true})).toBeVisible();
});
