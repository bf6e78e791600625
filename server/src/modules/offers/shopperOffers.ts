import {
  DAY_MS,
  isSameProduct,
  mergeOfferVersions,
  RECEIPT_WINDOW_DAYS,
  type Activation,
  type Offer,
} from '@cartpenny/domain';
import {keyBy, pick} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {
  findActivationRows,
  listActivationRows,
  type ActivationRow,
} from './activationRepository';
import {findOffers, OFFER_COLUMNS} from './offerRepository';
import {findVersionsByOfferId, type OfferVersion} from './versionRepository';

export type StoredActivation = Activation & {
  receivedAt: string;
  offerVersion: number;
};

/** An offer as its shopper activated it. */
export type ActivatedOffer = Offer & {activation: StoredActivation};

/** An offer as its shopper activated it, or as it is now if they have not. */
export type ShopperOffer = Offer & {activation: StoredActivation | null};

/** An ended offer stays claimable for the receipt window. The extra days cover calendar days in any time zone. */
export function getMinClaimableEndsAt(now: Date): Date {
  return new Date(now.getTime() - (RECEIPT_WINDOW_DAYS + 2) * DAY_MS);
}

function createActivatedOffer(
  row: ActivationRow,
  versions: OfferVersion[] = [],
): ActivatedOffer {
  const [activatedVersion, ...laterVersions] = versions.filter(
    ({version}) => version >= row.offerVersion,
  );
  const offer = {
    ...row,
    ...(activatedVersion && {
      ...mergeOfferVersions(activatedVersion, laterVersions),
      imageKey: isSameProduct(activatedVersion, row) ? row.imageKey : null,
    }),
    offerId: row.id,
    amountCents: row.activatedCents,
  };
  return {
    ...pick(offer, [...OFFER_COLUMNS, 'periods']),
    activation: pick(offer, [
      'offerId',
      'offerVersion',
      'activatedAt',
      'receivedAt',
      'amountCents',
      'couponCode',
      'redeemedCount',
    ]),
  };
}

async function applyVersions(
  database: Database,
  rows: ActivationRow[],
): Promise<ActivatedOffer[]> {
  const versionsByOfferId = await findVersionsByOfferId(
    database,
    rows.filter(row => row.offerVersion !== row.version).map(({id}) => id),
  );
  return rows.map(row => createActivatedOffer(row, versionsByOfferId[row.id]));
}

/** Lists the user's activated offers that end for them at or after `minEndsAt`, latest activation first. */
export async function listShopperOffers(
  database: Database,
  userId: string,
  minEndsAt: Date,
): Promise<ActivatedOffer[]> {
  return applyVersions(
    database,
    await listActivationRows(database, userId, minEndsAt),
  );
}

/** Omits an id that no offer has. `userId` is undefined for a guest. */
export async function findShopperOffers(
  database: Database,
  userId: string | undefined,
  offerIds: string[],
): Promise<ShopperOffer[]> {
  const rows = userId
    ? await findActivationRows(database, userId, offerIds)
    : [];
  const otherIds = offerIds.filter(id => !rows.some(row => row.id === id));
  const otherOffers =
    otherIds.length > 0 ? await findOffers(database, otherIds) : [];
  return [
    ...(await applyVersions(database, rows)),
    ...otherOffers.map(offer => ({...offer, activation: null})),
  ];
}

/** Replaces each of `offers` that the user activated before an edit with their version. */
export async function substituteActivatedOffers(
  database: Database,
  userId: string,
  offers: (Offer & {version: number})[],
): Promise<Offer[]> {
  const editedIds = offers.filter(({version}) => version > 1).map(({id}) => id);
  if (editedIds.length === 0) {
    return offers;
  }
  const rows = await findActivationRows(database, userId, editedIds);
  const activatedById = keyBy(
    await applyVersions(database, rows),
    ({id}) => id,
  );
  return offers.map(offer => activatedById[offer.id] ?? offer);
}
