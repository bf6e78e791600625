import {DAY_MS, getCalendarDate, type Offer} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../server/src/context';
import {findOrCreateUser} from '../../server/src/modules/auth/userService';
import {saveImage} from '../../server/src/modules/media/mediaService';
import {findOffers} from '../../server/src/modules/offers/offerRepository';
import {findReceipt} from '../../server/src/modules/receipts/receiptRepository';
import {renderReceiptImage} from '../receipts';
import {createBasket, listCashBackOffers} from '../samples/sampleBaskets';
import {LOCAL_TIME_ZONE, SAMPLE_OFFERS} from '../samples/sampleReceipts';
import {SEED_RETAILERS, type SeedOffer} from './catalog';
import {insertApprovedReceipt} from './insertApprovedReceipt';
import {RETURNING_SHOPPER_EMAIL, REVIEWER_EMAIL} from './testLogins';

type PastTrip = [
  ageDays: number,
  retailerIndex: number,
  stapleCount: number,
  offerCount: number,
];

const PAST_TRIPS: PastTrip[] = [
  [158, 0, 17, 1],
  [141, 3, 20, 0],
  [127, 0, 14, 1],
  [116, 1, 9, 0],
  [104, 2, 19, 1],
  [88, 0, 21, 1],
  [73, 4, 8, 0],
  [62, 1, 16, 1],
  [51, 0, 22, 1],
  [42, 3, 12, 0],
  [30, 2, 18, 1],
  [21, 0, 22, 2],
  [12, 1, 20, 0],
  [5, 2, 11, 1],
  [3, 4, 6, 0],
  [1, 0, 13, 1],
];

/**
 * Returns the seeded offer if it had started by `purchasedAt` and has no redemption, and otherwise an earlier run of it.
 * Redemptions outlive an account, so a shopper who was deleted could not earn the same offer again.
 */
async function findOrCreatePastOffer(
  {database}: ServerContext,
  {id}: SeedOffer,
  purchasedAt: Date,
): Promise<Offer> {
  const offer = (await findOffers(database, [id]))[0]!;
  const redemption = await database
    .selectFrom('redemptions')
    .select('offerId')
    .where('offerId', '=', id)
    .executeTakeFirst();
  if (!redemption && new Date(offer.startsAt) <= purchasedAt) {
    return offer;
  }
  return database
    .insertInto('offers')
    .values({
      ...offer,
      id: randomUUID(),
      startsAt: new Date(purchasedAt.getTime() - 13 * DAY_MS),
      endsAt: new Date(purchasedAt.getTime() + DAY_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function seedReceipt(
  context: ServerContext,
  userId: string,
  [ageDays, retailerIndex, stapleCount, offerCount]: PastTrip,
): Promise<void> {
  const id = `${userId.slice(0, -4)}${String(ageDays).padStart(4, '0')}`;
  if (await findReceipt(context.database, id)) {
    return;
  }
  const retailer = SEED_RETAILERS[retailerIndex]!;
  const candidates = listCashBackOffers(retailer).filter(
    offer => offer.amountCents <= 200 && !SAMPLE_OFFERS.includes(offer),
  );
  const offers = Array.from(
    {length: offerCount},
    (_value, index) => candidates[(ageDays + index) % candidates.length]!,
  );
  const basket = createBasket(offers, stapleCount, ageDays);
  const approvedAt = new Date(context.clock.now().getTime() - ageDays * DAY_MS);
  const purchaseDate = getCalendarDate(approvedAt, LOCAL_TIME_ZONE);
  // Prices differ between stores and trips, so that a price history has something to show.
  const markupCents = 10 * (retailerIndex - (ageDays % 3));
  const lines = basket.lines.map(line => ({
    ...line,
    amountCents: line.amountCents + line.quantity * markupCents,
  }));
  const totalCents = sumBy(lines, line => line.amountCents) + basket.taxCents;
  const image = await renderReceiptImage(
    {
      ...basket,
      lines,
      retailerName: retailer.name,
      purchaseDate,
    },
    {seed: ageDays},
  );
  await insertApprovedReceipt(context, {
    id,
    userId,
    reviewerId: (await findOrCreateUser(context, REVIEWER_EMAIL)).id,
    retailerId: retailer.id,
    totalCents,
    approvedAt,
    timeZone: LOCAL_TIME_ZONE,
    offers: await Promise.all(
      offers.map(offer => findOrCreatePastOffer(context, offer, approvedAt)),
    ),
    imageKeys: [await saveImage(context, userId, image)],
    extraction: {
      retailerName: retailer.name,
      purchaseDate,
      totalCents,
      adjustmentCents: basket.taxCents,
      isReconciled: true,
      lines: lines.map(line => ({itemCode: null, region: null, ...line})),
      imageRotationDegrees: [0],
    },
  });
}

/** Adds the returning shopper's missing past receipts. It needs the seeded offers. */
export async function seedReceipts(context: ServerContext): Promise<void> {
  const user = await findOrCreateUser(context, RETURNING_SHOPPER_EMAIL);
  for (const trip of PAST_TRIPS) {
    await seedReceipt(context, user.id, trip);
  }
}
