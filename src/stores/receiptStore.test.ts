import {DAY_MS, getCalendarDate, type Offer} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createNetworkError, createTemporaryImage} from '../../dev/fakes/device';
import {
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../../dev/testing';
import {startTestApp, type TestApp} from '../../dev/testing/testApp';
import {
  createOfferLine,
  finishTestExtraction,
  submitTestReceipt,
} from '../../server/src/modules/receipts/testing/submitTestReceipt';
import {
  getDraftValues,
  hasCurrentMatches,
} from '../services/receipts/draftClaims';
import {RECEIPT_QUEUE_TASK_NAME} from '../services/receipts/taskNames';
import {getImageKeys} from '../services/receipts/unsentReceipt';

let server: TestServer;
let app: TestApp;
let user: TestUser;
let offer: Offer;
let receiptId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  receiptId = randomUUID();
  user = await createTestUser(server);
  offer = await createTestOffer(server);
  app = await startTestApp(server, {email: user.email, timeZone: 'UTC'});
});
afterEach(() => app.stop());

const getState = () => app.stores.receipts.getState();
const getDraft = () => getState().unsentReceipts[0]!;
const activateOffer = () =>
  app.stores.offers.getState().activateOffers([offer]);
const runQueue = () => app.services.sync.runTask(RECEIPT_QUEUE_TASK_NAME);
const createImages = (length: number) =>
  Promise.all(
    Array.from({length}, async () =>
      createTemporaryImage(await createTestImage()),
    ),
  );
const addPhotos = async (count = 1) =>
  app.services.receiptDrafts.addPhotos(receiptId, await createImages(count));
const submitDraft = (totalCents: number | null = null) =>
  getState().submitDraft(receiptId, {
    purchaseDate: getCalendarDate(server.clock.now(), 'UTC'),
    totalCents,
  });

async function expectSentOnce() {
  await waitUntil(() => getState().unsentReceipts.length === 0);
  await waitUntil(() => app.device.files.blobsByPath.size === 0);
  const {receipts} = await user.api.receipts.listReceipts({query: {}});
  expect(receipts).toMatchObject([{id: receiptId}]);
  return getState().receiptsById[receiptId]!;
}

test('the prefill selects matched offers and keeps what the shopper typed, across a restart', async () => {
  await activateOffer();
  await addPhotos();
  await getState().enterValues(receiptId, {total: '9.5'});
  const {imageKeys} = await waitUntil(() =>
    server.database
      .selectFrom('receiptExtractions')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirst(),
  );
  await finishTestExtraction(server, user, imageKeys, {
    purchaseDate: '2027-01-05',
    totalCents: 499,
    lines: [createOfferLine(offer)],
  });
  await waitUntil(() =>
    hasCurrentMatches(getDraft(), app.stores.offers.getState()),
  );
  await app.restart();

  expect(getDraftValues(getDraft())).toMatchObject({
    purchaseDate: '01/05/2027',
    total: '9.5',
  });
  await submitDraft(950);
  expect(getDraft().submission).toMatchObject({
    offerIds: [offer.id],
    shouldMatchOffers: false,
  });
  expect(await expectSentOnce()).toMatchObject({
    totalCents: 950,
    cashBackCents: 150,
  });
});

test('an offline receipt survives a restart, waits for its offline activation and earns the offer', async () => {
  app.device.network.setConnected(false);
  await activateOffer();
  await addPhotos(2);
  await submitDraft();
  await app.restart();
  expect(await app.services.sync.countUnsentChanges()).toBe(2);

  app.device.http.interceptor = (config, sendRequest) =>
    config.url === '/offers/activations'
      ? Promise.reject(createNetworkError(config))
      : sendRequest();
  app.device.network.setConnected(true);
  await waitUntil(() => getDraft().errorCode === 'activations_unsent');
  app.device.http.interceptor = null;
  await runQueue();

  const {imageKeys} = await expectSentOnce();
  await finishTestExtraction(server, user, imageKeys, {
    lines: [createOfferLine(offer)],
  });
  await app.services.receiptHistory.refreshReceipt(receiptId);
  expect(getState().receiptsById[receiptId]).toMatchObject({
    status: 'submitted',
    cashBackCents: 150,
  });
});

