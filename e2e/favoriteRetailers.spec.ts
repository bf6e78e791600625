import {seedOffers} from '../dev/seed/seedOffers';
import {seedStores} from '../dev/seed/seedStores';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  test,
} from './support';

test('offers, circulars and the map start from my stores, and filters survive a restart', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  const page = await openApp();
  const offerCount = getText(page, /^\d+ offers$/);
  await openTab(page, 'Offers');
  const initialCountText = await offerCount.innerText();
  await getButton(page, 'Choose my stores').click();
  await getButton(page, 'Suggest stores near me').click();
  await page.getByRole('checkbox', {name: /^Harvest Lane.* away/}).click();
  await checkScreen(page, 'favorites-picker');
  await getButton(page, 'Done').click();
  await expect(offerCount).not.toHaveText(initialCountText);
  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', {name: 'Value'}).click();
  await page.getByRole('radio', {name: 'Produce'}).click();
  await checkScreen(page, 'favorites-offers');

  await page.getByRole('tab', {name: 'Stores'}).click();
  await expect(getButton(page, /^Harvest Lane/).first()).toBeVisible();
  await expect(getButton(page, /^Bluecrate/)).toHaveCount(0);
  await checkScreen(page, 'favorites-map');

  await page.getByRole('tab', {name: 'Circulars'}).click();
  await expect(getButton(page, /\d+ deals/)).toHaveCount(1);
  await checkScreen(page, 'favorites-circulars');
  await page.getByRole('searchbox').fill('chicken');
  await expect(getButton(page, /^Add Boneless Chicken/)).toHaveCount(1);
  await page.getByRole('radio', {name: 'All stores'}).click();
  await expect(getText(page, 'Lowest')).toHaveCount(1);
  await checkScreen(page, 'favorites-search-all');

  await page.reload();
  await openTab(page, 'Offers');
  await expect(getButton(page, 'Sort by: Value')).toBeVisible();
  for (const name of ['Produce', 'All stores']) {
    await expect(page.getByRole('radio', {name})).toBeChecked();
  }
  await openTab(page, 'More');
  await expect(getButton(page, /^My stores.*Harvest Lane/)).toBeVisible();
});
