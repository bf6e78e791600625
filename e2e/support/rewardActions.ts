import {MINUTE_MS} from '@cartpenny/domain';
import {expect, test, type Locator, type Page} from '@playwright/test';
import {getButton, openTab} from './actions';

/** OCR is CPU-bound and first loads its models, so on a loaded machine it outlasts the default timeouts. */
const OCR_TIMEOUT_MS = 4 * MINUTE_MS;

/** Starts an assertion that holds only after OCR ends, and extends the test's timeout by the assertion's. */
export function expectAfterOcr(
  locator: Locator,
): ReturnType<typeof expect<Locator>> {
  const {timeout: testTimeoutMs} = test.info();
  // 0 disables the timeout, as in debug mode.
  test.setTimeout(testTimeoutMs && testTimeoutMs + OCR_TIMEOUT_MS);
  return expect.configure({timeout: OCR_TIMEOUT_MS})(locator);
}

export async function openReceiptCapture(page: Page): Promise<void> {
  await openTab(page, 'Rewards');
  await getButton(page, 'Add receipt').click();
}

export async function pickPhotos(page: Page, buffers: Buffer[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Library').click(),
  ]);
  await fileChooser.setFiles(
    buffers.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Cashes out the whole available balance, starting on the Rewards tab. */
export async function submitCashOut(
  page: Page,
  destination: string,
): Promise<void> {
  await getButton(page, 'Cash out').click();
  await page
    .getByRole('textbox', {name: 'E-mail or mobile number'})
    .fill(destination);
  await getButton(page, 'Cash out').click();
  await getButton(page, 'Confirm').click();
}

/** Scrolls until `locator` is as near the top of the screen as it can be. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}
