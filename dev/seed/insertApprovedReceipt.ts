import {
  getCalendarDate,
  type Offer,
  type ReceiptExtraction,
  type ReceiptLine,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../server/src/context';
import {lockUser} from '../../server/src/modules/auth/userRepository';
import {insertActivations} from '../../server/src/modules/offers/activationRepository';
import {creditOffer} from '../../server/src/modules/ledger/ledgerService';
import {saveFingerprints} from '../../server/src/modules/receipts';
import {insertOutcome} from '../../server/src/modules/reviews/reviewRepository';

export interface ApprovedReceipt {
  id?: string;
  userId: string;
  retailerId: string;
  totalCents: number;
  /** The time of activation, purchase, submission and approval. */
  approvedAt: Date;
  offers: Pick<Offer, 'id' | 'amountCents'>[];
  reviewerId?: string;
  timeZone?: string;
  imageKeys?: string[];
  extraction?: ReceiptExtraction;
  lines?: ReceiptLine[];
}

/** Writes a past receipt and credits its offers through the real ledger. Returns the receipt's id. */
export function insertApprovedReceipt(
  context: ServerContext,
  {
    id = randomUUID(),
    userId,
    retailerId,
    totalCents,
    approvedAt,
    offers,
    reviewerId,
    timeZone = 'UTC',
    imageKeys = [],
    extraction,
    lines = extraction?.lines ?? [],
  }: ApprovedReceipt,
): Promise<string> {
  return context.database.transaction().execute(async transaction => {
    const user = (await lockUser(transaction, userId))!;
    await insertActivations(
      transaction,
      offers.map(offer => ({
        userId,
        offerId: offer.id,
        amountCents: offer.amountCents,
        activatedAt: approvedAt,
        receivedAt: approvedAt,
      })),
    );
    const purchase = {
      id,
      retailerId,
      totalCents,
      purchaseDate: getCalendarDate(approvedAt, timeZone),
      timeZone,
    };
    await transaction
      .insertInto('receipts')
      .values({
        ...purchase,
        userId,
        imageKeys,
        extraction: extraction && JSON.stringify(extraction),
        lines: JSON.stringify(lines),
        submittedAt: approvedAt,
        ...(offers.length > 0
          ? {status: 'approved', decidedAt: approvedAt, reviewerId}
          : {status: 'spending_only'}),
      })
      .execute();
    for (const offer of offers) {
      const {refusal} = await creditOffer(
        {...context, clock: {now: () => approvedAt}},
        transaction,
        user,
        purchase,
        offer.id,
      );
      if (refusal) {
        throw new Error(
          `crediting offer ${offer.id} was refused with ${refusal}`,
        );
      }
      await transaction
        .insertInto('receiptClaims')
        .values({receiptId: id, offerId: offer.id, result: 'credited'})
        .execute();
    }
    await saveFingerprints(context.config, transaction, [id]);
    if (offers.length > 0) {
      await insertOutcome(transaction, {
        receiptId: id,
        isAutomatic: false,
        reviewerId,
        status: 'approved',
        creditedCents: sumBy(offers, ({amountCents}) => amountCents),
        submittedAt: approvedAt,
        decidedAt: approvedAt,
      });
    }
    return id;
  });
}
