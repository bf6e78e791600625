import {expect, type Locator, type Page} from '@playwright/test';
import type {TestServer} from '../../dev/testing';

/** Finds a button of the screen in front by its whole name. */
export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

/** Finds text on the screen in front. Screens behind it stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

/** Makes each fresh install in `page` open on the Scan tab. Call it before the app loads. */
export async function skipWelcome(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const settingsKey = 'cartpenny:default:settings:settings';
    if (origin !== 'null' && localStorage.getItem(settingsKey) === null) {
      localStorage.setItem(settingsKey, '{"startScreen":"Scan"}');
    }
  });
}

export async function openTab(
  page: Page,
  name: 'Scan' | 'Lists' | 'Offers' | 'Rewards' | 'More',
): Promise<void> {
  await page.getByRole('tablist').last().getByRole('tab', {name}).click();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByLabel(/back$/i).filter({visible: true}).click();
  // The header handles the press on the next animation frame.
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(resolve)),
  );
}

/** Completes the sign-in form that is showing, in the app or in the back office. */
export async function completeSignIn(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', {name: '6-digit code'});
  await codeField.waitFor();
  await codeField.fill(server.mailbox.getLatestCode(email));
  if (page.url().includes('/backoffice/')) {
    await codeField.press('Enter');
  }
  await expect(codeField).toBeHidden();
}

export async function signIn(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, server, email);
}

export async function setConnected(
  page: Page,
  isConnected: boolean,
): Promise<void> {
  await page.evaluate(
    value => window.cartpennyDevice.setConnected(value),
    isConnected,
  );
}

export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate(value => window.cartpennyDevice.openLink(value), url);
}

/** Holds an image in front of the camera, or takes it away. */
export async function presentImage(
  page: Page,
  image: Buffer | null,
  mimeType = 'image/png',
): Promise<void> {
  await page.evaluate(
    url => window.cartpennyDevice.presentImage(url),
    image && `data:${mimeType};base64,${image.toString('base64')}`,
  );
}

/** Waits for the notification with this link, or with this text in its title, and presses it. */
export async function pressNotification(
  page: Page,
  urlOrTitle: string,
): Promise<void> {
  const id = await page.waitForFunction(
    text =>
      window.cartpennyDevice
        .getState()
        .displayedNotifications.find(
          ({url, title}) => url === text || title.includes(text),
        )?.id,
    urlOrTitle,
  );
  await page.evaluate(
    value => window.cartpennyDevice.pressNotification(value!),
    id,
  );
}

/** Erases the device's storage and waits for the app to start again. */
export async function reinstallApp(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => {
      void window.cartpennyDevice.resetDevice();
    }),
  ]);
}
