import {createTestUser} from '../dev/testing';
import {createOfferLine} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {DECISION_DELAY_MS} from '../server/src/modules/reviews/decisionService';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {createReviewScenario} from '../server/src/modules/reviews/testing/reviewScenario';
import {checkScreen, expect, getButton, test} from './support';

test('a repeated A leaves the next receipt undecided, and a reviewer is told of an approval that credited nothing', async ({
  server,
  openBackOffice,
}) => {
  const {shopper, submitReceipt} = await createReviewScenario(server);
  await submitReceipt({totalCents: 1000});
  await submitReceipt({totalCents: 2000});
  const page = await openBackOffice('reviewer');
  await expect(getButton(page, 'Approve $1.50')).toBeEnabled();

  // The page itself repeats the key as soon as the next receipt shows, so the machine's load does not delay it.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (document.querySelector('input[value="$20.00"]')) {
        observer.disconnect();
        setTimeout(() => {
          for (const type of ['keydown', 'keyup']) {
            document.dispatchEvent(
              new KeyboardEvent(type, {key: 'a', code: 'KeyA'}),
            );
          }
        }, 200);
      }
    });
    observer.observe(document.body, {childList: true, subtree: true});
  });
  await page.keyboard.press('a');
  await expect(page.getByRole('textbox', {name: 'Total'})).toHaveValue(
    '$20.00',
  );
  await expect(getButton(page, 'Approve $1.50')).toBeEnabled();
  expect(
    await server.database.selectFrom('reviewDecisions').select('id').execute(),
  ).toHaveLength(1);

  await server.database
    .insertInto('suspensions')
    .values({authSubject: shopper.authSubject, createdAt: server.clock.now()})
    .execute();
  await server.advanceClock(DECISION_DELAY_MS);
  await expect(page.getByText('was not credited in full')).toContainText(
    'suspended',
  );
  await checkScreen(page, 'approval-outcome-alert');
});

test('the queue is filtered to a return, which shows its adjustments and pays only if OCR is overruled', async ({
  server,
  openBackOffice,
}) => {
  const {yogurt, submitReceipt} = await createReviewScenario(server);
  const region = {imageIndex: 0, x: 0.1, y: 0.4, width: 0.8, height: 0.05};
  await submitReceipt();
  await submitReceipt({
    totalCents: 199,
    extraction: {
      isPurchase: false,
      nonPurchaseReason: 'return',
      lines: [{...createOfferLine(yogurt), discountCents: 300}],
      adjustmentCents: -300,
      adjustments: [
        {
          kind: 'discount',
          text: 'Promotion -3.00',
          amountCents: -300,
          isApplied: true,
          region,
        },
      ],
    },
  });
  const page = await openBackOffice('reviewer');
  await expect(
    page.getByText('an offer is set to manual review'),
  ).toBeVisible();

  await page.getByRole('combobox', {name: 'Show'}).click();
  await page.getByRole('option', {name: 'Not a purchase (1)'}).click();
  await page.getByRole('button', {name: 'Promotion'}).click();

  await expect(page.getByTestId('line-highlight')).toBeVisible();
  await expect(page.getByText('paid 1.99')).toBeVisible();
  await page.keyboard.press('f');
  await expect(page.getByText('No offer is approved')).toBeVisible();
  await checkScreen(page, 'approval-return');
  await page.getByLabel('OCR is wrong').check();
  await expect(getButton(page, 'Approve $1.50')).toBeEnabled();
});

test('an open receipt pane shows a credit that another person makes', async ({
  server,
  openBackOffice,
}) => {
  const {yogurt, submitReceipt} = await createReviewScenario(server);
  const receipt = await submitReceipt();
  const admin = await createTestUser(server, {role: 'admin'});
  await decideTestReceipt(server, admin, receipt.id, {rejectReason: 'Blurry'});
  const page = await openBackOffice('reviewer');
  await page.goto(`${server.url}/backoffice/receipts/decided/${receipt.id}`);
  const claim = page.getByRole('group', {name: yogurt.title});
  await expect(claim).toContainText('Rejected');

  await admin.api.reviews.reopenOffer({
    params: {receiptId: receipt.id},
    body: {...receipt, offerId: yogurt.id},
  });

  await expect(claim).toContainText('Credited');
});
