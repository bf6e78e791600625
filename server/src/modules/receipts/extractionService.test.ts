import {getCalendarDate, MINUTE_MS, type Offer} from '@cartpenny/domain';
import {sql} from 'kysely';
import {renderReceiptImage} from '../../../../dev/receipts';
import {
  activateTestOffers,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  startTestServer,
  uploadTestImage,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import {findExtraction, recordExtractionAttempt} from './extractionRepository';
import {EXTRACTION_TIMEOUT_MS, sweepExtractions} from './extractionService';
import {updateReceipt} from './receiptRepository';
import {
  createOfferLine,
  createTestLine,
  finishTestExtraction,
  submitTestReceipt,
  type TestReceiptOptions,
} from './testing/submitTestReceipt';

// Real OCR is CPU-bound and first loads its models, so on a loaded machine it outlasts the default timeout.
jest.setTimeout(5 * MINUTE_MS);

const retailerName = 'Harvest Lane';
let server: TestServer;
let retailerId: string;
let user: TestUser;
let offer: Offer;

const createActivatedOffer = async (overrides = {}) => {
  const newOffer = await createTestOffer(server, {
    retailerIds: [retailerId],
    ...overrides,
  });
  await activateTestOffers(server, user, [newOffer]);
  return newOffer;
};
const submitBeforeOcr = (options: TestReceiptOptions = {}) =>
  submitTestReceipt(server, user, {
    extraction: 'pending',
    shouldMatchOffers: true,
    totalCents: null,
    ...options,
  });
const getReceipt = (receiptId: string) =>
  user.api.receipts.getReceipt({params: {receiptId}});

beforeAll(async () => {
  server = await startTestServer();
  // Receipts print the date, so a fixed time gives OCR the same image in every run.
  await server.setTime('2026-12-09T20:00:00Z');
  retailerId = (await createTestRetailer(server, {name: retailerName})).id;
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
  offer = await createActivatedOffer();
});

test('one OCR run serves the prefill and the submission', async () => {
  const purchaseDate = getCalendarDate(server.clock.now(), 'UTC');
  const lines = [
    {description: 'MEADOWBELL GRK YOGURT', amountCents: 599},
    {description: 'YELLOW ONIONS', amountCents: 329},
  ];
  const image = await renderReceiptImage({retailerName, purchaseDate, lines});
  const imageKeys = [await uploadTestImage(user, image)];
  const {requestPrefill} = user.api.receipts;
  expect((await requestPrefill({body: {imageKeys}})).status).toBe('pending');

  await server.runJobs();

  expect(await requestPrefill({body: {imageKeys}})).toMatchObject({
    status: 'completed',
    retailerId,
    purchaseDate,
    totalCents: 928,
    lineCount: 2,
    matches: [{offerId: offer.id, quantity: 1}],
  });
  expect(await submitBeforeOcr({imageKeys})).toMatchObject({
    isExtracting: false,
    lines,
    cashBackCents: 150,
  });
});

test('a waiting prefill is answered when OCR ends', async () => {
  const imageKeys = [await uploadTestImage(user)];
  const prefill = user.api.receipts.requestPrefill({
    body: {imageKeys, timeoutSeconds: 15},
  });
  await waitUntil(() =>
    findExtraction(server.database, {userId: user.id, imageKeys}),
  );
  await finishTestExtraction(server, user, imageKeys, {totalCents: 700});
  expect(await prefill).toMatchObject({status: 'completed', totalCents: 700});
});

test("the prefill matches by the chosen retailer's aliases and item numbers", async () => {
  const otherRetailer = await createTestRetailer(server);
  const identifier = {offerId: offer.id, retailerId: otherRetailer.id};
  await server.database
    .insertInto('offerReceiptIdentifiers')
    .values([
      {...identifier, kind: 'alias', value: 'MB TUB'},
      {...identifier, kind: 'item_number', value: '4471'},
    ])
    .execute();
  const imageKeys = [await uploadTestImage(user)];
  await finishTestExtraction(server, user, imageKeys, {
    retailerName,
    lines: [
      createTestLine({description: 'MB TUB'}),
      createTestLine({itemCode: '4471'}),
    ],
  });
  const getMatches = async (chosenId: string | null) =>
    (
      await user.api.receipts.requestPrefill({
        body: {imageKeys, retailerId: chosenId},
      })
    ).matches;

  expect(await getMatches(null)).toEqual([]);
  expect(await getMatches(otherRetailer.id)).toMatchObject([
    {offerId: offer.id, quantity: 2},
  ]);
});

test('a receipt sent before OCR claims the eligible, undeclined offers that OCR finds', async () => {
  const declinedOffer = await createActivatedOffer();
  const shortOffer = await createActivatedOffer({minQuantity: 2});
  const otherRetailerOffer = await createActivatedOffer({
    retailerIds: [],
    title: 'Paper Towels',
  });
  await createActivatedOffer({title: 'Dark Roast Coffee', brand: 'Emberly'});
  const {id, imageKeys, status, claims} = await submitBeforeOcr({
    declinedOfferIds: [declinedOffer.id],
  });
  expect({status, claims}).toEqual({status: 'submitted', claims: []});

  await finishTestExtraction(server, user, imageKeys, {
    retailerName,
    totalCents: 1996,
    lines: [
      offer,
      declinedOffer,
      {...shortOffer, minQuantity: 1},
      otherRetailerOffer,
    ].map(createOfferLine),
  });

  expect(await getReceipt(id)).toMatchObject({
    retailerName,
    totalCents: 1996,
    claims: [{offerId: offer.id, result: 'pending'}],
  });
});

test('OCR values that no person has seen refuse no receipt', async () => {
  const extraction = {
    retailerName,
    totalCents: 700,
    purchaseDate: '2001-01-01',
  };
  expect((await submitBeforeOcr({extraction})).status).toBe('submitted');
  expect(
    (await submitBeforeOcr({extraction, retailerId, totalCents: 700})).status,
  ).toBe('submitted');
});

test("a late result keeps a reviewer's lines and decision", async () => {
  const {id, imageKeys} = await submitBeforeOcr();
  const lines = [createTestLine()];
  await updateReceipt(server.database, id, {
    status: 'rejected',
    lines: JSON.stringify(lines),
  });
  await finishTestExtraction(server, user, imageKeys, {
    lines: [createOfferLine(offer)],
  });
  expect(await getReceipt(id)).toMatchObject({
    lines,
    claims: [],
    isExtracting: false,
  });
});

test('an OCR failure leaves the receipt for a reviewer', async () => {
  const {id, imageKeys} = await submitBeforeOcr();
  await server.context.mediaStorage.removeFile(imageKeys[0]!);
  await server.runJobs();

  expect(await getReceipt(id)).toMatchObject({
    status: 'submitted',
    isExtracting: false,
  });
  expect(
    (await user.api.receipts.requestPrefill({body: {imageKeys}})).status,
  ).toBe('failed');
});

test.each([
  [1, 'completed'],
  [2, 'failed'],
])(
  'after %i killed workers the extraction is %s',
  async (killCount, expectedStatus) => {
    const {id, imageKeys} = await submitBeforeOcr();
    const getExtraction = async () =>
      (await findExtraction(server.database, {userId: user.id, imageKeys}))!;
    for (let index = 0; index < killCount; index++) {
      await sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where key is not null`.execute(
        server.database,
      );
      await recordExtractionAttempt(
        server.database,
        (await getExtraction()).id,
        server.clock.now(),
      );
      await server.runJobs();
      expect((await getReceipt(id)).isExtracting).toBe(true);
      await server.advanceClock(EXTRACTION_TIMEOUT_MS);
      await sweepExtractions(server.context);
    }
    await server.runJobs();

    expect((await getExtraction()).status).toBe(expectedStatus);
    expect(await getReceipt(id)).toMatchObject({
      status: 'submitted',
      isExtracting: false,
    });
  },
);
