import type {DevServer} from '../../../../../dev/server/startDevServer';
import {
  createTestCredit,
  createTestOffer,
  createTestUser,
  type TestUser,
} from '../../../../../dev/testing';
import {
  submitTestReceipt,
  type TestReceiptOptions,
} from '../../receipts/testing/submitTestReceipt';
import {saveSampleResult} from '../automatic/approvalRepository';
import {screenReceipt} from '../automatic/screeningService';

/** Creates a shopper with one receipt that a person approved, which earned 100 cents. */
export async function createApprovedShopper(
  server: DevServer,
): Promise<TestUser> {
  const shopper = await createTestUser(server);
  await createTestCredit(server, shopper, 100);
  return shopper;
}

/** Returns the id of an automatically approved receipt that is in the sample. A person must have approved `shopper` before. */
export async function createTestSample(
  server: DevServer,
  shopper: TestUser,
  options: TestReceiptOptions = {},
): Promise<string> {
  const {id} = await submitTestReceipt(server, shopper, {
    ...options,
    offers: options.offers ?? [
      await createTestOffer(server, {reviewMode: 'automatic'}),
    ],
  });
  await screenReceipt(server.context, id);
  await saveSampleResult(server.context.database, id, 'unchecked');
  return id;
}
