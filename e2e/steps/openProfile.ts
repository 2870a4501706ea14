import type {Page} from '@playwright/test';

/** Searches for `name` from the Search screen and opens its card. */
export async function openProfile(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.keyboard.press('Enter');
  await page.getByTestId('result-card').filter({hasText: name}).first().click();
}
