import {
  createNotFoundError,
  DAY_MS,
  getReceiptCorrection,
  RECEIPT_WINDOW_DAYS,
  type PurchaseValues,
  type ReceiptCorrection,
  type StaffReceipt,
} from '@cartpenny/domain';
import {difference} from 'es-toolkit';
import type {Config} from '../../config';
import type {Database} from '../../database/schema';
import {findShopperOffers, listShopperOffers} from '../offers';
import {
  findDuplicates,
  findExtractedRetailerId,
  listClaims,
  type StoredReceipt,
} from '../receipts';
import {isSuspended} from '../suspensions';
import {
  findReceiptsWithImages,
  listScheduledOfferIds,
} from './evidenceRepository';
import {suggestMatches, type MatchableReviewOffer} from './matchService';
import {findReceiptOwner} from './reviewRepository';

/** Covers every date to which a reviewer can correct the purchase, in any time zone. */
const ACTIVATION_LOOKBACK_MS = (RECEIPT_WINDOW_DAYS + 2) * DAY_MS;

type Correction = PurchaseValues & Partial<ReceiptCorrection>;

/** Returns the claimed offers first. */
async function listReviewOffers(
  database: Database,
  receipt: StoredReceipt,
): Promise<MatchableReviewOffer[]> {
  const claims = await listClaims(database, receipt);
  // Read before the counts: a decision that is applied in between is then counted twice, not omitted.
  const scheduledOfferIds = await listScheduledOfferIds(database, receipt);
  const activatedOffers = await listShopperOffers(
    database,
    receipt.userId,
    new Date(Date.parse(receipt.submittedAt) - ACTIVATION_LOOKBACK_MS),
  );
  const otherOfferIds = difference(
    claims.map(({offerId}) => offerId),
    activatedOffers.map(({id}) => id),
  );
  const otherOffers =
    otherOfferIds.length > 0
      ? await findShopperOffers(database, receipt.userId, otherOfferIds)
      : [];
  return [...activatedOffers, ...otherOffers]
    .map(({activation, ...offer}) => ({
      ...offer,
      activation: activation && {
        ...activation,
        redeemedCount:
          activation.redeemedCount +
          scheduledOfferIds.filter(id => id === offer.id).length,
      },
      claim: claims.find(({offerId}) => offerId === offer.id) ?? null,
      isDeclined: receipt.declinedOfferIds.includes(offer.id),
    }))
    .filter(({cashBack, claim}) => cashBack || claim)
    .sort(
      (left, right) =>
        Number(!left.claim) - Number(!right.claim) ||
        left.title.localeCompare(right.title) ||
        left.id.localeCompare(right.id),
    );
}

/** Returns all that the review rules read. The evidence is that of `correction`, or else of the receipt's own values. */
export async function findStaffReceipt(
  config: Config,
  database: Database,
  receiptId: string,
  correction?: Correction,
): Promise<StaffReceipt | undefined> {
  const duplicates = await findDuplicates(
    config,
    database,
    receiptId,
    correction,
  );
  const rows = await findReceiptsWithImages(database, [
    receiptId,
    ...duplicates.flatMap(duplicate => duplicate.receiptId ?? []),
  ]);
  const row = rows.find(({id}) => id === receiptId);
  const shopper = await findReceiptOwner(database, receiptId);
  if (!row || !shopper) {
    return undefined;
  }
  const receipt = {
    ...row,
    extraction: row.extraction && {
      ...row.extraction,
      retailerId: await findExtractedRetailerId(database, row.extraction),
    },
    shopper: {...shopper, isSuspended: await isSuspended(database, shopper)},
    offers: await listReviewOffers(database, row),
  };
  return {
    ...receipt,
    evidence: {
      ...(await suggestMatches(
        database,
        receipt.offers,
        getReceiptCorrection(receipt, {correction}),
        receipt.timeZone,
      )),
      duplicates: duplicates.flatMap(duplicate =>
        rows
          .filter(({id}) => id === duplicate.receiptId)
          .map(duplicateRow => ({...duplicate, ...duplicateRow})),
      ),
      deletedDuplicates: duplicates.filter(duplicate => !duplicate.receiptId),
    },
  };
}

export async function getStaffReceipt(
  config: Config,
  database: Database,
  receiptId: string,
  correction?: Correction,
): Promise<StaffReceipt> {
  const receipt = await findStaffReceipt(
    config,
    database,
    receiptId,
    correction,
  );
  if (!receipt) {
    throw createNotFoundError('receipt', receiptId);
  }
  return receipt;
}
