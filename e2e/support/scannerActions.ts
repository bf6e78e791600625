import type {CodeFormat} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {renderCodeImage} from '../../dev/samples/sampleCodes';
import {getButton, presentImage} from './actions';

/** Shows a code to the Scan tab's camera until its result opens. */
export async function scanCode(
  page: Page,
  value: string,
  format?: CodeFormat,
): Promise<void> {
  await getButton(page, 'History').waitFor();
  await presentImage(page, await renderCodeImage(value, format));
  await getButton(page, 'Share').waitFor();
  await presentImage(page, null);
}

export function listDeviceEvents(page: Page, type: string) {
  return page.evaluate(
    eventType =>
      window.cartpennyDevice.events.filter(event => event.type === eventType),
    type,
  );
}

export async function scanPhoto(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Scan a photo').click();
  await (
    await fileChooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}
