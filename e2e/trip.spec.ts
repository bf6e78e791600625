import {DAY_MS, getCalendarDate} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {NUTELLA_BARCODE} from '../dev/fakes/fakeOpenFoodFacts';
import {renderReceiptImage} from '../dev/receipts';
import {createBasket} from '../dev/samples/sampleBaskets';
import {SEED_OFFERS} from '../dev/seed/catalog';
import {
  createTestGtin,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  type TestServer,
} from '../dev/testing';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {
  createSharedList,
  startSignedInApp,
  stopApps,
} from '../src/services/lists/testing/listApps';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  presentImage,
  setConnected,
  test,
} from './support';
import {
  addItems,
  createList,
  openList,
  scanProduct,
} from './support/listActions';
import {expectAfterOcr} from './support/rewardActions';

async function createCatalog(server: TestServer) {
  const {id} = await createTestRetailer(server, {name: 'Harvest Lane'});
  await createTestRetailer(server, {name: 'Bluecrate'});
  async function createOffer(titlePart: string, minQuantity = 1) {
    const offer = SEED_OFFERS.find(({title}) => title.includes(titlePart))!;
    const {title, brand, category, amountCents, productBarcodes, terms} = offer;
    await createTestOffer(server, {
      title,
      brand,
      category,
      amountCents,
      productBarcodes,
      terms,
      minQuantity,
      retailerIds: [id],
    });
    return {...offer, minQuantity, gtin: productBarcodes[0]!};
  }
  return {
    milk: await createOffer('Meadowbell Whole Milk'),
    yogurt: await createOffer('Greek Yogurt', 2),
    cookies: await createOffer('Chocolate Chip Cookies'),
    eggs: await createOffer('Large Eggs'),
  };
}

async function seedList(server: TestServer, emails: string[], texts: string[]) {
  await createSharedList(
    await Promise.all(emails.map(email => startSignedInApp(server, {email}))),
    texts,
  );
  stopApps();
}

const getCheckbox = (page: Page, name: string) =>
  page.getByRole('checkbox', {name});
const expectFigure = (page: Page, name: string) =>
  expect(page.getByRole('group', {name})).toBeVisible();

