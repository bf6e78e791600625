import {CLEARING_PERIOD_MS} from '@cartpenny/domain';
import {renderReceiptImage} from '../dev/receipts';
import {createTestOffer, createTestRetailer} from '../dev/testing';
import {
  completeSignIn,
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
  submitCashOut,
} from './support/rewardActions';

test('a guest goes from activating an offer to a PayPal payout', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const purchaseDate = '2031-05-14';
  const retailerName = 'Harvest Lane';
  const gtin = '00860947108227';
  const photo = await renderReceiptImage({
    retailerName,
    purchaseDate,
    lines: [
      {description: 'EMB DK RST', itemCode: gtin.slice(2), amountCents: 1249},
    ],
  });
  await server.setTime(`${purchaseDate}T20:00:00Z`);
  const retailer = await createTestRetailer(server, {name: retailerName});
  await createTestOffer(server, {
    title: 'Emberly Coffee',
    brand: 'Emberly',
    amountCents: 600,
    productBarcodes: [gtin],
    retailerIds: [retailer.id],
  });

  const page = await openApp();
  await openTab(page, 'Offers');
  await getButton(page, 'Activate Emberly Coffee').click();
  await completeSignIn(page, server, 'sam@example.com');
  await expect(getButton(page, 'Activate Emberly Coffee')).toBeHidden();

  await openReceiptCapture(page);
  await pickPhotos(page, [photo]);
  await expectAfterOcr(page.getByRole('textbox', {name: 'Total'})).toHaveValue(
    '12.49',
  );
  await expect(getText(page, 'Found on your receipt')).toBeVisible();
  await getButton(page, 'Submit receipt').click();
  await expect(getText(page, /^Received$/)).toBeVisible();

  const backOffice = await openBackOffice('reviewer');
  await getButton(backOffice, 'Approve $6.00').click();
  await expect(getText(page, /^Credited$/)).toBeVisible();

  await server.advanceClock(CLEARING_PERIOD_MS);
  await goBack(page);
  await expect(
    page.getByRole('group', {name: 'Available $6.00'}),
  ).toBeVisible();
  await submitCashOut(page, 'Sam@Example.com');
  await expect(page.getByRole('heading', {name: 'Sent'})).toBeVisible();
  expect(server.payPal.sumPaidCents('sam@example.com')).toBe(600);
});
