import {addCalendarDays, DAY_MS, getCalendarDate} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {insertApprovedReceipt} from '../dev/seed/insertApprovedReceipt';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedPlanning} from '../dev/seed/seedPlanning';
import {seedStores} from '../dev/seed/seedStores';
import {RETURNING_SHOPPER_EMAIL} from '../dev/seed/testLogins';
import {
  createTestOffer,
  createTestRetailer,
  createTestUser,
} from '../dev/testing';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  setConnected,
  test,
} from './support';
import {addItems, createList, getItem, openList} from './support/listActions';

const expectFigure = (page: Page, name: string) =>
  expect(page.getByRole('group', {name, exact: true})).toBeVisible();
const getPriceCard = (page: Page, text: string) =>
  page.getByTestId('item-price').filter({hasText: text});

test('acceptance 19: past receipts suggest a list and find its cheapest store', async ({
  server,
  openApp,
}) => {
  const shopper = await createTestUser(server);
  const harvest = await createTestRetailer(server, {name: 'Harvest Lane'});
  const bluecrate = await createTestRetailer(server, {name: 'Bluecrate'});
  const offer = await createTestOffer(server, {
    title: 'Meadowbell Greek Yogurt, 32 oz',
    brand: 'Meadowbell',
    category: 'dairy',
    amountCents: 150,
    retailerIds: [bluecrate.id],
  });
  await createTestOffer(server, {
    title: 'Henley Roost Eggs',
    brand: 'Henley Roost',
    category: 'dairy',
    amountCents: 100,
    retailerIds: [harvest.id],
  });
  const today = getCalendarDate(server.clock.now(), 'UTC');
  await server.database
    .insertInto('circularDeals')
    .values({
      retailerId: bluecrate.id,
      title: 'Whole Milk, 1 gal',
      priceText: '$2.99',
      weekStart: addCalendarDays(today, -2),
      weekEnd: addCalendarDays(today, 4),
    })
    .execute();
  const descriptions = [
    'WHL MILK 1GAL',
    'LG EGGS',
    'MEADOWBELL GRK YOGURT 32OZ',
    'POTATO CHIPS',
  ];
  for (const [ageDays, retailer, prices] of [
    [9, harvest, [379, 299, 599, 400]],
    [16, bluecrate, [399, 349, 579, 400]],
    [23, harvest, [369, 289, 589, 400]],
  ] as const) {
    await insertApprovedReceipt(server.context, {
      userId: shopper.id,
      retailerId: retailer.id,
      totalCents: prices.reduce((sum, cents) => sum + cents, 0),
      approvedAt: new Date(server.clock.now().getTime() - ageDays * DAY_MS),
      offers: [],
      lines: prices.map((amountCents, index) => ({
        description: descriptions[index]!,
        amountCents,
        quantity: 1,
        itemCode: null,
        region: null,
      })),
    });
  }
  const page = await openApp({email: shopper.email, timezoneId: 'UTC'});

  await test.step('the receipts write the list', async () => {
    await createList(page, 'Groceries');
    await expect(
      getText(page, 'About every 7 days, last bought 9 days ago'),
    ).toHaveCount(4);
    await checkScreen(page, 'planning-suggestions');
    await setConnected(page, false);
    await getButton(page, 'Stop suggesting Potato chips').click();
    await getButton(page, 'Buy Whole milk again').dblclick();
    await getButton(page, 'Add all 2').click();
    await expect(getText(page, 'Buy again')).toBeHidden();
    await addItems(page, 'saffron');
    await expectFigure(page, 'Estimated $12.27+');
  });

  await test.step('the stores are compared offline', async () => {
    await getButton(page, 'Where to shop $2.00 less at Bluecrate').click();
    await expect(getText(page, 'Bluecrate is cheapest')).toBeVisible();
    await expect(getText(page, 'Compared on 3 of 4 items')).toBeVisible();
    await expect(getPriceCard(page, 'Whole milk')).toContainText(
      'On sale, $2.99',
    );
    await expect(getPriceCard(page, 'Eggs')).toContainText(
      /You paid \$3\.49.*\$0\.50 less at Harvest Lane/,
    );
    await expect(getPriceCard(page, 'Greek yogurt')).toContainText(
      /\$4\.29.*After \$1\.50 cash back/,
    );
    await expect(getPriceCard(page, 'saffron')).toContainText(
      'No price here yet',
    );
    await getButton(page, 'Shop at Bluecrate').click();
    await expect(
      getButton(page, /^Coupons for this list/),
    ).toHaveAccessibleName(/1 coupon · 1 sale \$1\.50/);
    await getItem(page, 'Whole milk').click();
    await expectFigure(page, 'In cart $2.99');
  });

  await test.step('the activation and the dismissal reach the account', async () => {
    await setConnected(page, true);
    await expect
      .poll(
        async () => (await shopper.api.offers.listActivations()).activations,
      )
      .toMatchObject([{offerId: offer.id}]);
    const secondPage = await openApp({email: shopper.email, timezoneId: 'UTC'});
    await createList(secondPage, 'Next week');
    await expect(getButton(secondPage, 'Buy Eggs again')).toBeVisible();
    await expect(getText(secondPage, 'Potato chips')).toBeHidden();
  });
});

