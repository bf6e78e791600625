import {
  offerCategorySchema,
  type Offer,
  type ReceiptExtraction,
} from '@cartpenny/domain';
import {countBy, sortBy, uniq} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {
  createTestOffer,
  createTestRetailer,
  startTestServer,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../dev/testing';
import {
  findReceipt,
  type StoredReceipt,
} from '../../server/src/modules/receipts';
import {
  submitTestReceipt,
  type TestReceiptOptions,
} from '../../server/src/modules/receipts/testing/submitTestReceipt';
import {createApprovedShopper} from '../../server/src/modules/reviews/testing/automaticApprovals';
import {
  addMarker,
  cropBelowLines,
  NON_PURCHASE_MARKERS,
  raiseFirstPrice,
  rotateImage,
} from './approvalCopies';
// Model-written: one offer for a product of each receipt, with no barcode or alias.
import offersByFile from './approvalOffers.json';

const MIN_APPROVED_SHARE = 0.8;
const OFFER_AMOUNT_CENTS = 50;
/** The copies take three quarters of the time, and do not depend on offer matching. */
const SHOULD_SKIP_COPIES = process.env.SKIP_COPIES === '1';

/** A null field is illegible. */
interface ReceiptLabel {
  file: string;
  retailer: string | null;
  purchaseDate: string | null;
  totalCents: number | null;
  lines: {description: string}[] | null;
}

type CompleteLabel = {
  [Field in keyof ReceiptLabel]: NonNullable<ReceiptLabel[Field]>;
};

type Submitter = (
  image?: Buffer,
  options?: TestReceiptOptions,
) => Promise<StoredReceipt & {shopper: TestUser}>;

interface CopyResult {
  file: string;
  kind: string;
  result: 'APPROVED' | 'recognised' | 'queued for another reason';
}

function isComplete(label: ReceiptLabel): label is CompleteLabel {
  return Boolean(
    label.retailer &&
    label.purchaseDate &&
    label.totalCents &&
    label.lines?.length,
  );
}

/** A receipt with no written offer gets one that is titled as its first line. */
function createOffer(
  server: TestServer,
  {file, lines}: CompleteLabel,
  retailerId: string,
): Promise<Offer> {
  const {title, brand, category} = offersByFile[
    file as keyof typeof offersByFile
  ] ?? {
    title: lines[0]!.description,
    brand: null,
    category: 'pantry',
  };
  return createTestOffer(server, {
    title,
    brand,
    category: offerCategorySchema.parse(category),
    productBarcodes: [],
    retailerIds: [retailerId],
    amountCents: OFFER_AMOUNT_CENTS,
    reviewMode: 'automatic',
  });
}

/** Each submission comes from a new shopper, who enters the labelled values and selects no offer. */
function createSubmitter(
  server: TestServer,
  {purchaseDate, totalCents}: CompleteLabel,
  offer: Offer,
): Submitter {
  return async (image, options) => {
    const shopper = await createApprovedShopper(server);
    const {id} = await submitTestReceipt(server, shopper, {
      offers: [offer],
      offerIds: [],
      shouldMatchOffers: true,
      imageKeys: [await uploadTestImage(shopper, image)],
      purchaseDate,
      totalCents,
      extraction: 'pending',
      ...options,
    });
    await server.runJobs();
    return {...(await findReceipt(server.database, id))!, shopper};
  };
}

/** Sends repeats and non-purchases made from a receipt, and checks each for the flag of its kind. */
async function submitCopies(
  submitReceipt: Submitter,
  {file, totalCents}: CompleteLabel,
  image: Buffer,
  extraction: ReceiptExtraction,
  marker: string,
): Promise<CopyResult[]> {
  const copies = [
    ['same file', 'duplicate', image, {extraction}],
    [
      'raised price',
      'duplicate',
      undefined,
      {extraction: raiseFirstPrice(extraction), totalCents: totalCents + 10},
    ],
    ['another photo', 'duplicate', await rotateImage(image), {}],
    [
      'cropped, other total',
      'total_',
      await cropBelowLines(image, extraction),
      {totalCents: totalCents + 137},
    ],
    [
      'non-purchase',
      'not_a_purchase',
      await addMarker(image, extraction, marker),
      {},
    ],
  ] as const;
  const results: CopyResult[] = [];
  for (const [kind, flagPrefix, copy, options] of copies) {
    const {decidedAt, flagKinds} = await submitReceipt(copy, options);
    const queueResult = flagKinds.some(flag => flag.startsWith(flagPrefix))
      ? 'recognised'
      : 'queued for another reason';
    results.push({file, kind, result: decidedAt ? 'APPROVED' : queueResult});
  }
  return results;
}

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const directory = path.join(dataDirectory, 'receipts');
  const allLabels: ReceiptLabel[] = JSON.parse(
    await readFile(path.join(directory, 'labels.json'), 'utf8'),
  );
  const labels = sortBy(allLabels.filter(isComplete), ['purchaseDate']);
  const server = await startTestServer();
  const copyResults: CopyResult[] = [];
  let approvedCount = 0;
  try {
    const retailers = await Promise.all(
      uniq(labels.map(label => label.retailer)).map(name =>
        createTestRetailer(server, {name}),
      ),
    );
    for (const [index, label] of labels.entries()) {
      await server.setTime(`${label.purchaseDate}T20:00:00Z`);
      const {id} = retailers.find(({name}) => name === label.retailer)!;
      const submitReceipt = createSubmitter(
        server,
        label,
        await createOffer(server, label, id),
      );
      const image = await readFile(path.join(directory, label.file));
      const {status, queueReasons, flagKinds, extraction, shopper} =
        await submitReceipt(image);
      if (status !== 'approved') {
        console.log(
          `  ${label.file}: ${[...queueReasons, ...flagKinds].join(', ')}`,
        );
        continue;
      }
      approvedCount++;
      if (SHOULD_SKIP_COPIES) {
        continue;
      }
      await shopper.api.accounts.deleteAccount();
      const marker = NON_PURCHASE_MARKERS[index % NON_PURCHASE_MARKERS.length]!;
      // Each copy is compared with the deleted original alone.
      const submitCopy: Submitter = async (...input) => {
        const copy = await submitReceipt(...input);
        await server.database
          .deleteFrom('purchaseFingerprints')
          .where('receiptId', '=', copy.id)
          .execute();
        return copy;
      };
      copyResults.push(
        ...(await submitCopies(submitCopy, label, image, extraction!, marker)),
      );
    }
  } finally {
    await server.stop();
  }

  const isShareMet = approvedCount >= MIN_APPROVED_SHARE * labels.length;
  console.log(
    `approved with no person: ${approvedCount}/${labels.length} complete receipts${isShareMet ? '' : ' MISSED'}`,
  );
  const counts = countBy(copyResults, ({kind, result}) => `${kind}, ${result}`);
  for (const [name, count] of Object.entries(counts).sort()) {
    console.log(`${name}: ${count}/${approvedCount}`);
  }
  for (const {file, kind, result} of copyResults) {
    if (result !== 'recognised') {
      console.log(`  ${file}: ${kind}, ${result}`);
    }
  }
  return isShareMet && copyResults.every(({result}) => result !== 'APPROVED');
}
