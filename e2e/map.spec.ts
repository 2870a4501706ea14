import type {Locator, Page} from '@playwright/test';
import {expect, test} from './harness';
import {openProfile} from './steps/openProfile';

const PROVIDER_NAME = 'Klinika Dentare Ulpiana';

async function searchOnMap(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: 'Map', exact: true}).click();
}

function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map').getByRole('button', {name, exact: true});
}

/** Opens the full-screen map and returns the provider's pin. */
async function openProviderMap(page: Page): Promise<Locator> {
  await openProfile(page, PROVIDER_NAME);
  await page.getByRole('button', {name: 'Open the map'}).click();
  await expect(page.getByTestId('map-scale')).toHaveText('2 km');
  return page.getByTestId('map-pin');
}

async function getPosition(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return {x: box.x, y: box.y};
}

/** Spreads two fingers around (195, 400) from 40 pixels apart to `40 * scale`. */
async function pinchMap(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', radius: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * radius,
        y: 400,
      })),
    });
  await touch('touchStart', 20);
  for (let radius = 22; radius <= 20 * scale; radius += 2) {
    await touch('touchMove', radius);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a pin shows a mini-card that opens the profile', async ({app, page}) => {
  await app.launch();
  await searchOnMap(page, PROVIDER_NAME);

  await getMarker(page, PROVIDER_NAME).click();
  await page.getByTestId('map').getByTestId('result-card').click();

  await expect(page.getByRole('heading', {name: PROVIDER_NAME})).toBeVisible();
});

test('a cluster zooms in', async ({app, page}) => {
  await app.launch();
  await searchOnMap(page, 'dentist');
  const scale = page.getByTestId('map-scale');
  await expect(scale).toHaveText('20 km');

  await getMarker(page, /providers, zoom in/)
    .first()
    .click();

  await expect(scale).not.toHaveText('20 km');
});

test('the map shows saved results after a restart without internet', async ({
  app,
  page,
}) => {
  await app.launch();
  await searchOnMap(page, PROVIDER_NAME);
  await expect(getMarker(page, PROVIDER_NAME)).toBeVisible();

  await app.setDeviceState({isOnline: false});
  await app.restart();
  await searchOnMap(page, PROVIDER_NAME);
  await getMarker(page, PROVIDER_NAME).click();

  await expect(page.getByTestId('map-tile').first()).toBeVisible();
  await expect(
    page.getByTestId('map').getByTestId('result-card'),
  ).toContainText(PROVIDER_NAME);
});

test('a drag pans the map', async ({app, page}) => {
  await app.launch();
  const pin = await openProviderMap(page);
  const start = await getPosition(pin);

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, {steps: 50});

  // The first pixels of a drag only activate the gesture.
  await expect
    .poll(async () => (await getPosition(pin)).x - start.x)
    .toBeGreaterThan(85);
});

test('a pinch zooms the map', async ({app, page}) => {
  await app.launch();
  await openProviderMap(page);

  await pinchMap(page, 7);

  await expect(page.getByTestId('map-scale')).toHaveText(/^(1 km|500 m)$/);
});

test('a double tap zooms in around the finger', async ({app, page}) => {
  await app.launch();
  const pin = await openProviderMap(page);
  const start = await getPosition(pin);

  // 50 pixels left of the pin, which is at the center.
  await page.mouse.dblclick(145, 300);

  await expect
    .poll(async () => (await getPosition(pin)).x - start.x)
    .toBeCloseTo(50, 0);
});
