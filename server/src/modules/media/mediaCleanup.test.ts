import {HOUR_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
  uploadTestImage,
} from '../../../../dev/testing';
import {submitTestReceipt} from '../receipts/testing/submitTestReceipt';
import {createTestTicket} from '../tickets/testing/ticketFactories';
import {
  deleteAbandonedUploads,
  removeOrphanedFiles,
  saveImage,
  UNREFERENCED_MEDIA_LIFETIME_MS,
} from './mediaService';
import {listStoredImageKeys} from './testing/listStoredImageKeys';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('only old uploads that nothing references are deleted', async () => {
  const user = await createTestUser(server);
  const [offerKey, receiptKey, ticketKey] = await Promise.all(
    [1, 2, 3, 4].map(() => uploadTestImage(user)),
  );
  const offer = await createTestOffer(server, {imageKey: offerKey});
  await submitTestReceipt(server, user, {
    offers: [offer],
    imageKeys: [receiptKey],
  });
  const {request} = await createTestTicket(user.api);
  await user.api.tickets.attachScreenshot({...request, body: {key: ticketKey}});
  await server.advanceClock(UNREFERENCED_MEDIA_LIFETIME_MS + HOUR_MS);
  const recentKey = await uploadTestImage(user);

  await deleteAbandonedUploads(server.context);
  expect(await listStoredImageKeys(server)).toEqual(
    [offerKey, receiptKey, ticketKey, recentKey].sort(),
  );
});

test('an upload whose account is deleted before its row is written leaves no file', async () => {
  const initialKeys = await listStoredImageKeys(server);
  await expect(
    saveImage(server.context, randomUUID(), await createTestImage()),
  ).rejects.toThrow('foreign key');
  await server.advanceClock(HOUR_MS);
  await removeOrphanedFiles(server.context);
  expect(await listStoredImageKeys(server)).toEqual(initialKeys);
});

test('the cleanup knows every column that stores a media key', async () => {
  const {rows} = await sql`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and udt_name in ('uuid', '_uuid')
      and column_name ~ '_keys?$' and column_name <> 'idempotency_key'`.execute(
    server.database,
  );
  expect(rows.map(({name}) => name).sort()).toEqual([
    'circular_deals.image_key',
    'offers.image_key',
    // An OCR result does not keep an unsubmitted photo.
    'receipt_extractions.image_keys',
    'receipts.image_keys',
    'retailers.logo_key',
    'tickets.attachment_key',
  ]);
});
