import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {renderOrderDocument, type OrderFormat} from '../dev/receipts';
import {
  activateTestOffers,
  createTestImage,
  createTestOffer,
  createTestRetailer,
  type TestServer,
} from '../dev/testing';
import {createLockedPdf} from '../server/src/modules/receipts/testing/createLockedPdf';
import {createApprovedShopper} from '../server/src/modules/reviews/testing/automaticApprovals';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  setConnected,
  test,
} from './support';
import {expectAfterOcr, openReceiptCapture} from './support/rewardActions';
import {RECEIPT_TIME} from './support/receiptTime';

const TIME_ZONE = 'America/Los_Angeles';
const RETAILER_NAME = 'Harvest Lane';

async function createShopper(server: TestServer) {
  const user = await createApprovedShopper(server);
  const retailer = await createTestRetailer(server, {name: RETAILER_NAME});
  const offer = await createTestOffer(server, {
    retailerIds: [retailer.id],
    reviewMode: 'automatic',
  });
  await activateTestOffers(server, user, [offer]);
  return user;
}

function renderOrder(server: TestServer, format: OrderFormat, ageDays = 0) {
  const today = getCalendarDate(server.clock.now(), TIME_ZONE);
  return renderOrderDocument(
    {
      retailerName: RETAILER_NAME,
      purchaseDate: addCalendarDays(today, -ageDays),
      orderNumber: '2000135-79246801',
      items: [
        {description: 'Meadowbell Greek Yogurt, 32 oz', amountCents: 599},
        {
          description: 'Wild Sockeye Salmon Fillet',
          quantity: 2,
          amountCents: 3198,
        },
        {description: 'Basmati Rice, 5 lb', amountCents: 999},
      ],
      taxCents: 124,
      tipCents: 500,
    },
    format,
  );
}

async function pickFile(page: Page, name: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a file').click(),
  ]);
  await fileChooser.setFiles({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
}

function shareFile(page: Page, name: string, buffer: Buffer) {
  return page.evaluate(
    file =>
      window.cartpennyDevice.shareFiles([
        new File([new Uint8Array(file.bytes)], file.name),
      ]),
    {name, bytes: [...buffer]},
  );
}

/** Restarts the app, and shares the file as soon as its device exists. */
async function launchWithFile(page: Page, name: string, buffer: Buffer) {
  await page.addInitScript(
    file =>
      Object.defineProperty(window, 'cartpennyDevice', {
        configurable: true,
        set(value) {
          Object.defineProperty(window, 'cartpennyDevice', {value});
          value.shareFiles([new File([new Uint8Array(file.bytes)], file.name)]);
        },
      }),
    {name, bytes: [...buffer]},
  );
  await page.reload();
}

const getField = (page: Page, name: string) =>
  page.getByRole('textbox', {name});

test.beforeEach(({server}) => server.setTime(RECEIPT_TIME));

test("acceptance 17: a PDF goes through review to a credit, and is found by a product's name", async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const user = await createShopper(server);
  const page = await openApp({email: user.email});
  await openReceiptCapture(page);
  await checkScreen(page, 'digital-camera');
  await pickFile(page, 'Order details.pdf', await renderOrder(server, 'pdf'));

  await expectAfterOcr(getField(page, 'Total')).toHaveValue('54.20');
  await expect(getButton(page, `Store: ${RETAILER_NAME}`)).toBeVisible();
  await expect(page.getByRole('checkbox', {name: 'Yogurt'})).toBeChecked();
  await expect(getButton(page, 'Page 1').locator('img')).toBeAttached();
  await checkScreen(page, 'digital-draft');
  await getButton(page, 'Submit receipt').click();
  await expect(getText(page, 'Waiting for a reviewer')).toBeVisible();

  const backOffice = await openBackOffice('reviewer');
  await expect(backOffice.getByText('Source: PDF')).toBeVisible();
  await expect(backOffice.getByText("it isn't a paper receipt")).toBeVisible();
  await expect(backOffice.getByRole('img', {name: /^Receipt/})).toBeVisible();
  await checkScreen(backOffice, 'digital-review');
  await getButton(backOffice, 'Approve $1.50').click();
  await expect(getText(page, /^Credited$/)).toBeVisible();
  expect(await user.api.rewards.getBalance()).toMatchObject({
    pendingCents: 150,
  });
  await getButton(page, 'Page 1').scrollIntoViewIfNeeded();
  await checkScreen(page, 'digital-approved');

  await goBack(page);
  await getButton(page, 'Search receipts').click();
  const results = getButton(page, /Approved/);
  await expect(results).toHaveCount(2);
  await page.getByRole('searchbox').fill('salmon');
  await expect(results).toHaveText([/Harvest Lane.*\$54\.20.*Sockeye Salmon/]);
});

