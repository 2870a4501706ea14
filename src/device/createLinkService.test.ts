import {createLinkService} from './createLinkService';

function setUp(platform: 'android' | 'ios') {
  const openURL = jest.fn().mockResolvedValue(true);
  const links = createLinkService(platform, {openURL, openSettings: jest.fn()});
  return {links, openURL};
}

test('dials without asking whether a dialer can open the URL', async () => {
  const {links, openURL} = setUp('android');

  await links.dial('112');

  expect(openURL).toHaveBeenCalledWith('tel:112');
});

test('removes formatting from a dialled number', async () => {
  const {links, openURL} = setUp('ios');

  await links.dial('+383 44 000-100');

  expect(openURL).toHaveBeenCalledWith('tel:+38344000100');
});

test("keeps a provider's name inside the label of a geo URI", async () => {
  const {links, openURL} = setUp('android');

  await links.openDirections({lat: 42.66, lng: 21.16, name: 'A&B (Çela)'});

  expect(openURL).toHaveBeenCalledWith(
    'geo:42.66,21.16?q=42.66,21.16(A%26B%20%C3%87ela)',
  );
});

test('opens directions in Apple Maps on iOS', async () => {
  const {links, openURL} = setUp('ios');

  await links.openDirections({lat: 42.66, lng: 21.16, name: 'Klinika'});

  expect(openURL).toHaveBeenCalledWith(
    'https://maps.apple.com/?daddr=42.66,21.16',
  );
});
