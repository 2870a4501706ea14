import {expect, test, testLogins} from './harness';

test('the seeded login with all roles starts signed in', async ({
  app,
  factory,
  page,
}) => {
  const actor = await factory.getActor(
    testLogins.allRoles.email,
    'clinicManager',
  );

  await app.launch({actor});

  await expect(page.getByRole('tab', {name: 'Inbox'})).toBeVisible();
});

test("the preview's panel operates the simulated phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');

  await page.getByLabel('Network').selectOption('Offline');

  await app.restart();
  expect((await app.getDeviceState()).isOnline).toBe(false);
});
