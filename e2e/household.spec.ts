import type {Page} from '@playwright/test';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedStores} from '../dev/seed/seedStores';
import {
  createTestGtin,
  createTestOffer,
  createTestRetailer,
  createTestUser,
} from '../dev/testing';
import {createTestList} from '../server/src/modules/lists/testing/listFactories';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  pressNotification,
  test,
} from './support';
import {
  addItems,
  getItem,
  openItemForm,
  openList,
  scanProduct,
} from './support/listActions';

const getRadio = (page: Page, name: string) =>
  page.getByRole('radio', {name}).last();

async function selectOption(page: Page, name: string) {
  await getButton(page, 'List options').click();
  await page.getByRole('button', {name}).click();
}

async function saveWithStore(page: Page, retailerName: string) {
  await getButton(page, 'Store: Any store').click();
  await getRadio(page, retailerName).click();
  await getButton(page, 'Save').click();
}

test('acceptance 18: two members shop one list at two stores, with a shared allergen warning', async ({
  server,
  openApp,
}) => {
  const {id: retailerId} = await createTestRetailer(server, {
    name: 'Bluecrate',
  });
  await createTestRetailer(server, {name: 'Harvest Lane'});
  const gtin = createTestGtin();
  server.openFoodFacts.addProduct(gtin, {
    product_name: 'Oatmeal Cookies',
    ingredients_text: 'Oats, sugar, peanuts, salt',
    allergens_tags: ['en:peanuts'],
  });
  await createTestOffer(server, {
    title: 'Alpenrose Oatmeal Cookies',
    brand: 'Alpenrose',
    category: 'snacks',
    amountCents: 100,
    productBarcodes: [gtin],
    retailerIds: [retailerId],
  });
  const maya = await createTestUser(server, {displayName: 'Maya'});
  const sam = await createTestUser(server, {displayName: 'Sam'});
  await createTestList(maya, {
    itemTexts: ['milk', 'bananas', 'cookies', 'bread'],
    members: [sam],
  });
  const [page, partnerPage] = await Promise.all([
    openApp({email: maya.email}),
    openApp({email: sam.email}),
  ]);

  await test.step('plan the stores and the allergen', async () => {
    await openList(page);
    await openItemForm(page, 'milk');
    await page.getByRole('textbox', {name: 'Note'}).fill('2 gallons, whole');
    await page.getByRole('textbox', {name: 'Price each'}).fill('3.79');
    await checkScreen(page, 'household-item-form');
    await saveWithStore(page, 'Harvest Lane');
    await openItemForm(page, 'cookies');
    await saveWithStore(page, 'Bluecrate');
    await selectOption(page, 'Allergens to avoid');
    await page.getByRole('checkbox', {name: 'Peanuts'}).click();
    await checkScreen(page, 'household-allergens');
    await getButton(page, 'Save for everyone').click();
    // Until it closes, the sheet also has a checkbox named Milk.
    await expect(getItem(page, 'milk')).toHaveCount(1);
    await expect(getItem(page, 'milk')).toContainText(
      /3\.79.*2 gallons.*Harvest Lane/,
    );
    await checkScreen(page, 'household-list');

    await getRadio(page, 'Harvest Lane').click();
    await expect(getItem(page, 'cookies')).toHaveCount(0);
    await selectOption(page, 'Reorder aisles');
    await getButton(page, 'Move Dairy & eggs up').click();
    await getButton(page, 'Move Dairy & eggs up').click();
    await checkScreen(page, 'household-aisles');
    await getButton(page, 'Close').click();
    await getButton(page, 'List options').click();
    await checkScreen(page, 'household-menu');
    await getButton(page, /^I'm going shopping/).click();
  });

  await test.step('the partner shops the other store', async () => {
    await pressNotification(
      partnerPage,
      'Maya is going shopping at Harvest Lane',
    );
    await partnerPage.getByRole('checkbox', {name: 'By aisle'}).click();
    const headings = partnerPage.getByRole('heading', {
      name: /Produce|Bakery|Dairy|Snacks/,
    });
    await getRadio(partnerPage, 'Harvest Lane').click();
    await expect(headings).toHaveText(['Dairy & eggs', 'Produce', 'Bakery']);
    await getRadio(partnerPage, 'Bluecrate').click();
    await expect(headings).toHaveText(['Produce', 'Bakery', 'Snacks']);

    await getButton(partnerPage, /^Coupons for this list/).click();
    await expect(getText(partnerPage, 'Contains peanuts')).toBeVisible();
    await checkScreen(partnerPage, 'household-coupons');
    await getText(partnerPage, 'Alpenrose Oatmeal Cookies').click();
    await expect(partnerPage.getByRole('alert')).toContainText(
      'Contains peanuts',
    );
    await goBack(partnerPage);
    await goBack(partnerPage);
    await getButton(partnerPage, 'Scan a barcode').click();
    await expect(await scanProduct(partnerPage, gtin)).toContainText(
      /Contains peanuts.*Earns \$1.00/,
    );
    await getButton(partnerPage, 'Done').click();
    await getItem(partnerPage, 'bananas').click();
  });

  await getItem(page, 'milk').click();
  await expect(getItem(page, 'bananas')).toBeChecked();
  for (const memberPage of [page, partnerPage]) {
    await getRadio(memberPage, 'All stores').click();
    await expect(getText(memberPage, '1 of 4 left')).toBeVisible();
    await expect(getItem(memberPage, 'cookies')).toContainText(
      'Contains peanuts',
    );
  }
  await getButton(page, 'Uncheck all').click();
  // The change moves the row, which would cancel a long press.
  await expect(getText(partnerPage, '4 of 4 left')).toBeVisible();
  await checkScreen(partnerPage, 'household-warning');
  await openItemForm(partnerPage, 'cookies');
  await getButton(partnerPage, 'Aisle: Snacks').click();
  await getButton(partnerPage, 'Clear barcode').scrollIntoViewIfNeeded();
  await checkScreen(partnerPage, 'household-barcode');
  await getButton(partnerPage, 'Clear barcode').click();
  await getButton(partnerPage, 'Save').click();
  await expect(getItem(page, 'cookies')).not.toContainText('Contains peanuts');
});

test('an owner revokes an invite, duplicates a list, moves an item and shares the text', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const listId = await createTestList(user, {itemTexts: ['milk', 'bread']});
  await user.api.lists.createInvite({params: {listId}});
  const page = await openApp({email: user.email});
  await openList(page);
  await selectOption(page, 'Members');
  await getButton(page, 'Revoke invite').waitFor();
  await checkScreen(page, 'household-invites');
  await getButton(page, 'Revoke invite').click();
  await getButton(page, 'Revoke').click();
  await expect(getText(page, 'Open invites')).toHaveCount(0);
  expect(
    await server.database.selectFrom('listInvites').select('id').execute(),
  ).toEqual([]);
  await goBack(page);

  await selectOption(page, 'Duplicate list');
  await page.getByRole('heading', {name: 'Groceries copy'}).waitFor();
  await addItems(page, 'jam');
  await selectOption(page, 'Move or copy items');
  await getItem(page, 'milk').last().click();
  await checkScreen(page, 'household-transfer');
  await getButton(page, 'Move').click();
  await selectOption(page, 'Share as text');
  await expect
    .poll(() => page.evaluate(() => window.cartpennyDevice.events))
    .toContainEqual({
      type: 'textShared',
      text: 'Groceries copy:\n- bread\n- jam',
    });
});

