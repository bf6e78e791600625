import {DAY_MS} from '@cartpenny/domain';
import type {ServerContext} from '../../server/src/context';
import {
  findOffers,
  listRetailers,
} from '../../server/src/modules/offers/offerRepository';
import {
  renderOfferImage,
  SEED_OFFERS,
  SEED_RETAILERS,
  type SeedOffer,
} from './catalog';
import {renderRetailerLogo} from './catalog/illustrations/renderRetailerLogo';
import {BRANDS_BY_RETAILER_NAME} from './catalog/retailerBrands';
import {seedImage} from './catalog/seedImage';

async function seedRetailers(context: ServerContext): Promise<void> {
  const {database} = context;
  await database
    .insertInto('retailers')
    .values(SEED_RETAILERS)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  for (const {id, name, logoKey, color} of await listRetailers(database)) {
    const brand = BRANDS_BY_RETAILER_NAME[name];
    if (brand) {
      await database
        .updateTable('retailers')
        .set({
          color: color ?? brand.color,
          logoKey: await seedImage(context, logoKey, () =>
            renderRetailerLogo(brand.mark, brand.color),
          ),
        })
        .where('id', '=', id)
        .execute();
    }
  }
}

async function seedOffer(
  context: ServerContext,
  {daysSinceStart, daysUntilEnd, illustration, products, ...offer}: SeedOffer,
): Promise<void> {
  const {database, clock} = context;
  const [storedOffer] = await findOffers(database, [offer.id]);
  const nowMs = clock.now().getTime();
  const renewedColumns = {
    imageKey: await seedImage(context, storedOffer?.imageKey, () =>
      renderOfferImage({...offer, illustration}),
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
  await seedRetailers(context);
  for (const offer of SEED_OFFERS) {
    await seedOffer(context, offer);
  }
}
