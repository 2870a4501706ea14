import {captureScreen, expect, test} from '../harness';
import {openProfile} from '../steps/openProfile';

test('the map at town, region and country zoom', async ({app, page, t}) => {
  await app.launch();
  await openProfile(page, 'Klinika Dentare Ulpiana');
  await page.getByRole('button', {name: t('map.openMap')}).click();
  const scale = page.getByTestId('map-scale');
  const zoomOut = async (expectedScale: string) => {
    await page.getByRole('button', {name: t('map.zoomOut')}).click();
    await expect(scale).toHaveText(expectedScale);
  };

  await expect(scale).toHaveText('2 km');
  await captureScreen(page, 'map-town');

  await zoomOut('5 km');
  await captureScreen(page, 'map-region');

  await zoomOut('10 km');
  await zoomOut('20 km');
  await captureScreen(page, 'map-country');
});
