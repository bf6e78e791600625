import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import type {ServerContext} from '../../server/src/context';
import {renderOfferImage, SEED_RETAILERS} from './catalog';
import {createSeedId} from './catalog/seedId';
import {seedImage} from './catalog/seedImage';
import {createSeedDeals, DEAL_ILLUSTRATIONS} from './stores/seedDeals';
import {createSeedStores} from './stores/seedLocations';

/** Starting two days before the UTC date makes the week current in every time zone. */
const DAYS_SINCE_WEEK_START = 2;

/** Returns the image key of each illustrated deal's title. */
async function seedDealImages(
  context: ServerContext,
): Promise<Map<string, string | null>> {
  const storedDeals = await context.database
    .selectFrom('circularDeals')
    .select(['title', 'imageKey'])
    .where('title', 'in', Object.keys(DEAL_ILLUSTRATIONS))
    .where('imageKey', 'is not', null)
    .execute();
  const keysByTitle = new Map(
    storedDeals.map(({title, imageKey}) => [title, imageKey]),
  );
  for (const [title, illustration] of Object.entries(DEAL_ILLUSTRATIONS)) {
    keysByTitle.set(
      title,
      await seedImage(context, keysByTitle.get(title), () =>
        renderOfferImage({brand: null, illustration}),
      ),
    );
  }
  return keysByTitle;
}

/** Adds the missing stores, and moves the seeded circulars to the current week. The retailers must exist. */
export async function seedStores(context: ServerContext): Promise<void> {
  const {database, clock} = context;
  await database
    .insertInto('stores')
    .values(createSeedStores())
    .onConflict(conflict => conflict.doNothing())
    .execute();

  const weekStart = addCalendarDays(
    getCalendarDate(clock.now(), 'UTC'),
    -DAYS_SINCE_WEEK_START,
  );
  const week = {weekStart, weekEnd: addCalendarDays(weekStart, 6)};
  const imageKeysByTitle = await seedDealImages(context);
  const deals = SEED_RETAILERS.flatMap(({id: retailerId}, retailerIndex) =>
    createSeedDeals(retailerIndex).map(deal => ({
      ...deal,
      ...week,
      retailerId,
      imageKey: imageKeysByTitle.get(deal.title),
    })),
  ).map((deal, index) => ({
    ...deal,
    id: createSeedId('deal', index),
  }));
  await database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('circularDeals')
      .where(
        'id',
        'in',
        deals.map(({id}) => id),
      )
      .execute();
    await transaction
      .insertInto('circularDeals')
      .values(deals)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}
