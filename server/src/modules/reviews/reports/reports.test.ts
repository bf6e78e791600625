import {DECIDED_RECEIPT_PAGE_SIZE, HOUR_MS} from '@cartpenny/domain';
import {insertApprovedReceipt} from '../../../../../dev/seed/insertApprovedReceipt';
import {createTestSample} from '../testing/automaticApprovals';
import {ReviewFixture} from '../testing/reviewFixture';

const fixture = new ReviewFixture();
const searchReceipts = query =>
  fixture.reviewer.api.reviews.searchDecidedReceipts({query});
const searchIds = async query =>
  (await searchReceipts(query)).receipts.map(({id}) => id);

test('statistics, search and the flag filter agree with the decisions', async () => {
  const {server, shopper, reviewer} = fixture;
  const approved = await fixture.submitReceipt({totalCents: 1234});
  const rejected = await fixture.submitReceipt();
  const unflagged = await fixture.submitReceipt();
  const original = await fixture.submitReceipt();
  await server.runJobs();
  await server.advanceClock(2 * HOUR_MS);
  await fixture.decideReceipt(approved.id);
  await fixture.decideReceipt(rejected.id, {rejectReason: 'Blurry'});
  const automaticId = await createTestSample(server, shopper);
  const copy = await fixture.submitReceipt(
    {totalCents: original.totalCents},
    fixture.otherReviewer,
  );
  await server.runJobs();

  expect(await reviewer.api.reviews.getStatistics({query: {}})).toMatchObject({
    waitingCounts: [1, 2, 0, 0],
    automatic: {decisionCount: 1, creditedCents: 150},
    manual: {
      decisionCount: 2,
      medianDurationMs: expect.closeTo(2 * HOUR_MS, -5),
    },
    checkedSampleCount: 0,
    reviewers: [
      {
        email: reviewer.email,
        approvedCount: 1,
        rejectedCount: 1,
        creditedCents: 150,
      },
    ],
  });
  for (const [query, expectedIds] of [
    [
      {search: shopper.email.toUpperCase()},
      [automaticId, rejected.id, approved.id],
    ],
    [{search: approved.retailerName}, [rejected.id, approved.id]],
    [{search: '$12.34'}, [approved.id]],
    [{search: rejected.id}, [rejected.id]],
    [{search: '%'}, []],
    [{status: 'rejected'}, [rejected.id]],
    [{decidedBy: 'server'}, [automaticId]],
  ]) {
    expect([query, await searchIds(query)]).toEqual([query, expectedIds]);
  }
  for (const [flagFilter, expectedReceipts] of [
    ['duplicate', [original, copy]],
    ['none', [unflagged]],
  ]) {
    const queue = await reviewer.api.reviews.leaseReceipts({
      body: {flagFilter},
    });
    expect(queue.receipts.map(({id}) => id)).toEqual(
      expectedReceipts.map(({id}) => id),
    );
    expect(queue.flagCounts).toContainEqual({
      flagFilter,
      count: expectedReceipts.length,
    });
  }
});

test('pages hold each receipt once, also if all were decided at one instant', async () => {
  const offer = await fixture.createOffer({maxPerUser: 99});
  const approvedAt = fixture.server.clock.now();
  const expectedIds = [];
  for (let index = 0; index <= DECIDED_RECEIPT_PAGE_SIZE; index++) {
    expectedIds.push(
      await insertApprovedReceipt(fixture.server.context, {
        userId: fixture.shopper.id,
        retailerId: offer.retailerIds[0],
        totalCents: 1000 + index,
        approvedAt,
        offers: [offer],
      }),
    );
  }
  const search = fixture.shopper.id;

  const {receipts, nextCursor} = await searchReceipts({search});

  expect(
    [
      ...receipts.map(({id}) => id),
      ...(await searchIds({search, cursor: nextCursor})),
    ].sort(),
  ).toEqual(expectedIds.sort());
});
