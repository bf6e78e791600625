import {sumLineAmounts} from '@cartpenny/domain';
import {
  createTestImage,
  createTestOffer,
  createTestUser,
  uploadTestImage,
} from '../../../../dev/testing';
import {
  createOfferLine,
  createTestLine,
} from '../receipts/testing/submitTestReceipt';
import {loadTestDraft} from './testing/decideTestReceipt';
import {ReviewFixture} from './testing/reviewFixture';
import {OTHER_LINES} from './testing/reviewScenario';

const fixture = new ReviewFixture();

async function submitPurchase(
  {lineCount = 1, addedCents = 0, submission, ...extraction},
  shopper,
) {
  const lines = [
    {...createOfferLine(fixture.offer), amountCents: 499 + addedCents},
    ...OTHER_LINES.slice(0, lineCount - 1).map(createTestLine),
  ];
  return fixture.submitReceipt(
    {
      totalCents: sumLineAmounts(lines),
      extraction: {lines, ...extraction},
      ...submission,
    },
    shopper ?? (await createTestUser(fixture.server)),
  );
}

const listBases = async ({id}) =>
  (await fixture.getStaffReceipt(id)).evidence.duplicates.map(
    ({basis}) => basis,
  );

const morning = {purchaseTime: '09:14', transactionNumber: '4471'};
const evening = {purchaseTime: '18:02', transactionNumber: '5120'};

test.each([
  [
    'a raised price with the same time and number',
    morning,
    {...morning, addedCents: 10},
    ['transaction'],
  ],
  [
    'a raised price with the same time',
    {purchaseTime: '09:14'},
    {purchaseTime: '09:14', addedCents: 10},
    ['lines'],
  ],
  [
    'a raised price among three lines',
    {lineCount: 3},
    {lineCount: 3, addedCents: 10},
    ['lines'],
  ],
  [
    'a whole basket with another time',
    {...morning, lineCount: 5},
    {...evening, lineCount: 5},
    ['lines'],
  ],
  ['a basket without its last line', {lineCount: 6}, {lineCount: 5}, ['lines']],
  [
    'one item with a misread time',
    morning,
    {...morning, purchaseTime: '09:44'},
    ['values'],
  ],
  ['one item with a time on one receipt only', morning, {}, ['values']],
  [
    'one item at different times',
    {purchaseTime: '09:14'},
    {purchaseTime: '18:02'},
    [],
  ],
  [
    'two items in different transactions',
    {...morning, lineCount: 2},
    {...evening, lineCount: 2},
    [],
  ],
  [
    'a short basket within a long one',
    {...morning, lineCount: 3},
    {...evening, lineCount: 6},
    [],
  ],
])(
  "another account's receipt of %s",
  async (_title, first, second, expectedBases) => {
    const receipts = [
      await submitPurchase(first),
      await submitPurchase(second),
    ];
    for (const receipt of receipts) {
      expect(await listBases(receipt)).toEqual(expectedBases);
    }
  },
);

test('the same basket at another retailer or on another day is another purchase', async () => {
  await submitPurchase({
    lineCount: 5,
    submission: {offers: [await createTestOffer(fixture.server)]},
  });
  await submitPurchase({
    lineCount: 5,
    submission: {offerIds: [], purchaseDate: '2027-03-09'},
  });
  expect(await listBases(await submitPurchase({lineCount: 5}))).toEqual([]);
});

test('typed values that OCR did not read are flagged, and the uncropped receipt is recognised', async () => {
  const cropped = await submitPurchase({
    lineCount: 5,
    retailerName: null,
    purchaseDate: null,
    totalCents: null,
    submission: {
      offers: [await createTestOffer(fixture.server)],
      offerIds: [],
      purchaseDate: '2027-03-04',
      totalCents: 7777,
    },
  });

  const {flags} = await loadTestDraft(fixture.reviewer, cropped.id);

  expect(flags.filter(({isSerious}) => isSerious).map(({id}) => id)).toEqual([
    'retailer_unread',
    'date_unread',
    'total_unread',
  ]);
  expect(await listBases(await submitPurchase({lineCount: 5}))).toEqual([
    'lines',
  ]);
});

test("a shopper's edited copy of their credited transaction cannot be approved", async () => {
  await fixture.decideReceipt(
    (await submitPurchase(morning, fixture.shopper)).id,
  );
  const copy = await submitPurchase(
    {...morning, addedCents: 10},
    fixture.shopper,
  );
  await expect(fixture.decideReceipt(copy.id)).rejects.toMatchObject({
    code: 'duplicate_receipt',
  });
});

test("a deleted account's file is flagged, even under the deleted receipt's id", async () => {
  const image = await createTestImage();
  const submitImage = async options =>
    fixture.submitReceipt({
      ...options,
      imageKeys: [await uploadTestImage(fixture.shopper, image)],
    });
  const {id} = await submitImage();
  await fixture.decideReceipt(id);
  await fixture.shopper.api.accounts.deleteAccount();
  fixture.shopper = await createTestUser(fixture.server);

  await submitImage({id});

  expect(await loadTestDraft(fixture.reviewer, id)).toMatchObject({
    refusal: 'flags_not_acknowledged',
    flags: [
      {
        isSerious: true,
        message: 'Same photo as a deleted receipt, which earned cash back.',
      },
    ],
  });
});