test("a file that launches a guest's app waits for a region and sign-in, and later files leave its draft intact", async ({
  server,
  openApp,
}) => {
  const user = await createShopper(server);
  const page = await openApp();
  await page.evaluate(() => window.cartpennyDevice.setRegion('DE'));
  await launchWithFile(page, 'Statement.pdf', await createLockedPdf());
  await getButton(page, 'Change region').click();
  await page.getByRole('radio', {name: 'United States'}).first().click();
  await expect(getText(page, "We'll add what you shared")).toBeVisible();
  await checkScreen(page, 'digital-guest');
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, server, user.email);

  await expectAfterOcr(page.getByRole('alert')).toContainText(
    'locked with a password',
  );
  await checkScreen(page, 'digital-locked');
  await setConnected(page, false);
  await shareFile(page, 'top.jpg', await createTestImage());
  await getButton(page, /^Photo 1/).waitFor();
  await shareFile(page, 'bottom.jpg', await createTestImage());
  await getButton(page, 'Add').waitFor();
  await checkScreen(page, 'digital-share-question');
  await getButton(page, 'Add').click();
  await getButton(page, /^Photo 2/).waitFor();

  await shareFile(page, 'Your order.eml', await renderOrder(server, 'email'));
  await expect(getText(page, 'Not uploaded yet')).toBeVisible();
  await page.getByRole('radio', {name: 'Today'}).click();
  await getButton(page, 'Submit receipt').click();
  await expect(getText(page, 'Saved on this phone')).toBeVisible();
  await checkScreen(page, 'digital-queued');
  await goBack(page);
  await expect(getButton(page, /^Photo \d/)).toHaveCount(2);
});

test('pasted text that is too old is kept for spending, after a warning about its mistyped total', async ({
  server,
  openApp,
}) => {
  const user = await createShopper(server);
  const page = await openApp({email: user.email});
  await openReceiptCapture(page);
  await getButton(page, 'Paste text').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('paste it here');
  await getField(page, 'Receipt text').fill(
    String(await renderOrder(server, 'text', 20)),
  );
  await checkScreen(page, 'digital-paste');
  await getButton(page, 'Continue').click();

  await expectAfterOcr(page.getByRole('alert')).toContainText(
    'more than 14 days ago',
  );
  await getField(page, 'Total').fill('5420');
  await expect(
    getText(page, 'You typed $5,420.00, but we read $54.20.'),
  ).toBeVisible();
  await checkScreen(page, 'digital-late');
  await getButton(page, 'Keep for spending only').click();
  await getButton(page.getByRole('dialog'), 'Change it').click();
  await getButton(page, 'Use $54.20').click();
  await page.getByRole('radio', {name: 'Return'}).click();
  await expect(getText(page, 'subtracted from your spending')).toBeVisible();
  await getButton(page, 'Keep for spending only').click();

  await expect(getText(page, 'Saved to your spending')).toBeVisible();
  await expect(page.getByLabel('Refund $54.20')).toBeVisible();
  await checkScreen(page, 'digital-return');
  const {receipts} = await user.api.receipts.listReceipts({query: {}});
  expect(
    await user.api.receipts.getReceipt({params: {receiptId: receipts[0]!.id}}),
  ).toMatchObject({
    status: 'spending_only',
    sourceType: 'text',
    nonPurchaseReason: 'return',
    totalCents: 5420,
    claims: [],
  });
});
