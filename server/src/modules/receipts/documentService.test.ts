import {DAY_MS, MAX_DOCUMENT_BYTES} from '@cartpenny/domain';
import {difference} from 'es-toolkit';
import {PDFDocument} from 'pdf-lib';
import sharp from 'sharp';
import {renderOrderDocument} from '../../../../dev/receipts';
import {
  createTestImage,
  createUploadForm,
  uploadTestImage,
} from '../../../../dev/testing';
import {USER_UPLOAD_LIMIT} from '../media';
import {
  deleteAbandonedUploads,
  removeOrphanedFiles,
} from '../media/mediaService';
import {listStoredImageKeys} from '../media/testing/listStoredImageKeys';
import {listRetailers} from '../offers';
import {screenReceipt} from '../reviews/automatic/screeningService';
import {createApprovedShopper} from '../reviews/testing/automaticApprovals';
import {ReviewFixture} from '../reviews/testing/reviewFixture';
import {runExtraction, sweepExtractions} from './extractionService';
import {findExtraction} from './extractionRepository';
import {createLockedPdf} from './testing/createLockedPdf';

const fixture = new ReviewFixture();
let nextOrderNumber = 200013579240001;

async function renderOrder(format, orderNumber = String(nextOrderNumber++)) {
  const retailers = await listRetailers(fixture.server.database);
  return renderOrderDocument(
    {
      retailerName: retailers.find(
        ({id}) => id === fixture.offer.retailerIds[0],
      ).name,
      purchaseDate: '2027-03-10',
      orderNumber,
      items: [{description: fixture.offer.title, amountCents: 499}],
    },
    format,
  );
}

async function renderLongOrder(pageCount) {
  const document = await PDFDocument.load(
    new Uint8Array(await renderOrder('pdf')),
  );
  while (document.getPageCount() < pageCount) {
    document
      .addPage([200, 100])
      .drawText('Thank you for shopping with us', {size: 10, x: 20, y: 50});
  }
  return document.save();
}

const uploadDocument = bytes =>
  fixture.shopper.api.receipts.uploadDocument({
    formData: createUploadForm(bytes),
  });
const getDocument = documentId =>
  fixture.shopper.api.receipts.getDocument({params: {documentId}, query: {}});

async function readDocument(bytes) {
  const {id} = await uploadDocument(bytes);
  await runExtraction(fixture.server.context, id);
  return getDocument(id);
}

async function submitImages(imageKeys, totalCents = 499) {
  const {server, shopper} = fixture;
  const {id} = await fixture.submitReceipt({
    imageKeys,
    totalCents,
    extraction: 'pending',
  });
  const extraction = await findExtraction(server.database, {
    userId: shopper.id,
    imageKeys,
  });
  await runExtraction(server.context, extraction.id);
  await screenReceipt(server.context, id);
  return fixture.getStaffReceipt(id);
}

async function prepareAutomaticApproval() {
  fixture.shopper = await createApprovedShopper(fixture.server);
  fixture.offer = await fixture.createOffer({reviewMode: 'automatic'});
}

test.each(['pdf', 'email', 'html', 'text'])(
  'a faultless %s receipt waits for a person, who sees its source and credits it',
  async sourceType => {
    await prepareAutomaticApproval();
    const {imageKeys} = await readDocument(await renderOrder(sourceType));

    const receipt = await submitImages(imageKeys);

    expect(receipt).toMatchObject({
      status: 'submitted',
      queueReasons: ['not_paper'],
      extraction: {sourceType},
    });
    expect(await fixture.decideReceipt(receipt.id)).toMatchObject({
      status: 'approved',
      cashBackCents: 75,
      sourceType,
      imageKeys,
    });
  },
);

test("a rendered page that is sent as a photo waits for a person, and earns nothing after its PDF's credit", async () => {
  await prepareAutomaticApproval();
  const {imageKeys} = await readDocument(await renderOrder('pdf'));
  const page = await fixture.server.context.mediaStorage.readImage(
    imageKeys[0],
  );
  const submitPhoto = async (image, totalCents) =>
    submitImages([await uploadTestImage(fixture.shopper, image)], totalCents);

  const copies = [
    await submitPhoto(await sharp(page).resize(1000).png().toBuffer(), 499),
    await submitPhoto(page, 599),
  ];
  await fixture.decideReceipt((await submitImages(imageKeys, 699)).id);

  expect(copies.map(({extraction}) => extraction.sourceType)).toEqual([
    'screenshot',
    'pdf',
  ]);
  for (const {id, queueReasons} of copies) {
    expect(queueReasons).toContain('not_paper');
    await expect(fixture.decideReceipt(id)).rejects.toMatchObject({
      code: 'duplicate_receipt',
    });
  }
}, 120_000);

