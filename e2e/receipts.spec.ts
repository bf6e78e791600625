import {addCalendarDays, DAY_MS, getCalendarDate} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {renderReceiptImage} from '../dev/receipts';
import {insertApprovedReceipt} from '../dev/seed/insertApprovedReceipt';
import {
  activateTestOffers,
  createTestImage,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  type TestServer,
} from '../dev/testing';
import {
  insertClaims,
  updateReceipt,
} from '../server/src/modules/receipts/receiptRepository';
import {
  createTestLine,
  submitTestReceipt,
} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {
  checkScreen,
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
  expectAfterOcr,
  openReceiptCapture,
  pickPhotos,
  scrollToTop,
} from './support/rewardActions';
import {RECEIPT_TIME} from './support/receiptTime';

const TIME_ZONE = 'America/Los_Angeles';
const HEIC_PATH =
  require.resolve('../server/src/integrations/media/fixtures/red-corner.heic');

async function createShopper(server: TestServer) {
  const user = await createTestUser(server);
  const retailer = await createTestRetailer(server, {name: 'Harvest Lane'});
  const retailerIds = [retailer.id];
  const yogurt = await createTestOffer(server, {retailerIds});
  const coffee = await createTestOffer(server, {
    retailerIds,
    title: 'Emberly Dark Roast Ground Coffee, 12 oz or larger',
    brand: 'Emberly',
    category: 'beverages',
    amountCents: 200,
  });
  await activateTestOffers(server, user, [yogurt, coffee]);
  return {user, retailer, yogurt, coffee};
}

function renderReceipt(server: TestServer, ageDays: number, options = {}) {
  const today = getCalendarDate(server.clock.now(), TIME_ZONE);
  return renderReceiptImage(
    {
      retailerName: 'Harvest Lane',
      purchaseDate: addCalendarDays(today, -ageDays),
      lines: [
        {description: 'MEADOWBELL GRK YOGURT', amountCents: 599},
        {description: 'YELLOW ONIONS 3LB', amountCents: 329},
        {description: 'PORK LOIN CHOPS', amountCents: 942},
      ],
    },
    options,
  );
}

async function takePhoto(page: Page, image: Buffer, screenName?: string) {
  await presentImage(page, image, 'image/jpeg');
  if (screenName) {
    await checkScreen(page, screenName);
  }
  await getButton(page, 'Take photo').click();
}

const getField = (page: Page, name: string) =>
  page.getByRole('textbox', {name});

test.beforeEach(({server}) => server.setTime(RECEIPT_TIME));

test('OCR prefills an evening receipt, which shows 31 August and counts in August', async ({
  server,
  openApp,
}) => {
  await server.setTime('2027-08-31T18:00:00-07:00');
  const {user} = await createShopper(server);
  await server.setTime('2027-08-31T19:00:00-07:00');
  const page = await openApp({email: user.email});
  await openReceiptCapture(page);
  await takePhoto(page, await renderReceipt(server, 0), 'receipts-camera');
  await getButton(page, 'Continue').waitFor();
  await checkScreen(page, 'receipts-preview');
  await getButton(page, 'Continue').click();

  await expectAfterOcr(getField(page, 'Total')).toHaveValue('18.70');
  await expect(getField(page, 'Purchase date')).toHaveValue('08/31/2027');
  await expect(getButton(page, 'Store: Harvest Lane')).toBeVisible();
  await expect(page.getByRole('checkbox', {name: 'Yogurt'})).toBeChecked();
  await checkScreen(page, 'receipts-draft');
  await page.getByRole('checkbox', {name: 'Coffee'}).click();
  await getButton(page, 'Submit receipt').click();

  await expect(getText(page, 'Waiting for a reviewer')).toBeVisible();
  await expect(page.getByLabel('Expected cash back $3.50')).toBeVisible();
  await expect(getText(page, 'Aug 31, 2027')).toBeVisible();
  await expect(getText(page, 'PORK LOIN CHOPS')).toBeVisible();
  await checkScreen(page, 'receipts-submitted');

  const {receipts} = await user.api.receipts.listReceipts({query: {}});
  await decideTestReceipt(
    server,
    await createTestUser(server, {role: 'reviewer'}),
    receipts[0]!.id,
    {rejectReason: 'The photo is too blurry to read.'},
  );
  await expect(getText(page, 'too blurry')).toBeVisible();
  await checkScreen(page, 'receipts-rejected');
  await getButton(page, 'Photo 1').click();
  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
  await checkScreen(page, 'receipts-viewer');
  await getButton(page, 'Close').click();
  await goBack(page);
  await expect(getButton(page, 'August 2027: $18.70, 1 receipt')).toBeVisible();
});

