import type {Page} from '@playwright/test';

/** Opens a back-office section from the bar, or from whichever menu lists it. */
export async function selectSection(page: Page, name: string): Promise<void> {
  const bar = page.getByRole('navigation', {name: 'Sections'});
  await bar.getByRole('link').first().waitFor();
  const link = bar.getByRole('link', {name, exact: true});
  if (await link.isVisible()) {
    return link.click();
  }
  const menuItem = page.getByRole('menuitem', {name, exact: true});
  for (const menuButton of await bar.getByRole('button').all()) {
    await menuButton.click();
    await page.getByRole('menu').waitFor();
    if (await menuItem.isVisible()) {
      return menuItem.click();
    }
    await page.keyboard.press('Escape');
  }
  throw new Error(`no section has name "${name}"`);
}
