import {
  getCalendarDate,
  type Offer,
  type Receipt,
  type ReceiptExtraction,
  type ReceiptLine,
  type ReceiptSubmission,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {DevServer} from '../../../../../dev/server/startDevServer';
import {
  activateTestOffers,
  uploadTestImage,
  type TestUser,
} from '../../../../../dev/testing';
import {listRetailers} from '../../offers/offerRepository';
import {findExtraction, insertExtraction} from '../extractionRepository';
import {finishExtraction} from '../extractionService';

let nextTotalCents = 5400;

export function createTestLine(
  overrides: Partial<ReceiptLine> = {},
): ReceiptLine {
  return {
    description: 'BANANAS',
    itemCode: null,
    quantity: 1,
    amountCents: 499,
    region: null,
    ...overrides,
  };
}

/** Returns a line that matches `offer` by barcode, in its minimum quantity. */
export function createOfferLine(offer: Offer): ReceiptLine {
  return createTestLine({
    description: offer.title.toUpperCase(),
    itemCode: offer.productBarcodes[0] ?? null,
    quantity: offer.minQuantity,
  });
}

/** Records the OCR result of `imageKeys`, or a failure for null, as the worker would. */
export async function finishTestExtraction(
  {context}: DevServer,
  user: {id: string},
  imageKeys: string[],
  extraction: Partial<ReceiptExtraction> | null,
): Promise<void> {
  const {database, clock} = context;
  const input = {userId: user.id, imageKeys};
  await finishExtraction(
    context,
    (await findExtraction(database, input)) ??
      (await insertExtraction(database, input, clock.now())),
    {
      result: extraction && {
        retailerName: null,
        purchaseDate: null,
        totalCents: null,
        adjustmentCents: 0,
        isReconciled: true,
        lines: [],
        imageRotationDegrees: imageKeys.map(() => 0),
        ...extraction,
      },
    },
  );
}

export interface TestReceiptOptions extends Partial<ReceiptSubmission> {
  /** Offers to activate and claim. The first one gives the default retailer. */
  offers?: Offer[];
  /** Overrides an OCR result that agrees with the submission. Null is a failure; `pending` leaves OCR to the worker. */
  extraction?: Partial<ReceiptExtraction> | null | 'pending';
}

/** Prepares a submission, dated today in UTC and with a total that no earlier one has. */
export async function createTestSubmission(
  server: DevServer,
  user: TestUser,
  {offers = [], extraction = {}, ...overrides}: TestReceiptOptions = {},
): Promise<ReceiptSubmission> {
  if (offers.length > 0) {
    await activateTestOffers(server, user, offers);
  }
  const body = {
    id: randomUUID(),
    imageKeys: overrides.imageKeys ?? [await uploadTestImage(user)],
    retailerId: offers[0]?.retailerIds[0] ?? null,
    purchaseDate: getCalendarDate(
      server.clock.now(),
      overrides.timeZone ?? 'UTC',
    ),
    totalCents: nextTotalCents++,
    timeZone: 'UTC',
    offerIds: offers.map(({id}) => id),
    declinedOfferIds: [],
    shouldMatchOffers: false,
    ...overrides,
  };
  if (extraction !== 'pending') {
    const retailers = await listRetailers(server.context.database);
    const lines = offers.map(createOfferLine);
    await finishTestExtraction(
      server,
      user,
      body.imageKeys,
      extraction && {
        retailerName:
          retailers.find(({id}) => id === body.retailerId)?.name ?? null,
        purchaseDate: body.purchaseDate,
        totalCents: body.totalCents,
        lines,
        adjustmentCents: extraction.lines
          ? 0
          : lines.reduce(
              (restCents, line) => restCents - line.amountCents,
              body.totalCents ?? 0,
            ),
        ...extraction,
      },
    );
  }
  return body;
}

export async function submitTestReceipt(
  server: DevServer,
  user: TestUser,
  options?: TestReceiptOptions,
): Promise<Receipt> {
  const body = await createTestSubmission(server, user, options);
  return user.api.receipts.submitReceipt({body});
}
