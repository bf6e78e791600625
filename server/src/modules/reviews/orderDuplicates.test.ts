import {DAY_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {createTestOffer, createTestUser} from '../../../../dev/testing';
import {finishTestExtraction} from '../receipts/testing/submitTestReceipt';
import {applyDecision} from './creditService';
import {DECISION_DELAY_MS} from './decisionService';
import {scheduleTestDecision} from './testing/decideTestReceipt';
import {createApproval, ReviewFixture} from './testing/reviewFixture';

const fixture = new ReviewFixture();

async function submitOrder(orderNumber, extraction = {}) {
  const {id} = await fixture.submitReceipt({
    extraction: {sourceType: 'screenshot', orderNumber, ...extraction},
  });
  return id;
}

async function switchShopper() {
  fixture.shopper = await createTestUser(fixture.server);
}

test.each([
  ['the same account', 'W10000001', () => {}],
  ['another account', 'W10000002', switchShopper],
  [
    'a deleted account',
    'W10000003',
    () => fixture.shopper.api.accounts.deleteAccount().then(switchShopper),
  ],
])(
  'an order that was credited in %s earns nothing with another date and total',
  async (_title, orderNumber, changeAccount) => {
    await fixture.decideReceipt(await submitOrder(orderNumber));
    await fixture.server.advanceClock(DAY_MS / 2);
    await changeAccount();
    fixture.reviewer = await createTestUser(fixture.server, {role: 'reviewer'});
    const id = await submitOrder(orderNumber.replace('10', 'IO'));
    const expectedError = {code: 'duplicate_receipt'};

    await expect(fixture.decideReceipt(id)).rejects.toMatchObject(
      expectedError,
    );
    await fixture.decideReceipt(id, {rejectReason: 'Already sent'});
    await expect(fixture.reopenOffer({id})).rejects.toMatchObject(
      expectedError,
    );
  },
);

test('an order whose first receipt was rejected still earns', async () => {
  await fixture.decideReceipt(await submitOrder('W20000001'), {
    rejectReason: 'Cut off',
  });
  expect(
    await fixture.decideReceipt(await submitOrder('W20000001')),
  ).toMatchObject({status: 'approved'});
});

test("concurrent approvals of four accounts' copies credit one", async () => {
  const receiptIds = [];
  for (let index = 0; index < 4; index++) {
    await switchShopper();
    fixture.offer = await fixture.createOffer();
    receiptIds.push(await submitOrder('W30000001'));
  }
  const decisions = await Promise.all(
    receiptIds.map(id => scheduleTestDecision(fixture.reviewer, id)),
  );

  await Promise.all(
    decisions.map(({params}) => applyDecision(fixture.server.context, params)),
  );

  const receipts = await Promise.all(
    receiptIds.map(id => fixture.getStaffReceipt(id)),
  );
  expect(receipts.map(({status}) => status).sort()).toEqual([
    'approved',
    'rejected',
    'rejected',
    'rejected',
  ]);
});

test.each([
  ['a short number is another order', '40000001', {}, {}, false],
  ['a long number is the same order', '400000000000002', {}, {}, true],
  [
    'a first receipt without its store is found',
    '40000003',
    {retailerName: null},
    {},
    true,
  ],
  [
    'a second receipt without its store is found',
    '40000004',
    {},
    {retailerName: null},
    true,
  ],
])(
  'at another retailer, %s',
  async (_title, orderNumber, first, second, isSameOrder) => {
    await submitOrder(orderNumber, first);
    fixture.offer = await createTestOffer(fixture.server);

    const {evidence} = await fixture.getStaffReceipt(
      await submitOrder(orderNumber, second),
    );

    expect(evidence.duplicates.some(({basis}) => basis === 'order')).toBe(
      isSameOrder,
    );
  },
);

test('a pickup ticket number identifies no order', async () => {
  await fixture.decideReceipt(await submitOrder('42'));
  expect(await fixture.decideReceipt(await submitOrder('42'))).toMatchObject({
    status: 'approved',
  });
});

test('an order with no readable number needs an acknowledgment, also when reopened', async () => {
  const id = await submitOrder(null);
  const overrides = {acknowledgedFlagIds: []};
  const expectedError = {code: 'flags_not_acknowledged'};

  await expect(fixture.decideReceipt(id, overrides)).rejects.toMatchObject(
    expectedError,
  );
  await fixture.decideReceipt(id, {rejectReason: 'Cut off'});
  await expect(fixture.reopenOffer({id}, overrides)).rejects.toMatchObject(
    expectedError,
  );
  await fixture.reopenOffer({id}, {acknowledgedFlagIds: ['order_unread']});
  expect(await fixture.getEarnedCents()).toBe(150);
});

test('a typed value that OCR did not read is flagged when a receipt kept for spending is credited', async () => {
  const receipt = await fixture.submitReceipt({
    offerIds: [],
    extraction: {purchaseDate: null},
  });
  await expect(
    fixture.reopenOffer(receipt, {acknowledgedFlagIds: []}),
  ).rejects.toMatchObject({code: 'flags_not_acknowledged'});
  await fixture.reopenOffer(receipt, {acknowledgedFlagIds: ['date_unread']});
  expect(await fixture.getEarnedCents()).toBe(150);
});

test.each([
  ['a new order', 'W50000001', {orderNumber: 'W50000009'}, 'approved'],
  ['a credited order', 'W50000002', {orderNumber: 'W50000002'}, 'rejected'],
  [
    'a return',
    'W50000003',
    {isPurchase: false, nonPurchaseReason: 'return'},
    'submitted',
  ],
])(
  'an approval waits for OCR, which then reads %s',
  async (_title, creditedNumber, extraction, expectedStatus) => {
    const {server, reviewer, shopper, offer} = fixture;
    await fixture.decideReceipt(await submitOrder(creditedNumber));
    const {id, imageKeys} = await fixture.submitReceipt({
      extraction: 'pending',
    });
    const {params} = await scheduleTestDecision(reviewer, id, {
      approvedOffers: [createApproval(offer)],
    });
    await server.advanceClock(DECISION_DELAY_MS);
    await applyDecision(server.context, params);
    await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
      server.database,
    );
    expect(await fixture.getEarnedCents()).toBe(150);

    await finishTestExtraction(server, shopper, imageKeys, {
      sourceType: 'screenshot',
      ...extraction,
    });
    await server.runJobs();

    expect((await fixture.getReceipt(id)).status).toBe(expectedStatus);
  },
);
