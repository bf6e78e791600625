import {activateTestOffers} from '../../../../dev/testing';
import {ReviewFixture} from '../reviews/testing/reviewFixture';
import {createOfferLine} from './testing/submitTestReceipt';

const fixture = new ReviewFixture();

const submitUnclaimed = options =>
  fixture.submitReceipt({
    offers: [],
    retailerId: fixture.offer.retailerIds[0],
    extraction: {lines: [createOfferLine(fixture.offer)]},
    ...options,
  });
const claimMissedOffers = ({id}) =>
  fixture.shopper.api.receipts.claimMissedOffers({params: {receiptId: id}});
const activateOffer = () =>
  activateTestOffers(fixture.server, fixture.shopper, [fixture.offer]);

test("an unactivated offer on today's receipt is shown, and claimed once after its activation", async () => {
  await fixture.createOffer();
  const receipt = await submitUnclaimed();
  const missedOffers = [
    {offerId: fixture.offer.id, amountCents: 150, isActivated: false},
  ];
  expect(
    await fixture.shopper.api.receipts.requestPrefill({body: receipt}),
  ).toMatchObject({matches: [], missedOffers});
  expect(await claimMissedOffers(receipt)).toMatchObject({
    status: 'spending_only',
    missedOffers,
  });

  await activateOffer();

  expect(
    await Promise.all([claimMissedOffers(receipt), claimMissedOffers(receipt)]),
  ).toMatchObject(
    Array(2).fill({status: 'submitted', cashBackCents: 150, missedOffers: []}),
  );
});

test('a saved receipt keeps the reason that it predates the activation', async () => {
  await activateOffer();
  const receipt = await submitUnclaimed({purchaseDate: '2027-03-09'});
  expect(await claimMissedOffers(receipt)).toMatchObject({
    status: 'spending_only',
    missedOffers: [{reason: 'Activated after the purchase date'}],
  });
});

test('a decided receipt claims nothing more', async () => {
  const receipt = await submitUnclaimed({
    offers: [await fixture.createOffer()],
  });
  await fixture.decideReceipt(receipt.id, {rejectReason: 'Edited'});
  await activateOffer();
  await expect(claimMissedOffers(receipt)).rejects.toMatchObject({
    code: 'already_decided',
  });
});
