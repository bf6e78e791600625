import {DAY_MS} from '@cartpenny/domain';
import {existsSync} from 'node:fs';
import type {ServerContext} from '../../server/src/context';
import {saveImage} from '../../server/src/modules/media/mediaService';
import {findOffers} from '../../server/src/modules/offers/offerRepository';
import {
  renderOfferImage,
  SEED_OFFERS,
  SEED_RETAILERS,
  type SeedOffer,
} from './catalog';

async function seedOffer(
  context: ServerContext,
  {daysSinceStart, daysUntilEnd, illustration, products, ...offer}: SeedOffer,
): Promise<void> {
  const {database, clock, mediaStorage} = context;
  const [storedOffer] = await findOffers(database, [offer.id]);
  const storedKey = storedOffer?.imageKey;
  const nowMs = clock.now().getTime();
  const renewedColumns = {
    imageKey:
      storedKey && existsSync(mediaStorage.getImagePath(storedKey))
        ? storedKey
        : await saveImage(
            context,
            null,
            await renderOfferImage({...offer, illustration}),
          ),
    startsAt: new Date(nowMs - daysSinceStart * DAY_MS),
    endsAt: new Date(nowMs + daysUntilEnd * DAY_MS),
    isEndedEarly: false,
  };
  await database
    .insertInto('offers')
    .values({...offer, ...renewedColumns})
    .onConflict(conflict => conflict.column('id').doUpdateSet(renewedColumns))
    .execute();
  await database
    .insertInto('offerReceiptIdentifiers')
    .values(
      offer.retailerIds.flatMap(retailerId =>
        products.map(({receiptText}) => ({
          offerId: offer.id,
          retailerId,
          kind: 'alias' as const,
          value: receiptText,
        })),
      ),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Adds the missing retailers and offers, and dates every seeded offer relative to today. */
export async function seedOffers(context: ServerContext): Promise<void> {
  await context.database
    .insertInto('retailers')
    .values(SEED_RETAILERS)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  for (const offer of SEED_OFFERS) {
    await seedOffer(context, offer);
  }
}
