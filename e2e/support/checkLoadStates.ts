import {expect, type Page} from '@playwright/test';
import {getButton} from './actions';
import {checkScreen} from './checkScreen';

export const DATA_URL_PATTERN = /\/(api\/(?!auth\/)|staff\/)/;

/** Makes the app send each read alone, so that `page.route` can intercept it. */
export async function disableReadBatching(page: Page): Promise<void> {
  await page.route('**/api/sync/reads', route => route.abort());
}

/** Audits a screen while its requests hang, and again after they fail. */
export async function checkLoadStates(
  page: Page,
  name: string,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  await page.route(DATA_URL_PATTERN, () => {});
  await page.reload();
  await openScreen();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await checkScreen(page, `${name}-loading`);

  await page.route(DATA_URL_PATTERN, route => route.abort());
  await page.reload();
  await openScreen();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await checkScreen(page, `${name}-load-failed`);
}
