import {formatGtin} from '@cartpenny/domain';
import {SEED_OFFERS} from '../dev/seed/catalog';
import {createTestOffer} from '../dev/testing';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  setConnected,
  test,
} from './support';
import {scanCode} from './support/scannerActions';

test('acceptance 4: a barcode with no data says so and can be added to a list', async ({
  openApp,
}) => {
  const page = await openApp();
  await scanCode(page, '036000291452', 'upc_a');
  await expect(getText(page, 'No product data for this code')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
  await checkScreen(page, 'product-no-data');
  await getButton(page, 'Add to list').click();
  await page.getByRole('textbox', {name: 'Item name'}).fill('Tissues');
  await checkScreen(page, 'lists-add-sheet-unnamed');
  await getButton(page, /Groceries/).click();
  await expect(page.getByRole('alert')).toContainText('Tissues');
});

test('a UPC-A shows its facts and offer after a retry, offline too, and is one list item', async ({
  openApp,
  server,
}) => {
  const {title, productBarcodes} = SEED_OFFERS.find(offer =>
    offer.title.includes('Greek Yogurt'),
  )!;
  await createTestOffer(server, {title, productBarcodes});
  const page = await openApp();
  server.openFoodFacts.behavior = 'failing';
  await scanCode(page, formatGtin(productBarcodes[0]!), 'upc_a');
  await expect(getText(page, "Couldn't load this product")).toBeVisible();
  await checkScreen(page, 'product-failed');

  server.openFoodFacts.behavior = 'hanging';
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading this product')).toBeVisible();
  const imageResponse = page.waitForResponse(/\/api\/products\/\d+\/image/);
  server.openFoodFacts.resumeReplies();
  expect((await imageResponse).status()).toBe(200);
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  await expect(getText(page, 'Nutri-Score A')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Contains'})).toContainText(
    'Milk',
  );
  await expect(getButton(page, `Activate ${title}`)).toBeVisible();
  await expect(getText(page, 'Data from Open Food Facts')).toBeVisible();
  await checkScreen(page, 'product-found');
  await getButton(page, 'Add to list').click();
  await getButton(page, /Groceries/).click();
  await expect(page.getByRole('alert')).toContainText(title);

  // This symbol carries the same GTIN with leading zeros.
  await setConnected(page, false);
  await page.reload();
  await scanCode(page, productBarcodes[0]!, 'itf');
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  await expect(getButton(page, `Activate ${title}`)).toBeVisible();
  await checkScreen(page, 'product-offline-saved');
  await getButton(page, 'Add to list').click();
  await checkScreen(page, 'lists-add-sheet');
  await getButton(page, /Groceries/).click();
  await expect(page.getByRole('alert')).toContainText('Quantity is now 2');
});

test('a store label and missing data never look like no allergens', async ({
  openApp,
  server,
}) => {
  server.openFoodFacts.addProduct('212345004999', {
    product_name: 'Pecorino',
    allergens_tags: ['en:milk'],
  });
  server.openFoodFacts.addProduct('036000291452', {
    product_name: 'Whole Kernel Corn',
  });
  server.openFoodFacts.addProduct('049000006346', {
    product_name:
      'Thai peanut noodle kit with stir-fry rice noodles and seasoning',
    brands: 'Lantern Street Kitchen',
    quantity: '5.5 oz',
    ingredients_text:
      'Rice, water, peanuts, sugar, hydrolyzed soy protein, green onions, spices, citric acid, sea salt',
    traces_tags: ['en:sesame-seeds', 'en:nuts'],
    nutriscore_grade: 'c',
  });
  const page = await openApp();
  await scanCode(page, '212345004999', 'upc_a');
  await expect(page.getByRole('heading', {name: 'Store label'})).toBeVisible();
  await expect(getButton(page, 'Add to list')).toBeVisible();
  await expect(getText(page, /Pecorino|Milk/)).toHaveCount(0);
  await checkScreen(page, 'product-store-label');
  await goBack(page);

  await scanCode(page, '036000291452', 'upc_a');
  await expect(getText(page, 'Allergen data is unavailable')).toBeVisible();
  await checkScreen(page, 'product-no-allergen-data');
  await goBack(page);

  await setConnected(page, false);
  await scanCode(page, '04963406', 'upc_e');
  await expect(
    page.getByRole('heading', {name: "You're offline"}),
  ).toBeVisible();
  await checkScreen(page, 'product-offline');
  await setConnected(page, true);
  await expect(page.getByRole('group', {name: 'Contains'})).toHaveText(
    'ContainsPeanutsSoy',
  );
  await expect(page.getByRole('group', {name: 'May contain'})).toHaveText(
    'May containSesameTree nuts',
  );
  await checkScreen(page, 'product-long-name');
});