test('acceptance 13: two members make a trip, offline in the store, through to the reward and next week’s price', async ({
  server,
  openApp,
}) => {
  await server.setTime('2027-08-10T10:00:00-07:00');
  const {milk, yogurt, cookies, eggs} = await createCatalog(server);
  const shopper = await createTestUser(server, {displayName: 'Maya'});
  const partner = await createTestUser(server, {displayName: 'Sam'});
  await seedList(
    server,
    [shopper.email, partner.email],
    ['milk', 'yogurt', 'eggs', 'onions', 'bread'],
  );
  const [page, partnerPage] = await Promise.all([
    openApp({email: shopper.email}),
    openApp({email: partner.email}),
  ]);

  await test.step('plan at home', async () => {
    await getButton(page, /Settings/).click();
    await getButton(page, /Allergen alerts/).click();
    await getCheckbox(page, 'Peanuts').click();
    await checkScreen(page, 'trip-allergens');
    await goBack(page);
    await goBack(page);
    await Promise.all([openList(page), openList(partnerPage)]);
    const prefetchResponse = page.waitForResponse(
      response =>
        response.url().endsWith('/products/prefetch') &&
        response.request().postData()!.includes(cookies.gtin),
    );
    await partnerPage.getByRole('textbox', {name: 'Add items'}).fill('cookies');
    await getButton(partnerPage, 'Add').click();
    await (await prefetchResponse).finished();
    await expect(getCheckbox(page, 'yogurt')).toContainText(
      '$1.50 coupon on 2',
    );
    await checkScreen(page, 'trip-no-store');
    await getButton(page, 'Choose store').click();
    await checkScreen(page, 'trip-stores');
    await page
      .getByRole('radio', {name: 'Harvest Lane 4 offers · up to $2.75'})
      .click();
  });

  await test.step('scan with no signal', async () => {
    await setConnected(page, false);
    await getButton(page, 'Scan a barcode').click();
    await checkScreen(page, 'trip-scan-empty');
    const card = await scanProduct(page, milk.gtin);
    await expect(card).toContainText(
      /Checked offUndomilk.*None listed: peanuts.*Earns \$0.75 back/,
    );
    await checkScreen(page, 'trip-scan-offer');
    await getButton(card, 'Activate').click();
    await expect(card).toContainText('Activated · waiting to sync');

    await scanProduct(page, cookies.gtin);
    await expect(card.getByRole('alert')).toContainText('May contain peanuts');
    await checkScreen(page, 'trip-scan-traces');
    await getButton(card, 'Undo').click();

    await scanProduct(page, NUTELLA_BARCODE);
    await expect(card).toContainText(
      /isn't saved on your phone.*No data on peanuts/,
    );
    await checkScreen(page, 'trip-scan-unknown');
    await getButton(card, 'Skip').click();
    await scanProduct(page, yogurt.gtin);
    await getButton(page, 'Done').click();
    await getCheckbox(page, 'eggs').click();
  });

  await test.step('fix the offers before checkout', async () => {
    await expectFigure(page, 'Ready $0.75');
    await expect(getText(page, '3 offers not activated')).toBeVisible();
    await getText(page, 'Buy 1 more yogurt for $1.50').scrollIntoViewIfNeeded();
    await checkScreen(page, 'trip-checkout');
    await getButton(page, 'Activate').click();
    await getButton(page, 'I did').click();
    await getButton(page, 'Add 1').click();
    await expectFigure(page, 'Ready $1.75');
    await getCheckbox(page, 'yogurt ×2').click();
    await expect(getText(page, '$1.50 if you picked this one')).toBeVisible();
    await getButton(page, 'I did').click();
    await expectFigure(page, 'Ready $3.25');
    await expect(getCheckbox(partnerPage, 'milk')).not.toBeChecked();
  });

  await test.step('send the receipt', async () => {
    await getButton(page, 'Paid? Add your receipt').click();
    const image = await renderReceiptImage({
      ...createBasket([milk, yogurt, eggs], 1),
      retailerName: 'Harvest Lane',
      purchaseDate: getCalendarDate(server.clock.now(), 'America/Los_Angeles'),
    });
    await presentImage(page, image, 'image/jpeg');
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Store: Harvest Lane')).toBeVisible();
    await setConnected(page, true);
    await expect(getCheckbox(partnerPage, 'yogurt ×2')).toBeChecked();
    await expectAfterOcr(
      page.getByRole('textbox', {name: 'Total'}),
    ).toHaveValue('24.18');
    await getButton(page, 'Submit receipt').click();

    await expectFigure(page, 'Expected cash back $3.25');
    await expect(
      page
        .getByRole('group', {name: 'Did you forget these?'})
        .getByRole('listitem'),
    ).toContainText(['bread', 'cookies']);
    await getButton(page, 'Check off 1 item').scrollIntoViewIfNeeded();
    await checkScreen(page, 'trip-receipt');
    await getButton(page, 'Check off 1 item').click();
    await expect(getCheckbox(partnerPage, 'onions')).toBeChecked();
    await goBack(page);
    await expectFigure(page, 'Ready $0.00');
    await expect(
      getText(page, 'You added a receipt for this trip'),
    ).toBeVisible();
  });

  await test.step('collect the reward and plan next week', async () => {
    const {receipts} = await shopper.api.receipts.listReceipts({query: {}});
    await decideTestReceipt(
      server,
      await createTestUser(server, {role: 'reviewer'}),
      receipts[0]!.id,
    );
    await server.advanceClock(7 * DAY_MS);
    for (const devicePage of [page, partnerPage]) {
      await devicePage.evaluate(() => window.cartpennyDevice.syncClock());
    }
    await getButton(partnerPage, /^Uncheck all/).click();
    await expect(getCheckbox(page, 'milk')).not.toBeChecked();
    await expect(getCheckbox(page, 'milk')).toContainText(
      'Last $3.79 at Harvest Lane',
    );
    await expect(getCheckbox(page, 'yogurt')).toContainText(
      'Last $5.99 at Harvest Lane',
    );
    await expect(getCheckbox(page, 'bread')).not.toContainText('Last');
    await checkScreen(page, 'trip-next-week');
    await goBack(page);
    await openTab(page, 'Rewards');
    await expectFigure(page, 'Available $3.25');
  });
});

