import {DAY_MS} from '@cartpenny/domain';
import {createTestOffer, createTestUser} from '../../../../dev/testing';
import {applyDecision} from './creditService';
import {scheduleTestDecision} from './testing/decideTestReceipt';
import {ReviewFixture} from './testing/reviewFixture';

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
