import type {Route} from '@playwright/test';
import {seedOffers} from '../../dev/seed/seedOffers';
import {seedStores} from '../../dev/seed/seedStores';
import {createTestRetailer} from '../../dev/testing';
import {
  checkLoadStates,
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  setConnected,
  selectSection,
  test,
} from '../support';

const CIRCULAR_URL_PATTERN = /\/api\/circulars\/changes/;

test('the Offers tab without a catalog', async ({openApp}) => {
  const page = await openApp();
  await openTab(page, 'Offers');
  await expect(getText(page, 'No offers right now')).toBeVisible();
  await checkScreen(page, 'offers-empty');
  await page.getByRole('tab', {name: 'Stores'}).click();
  await getButton(page, 'Use my location').click();
  await expect(getText(page, 'No stores are listed')).toBeVisible();
  await checkScreen(page, 'stores-empty');
});

test('a circular is offline, loading, failed and empty', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  const page = await openApp({email: 'dana@example.com'});
  await openTab(page, 'Offers');
  await page.getByRole('tab', {name: 'Circulars'}).click();
  const pendingRoutes: Route[] = [];
  await page.route(CIRCULAR_URL_PATTERN, route => pendingRoutes.push(route));
  await getButton(page, /^Harvest Lane/).click();
  await expect(page.getByLabel('Loading this circular')).toBeVisible();
  await checkScreen(page, 'circular-loading');

  await page.route(CIRCULAR_URL_PATTERN, route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(getText(page, "Couldn't load this circular")).toBeVisible();
  await checkScreen(page, 'circular-load-failed');

  await page.unroute(CIRCULAR_URL_PATTERN);
  await setConnected(page, false);
  await setConnected(page, true);
  await page.getByRole('heading', {name: 'Produce'}).waitFor();
  await setConnected(page, false);
  await expect(getText(page, 'Showing saved deals')).toBeVisible();
  await checkScreen(page, 'circular-offline');

  await server.database.deleteFrom('circularDeals').execute();
  await setConnected(page, true);
  await expect(getText(page, 'No deals this week')).toBeVisible();
  await checkScreen(page, 'circular-empty');
});

test('an import with ambiguous dates asks for their order', async ({
  server,
  openBackOffice,
}) => {
  await createTestRetailer(server, {name: 'Maplecart'});
  const page = await openBackOffice('admin');
  await selectSection(page, 'Import');
  await page.getByRole('tab', {name: 'Circulars'}).click();
  await page.locator('input[type=file]').setInputFiles({
    name: 'weekly-deals.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'retailer,title,price,start,end\nMaplecart,Limes,$1,01/03/2027,07/03/2027',
    ),
  });
  await getButton(page, 'Import').click();
  await expect(page.getByText('01/03/2027 is ambiguous')).toBeVisible();
  await checkScreen(page, 'catalog-import-ambiguous');
  await page.getByRole('combobox', {name: 'Date order'}).click();
  await page.getByRole('option', {name: 'day/month/year'}).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('Imported: 1 new')).toBeVisible();
  await checkScreen(page, 'catalog-import-done');
});

test('the catalog pages show a spinner and then Retry', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('admin');
  for (const name of ['Offers', 'Import']) {
    await checkLoadStates(page, `catalog-${name.toLowerCase()}`, () =>
      selectSection(page, name),
    );
  }
});