test("the demo shopper's list splits over two stores, with Undo, and an offer shows its sales", async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  await seedPlanning(server.context);
  const page = await openApp({email: RETURNING_SHOPPER_EMAIL});
  await openList(page);
  await getButton(page, /^Where to shop \$/).waitFor();
  await checkScreen(page, 'planning-list');
  await getButton(page, /^Buy .* again/)
    .last()
    .scrollIntoViewIfNeeded();
  await checkScreen(page, 'planning-buy-again');
  await getButton(page, /^Where to shop/).click();
  await getButton(page, 'Split my list').waitFor();
  await checkScreen(page, 'planning-comparison');
  await getPriceCard(page, 'Coffee').scrollIntoViewIfNeeded();
  await checkScreen(page, 'planning-prices');

  await getButton(page, 'Split my list').click();
  await expect(page.getByRole('radio')).toHaveText(['All stores', /./, /./]);
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await getButton(page, /^Coupons for this list/).click();
  await getButton(page, /^Store: /).click();
  await page.getByRole('radio', {name: "Marlowe's"}).click();
  await checkScreen(page, 'planning-coupons');
  const netPrice = getButton(page, '$3.99 after $3.00 cash back');
  await netPrice.scrollIntoViewIfNeeded();
  await checkScreen(page, 'planning-net-prices');
  await netPrice.click();
  await expect(getText(page, /after \$3\.00 cash back/)).toHaveCount(3);
  await getText(page, 'Also on sale this week').scrollIntoViewIfNeeded();
  await checkScreen(page, 'planning-offer-sales');
});

test('a list counts one offer for each unit, and no weight that it lacks', async ({
  server,
  openApp,
}) => {
  const {id: retailerId} = await createTestRetailer(server, {
    name: 'Harvest Lane',
  });
  for (const [brand, amountCents] of [
    ['Meadowbell', 150],
    ['Alpenrose', 100],
    ['Fernvale', 75],
  ] as const) {
    await createTestOffer(server, {
      title: `${brand} Greek Yogurt`,
      brand,
      category: 'dairy',
      amountCents,
      retailerIds: [retailerId],
    });
  }
  const today = getCalendarDate(server.clock.now(), 'UTC');
  await server.database
    .insertInto('circularDeals')
    .values(
      [
        ['Ground Beef', '$4.00/lb'],
        ['Whole Milk, 1 gal', '$2.99'],
      ].map(([title, priceText]) => ({
        retailerId,
        title: title!,
        priceText: priceText!,
        weekStart: addCalendarDays(today, -2),
        weekEnd: addCalendarDays(today, 4),
      })),
    )
    .execute();
  const page = await openApp();
  await createList(page, 'Groceries');
  await addItems(page, 'yogurt, milk, ground beef');
  await getButton(page, 'Choose store').click();
  await page
    .getByRole('radio', {name: 'Harvest Lane 3 offers · up to $1.50'})
    .click();
  await expectFigure(page, 'Still to get $1.50');
  await expect(getText(page, 'Up to $1.50 on yogurt')).toBeVisible();
  await expectFigure(page, 'Estimated $2.99+');
  await expect(getText(page, '1 item unpriced · 1 to weigh')).toBeVisible();
  await expect(getItem(page, 'ground beef')).toContainText('needs a weight');
  await checkScreen(page, 'planning-no-weight');

  await addItems(page, 'yogurt, 2 lb ground beef');
  await expectFigure(page, 'Estimated $10.99+');
  await getButton(page, /^Coupons for this list 3 coupons.*\$2\.50/).click();
  await expectFigure(page, 'Save up to $2.50');
});

test('a guest chooses stores to compare, and signs in to activate the offers', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  const page = await openApp();
  await createList(page, 'Groceries');
  await addItems(page, 'bananas');
  await getButton(page, 'Where to shop').click();
  await getButton(page, 'Choose my stores').waitFor();
  await checkScreen(page, 'planning-no-stores');
  await getButton(page, 'Choose my stores').click();
  await page.getByRole('checkbox', {name: 'Harvest Lane'}).click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Also activates 1 offer.')).toBeVisible();
  await expect(getText(page, 'Add a second store')).toBeVisible();
  await checkScreen(page, 'planning-one-store');
  await getButton(page, 'Shop at Harvest Lane').click();
  await completeSignIn(page, server, 'guest@example.com');
  await expect(getPriceCard(page, 'bananas')).toContainText(
    'After $0.25 cash back',
  );
  await expect(getText(page, 'Also activates')).toBeHidden();
});