test('acceptance 8: a receipt dated 20 days ago is refused with a date error', async ({
  server,
  openApp,
}) => {
  const {user} = await createShopper(server);
  const page = await openApp({email: user.email});
  await openReceiptCapture(page);
  await pickPhotos(page, [await renderReceipt(server, 20)]);
  await expectAfterOcr(getField(page, 'Total')).toHaveValue('18.70');
  await getButton(page, 'Submit receipt').click();

  await expect(getField(page, 'Purchase date')).toBeFocused();
  await expect(page.getByRole('alert')).toContainText(
    'That date is more than 14 days ago',
  );
  await expect(getText(page, 'Expected cash back')).toBeHidden();
  await checkScreen(page, 'receipts-date-error');
  expect((await user.api.receipts.listReceipts({query: {}})).receipts).toEqual(
    [],
  );
});

test('an offline receipt in two sections survives restarts, warns of its deadline and sends itself', async ({
  server,
  openApp,
}) => {
  const {user} = await createShopper(server);
  await server.advanceClock(13 * DAY_MS);
  const {activations} = await user.api.offers.listActivations();
  const page = await openApp({email: user.email});
  await openReceiptCapture(page);
  await takePhoto(
    page,
    await renderReceipt(server, 13, {verticalRange: [0, 0.6]}),
  );
  await getButton(page, 'Add another section').click();
  await setConnected(page, false);
  await takePhoto(
    page,
    await renderReceipt(server, 13, {verticalRange: [0.45, 1]}),
    'receipts-camera-section',
  );
  await getButton(page, 'Continue').click();
  await getButton(page, 'Submit receipt').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose the date on your receipt',
  );
  await checkScreen(page, 'receipts-draft-offline');

  await getButton(page, /^Photo 1/).click();
  const viewer = page.getByRole('dialog');
  await viewer.locator('img').waitFor({state: 'attached'});
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, {steps: 10});
  await page.mouse.up();
  await expect(viewer).toContainText('Photo 2 of 2');
  await getButton(page, 'Close').click();

  await page.reload();
  await openTab(page, 'Rewards');
  await getButton(page, /Draft/).click();
  await getField(page, 'Purchase date').fill(
    getCalendarDate(activations[0]!.activatedAt, TIME_ZONE),
  );
  await getButton(page, 'Submit receipt').click();
  await expect(getText(page, 'Saved on this phone')).toBeVisible();
  await checkScreen(page, 'receipts-queued');

  await page.reload();
  await openTab(page, 'More');
  await getButton(page, /^Sync/).click();
  await checkScreen(page, 'sync-receipts');
  await goBack(page);
  await openTab(page, 'Rewards');
  await getButton(page, /Waiting to upload.*to send this receipt/).click();
  await setConnected(page, true);
  await expectAfterOcr(
    page.getByLabel('Expected cash back $1.50'),
  ).toBeVisible();
  expect(
    (await user.api.receipts.listReceipts({query: {}})).receipts,
  ).toMatchObject([{status: 'submitted', totalCents: 1870}]);
});

test('each unusable photo and a duplicate get a clear error, and the draft is kept', async ({
  server,
  openApp,
}) => {
  const {user, yogurt} = await createShopper(server);
  await submitTestReceipt(server, user, {
    offers: [yogurt],
    totalCents: 2050,
    timeZone: TIME_ZONE,
  });
  const photo = await renderReceipt(server, 0);
  const page = await openApp({email: user.email});
  const addSections = async (buffers: Buffer[]) => {
    await getButton(page, 'Add section').click();
    await pickPhotos(page, buffers);
  };
  await openReceiptCapture(page);
  await pickPhotos(page, [
    photo,
    Buffer.from('not an image'),
    photo.subarray(0, photo.length / 2),
    await sharp({
      create: {width: 8000, height: 7600, channels: 3, background: 'white'},
    })
      .jpeg()
      .toBuffer(),
    Buffer.alloc(11 * 1024 * 1024),
  ]);
  await expect(getText(page, 'That photo is over 10 MB')).toBeVisible();
  await expect(getText(page, "Photo 2: That file isn't a photo")).toBeVisible();
  await expect(getText(page, 'Photo 3: That photo is damaged')).toBeVisible();
  await expect(getText(page, /Photo 4: .* megapixels/)).toBeVisible();
  await getField(page, 'Total').fill('$20.5');
  await checkScreen(page, 'receipts-photo-errors');
  for (const remainingCount of [2, 1, 0]) {
    await getButton(page, 'Remove').last().click();
    await expect(getButton(page, 'Remove')).toHaveCount(remainingCount);
  }

  await expectAfterOcr(getButton(page, 'Store: Harvest Lane')).toBeVisible();
  await expect(getField(page, 'Total')).toHaveValue('$20.5');
  await getButton(page, 'Submit receipt').click();
  await expect(getText(page, "You've already sent a receipt")).toBeVisible();
  await checkScreen(page, 'receipts-refused');
  await getButton(page, 'Edit receipt').click();

  await setConnected(page, false);
  await addSections(Array(4).fill(await createTestImage()));
  await getButton(page, /^Photo 5/).waitFor();
  await getButton(page, 'Add section').click();
  await expect(
    getText(page, 'A receipt can have up to 5 photos'),
  ).toBeVisible();
  await expect(getField(page, 'Total')).toHaveValue('$20.5');

  await getButton(page, 'Discard receipt').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, /^Harvest Lane/)).toHaveCount(1);
});

