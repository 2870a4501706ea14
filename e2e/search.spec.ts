import type {Page} from '@playwright/test';
import {expect, test, waitUntilSearchable} from './harness';
import {openProfile} from './steps/openProfile';

const getCards = (page: Page) => page.getByTestId('result-card');
const getNearMe = (page: Page) => page.getByRole('checkbox', {name: 'Near me'});

test('acceptance 1: a fresh install offline has no saved results and still dials 112', async ({
  app,
  page,
}) => {
  await app.launch({isOnline: false});

  await expect(page.getByText('No saved results')).toBeVisible();
  await page.getByRole('button', {name: /Call 112/}).click();

  expect((await app.getDeviceState()).openedUrls).toEqual(['tel:112']);
});

test('acceptance 2: dentists in the capital load 20 at a time without duplicates', async ({
  app,
  page,
}) => {
  await app.launch();
  await page
    .getByRole('combobox', {name: 'City'})
    .selectOption({label: 'Pristina'});
  const firstPage = page.waitForResponse(/q=dentist.*page=1/);
  await page.getByRole('searchbox').fill('dentist');
  await firstPage;
  await expect(getCards(page)).toHaveCount(20);

  await getCards(page).last().scrollIntoViewIfNeeded();

  await expect(getCards(page)).toHaveCount(40);
  expect(new Set(await getCards(page).allInnerTexts()).size).toBe(40);
});

test('acceptance 3: denied location shows an explanation and the city picker', async ({
  app,
  page,
}) => {
  await app.launch({location: {status: 'denied'}});

  await getNearMe(page).click();

  await expect(page.getByText('Location is off for Vizita')).toBeVisible();
  await expect(
    page.getByRole('combobox', {name: 'Pick a city instead'}),
  ).toBeVisible();
});

test('acceptance 4: a provider 3 km away is listed first', async ({
  app,
  page,
  factory,
}) => {
  // In the mountains east of Prishtina, where no seeded provider is closer. 0.027° of latitude is 3 km.
  const position = {lat: 42.72, lng: 21.42};
  const provider = await factory.createProvider({
    name: 'Dr. Yllka Gollaku',
    position: {...position, lat: 42.747},
  });
  await waitUntilSearchable(provider);
  await app.launch({location: {status: 'granted', position}});

  await getNearMe(page).click();

  await expect(getCards(page).first()).toContainText(
    /Dr. Yllka Gollaku.* · 3 km/,
  );
});

async function callFromScrolledProfile(page: Page) {
  await openProfile(page, 'Dr. Arta Krasniqi');
  await expect(page.getByText('Opening hours')).toBeAttached();
  await page
    .getByTestId('profile-scroll')
    .evaluate(element => (element.scrollTop = 100));
  await page.getByRole('button', {name: 'Call', exact: true}).click();
}

const getScrollOffset = (page: Page) =>
  page.getByTestId('profile-scroll').evaluate(element => element.scrollTop);

test('acceptance 5: a cancelled call returns to the profile at the same scroll position', async ({
  app,
  page,
}) => {
  await app.launch();

  await callFromScrolledProfile(page);

  expect((await app.getDeviceState()).openedUrls).toEqual([
    expect.stringMatching(/^tel:\+383/),
  ]);
  await expect(
    page.getByRole('heading', {name: 'Dr. Arta Krasniqi'}),
  ).toBeAttached();
  expect(await getScrollOffset(page)).toBe(100);
});

test('the profile and its scroll position return after the process is killed during a call', async ({
  app,
  page,
}) => {
  await app.launch();
  await callFromScrolledProfile(page);

  await app.restart();

  await expect(
    page.getByRole('heading', {name: 'Dr. Arta Krasniqi'}),
  ).toBeAttached();
  await expect.poll(() => getScrollOffset(page)).toBe(100);
});

test.describe('a sheet', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch();
    await page.getByRole('button', {name: 'Emergency numbers'}).click();
    // Hovering waits until the sheet has stopped moving.
    await page.getByRole('heading', {name: 'Emergency numbers'}).hover();
  });

  test('closes on a tap above it', async ({page}) => {
    await page.mouse.click(200, 100);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('closes when its title is dragged down', async ({page}) => {
    await page.mouse.down();
    await page.mouse.move(200, 800, {steps: 10});
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
