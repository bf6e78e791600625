import {
  addCalendarDays,
  getCalendarDate,
  MAX_DOCUMENT_BYTES,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createTemporaryDocument} from '../../dev/fakes/device';
import {renderOrderDocument} from '../../dev/receipts';
import {
  createTestImage,
  createTestUser,
  startTestServer,
  waitUntil,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {runExtraction} from '../../server/src/modules/receipts/extractionService';
import {createLockedPdf} from '../../server/src/modules/receipts/testing/createLockedPdf';
import {RECEIPT_QUEUE_TASK_NAME} from '../services/receipts/taskNames';

let server;
let app;
let user;
let receiptId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  receiptId = randomUUID();
  user = await createTestUser(server);
  app = await startTestApp(server, {email: user.email, timeZone: 'UTC'});
});
afterEach(() => app.stop());

const getState = () => app.stores.receipts.getState();
const getDraft = () =>
  getState().unsentReceipts.find(({id}) => id === receiptId);
const getToday = () => getCalendarDate(server.clock.now(), 'UTC');
const submitDraft = () =>
  getState().submitDraft(receiptId, {
    purchaseDate: getToday(),
    totalCents: null,
  });
const addFile = (content, fileName = 'order.pdf') =>
  app.services.receiptDrafts.addFiles(receiptId, [
    createTemporaryDocument(content, fileName),
  ]);
const renderOrder = (format, itemCount = 1) =>
  renderOrderDocument(
    {
      retailerName: 'Harvest Lane',
      purchaseDate: getToday(),
      orderNumber: '2000135-79246801',
      items: Array(itemCount).fill({
        description: 'Jalapeño Peppers',
        amountCents: 199,
      }),
    },
    format,
  );

async function runWorker() {
  const {id} = await waitUntil(() =>
    server.database
      .selectFrom('receiptExtractions')
      .select('id')
      .where(({and}) =>
        and({userId: user.id, status: 'pending', isDocument: true}),
      )
      .executeTakeFirst(),
  );
  await runExtraction(server.context, id);
}

async function waitForSentReceipt() {
  await waitUntil(() => !getDraft() && app.device.files.blobsByPath.size === 0);
  return getState().receiptsById[receiptId];
}

test('text that is pasted offline survives a restart and is sent with its lines', async () => {
  app.device.network.setConnected(false);
  await app.services.receiptDrafts.addText(
    receiptId,
    String(await renderOrder('text')),
  );
  await submitDraft();
  await app.restart();

  app.device.network.setConnected(true);
  await runWorker();

  expect(await waitForSentReceipt()).toMatchObject({
    sourceType: 'text',
    totalCents: 199,
    lines: [{description: 'Jalapeño Peppers'}],
  });
});

test('an encrypted file that was queued offline returns to its draft, where another replaces it', async () => {
  app.device.network.setConnected(false);
  await addFile(await createLockedPdf());
  await getState().enterValues(receiptId, {total: '1.99'});
  await submitDraft();

  app.device.network.setConnected(true);
  await runWorker();
  await waitUntil(() => getDraft().isRefused);

  expect(getDraft()).toMatchObject({
    errorCode: 'document_encrypted',
    submission: null,
    enteredValues: {total: '1.99'},
  });
  await expect(submitDraft()).rejects.toMatchObject({
    code: 'document_encrypted',
  });
  await addFile(await renderOrder('pdf'));
  await submitDraft();
  await runWorker();
  expect(await waitForSentReceipt()).toMatchObject({sourceType: 'pdf'});
});

test.each([
  ['document_too_large', new Uint8Array(MAX_DOCUMENT_BYTES + 1)],
  ['document_unsupported', new Uint8Array(0)],
])('a draft is kept with the error %s', async (errorCode, content) => {
  await addFile(content);
  await waitUntil(() => getDraft().isRefused);
  expect(getDraft().errorCode).toBe(errorCode);
});

test('a long document whose pages the server has dropped is uploaded again', async () => {
  await addFile(await renderOrder('pdf', 135));
  await runWorker();
  await waitUntil(() => getDraft().prefill);
  for (const table of ['media', 'receiptExtractions']) {
    await server.database
      .deleteFrom(table)
      .where('userId', '=', user.id)
      .execute();
  }

  await submitDraft();
  await waitUntil(() => !getDraft().photos[0].key);
  void app.services.sync.runTask(RECEIPT_QUEUE_TASK_NAME);
  await runWorker();

  expect((await waitForSentReceipt()).imageKeys).toHaveLength(6);
});

test('images together are one draft, each document is another, and none replaces a usable file', async () => {
  app.device.network.setConnected(false);
  const files = ['a.pdf', 'b.png', 'c.eml', 'd.jpg'].map(name =>
    createTemporaryDocument('content', name),
  );

  expect(await app.services.receiptDrafts.addFiles(receiptId, files)).toBe(2);
  await expect(addFile('content')).rejects.toMatchObject({
    code: 'too_many_files',
  });

  expect(
    getState().unsentReceipts.map(({photos}) =>
      photos.map(({document}) => document?.fileName ?? 'image'),
    ),
  ).toEqual([['c.eml'], ['a.pdf'], ['image', 'image']]);
  expect(app.device.files.blobsByPath.size).toBe(4);
});

test('a queued receipt that has become too old is kept for spending', async () => {
  const purchaseDate = addCalendarDays(getToday(), -15);
  await addFile(await createTestImage(), 'photo.jpg');
  await getState().enterValues(receiptId, {purchaseDate, total: '54.20'});
  await getState().submitDraft(receiptId, {purchaseDate, totalCents: 5420});
  await waitUntil(() => getDraft().errorCode === 'purchase_date_too_old');

  await getState().keepForSpending(receiptId);

  expect(await waitForSentReceipt()).toMatchObject({
    status: 'spending_only',
    purchaseDate,
    totalCents: 5420,
  });
});