test('ten pages are accepted days later, but six other images are not', async () => {
  const {imageKeys} = await readDocument(await renderLongOrder(10));
  await fixture.server.advanceClock(3 * DAY_MS);
  await sweepExtractions(fixture.server.context);

  await expect(submitImages(imageKeys.slice(0, 6))).rejects.toMatchObject({
    status: 400,
  });
  const receipt = await submitImages(imageKeys);

  expect(receipt.images).toHaveLength(10);
  expect(receipt.lines).toHaveLength(1);
});

test('two orders with an identical last page both earn', async () => {
  for (const totalCents of [499, 599]) {
    const {imageKeys} = await readDocument(await renderLongOrder(2));
    await fixture.decideReceipt((await submitImages(imageKeys, totalCents)).id);
  }
  expect(await fixture.getEarnedCents()).toBe(2 * fixture.offer.amountCents);
});

test.each([
  ['encrypted', createLockedPdf],
  ['corrupt', async () => (await renderOrder('pdf')).subarray(0, 300)],
  ['too_many_pages', () => renderLongOrder(11)],
])('the worker reports the problem %s', async (problem, createFile) => {
  expect(await readDocument(await createFile())).toMatchObject({
    status: 'failed',
    imageKeys: [],
    problem,
  });
});

test.each([
  ['an empty file', '', 415],
  ['an archive', 'PK\x03\x04\x00\x00', 415],
  ['an oversized file', 'x'.repeat(MAX_DOCUMENT_BYTES + 1), 413],
])('%s is refused at once', async (_title, content, status) => {
  await expect(uploadDocument(content)).rejects.toMatchObject({status});
});

test('an image is its own page, and documents share the upload limit of photos', async () => {
  expect(await uploadDocument(await createTestImage())).toMatchObject({
    status: 'completed',
    imageKeys: [expect.any(String)],
  });
  for (let count = 1; count < USER_UPLOAD_LIMIT.maxCount; count++) {
    await fixture.server.context.rateLimiter.consumeQuota(
      USER_UPLOAD_LIMIT,
      fixture.shopper.id,
    );
  }
  await expect(uploadDocument('Total $4.99')).rejects.toMatchObject({
    status: 429,
  });
});

test("a failure of the server's own is retried, and then reported", async () => {
  const {context} = fixture.server;
  const {id} = await uploadDocument('Total $4.99');
  await context.mediaStorage.removeFile(id);

  await expect(runExtraction(context, id)).rejects.toThrow('ENOENT');
  await expect(runExtraction(context, id)).rejects.toThrow('ENOENT');
  await runExtraction(context, id);

  expect(await getDocument(id)).toMatchObject({
    status: 'failed',
    problem: null,
  });
});

test('an original is never served or submitted, and is removed once it is read or its account is deleted', async () => {
  const {server, shopper, reviewer} = fixture;
  const initialKeys = await listStoredImageKeys(server);
  const listNewKeys = async () => {
    await removeOrphanedFiles(server.context);
    return difference(await listStoredImageKeys(server), initialKeys);
  };
  const {imageKeys} = await readDocument(await renderOrder('html'));
  const {id} = await uploadDocument(await renderOrder('html'));

  expect(await listNewKeys()).toEqual([id, ...imageKeys].sort());
  for (const {api} of [shopper, reviewer]) {
    await expect(api.media.getImage({params: {key: id}})).rejects.toMatchObject(
      {status: 404},
    );
  }
  await expect(submitImages([id])).rejects.toMatchObject({
    code: 'image_not_found',
  });

  await shopper.api.accounts.deleteAccount();
  expect(await listNewKeys()).toEqual([]);
});

test("an abandoned document's pages and text are deleted", async () => {
  const {server} = fixture;
  const {id, imageKeys} = await readDocument(await renderOrder('text'));
  await server.advanceClock(10 * DAY_MS);

  await deleteAbandonedUploads(server.context);
  await sweepExtractions(server.context);

  expect(await listStoredImageKeys(server)).not.toContain(imageKeys[0]);
  await expect(getDocument(id)).rejects.toMatchObject({status: 404});
});
