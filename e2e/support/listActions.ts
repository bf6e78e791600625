import type {Locator, Page} from '@playwright/test';
import {getButton, openTab} from './actions';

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
