import {getCalendarDate, type Offer} from '@cartpenny/domain';
import {
  renderReceiptImage,
  type PhotoOptions,
} from '../../../../../dev/receipts';
import {
  createTestOffer,
  createTestRetailer,
  createTestUser,
  waitUntil,
  type TestServer,
} from '../../../../../dev/testing';
import {
  submitTestReceipt,
  type TestReceiptOptions,
} from '../../receipts/testing/submitTestReceipt';
import {DECISION_DELAY_MS} from '../decisionService';

export const RETAILER_NAME = 'Harvest Lane Market';
export const OTHER_LINES = [
  {description: 'WHOLE MILK 1 GAL', amountCents: 389},
  {description: 'LARGE BROWN EGGS 12CT', amountCents: 449},
  {description: 'SOURDOUGH BREAD SLICED', amountCents: 529},
  {description: 'BABY SPINACH ORGANIC', amountCents: 399},
  {description: 'JASMINE RICE 5LB', amountCents: 749},
];

/** Creates a shopper and two offers for a Chromium test, on a server whose worker is running. */
export async function createReviewScenario(server: TestServer) {
  const retailer = await createTestRetailer(server, {name: RETAILER_NAME});
  const createOffer = (overrides: Partial<Offer>) =>
    createTestOffer(server, {
      retailerIds: [retailer.id],
      maxPerUser: 10,
      ...overrides,
    });
  const yogurt = await createOffer({});
  const oats = await createOffer({
    title: 'Hearthside Rolled Oats',
    brand: 'Hearthside',
    terms: 'Old fashioned or quick, 18 oz or larger.',
    amountCents: 75,
  });
  const shopper = await createTestUser(server, {
    email: 'dana.reyes@example.com',
  });
  const submitReceipt = (options: TestReceiptOptions = {}, user = shopper) =>
    submitTestReceipt(server, user, {offers: [yogurt], ...options});
  const getReceipt = ({id}: {id: string}) =>
    shopper.api.receipts.getReceipt({params: {receiptId: id}});
  return {
    yogurt,
    oats,
    shopper,
    submitReceipt,
    getReceipt,
    renderPhoto: (options?: PhotoOptions) =>
      renderReceiptImage(
        {
          retailerName: RETAILER_NAME,
          purchaseDate: getCalendarDate(server.clock.now(), 'UTC'),
          lines: [
            {description: 'MEADOWBELL GRK YOGURT', amountCents: 499},
            ...OTHER_LINES,
          ],
          taxCents: 112,
        },
        options,
      ),
    async waitForOutcome(receipt: {id: string}) {
      await server.advanceClock(DECISION_DELAY_MS);
      await waitUntil(
        async () => (await getReceipt(receipt)).decidedAt !== null,
      );
      return getReceipt(receipt);
    },
  };
}
