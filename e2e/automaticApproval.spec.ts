import {getCalendarDate} from '@cartpenny/domain';
import {renderReceiptImage} from '../dev/receipts';
import {
  createTestImage,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  activateTestOffers,
  uploadTestImage,
  type TestServer,
} from '../dev/testing';
import {
  createTestLine,
  submitTestReceipt,
} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {
  createApprovedShopper,
  createTestSample,
} from '../server/src/modules/reviews/testing/automaticApprovals';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  test,
} from './support';
import {
  expectAfterOcr,
  openReceiptCapture,
  pickPhotos,
} from './support/rewardActions';
import {RECEIPT_TIME} from './support/receiptTime';

const TIME_ZONE = 'America/Los_Angeles';
const retailerName = 'Harvest Lane';
const YOGURT_LINE = {description: 'MEADOWBELL GRK YOGURT', amountCents: 599};

async function createOffer(server: TestServer, overrides = {}) {
  const {id} = await createTestRetailer(server, {name: retailerName});
  return createTestOffer(server, {
    retailerIds: [id],
    reviewMode: 'automatic',
    maxPerUser: 5,
    ...overrides,
  });
}

const getToday = ({clock}: TestServer) =>
  getCalendarDate(clock.now(), TIME_ZONE);
const renderPhoto = (server: TestServer) =>
  renderReceiptImage({
    retailerName,
    purchaseDate: getToday(server),
    lines: [YOGURT_LINE, {description: 'YELLOW ONIONS 3LB', amountCents: 329}],
  });

test.beforeEach(({server}) => server.setTime(RECEIPT_TIME));

test('acceptance 14: a photo becomes pending cash back with no reviewer', async ({
  server,
  openApp,
}) => {
  await createOffer(server);
  const shopper = await createApprovedShopper(server);
  const page = await openApp({email: shopper.email});
  await openReceiptCapture(page);
  await pickPhotos(page, [await renderPhoto(server)]);

  await expectAfterOcr(
    getButton(page, 'Activate and claim $1.50'),
  ).toBeVisible();
  await checkScreen(page, 'approval-unactivated');
  await getButton(page, 'Activate and claim $1.50').click();
  await expect(page.getByRole('checkbox', {name: 'Yogurt'})).toBeChecked();
  await getButton(page, 'Submit receipt').click();

  await expect(getText(page, /^Credited$/)).toBeVisible();
  await checkScreen(page, 'approval-credited');
  await goBack(page);
  await expect(page.getByRole('group', {name: 'Pending $1.50'})).toBeVisible();
  expect(
    await server.database
      .selectFrom('auditEntries')
      .select(['action', 'staffUserId'])
      .execute(),
  ).toEqual([{action: 'receipt.approve_automatically', staffUserId: null}]);
});

test('a draft names the photo to retake, and selects one of the offers that tie', async ({
  server,
  openApp,
}) => {
  const largeOffer = await createOffer(server, {
    title: 'Meadowbell Greek Yogurt, 32 oz',
  });
  const smallOffer = await createTestOffer(server, {
    retailerIds: largeOffer.retailerIds,
    title: 'Meadowbell Greek Yogurt, 5.3 oz',
    amountCents: 25,
  });
  const shopper = await createTestUser(server);
  await activateTestOffers(server, shopper, [largeOffer, smallOffer]);
  server.context.receiptExtractor = {
    ...server.context.receiptExtractor,
    extractReceipt: async () => ({
      retailerName,
      purchaseDate: getToday(server),
      totalCents: 2000,
      adjustmentCents: 0,
      isReconciled: false,
      lines: [createTestLine(YOGURT_LINE), createTestLine()],
      imageRotationDegrees: [0, 0],
      photoProblem: {kind: 'illegible', imageIndex: 1},
    }),
  };
  const page = await openApp({email: shopper.email});
  await openReceiptCapture(page);
  await pickPhotos(page, [await createTestImage(), await createTestImage()]);

  await expect(
    getText(page, "the prices don't add up to the total"),
  ).toBeVisible();
  await checkScreen(page, 'approval-retake-advice');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    /32 oz/,
  ]);
  await page.getByRole('checkbox', {name: '5.3 oz'}).click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    /5\.3 oz/,
  ]);
  await checkScreen(page, 'approval-tied-offers');
  await getButton(page, 'Retake photo 2').click();
  await expect(page.getByRole('dialog')).toContainText('Retake photo 2');
});

test("one tap claims the offer that today's saved receipt missed", async ({
  server,
  openApp,
}) => {
  const offer = await createOffer(server);
  const shopper = await createApprovedShopper(server);
  await submitTestReceipt(server, shopper, {
    retailerId: offer.retailerIds[0],
    totalCents: 599,
    timeZone: TIME_ZONE,
    extraction: {lines: [createTestLine(YOGURT_LINE)]},
  });
  const page = await openApp({email: shopper.email});
  await openTab(page, 'Rewards');
  await getButton(page, /Spending only/).click();
  await getButton(page, 'Activate and claim $1.50').waitFor();
  await checkScreen(page, 'approval-missed');

  await getButton(page, 'Activate and claim $1.50').click();

  await expect(getText(page, /^Credited$/)).toBeVisible();
});

test('an admin reverses a wrong sample, finds it, sees the error rate and switches automatic approval off', async ({
  server,
  openBackOffice,
}) => {
  const offers = [await createOffer(server)];
  const shopper = await createApprovedShopper(server);
  await createTestSample(server, shopper, {
    offers,
    totalCents: 928,
    imageKeys: [await uploadTestImage(shopper, await renderPhoto(server))],
  });
  await createTestSample(server, shopper, {offers, totalCents: 2000});
  const page = await openBackOffice('admin');
  const selectTab = (name: string) => page.getByRole('tab', {name}).click();

  await selectTab('Samples 2');
  await expect(getButton(page, 'Approval was correct')).toBeEnabled();
  await checkScreen(page, 'approval-sample');
  await page.keyboard.press('r');
  await checkScreen(page, 'approval-reversal');
  await getButton(page, 'Reverse $1.50').click();
  await expect(page.getByText('$20.00')).toBeVisible();
  await getButton(page, 'Approval was correct').click();
  await expect(page.getByText('No samples to check')).toBeVisible();
  expect((await shopper.api.rewards.getBalance()).pendingCents).toBe(150);

  await selectTab('Decided');
  await expect(page.getByRole('cell', {name: 'Automatic'})).toHaveCount(2);
  await checkScreen(page, 'approval-decided');
  await page.getByRole('searchbox').fill('9.28');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', {name: retailerName}).click();
  await expect(page.getByRole('dialog')).toContainText('Reversed');
  await checkScreen(page, 'approval-decided-receipt');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('searchbox')).toHaveValue('9.28');

  await selectTab('Statistics');
  await expect(
    page.getByRole('region', {name: 'Sampled error rate'}),
  ).toContainText('50%');
  await expect(
    page.getByRole('region', {name: 'Automatic share'}),
  ).toContainText('66.7%');
  await checkScreen(page, 'approval-statistics');

  await selectTab('Automatic approval');
  await page.getByLabel('Limit for one receipt').fill('12.5');
  await page.getByLabel('Approve receipts automatically').uncheck();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Automatic approval is off')).toBeVisible();
  await checkScreen(page, 'approval-settings');
  expect(
    await server.database.selectFrom('approvalSettings').selectAll().execute(),
  ).toMatchObject([{isEnabled: false, maxReceiptCents: 1250}]);
});