test('with no camera and no offers, PNG, HEIC and WebP files are saved for spending', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await createTestRetailer(server, {name: 'Harvest Lane'});
  const blankImage = sharp(await createTestImage());
  const page = await openApp({email: user.email});
  await page.evaluate(() =>
    window.cartpennyDevice.setPermission('camera', 'blocked'),
  );
  await openReceiptCapture(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await checkScreen(page, 'receipts-camera-blocked');
  await pickPhotos(page, [
    await blankImage.png().toBuffer(),
    await readFile(HEIC_PATH),
  ]);
  await expectAfterOcr(
    getText(page, "We couldn't read the items"),
  ).toBeVisible();
  await getButton(page, /^Store/).click();
  await checkScreen(page, 'receipts-store-sheet');
  await page.getByRole('radio', {name: 'Harvest Lane'}).click();
  await getButton(page, 'Choose another day').click();
  await checkScreen(page, 'receipts-day-sheet');
  await page.getByRole('dialog').getByRole('radio').nth(3).click();
  await getField(page, 'Total').pressSequentially('54,2');

  const retakePhoto = async () => {
    await getButton(page, 'Photo 1').click();
    await getButton(page, 'Retake').click();
  };
  await retakePhoto();
  await checkScreen(page, 'receipts-source-chooser');
  await getButton(page, 'Camera').click();
  await goBack(page);
  await retakePhoto();
  const upload = page.waitForResponse('**/media');
  await pickPhotos(page, [await blankImage.webp().toBuffer()]);
  const {key} = await (await upload).json();
  await checkScreen(page, 'receipts-draft-unreadable');
  await getButton(page, 'Save for spending only').click();

  await expect(getText(page, 'Saved to your spending')).toBeVisible();
  await checkScreen(page, 'receipts-spending-only');
  expect(
    await server.database.selectFrom('receipts').selectAll().execute(),
  ).toMatchObject([
    {
      imageKeys: [key, expect.any(String)],
      totalCents: 5420,
      purchaseDate: addCalendarDays(
        getCalendarDate(server.clock.now(), TIME_ZONE),
        -3,
      ),
    },
  ]);
  await getButton(page, 'Get help').click();
  await expect(page.getByRole('heading', {name: 'New ticket'})).toBeVisible();
});

test("Rewards pages receipts, and a bar of the chart opens its month's receipts", async ({
  server,
  openApp,
}) => {
  await server.setTime('2027-08-28T12:00:00-07:00');
  const {user, retailer, yogurt, coffee} = await createShopper(server);
  const otherRetailer = await createTestRetailer(server, {
    name: 'Pennywhistle Foods Neighborhood Market',
  });
  const receiptIds = [];
  for (let index = 0; index < 22; index++) {
    receiptIds.push(
      await insertApprovedReceipt(server.context, {
        userId: user.id,
        retailerId: (index % 3 === 1 ? otherRetailer : retailer).id,
        totalCents: 4000 + ((index * 3731) % 9000),
        approvedAt: new Date(server.clock.now().getTime() - index * 8 * DAY_MS),
        offers: index === 0 ? [yogurt] : [],
        lines: [createTestLine({quantity: 2})],
      }),
    );
  }
  const receiptId = receiptIds[0]!;
  await updateReceipt(server.database, receiptId, {
    status: 'partially_approved',
  });
  await insertClaims(server.database, [
    {
      receiptId,
      offerId: coffee.id,
      result: 'rejected',
      rejectReason: "This product isn't on the receipt",
    },
  ]);
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');

  const rows = getButton(page, /Spending only|Partly approved/);
  await expect(rows).toHaveCount(3);
  await getButton(page, 'See all receipts').scrollIntoViewIfNeeded();
  await checkScreen(page, 'receipts-list');
  await getButton(page, 'See all receipts').click();
  await expect(rows).toHaveCount(20);
  await getButton(page, 'Show more receipts').click();
  await expect(rows).toHaveCount(22);
  await goBack(page);

  await getButton(page, 'August 2027, choose a month').click();
  await checkScreen(page, 'receipts-month-picker');
  await page.getByRole('radio', {name: 'Jul'}).click();
  await expect(page.getByLabel('Spent $350.82')).toBeVisible();
  await scrollToTop(getButton(page, 'Next month'));
  await checkScreen(page, 'receipts-spending');
  await getButton(page, 'August 2027: $293.86, 4 receipts').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('4 receipts$293.86');
  await checkScreen(page, 'receipts-month-sheet');
  await getButton(sheet, /Partly approved/).click();
  await expect(
    getText(page, "This product isn't on the receipt"),
  ).toBeVisible();
  await expect(getText(page, /^Available Aug 30/)).toBeVisible();
  await checkScreen(page, 'receipts-partly-approved');
});
