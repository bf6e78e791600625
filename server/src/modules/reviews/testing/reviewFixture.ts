import {
  getInitialPurchase,
  listReopeningFlags,
  type Offer,
  type OfferReopening,
  type ReviewDecision,
} from '@cartpenny/domain';
import {afterAll, afterEach, beforeAll, beforeEach} from '@jest/globals';
import {
  createTestOffer,
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../../dev/testing';
import {
  submitTestReceipt,
  type TestReceiptOptions,
} from '../../receipts/testing/submitTestReceipt';
import {expectValidLedger} from '../../ledger/testing/expectValidLedger';
import {decideTestReceipt} from './decideTestReceipt';

/** Each test has two reviewers, a shopper and an offer of its own, and must leave the ledger valid. */
export class ReviewFixture {
  server!: TestServer;
  reviewer!: TestUser;
  otherReviewer!: TestUser;
  shopper!: TestUser;
  offer!: Offer;

  constructor() {
    beforeAll(async () => {
      this.server = await startTestServer();
    });
    beforeEach(async () => {
      await this.server.setTime('2027-03-10T12:00:00Z');
      this.reviewer = await createTestUser(this.server, {role: 'reviewer'});
      this.otherReviewer = await createTestUser(this.server, {role: 'admin'});
      this.shopper = await createTestUser(this.server);
      this.offer = await createTestOffer(this.server, {maxPerUser: 5});
    });
    afterEach(() => expectValidLedger(this.server));
    afterAll(() => this.server.stop());
  }

  /** Creates another offer at the retailer of `offer`. */
  createOffer(overrides: Partial<Offer> = {}) {
    return createTestOffer(this.server, {
      title: 'Hearthside Rolled Oats',
      brand: 'Hearthside',
      amountCents: 75,
      retailerIds: this.offer.retailerIds,
      ...overrides,
    });
  }

  submitReceipt(options: TestReceiptOptions = {}, shopper = this.shopper) {
    return submitTestReceipt(this.server, shopper, {
      offers: [this.offer],
      ...options,
    });
  }

  getReceipt(receiptId: string) {
    return this.shopper.api.receipts.getReceipt({params: {receiptId}});
  }

  getStaffReceipt(receiptId: string) {
    return this.reviewer.api.reviews.getReceipt({params: {receiptId}});
  }

  /** Returns the receipt as its shopper then sees it. */
  async decideReceipt(receiptId: string, overrides?: Partial<ReviewDecision>) {
    await decideTestReceipt(this.server, this.reviewer, receiptId, overrides);
    return this.getReceipt(receiptId);
  }

  /** Reopens `offer` with the receipt's own values and every flag acknowledged. */
  async reopenOffer(
    {id}: {id: string},
    overrides: Partial<OfferReopening> = {},
    {api} = this.reviewer,
  ) {
    const params = {receiptId: id};
    const receipt = await api.reviews.getReceipt({params});
    const reopening = {
      ...getInitialPurchase(receipt),
      offerId: this.offer.id,
      countedQuantity: 1,
      ...overrides,
    };
    const flags = listReopeningFlags(receipt, reopening);
    return api.reviews.reopenOffer({
      params,
      body: {acknowledgedFlagIds: flags.map(flag => flag.id), ...reopening},
    });
  }

  suspendShopper() {
    return this.server.database
      .insertInto('suspensions')
      .values({
        authSubject: this.shopper.authSubject,
        createdAt: this.server.clock.now(),
      })
      .execute();
  }

  async getEarnedCents() {
    return (await this.shopper.api.rewards.getBalance()).earnedCents;
  }

  listAuditEntries(receiptId: string) {
    return this.server.database
      .selectFrom('auditEntries')
      .selectAll()
      .where('subjectId', '=', receiptId)
      .orderBy('id')
      .execute();
  }

  listNotifications() {
    return this.server.database
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', this.shopper.id)
      .orderBy('deliverAt')
      .execute();
  }
}

export function createApproval(offer: Offer, lineIndexes: number[] = []) {
  return {offerId: offer.id, lineIndexes, countedQuantity: 1};
}
