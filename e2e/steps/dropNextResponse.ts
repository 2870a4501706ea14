import type {Page} from '@playwright/test';

/** The server handles the next POST to `url`, and the app gets no response. */
export async function dropNextResponse(page: Page, url: string) {
  let isDropped = false;
  await page.route(url, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}
