import {
  createTestOffer,
  createTestRetailer,
  createTestUser,
} from '../dev/testing';
import {insertTestPurchase} from '../server/src/modules/receipts/history/testing/insertTestPurchase';
import {submitTestReceipt} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  setConnected,
  test,
} from './support';
import {scrollToTop} from './support/rewardActions';

test.beforeEach(({server}) => server.setTime('2027-08-28T12:00:00-07:00'));

test('a receipt is found by its product, withdrawn, corrected and deleted', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const {id: retailerId} = await createTestRetailer(server, {
    name: 'Harvest Lane',
  });
  await submitTestReceipt(server, user, {
    offers: [
      await createTestOffer(server, {
        title: 'Rolled Oats',
        retailerIds: [retailerId],
      }),
    ],
    totalCents: 542_000,
    extraction: {totalCents: 5420},
  });
  await insertTestPurchase(
    server,
    user,
    {retailerId, purchaseDate: '2026-07-02', totalCents: 1870},
    [{description: 'GRK YGRT'}],
  );
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');
  await getButton(page, 'Search receipts').click();
  const rows = getButton(page, /^Harvest Lane/);
  await page.getByRole('searchbox').pressSequentially('yogurt');
  await expect(rows).toHaveText([/Jul 2, 2026.*GRK YGRT/]);
  await checkScreen(page, 'spending-search');
  await getButton(page, /filter by month/).click();
  await page.getByRole('radio', {name: 'August 2027'}).click();
  await getText(page, 'No receipts match').waitFor();
  await checkScreen(page, 'spending-search-empty');
  await getButton(page, 'Show all receipts').click();
  await getButton(page, /filter by status/).click();
  await page.getByRole('radio', {name: 'Waiting for review'}).click();
  await expect(rows).toHaveText([/\$5,420\.00/]);
  await rows.click();

  await getButton(page, 'Withdraw from review').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();
  await getText(page, 'You withdrew this receipt').waitFor();
  await checkScreen(page, 'spending-withdrawn');
  await getButton(page, /^Correct/).click();
  await page.getByRole('textbox', {name: 'Total'}).fill('542');
  await getButton(page, 'Save').click();
  await getText(page, /seems to say \$54\.20/).waitFor();
  await checkScreen(page, 'spending-correction-far-total');
  await getButton(page.getByRole('dialog'), 'Change it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', {name: 'Total'}).fill('54.20');
  await setConnected(page, false);
  await getButton(page, 'Save').click();
  await getText(page, /connection/).waitFor();
  await checkScreen(page, 'spending-correction-offline');
  await setConnected(page, true);
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Total $54.20')).toBeVisible();

  await getButton(page, 'Delete receipt').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getText(page, 'No receipts match')).toBeVisible();
  await goBack(page);
  await expect(page.getByLabel('Spent $18.70')).toBeVisible();
});

test('spending has a budget, categories, prices, savings and an export, and stays readable offline', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const retailers = [
    await createTestRetailer(server, {name: 'Harvest Lane'}),
    await createTestRetailer(server, {name: 'Pennywhistle Foods'}),
  ];
  for (const [index, [purchaseDate, bananaCents]] of [
    ['2027-07-10', 118],
    ['2027-08-07', 158],
    ['2027-08-21', 138],
  ].entries()) {
    await insertTestPurchase(
      server,
      user,
      {retailerId: retailers[index % 2].id, purchaseDate, totalCents: 4000},
      [
        {amountCents: bananaCents, weight: {value: 2, unit: 'lb'}},
        {description: 'GRK YGRT', amountCents: 599, discountCents: 100},
        {description: 'BNLS CHKN BRST', amountCents: 1412},
        {description: 'WHOLE MILK', amountCents: 698, quantity: 2},
        {description: 'PAPER TOWELS', amountCents: 749},
      ],
      {adjustmentCents: 120, savingsCents: 250},
    );
  }
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');
  await getButton(page, 'See where it went').click();
  await getButton(page, 'Set budget').click();
  await page.getByRole('textbox', {name: 'Amount each month'}).fill('100');
  await checkScreen(page, 'spending-budget-form');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', {name: 'Left $20.00'})).toBeVisible();
  await checkScreen(page, 'spending-categories');

  await getButton(page, /^Dairy & eggs: \$23\.94/).click();
  await checkScreen(page, 'spending-category-sheet');
  await getButton(page, /^Move GRK YGRT/)
    .first()
    .click();
  await page.getByRole('radio', {name: 'Snacks'}).click();
  await expect(page.getByRole('dialog')).toContainText('Total$13.96');
  await getButton(page, 'Close').click();
  await getButton(page, /^Produce/).click();
  await getButton(page, /^BANANAS/)
    .first()
    .click();
  await expect(page.getByLabel('Lowest $0.59')).toBeVisible();
  await checkScreen(page, 'spending-prices');
  await goBack(page);
  await getButton(page, 'Close').click();

  await expect(
    page.getByRole('group', {name: 'Saved this year'}),
  ).toContainText('$7.50');
  await getButton(page, /^Export items/).click();
  const sharedFile = await page.waitForFunction(
    () =>
      window.cartpennyDevice.events.find(({type}) => type === 'fileShared')
        ?.file,
  );
  expect((await sharedFile.jsonValue()).content).toContain(
    '"GRK YGRT",,"Snacks"',
  );
  await checkScreen(page, 'spending-savings');

  await page.route(/\/api\/(spending|receipts|preferences|sync)/, route =>
    route.abort(),
  );
  await page.reload();
  await openTab(page, 'Rewards');
  await scrollToTop(getText(page, "This month's budget"));
  await checkScreen(page, 'spending-rewards-budget');
  await getButton(page, 'Budget and spending').click();
  await expect(getButton(page, /^Snacks: \$9\.98/)).toBeVisible();
  await expect(
    getText(page, 'These are your last saved figures'),
  ).toBeVisible();
});
