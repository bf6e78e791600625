import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import type {ServerContext} from '../../server/src/context';
import {SEED_RETAILERS} from './catalog';
import {createSeedId} from './catalog/seedId';
import {createSeedDeals} from './stores/seedDeals';
import {createSeedStores} from './stores/seedLocations';

/** Starting two days before the UTC date makes the week current in every time zone. */
const DAYS_SINCE_WEEK_START = 2;

/** Adds the missing stores, and moves the seeded circulars to the current week. The retailers must exist. */
export async function seedStores({
  database,
  clock,
}: ServerContext): Promise<void> {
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
  const deals = SEED_RETAILERS.flatMap(({id: retailerId}, retailerIndex) =>
    createSeedDeals(retailerIndex).map(deal => ({
      ...deal,
      ...week,
      retailerId,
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