test('a scan tells the offer’s product from another brand, and swaps it', async ({
  server,
  openApp,
}) => {
  const {milk} = await createCatalog(server);
  const otherGtin = createTestGtin();
  server.openFoodFacts.addProduct(otherGtin, {
    product_name: 'Organic Grass-Fed Ultra-Pasteurized Whole Milk',
    brands: 'Horizon',
  });
  await seedList(server, ['maya@example.com'], ['milk', 'bread']);
  const page = await openApp({email: 'maya@example.com'});
  await openList(page);
  await getButton(page, 'Scan a barcode').click();
  const card = await scanProduct(page, otherGtin);
  await expect(card).toContainText('$0.75 back is for another brand');
  await checkScreen(page, 'trip-scan-other-brand');
  await scanProduct(page, milk.gtin);
  await expect(card).toContainText('Earns $0.75 back');
  await checkScreen(page, 'trip-scan-swap');
  await getButton(card, 'Swap').click();

  await getButton(page, 'Choose store').click();
  await page.getByRole('radio', {name: 'Bluecrate'}).click();
  await expect(card).toContainText('Not valid at this store');
  await scanProduct(page, createTestGtin());
  await getButton(card, 'Check off bread').click();
  await expect(getText(page, 'All done')).toBeVisible();
});

test('a guest adds products by barcode, names an unknown one and sees allergens everywhere', async ({
  server,
  openApp,
}) => {
  const {cookies} = await createCatalog(server);
  const page = await openApp();
  await createList(page, 'Pantry');
  await page.evaluate(() => {
    window.cartpennyDevice.setPermission('camera', 'blocked');
  });
  await getButton(page, 'Scan a barcode').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await checkScreen(page, 'trip-scan-denied');
  await getButton(page, /Allergen alerts/).click();
  await getCheckbox(page, 'Peanuts').click();
  await getCheckbox(page, 'Tree nuts').click();
  await goBack(page);
  await getButton(page, 'Done').click();
  await page.evaluate(() =>
    window.cartpennyDevice.setPermission('camera', 'granted'),
  );
  await getButton(page, 'Scan a barcode').click();

  const card = await scanProduct(page, createTestGtin());
  await expect(card).toContainText('No product data for this code');
  await getButton(card, 'Type a name').click();
  await page.getByRole('textbox', {name: 'Item name'}).fill('Tissues');
  await checkScreen(page, 'trip-scan-name');
  await getButton(page, 'Save').click();
  await scanProduct(page, NUTELLA_BARCODE);
  await expect(card).toContainText(
    /Contains tree nuts.*hazelnuts.*None listed: peanuts/,
  );
  await checkScreen(page, 'trip-scan-allergen');
  await getButton(card, /Nutella/).click();
  await expect(getText(page, 'Contains tree nuts')).toBeVisible();
  await expect(
    getText(page, 'hazelnuts').and(page.getByTestId('allergen-mark')),
  ).toHaveCount(2);
  await checkScreen(page, 'trip-product');
  await goBack(page);
  await getButton(page, 'Done').click();
  await expect(getCheckbox(page, 'Nutella')).not.toBeChecked();
  await expect(getCheckbox(page, 'Tissues')).not.toBeChecked();

  await goBack(page);
  await openTab(page, 'Offers');
  await getText(page, cookies.title).click();
  await expect(
    getText(page, 'May contain peanuts and tree nuts'),
  ).toBeVisible();
  await expect(getText(page, /\bsafe\b/i)).toHaveCount(0);
  await checkScreen(page, 'trip-offer');
});

test('a guest who activates at checkout keeps the store and the activation after signing in', async ({
  server,
  openApp,
}) => {
  await createCatalog(server);
  const page = await openApp();
  await createList(page, 'Groceries');
  await addItems(page, 'milk');
  await getCheckbox(page, 'milk').click();
  await getButton(page, 'Choose store').click();
  await page.getByRole('radio', {name: 'Harvest Lane'}).click();
  await checkScreen(page, 'trip-checkout-all-done');
  await getButton(page, 'Activate').click();
  await completeSignIn(page, server, 'maya@example.com');
  await getButton(page, 'I did').click();
  await expectFigure(page, 'Ready $0.75');
});
