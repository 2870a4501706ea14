import type {LinkService} from './types';

interface UrlOpener {
  openURL(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

/** Builds the URLs that the dialer and the maps app of `platform` understand. */
export function createLinkService(
  platform: 'android' | 'ios',
  opener: UrlOpener,
): LinkService {
  async function openUrl(url: string) {
    await opener.openURL(url);
  }

  return {
    openUrl,
    dial: phoneNumber => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
    openDirections({lat, lng, name}) {
      const coordinates = `${lat},${lng}`;
      if (platform === 'ios') {
        return openUrl(`https://maps.apple.com/?daddr=${coordinates}`);
      }
      // Parentheses delimit the label in a geo URI, and encodeURIComponent keeps them.
      const label = encodeURIComponent(name.replace(/[()]/g, ''));
      return openUrl(`geo:${coordinates}?q=${coordinates}(${label})`);
    },
    openSettings: () => opener.openSettings(),
  };
}