test('a kill during the second upload keeps the first and sends once', async () => {
  let uploadCount = 0;
  app.device.http.interceptor = (config, sendRequest) =>
    config.url === '/media' && ++uploadCount === 2
      ? new Promise(() => {})
      : sendRequest();
  await addPhotos(2);
  await submitDraft();
  await waitUntil(() => uploadCount === 2);
  const firstKey = getDraft().photos[0]!.key;
  await app.restart();

  expect((await expectSentOnce()).imageKeys).toEqual([
    firstKey,
    expect.any(String),
  ]);
});

test('after a lost reply the receipt cannot be edited, and is saved once', async () => {
  app.device.http.interceptor = async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.method === 'post' && config.url === '/receipts') {
      throw createNetworkError(config);
    }
    return response;
  };
  await addPhotos();
  await submitDraft();
  await waitUntil(() => getDraft().errorCode === 'network_error');
  await expect(
    app.services.receiptDrafts.reopenReceipt(receiptId),
  ).rejects.toMatchObject({
    code: 'receipt_already_sent',
  });
  await app.restart();
  await expectSentOnce();
});

test('a photo that the server has dropped is uploaded again', async () => {
  await addPhotos(2);
  const [droppedKey, keptKey] = await waitUntil(() => getImageKeys(getDraft()));
  await server.database
    .deleteFrom('media')
    .where('key', '=', droppedKey!)
    .execute();
  await submitDraft();
  await runQueue();

  const {imageKeys} = await expectSentOnce();
  expect(imageKeys).toEqual([expect.not.stringMatching(droppedKey!), keptKey]);
});

test('a refused photo returns a queued receipt to a draft until it is retaken', async () => {
  app.device.network.setConnected(false);
  await addPhotos();
  await app.services.receiptDrafts.addPhotos(receiptId, [
    createTemporaryImage(Buffer.from('not an image')),
  ]);
  await submitDraft();
  app.device.network.setConnected(true);
  await waitUntil(() => getDraft().isRefused);

  expect(getDraft()).toMatchObject({
    submission: null,
    photos: [{errorCode: null}, {errorCode: 'unsupported_image'}],
  });
  await expect(submitDraft()).rejects.toMatchObject({
    code: 'unsupported_image',
  });
  await app.services.receiptDrafts.addPhotos(receiptId, await createImages(1), {
    replacedPath: getDraft().photos[1]!.path,
  });
  await submitDraft();
  expect((await expectSentOnce()).imageKeys).toHaveLength(2);
});

test('a sixth photo is refused and the other five are kept', async () => {
  app.device.network.setConnected(false);
  await expect(addPhotos(6)).rejects.toMatchObject({code: 'too_many_images'});
  expect(getDraft().photos).toHaveLength(5);
  expect(app.device.files.blobsByPath.size).toBe(5);
});

test('a receipt that stays offline past the window is refused and keeps its photos', async () => {
  app.device.network.setConnected(false);
  await addPhotos();
  await submitDraft();
  await server.advanceClock(15 * DAY_MS);
  app.device.network.setConnected(true);
  await waitUntil(() => getDraft().isRefused);

  expect(getDraft()).toMatchObject({
    submission: null,
    errorCode: 'purchase_date_too_old',
  });
  expect(app.device.files.blobsByPath.size).toBe(1);
});

test('receipts, spending and purchased lines are available offline, and sign-out erases them', async () => {
  const {id, totalCents} = await submitTestReceipt(server, user, {
    offers: [offer],
  });
  await app.services.receiptHistory.refreshReceipt(id);
  await app.services.sync.runAllTasks();
  app.device.network.setConnected(false);
  await app.restart();
  await addPhotos();

  await expect(
    app.services.receiptHistory.refreshReceipt(id),
  ).rejects.toMatchObject({
    code: 'network_error',
  });
  expect(getState()).toMatchObject({
    receiptList: {receipts: [{id}]},
    receiptsById: {[id]: {totalCents}},
    spendingMonths: [{totalCents}],
    purchasedLines: [{unitCents: 499}],
  });
  await app.stores.session.getState().signOut();
  expect(getState()).toMatchObject({receiptList: null, unsentReceipts: []});
  expect(app.device.files.blobsByPath.size).toBe(0);
});
