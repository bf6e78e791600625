import {
  createNotFoundError,
  DAY_MS,
  getInitialPurchase,
  RECEIPT_WINDOW_DAYS,
  type Offer,
  type ReceiptCorrection,
  type ReviewOffer,
  type StaffReceipt,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import type {StoredUser} from '../auth/userRepository';
import {listActivations} from '../offers/activationRepository';
import {findOffers} from '../offers/offerRepository';
import {findExtractedRetailerId} from '../receipts/claimService';
import {listClaims, type StoredReceipt} from '../receipts/receiptRepository';
import {
  findReceiptWithImages,
  listSuspectedDuplicates,
} from './evidenceRepository';
import {suggestMatches} from './matchService';
import {findReceiptOwner} from './reviewRepository';

/** Covers every date to which a reviewer can correct the purchase, in any time zone. */
const ACTIVATION_LOOKBACK_MS = (RECEIPT_WINDOW_DAYS + 2) * DAY_MS;

/** Returns the claimed offers first. */
async function listReviewOffers(
  database: Database,
  shopper: Pick<StoredUser, 'id' | 'authSubject'>,
  receipt: StoredReceipt,
): Promise<(Offer & ReviewOffer)[]> {
  const claims = await listClaims(database, receipt);
  const activations = await listActivations(
    database,
    shopper,
    new Date(Date.parse(receipt.submittedAt) - ACTIVATION_LOOKBACK_MS),
  );
  const activationsByOfferId = new Map(
    activations.map(activation => [activation.offerId, activation]),
  );
  const offers = await findOffers(
    database,
    [...claims, ...activations].map(({offerId}) => offerId),
  );
  return offers
    .map(offer => ({
      ...offer,
      activation: activationsByOfferId.get(offer.id) ?? null,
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

/** The evidence is that of the receipt's own values, overridden by `correction`. */
export async function findStaffReceipt(
  database: Database,
  receiptId: string,
  correction?: Partial<ReceiptCorrection>,
): Promise<StaffReceipt | undefined> {
  const receipt = await findReceiptWithImages(database, receiptId);
  const shopper = await findReceiptOwner(database, receiptId);
  if (!receipt || !shopper) {
    return undefined;
  }
  const extraction = receipt.extraction && {
    ...receipt.extraction,
    retailerId: await findExtractedRetailerId(database, receipt.extraction),
  };
  const values = {
    ...getInitialPurchase({...receipt, extraction}),
    lines: receipt.lines,
    ...correction,
  };
  const offers = await listReviewOffers(database, shopper, receipt);
  const evidence = {
    matches: await suggestMatches(database, offers, values, receipt.timeZone),
    duplicates: await listSuspectedDuplicates(
      database,
      receipt,
      extraction ? [values, extraction] : [values],
    ),
  };
  return {...receipt, extraction, shopper, offers, evidence};
}

export async function getStaffReceipt(
  database: Database,
  receiptId: string,
  correction?: Partial<ReceiptCorrection>,
): Promise<StaffReceipt> {
  const receipt = await findStaffReceipt(database, receiptId, correction);
  if (!receipt) {
    throw createNotFoundError('receipt', receiptId);
  }
  return receipt;
}
