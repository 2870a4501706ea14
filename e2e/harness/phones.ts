import type {CDPSession, Page} from '@playwright/test';

export const phones = {
  regular: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  small: {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
};

type Phone = (typeof phones)[keyof typeof phones];

// An override lasts only as long as the session that set it.
const sessions = new WeakMap<Page, CDPSession>();

/** Gives `page` the size and the safe-area insets of `phone`. */
export async function emulatePhone(page: Page, {viewport, insets}: Phone) {
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
}