test('a deal keeps its price and store on the list', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  await server.database
    .updateTable('circularDeals')
    .set({priceText: '2 for $5'})
    .execute();
  const page = await openApp();
  await openTab(page, 'Offers');
  await page.getByRole('tab', {name: 'Circulars'}).click();
  await getButton(page, /Harvest Lane/).click();
  await getButton(page, /^Add .* to a list/)
    .first()
    .click();
  await getButton(page, /^Groceries/).click();
  await goBack(page);
  await openList(page);
  await expect(getItem(page, '2 for $5')).toContainText(
    /\$2\.50.*Harvest Lane/,
  );
});

test('in Canada, a list counts its register coupons and no cash back', async ({
  server,
  openApp,
}) => {
  const offer = {title: 'Meadowbell Whole Milk', regions: ['US', 'CA']};
  await createTestOffer(server, offer);
  await createTestOffer(server, {
    ...offer,
    cashBack: false,
    couponCode: 'MILK50',
    amountCents: 50,
  });
  const user = await createTestUser(server, {region: 'CA'});
  await createTestList(user, {itemTexts: ['milk']});
  const page = await openApp({email: user.email});
  await openList(page);
  await expect(getButton(page, /^Coupons for this list/)).toHaveAccessibleName(
    /1 coupon \$0\.50/,
  );
});
