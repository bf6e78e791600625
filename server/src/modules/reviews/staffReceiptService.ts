import {
  createNotFoundError,
  DAY_MS,
  getInitialPurchase,
  getReceiptCorrection,
  RECEIPT_WINDOW_DAYS,
  type Offer,
  type PurchaseValues,
  type ReceiptCorrection,
  type ReviewOffer,
  type StaffReceipt,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import type {StoredUser} from '../auth';
import {findOffers, listActivations} from '../offers';
import {
  findExtractedRetailerId,
  listClaims,
  type StoredReceipt,
} from '../receipts';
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

type UnmatchedReceipt = Omit<StaffReceipt, 'offers'> & {
  offers: (Offer & ReviewOffer)[];
};

async function findUnmatchedReceipt(
  database: Database,
  receiptId: string,
  correction?: PurchaseValues,
): Promise<UnmatchedReceipt | undefined> {
  const receipt = await findReceiptWithImages(database, receiptId);
  const shopper = await findReceiptOwner(database, receiptId);
  if (!receipt || !shopper) {
    return undefined;
  }
  const extraction = receipt.extraction && {
    ...receipt.extraction,
    retailerId: await findExtractedRetailerId(database, receipt.extraction),
  };
  const values = correction ?? getInitialPurchase({...receipt, extraction});
  const duplicates = await listSuspectedDuplicates(
    database,
    receipt,
    extraction ? [values, extraction] : [values],
  );
  const offers = await listReviewOffers(database, shopper, receipt);
  return {
    ...receipt,
    extraction,
    shopper,
    offers,
    evidence: {matches: [], duplicates},
  };
}

async function addMatches(
  database: Database,
  receipt: UnmatchedReceipt,
  correction?: ReceiptCorrection,
): Promise<StaffReceipt> {
  const matches = await suggestMatches(
    database,
    receipt.offers,
    getReceiptCorrection(receipt, {correction}),
    receipt.timeZone,
  );
  return {...receipt, evidence: {...receipt.evidence, matches}};
}

/** Returns all that the approval rules read. Line matches are only suggestions, and the slowest part. */
export async function getUnmatchedReceipt(
  database: Database,
  receiptId: string,
  correction?: PurchaseValues,
): Promise<UnmatchedReceipt> {
  const receipt = await findUnmatchedReceipt(database, receiptId, correction);
  if (!receipt) {
    throw createNotFoundError('receipt', receiptId);
  }
  return receipt;
}

/** The evidence is that of `correction`, or else of the receipt's own values. */
export async function getStaffReceipt(
  database: Database,
  receiptId: string,
  correction?: ReceiptCorrection,
): Promise<StaffReceipt> {
  return addMatches(
    database,
    await getUnmatchedReceipt(database, receiptId, correction),
    correction,
  );
}

export async function findStaffReceipt(
  database: Database,
  receiptId: string,
): Promise<StaffReceipt | undefined> {
  const receipt = await findUnmatchedReceipt(database, receiptId);
  return receipt && addMatches(database, receipt);
}
