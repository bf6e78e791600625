import {getCalendarDate, isCashBackRegion} from '../common';
import {
  findActivationRefusal,
  type Activation,
  type ActivationRefusal,
  type Offer,
} from '../offers';
import {findClaimRefusal, type ClaimRefusal} from '../receipts';

/** A purchase that the shopper is about to make. */
export interface TripContext {
  /** Null until the shopper chooses a store. */
  retailerId: string | null;
  region: string;
  now: Date;
  timeZone: string;
  activationsByOfferId: Record<string, Activation>;
  /** One element per claim on a receipt that is queued or awaits review. */
  pendingOfferIds: readonly string[];
  /** The shopper's queued and submitted receipts. */
  receipts: readonly {
    retailerId?: string | null;
    purchaseDate: string;
    submittedAt: string;
  }[];
}

/** An offer as it applies to one shopper. */
export interface AvailableOffer {
  offer: Offer;
  amountCents: number;
  /** The receipts on which it can still be redeemed. */
  remainingCount: number;
}

export type TripRefusal = ClaimRefusal | ActivationRefusal;

/** Returns how often `offer` counts against its limit: once for each credit and each undecided claim. */
export function countRedemptions({id}: Offer, context: TripContext): number {
  return (
    (context.activationsByOfferId[id]?.redeemedCount ?? 0) +
    context.pendingOfferIds.filter(pendingId => pendingId === id).length
  );
}

/** Returns why buying now cannot earn `offer` even if it is activated first, or null. */
export function findTripRefusal(
  offer: Offer,
  context: TripContext,
): TripRefusal | null {
  const {retailerId, region, now, timeZone, activationsByOfferId} = context;
  const activation = activationsByOfferId[offer.id];
  return (
    (activation ? null : findActivationRefusal(offer, region, now, timeZone)) ??
    findClaimRefusal(
      // A register coupon has the same stores and dates as a claim.
      {...offer, cashBack: true},
      {
        activatedAt: activation?.activatedAt ?? now.toISOString(),
        redeemedCount: countRedemptions(offer, context),
      },
      {retailerId, purchaseDate: getCalendarDate(now, timeZone), timeZone},
    )
  );
}

export function isOfferInRegion(
  offer: Offer | undefined,
  region: string,
): boolean {
  return (
    offer !== undefined &&
    offer.regions.includes(region) &&
    (!offer.cashBack || isCashBackRegion(region))
  );
}

/** True if a product that `productBarcodes` omits cannot qualify. */
export function isLimitedToBarcodes({brand, productBarcodes}: Offer): boolean {
  return brand !== null && productBarcodes.length > 0;
}

/** An activation keeps the amount that was promised. */
export function getPromisedCents(
  offer: Offer,
  context: Pick<TripContext, 'activationsByOfferId'>,
): number {
  return (context.activationsByOfferId[offer.id] ?? offer).amountCents;
}

export function createAvailableOffer(
  offer: Offer,
  context: TripContext,
): AvailableOffer {
  return {
    offer,
    amountCents: getPromisedCents(offer, context),
    remainingCount: offer.maxPerUser - countRedemptions(offer, context),
  };
}
