import type {Page} from '@playwright/test';

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

export const getSlot = (page: Page, time: string) =>
  page.getByRole('radio', {name: time, exact: true});

/** Picks `time` tomorrow in an open slot picker. */
export async function pickTomorrow(page: Page, time: string) {
  await page.getByRole('tab', {name: /^Tomorrow/}).click();
  await getSlot(page, time).click();
}

export function openAppointments(page: Page) {
  return page.getByRole('tab', {name: 'Appointments'}).click();
}
