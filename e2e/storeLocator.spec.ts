import type {Page} from '@playwright/test';
import {SEED_RETAILERS} from '../dev/seed/catalog';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedStores} from '../dev/seed/seedStores';
import {createTestApi, createTestOffer} from '../dev/testing';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  setConnected,
  test,
} from './support';

async function openStores(page: Page) {
  await openTab(page, 'Offers');
  await page.getByRole('tab', {name: 'Stores'}).click();
}

async function searchPostalCode(page: Page, postalCode: string) {
  await page
    .getByRole('textbox', {name: 'ZIP or postal code'})
    .fill(postalCode);
  await getButton(page, 'Find stores').click();
}

async function searchPannedArea(page: Page) {
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, {steps: 10});
  await page.mouse.up();
  await getButton(page, 'Search this area').click();
  await expect(getText(page, /stores near this spot/)).toBeVisible();
}

test('the map shows the stores around the user, pans, zooms and opens a store', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  const {stores} = await createTestApi(server).storeLocator.listStores({
    query: {lat: 41.878, lng: -87.63},
  });
  const store = stores[2]!;
  const page = await openApp();
  await openStores(page);
  await checkScreen(page, 'stores-start');
  await getButton(page, 'Use my location').click();
  await expect(getText(page, /\d+ stores near you/)).toBeVisible();
  await expect(getButton(page, /\d mi /).first()).toContainText(
    stores[0]!.address,
  );
  const pin = page.getByTestId(`pin-${store.id}`);
  await pin.waitFor();
  await checkScreen(page, 'stores-map');

  const {x: initialX} = (await pin.boundingBox())!;
  await searchPannedArea(page);
  const pinBox = (await pin.boundingBox())!;
  expect(pinBox.x - initialX).toBeGreaterThan(70);
  expect(pinBox.x - initialX).toBeLessThan(101);

  await page.mouse.click(
    pinBox.x + pinBox.width / 2,
    pinBox.y + pinBox.height / 2,
  );
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(`${store.address}, Chicago, IL`);
  await checkScreen(page, 'stores-sheet');
  await getButton(sheet, /^Weekly circular/).click();
  await expect(page.getByRole('heading', {name: 'Produce'})).toBeVisible();
  await goBack(page);
  await getButton(sheet, /^Activate /)
    .first()
    .click();
  await completeSignIn(page, server, 'dana@example.com');
  await expect(sheet).toContainText('Activated');
  await getButton(sheet, 'Close').last().click();
  await expect(getText(page, /stores near this spot/)).toBeVisible();

  const scale = page.getByRole('img', {name: /^Map scale/});
  const initialScale = await scale.innerText();
  await getButton(page, 'Zoom out').click({clickCount: 2});
  await expect(scale).not.toHaveText(initialScale);
  await checkScreen(page, 'stores-map-metro');
  await getButton(page, 'Zoom out').click({clickCount: 3});
  await expect(page.getByText('Milwaukee').first()).toBeAttached();
  await checkScreen(page, 'stores-map-region');
});

test('with location denied, a typed code finds stores, and the result stays offline', async ({
  server,
  openApp,
}) => {
  await server.database
    .insertInto('retailers')
    .values(SEED_RETAILERS)
    .execute();
  await seedStores(server.context);
  const page = await openApp();
  await page.evaluate(() =>
    window.cartpennyDevice.setPromptResult('location', 'blocked'),
  );
  await openStores(page);
  await getButton(page, 'Use my location').click();
  await expect(getText(page, 'Location is off')).toBeVisible();
  await checkScreen(page, 'stores-denied');

  await searchPostalCode(page, '606');
  await expect(page.getByRole('alert')).toContainText('Enter a ZIP code');
  await searchPostalCode(page, ' 02134-1001 ');
  await expect(getText(page, 'stores near Allston, MA 02134')).toBeVisible();
  await searchPostalCode(page, '00000');
  await expect(page.getByRole('alert')).toContainText(
    "couldn't find that code",
  );
  await checkScreen(page, 'stores-unknown-code');
  await searchPostalCode(page, '59301');
  await expect(
    getText(page, 'No stores within 50 mi of Miles City'),
  ).toBeVisible();
  await checkScreen(page, 'stores-distant');

  await searchPostalCode(page, 'm5v 3l9');
  await getButton(page, 'Change').waitFor();
  await checkScreen(page, 'stores-other-country');
  await getButton(page, 'Change').click();
  await page.getByRole('radio', {name: 'Canada'}).click();
  await expect(getText(page, 'stores near Downtown Toronto')).toBeVisible();

  await setConnected(page, false);
  await page.reload();
  await openStores(page);
  await expect(getText(page, 'Showing your last search')).toBeVisible();
  await expect(getButton(page, /^Maplecart.* km /).first()).toBeVisible();
  await checkScreen(page, 'stores-offline');
  await searchPostalCode(page, 'M5');
  await getButton(page, 'Find stores near me').click();
  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(getText(page, 'Enter a ZIP code')).toBeHidden();
});

test("an offer names its region's retailers, and its map shows only their stores", async ({
  server,
  openApp,
}) => {
  await server.database
    .insertInto('retailers')
    .values(SEED_RETAILERS)
    .execute();
  await seedStores(server.context);
  const storeFields = {
    retailerId: SEED_RETAILERS[1]!.id,
    name: 'Pennywhistle Foods',
    city: 'Chicago',
    state: 'IL',
    postalCode: '',
    region: 'US',
    lng: -87.9,
  };
  await server.database
    .insertInto('stores')
    .values(
      Array.from({length: 50}, (_, index) => ({
        ...storeFields,
        address: `${index + 1} Oak St`,
        lat: 41.7 + index / 100,
      })),
    )
    .execute();
  const offer = await createTestOffer(server, {
    regions: ['CA', 'US'],
    retailerIds: SEED_RETAILERS.filter(({name}) =>
      ['Harvest Lane', 'Maplecart'].includes(name),
    ).map(({id}) => id),
  });
  const page = await openApp();
  await openStores(page);
  await searchPostalCode(page, '60614');
  await expect(getText(page, 'Closest 50 stores near Chicago')).toBeVisible();
  await checkScreen(page, 'stores-capped');

  await page.getByRole('tab', {name: 'Offers'}).first().click();
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .fill('harvest lane dairy');
  await getText(page, offer.title).click();
  await expect(getText(page, 'Eligible stores')).toBeVisible();
  await expect(getText(page, 'Maplecart')).toBeHidden();
  await getButton(page, 'Find stores on the map').click();
  await expect(getText(page, /^\d+ stores near Chicago/)).toBeVisible();
  await expect(getButton(page, /^(?!Harvest Lane).*\d mi /)).toHaveCount(0);
  await checkScreen(page, 'stores-of-offer');
  await getButton(page, 'Show all').click();
  await expect(getText(page, 'Closest 50 stores near Chicago')).toBeVisible();

  await searchPannedArea(page);
  await expect(page.getByRole('textbox')).toHaveValue('');
});
