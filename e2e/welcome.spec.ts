import {seedOffers} from '../dev/seed/seedOffers';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openLink,
  openTab,
  test,
} from './support';

test('the welcome saves stores and allergens, and later launches reopen the last tab', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  const page = await openApp({hasWelcome: true});
  await expect(page.getByRole('heading', {name: 'Cartpenny'})).toBeVisible();
  await checkScreen(page, 'welcome');

  await openLink(page, `cartpenny://invites/${'a'.repeat(43)}`);
  await expect(page.getByRole('heading', {name: 'Join list'})).toBeVisible();
  await goBack(page);

  await getButton(page, 'Get started').click();
  await page.getByRole('checkbox', {name: 'Harvest Lane'}).click();
  await checkScreen(page, 'welcome-stores');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', {name: 'Peanuts'}).click();
  await checkScreen(page, 'welcome-allergens');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('radio', {name: 'My stores'})).toBeChecked();

  await openTab(page, 'More');
  await page.reload();
  await expect(getText(page, 'Harvest Lane')).toBeVisible();
  await getButton(page, /^Settings/).click();
  await getButton(page, /Allergen alerts/).click();
  await expect(page.getByRole('checkbox', {name: 'Peanuts'})).toBeChecked();

  // Version 1.2 leaves a database, and no settings unless one was changed.
  await page.evaluate(() =>
    localStorage.removeItem('cartpenny:default:settings:settings'),
  );
  await page.reload();
  await expect(getButton(page, 'History')).toBeVisible();
});
