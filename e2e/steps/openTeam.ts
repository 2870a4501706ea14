import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** Opens the Team screen from any tab of a clinic manager. */
export async function openTeam(page: Page, t: TFunction) {
  await page.getByRole('tab', {name: t('common.tabs.Account')}).click();
  await page.getByRole('button', {name: t('account.menu.teamHint')}).click();
}
