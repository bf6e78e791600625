import {formatGtin} from '@cartpenny/domain';
import {expect, type Locator, type Page} from '@playwright/test';
import {renderCodeImage} from '../../dev/samples/sampleCodes';
import {getButton, openTab, presentImage} from './actions';

export function getEntryField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Add items'});
}

/** Creates a list and leaves it open. */
export async function createList(page: Page, name: string): Promise<void> {
  await openTab(page, 'Lists');
  await getButton(page, 'New list').click();
  const nameField = page.getByRole('textbox', {name: 'List name'});
  await nameField.fill(name);
  await nameField.press('Enter');
}

/** Opens the list named Groceries. */
export async function openList(page: Page): Promise<void> {
  await openTab(page, 'Lists');
  await getButton(page, /^Groceries,/).click();
}

export async function addItems(page: Page, entry: string): Promise<void> {
  await getEntryField(page).fill(entry);
  await getEntryField(page).press('Enter');
}

export function getItem(page: Page, text: string): Locator {
  return page.getByRole('checkbox', {name: text});
}

export async function openItemForm(page: Page, text: string): Promise<void> {
  await getItem(page, text).hover();
  await page.mouse.down();
  await page.getByRole('heading', {name: 'Edit item'}).waitFor();
  await page.mouse.up();
}

/** Returns the scan's card, and later the newest one. */
export async function scanProduct(page: Page, gtin: string): Promise<Locator> {
  const barcode = formatGtin(gtin);
  const cards = page.getByTestId('scan-card');
  const cardCount = await cards.count();
  await presentImage(
    page,
    await renderCodeImage(barcode, barcode.length === 12 ? 'upc_a' : 'ean13'),
  );
  await expect(cards).toHaveCount(cardCount + 1);
  await presentImage(page, null);
  return cards.first();
}
