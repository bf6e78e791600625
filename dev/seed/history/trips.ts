import {getCalendarDate, MINUTE_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {recordAuditEntry} from '../../../server/src/modules/audit';
import {saveImage} from '../../../server/src/modules/media/mediaService';
import {insertActivations} from '../../../server/src/modules/offers/activationRepository';
import {submitReceipt} from '../../../server/src/modules/receipts/submissionService';
import {insertOutcome} from '../../../server/src/modules/reviews/reviewRepository';
import {renderReceiptImage} from '../../receipts';
import {createBasket} from '../../samples/sampleBaskets';
import {LOCAL_TIME_ZONE} from '../../samples/sampleReceipts';
import {SEED_RETAILERS, type SeedOffer, type SeedRetailer} from '../catalog';
import {insertApprovedReceipt} from '../insertApprovedReceipt';
import {listOffersAtAge} from './campaigns';
import {createPastContext, type HistoryContext} from './historyContext';

const US_RETAILERS = SEED_RETAILERS.filter(({regions}) =>
  regions.includes('US'),
);

export interface Trip {
  /** Its clock stands at the time of the trip. */
  context: HistoryContext;
  /** Determines everything that varies between trips. */
  seed: number;
  retailer: SeedRetailer;
  offers: SeedOffer[];
  /** Activated, but not bought. */
  unusedOffers: SeedOffer[];
  basket: ReturnType<typeof createBasket>;
}

/** Chooses offers that are not in `activatedIds`, and adds them to it. */
export function planTrip(
  context: HistoryContext,
  ageDays: number,
  seed: number,
  activatedIds: Set<string> = new Set(),
): Trip {
  const retailer = US_RETAILERS[seed % US_RETAILERS.length]!;
  const candidates = listOffersAtAge(ageDays).filter(
    ({id, retailerIds}) =>
      retailerIds.includes(retailer.id) && !activatedIds.has(id),
  );
  const takeOffers = (count: number): SeedOffer[] =>
    Array.from({length: count}).flatMap(() =>
      candidates.splice((seed * 31) % candidates.length, 1),
    );
  const offers = takeOffers(2 + ((seed % 5) % 3));
  const unusedOffers = takeOffers((seed % 7) % 3);
  [...offers, ...unusedOffers].forEach(({id}) => activatedIds.add(id));
  return {
    context: createPastContext(context, ageDays),
    seed,
    retailer,
    offers,
    unusedOffers,
    basket: createBasket(offers, 2 + (seed % 4), seed * 5),
  };
}

function getPurchaseDate({context}: Trip): string {
  return getCalendarDate(context.clock.now(), LOCAL_TIME_ZONE);
}

export function renderTripImage(trip: Trip): Promise<Buffer> {
  return renderReceiptImage(
    {
      ...trip.basket,
      retailerName: trip.retailer.name,
      purchaseDate: getPurchaseDate(trip),
    },
    {seed: trip.seed},
  );
}

function activateOffers(
  {context}: Trip,
  userId: string,
  offers: SeedOffer[],
): Promise<void> {
  const activatedAt = context.clock.now();
  return insertActivations(
    context.database,
    offers.map(({id, amountCents}) => ({
      userId,
      offerId: id,
      amountCents,
      activatedAt,
      receivedAt: activatedAt,
    })),
  );
}

/** Returns the receipt's id. An automatic approval with a photo joins the sample that reviewers check. */
export async function insertApprovedTrip(
  trip: Trip,
  userId: string,
  {image, isAutomatic = false}: {image?: Buffer; isAutomatic?: boolean} = {},
): Promise<string> {
  const {context, basket} = trip;
  const approvedAt = context.clock.now();
  const reviewerId = isAutomatic
    ? undefined
    : context.staff[trip.seed % 4 === 0 ? 'admin' : 'reviewer'].id;
  await activateOffers(trip, userId, trip.unusedOffers);
  const receiptId = await insertApprovedReceipt(context, {
    userId,
    retailerId: trip.retailer.id,
    totalCents: basket.totalCents,
    approvedAt,
    offers: trip.offers,
    reviewerId,
    timeZone: LOCAL_TIME_ZONE,
    imageKeys: image && [await saveImage(context, userId, image)],
    lines: basket.lines.map(line => ({itemCode: null, region: null, ...line})),
  });
  const waitMinutes = isAutomatic ? 0.1 : 5 + ((trip.seed * 37) % 400);
  await context.database
    .updateTable('reviewOutcomes')
    .set({
      isAutomatic,
      sampleResult: isAutomatic && image ? 'unchecked' : null,
      submittedAt: new Date(approvedAt.getTime() - waitMinutes * MINUTE_MS),
    })
    .where('receiptId', '=', receiptId)
    .execute();
  await recordAuditEntry(context.database, {
    staffUserId: reviewerId ?? null,
    action: isAutomatic ? 'receipt.approve_automatically' : 'receipt.approve',
    subjectId: receiptId,
    createdAt: approvedAt,
  });
  return receiptId;
}

export async function insertRejectedTrip(
  trip: Trip,
  userId: string,
): Promise<void> {
  const {database, clock, staff} = trip.context;
  const decision = {
    status: 'rejected',
    reviewerId: staff.reviewer.id,
    submittedAt: createPastContext(trip.context, 0.1).clock.now(),
    decidedAt: clock.now(),
  } as const;
  const id = randomUUID();
  await database
    .insertInto('receipts')
    .values({
      ...decision,
      id,
      userId,
      imageKeys: [],
      retailerId: trip.retailer.id,
      purchaseDate: getPurchaseDate(trip),
      timeZone: LOCAL_TIME_ZONE,
      rejectReason: 'The photo is too blurry to read.',
    })
    .execute();
  await insertOutcome(database, {
    ...decision,
    receiptId: id,
    isAutomatic: false,
    creditedCents: 0,
  });
}

/** The worker reads the photo, and queues the receipt because it is the shopper's first. */
export async function submitTrip(trip: Trip, userId: string): Promise<string> {
  const id = randomUUID();
  await activateOffers(trip, userId, trip.offers);
  await submitReceipt(trip.context, userId, {
    id,
    imageKeys: [
      await saveImage(trip.context, userId, await renderTripImage(trip)),
    ],
    retailerId: trip.retailer.id,
    purchaseDate: getPurchaseDate(trip),
    totalCents: trip.basket.totalCents,
    timeZone: LOCAL_TIME_ZONE,
    offerIds: trip.offers.map(offer => offer.id),
    shouldMatchOffers: false,
    declinedOfferIds: [],
  });
  return id;
}
