import {range} from 'es-toolkit';
import type {ServerContext} from '../../../server/src/context';
import {findOffers} from '../../../server/src/modules/offers';
import {SEED_OFFERS, type SeedOffer} from '../catalog';
import {createSeedId} from '../catalog/seedId';
import {createPastContext} from './historyContext';

/** Every current seeded offer had started by then. */
const CURRENT_RUN_AGE_DAYS = 24;
const RUN_DAY_COUNT = 55;
const PAST_RUN_COUNT = 3;
const RUN_SERIAL_STEP = 10_000;

export const HISTORY_DAY_COUNT =
  CURRENT_RUN_AGE_DAYS + PAST_RUN_COUNT * RUN_DAY_COUNT - 1;

const CURRENT_OFFERS = SEED_OFFERS.filter(
  ({cashBack, regions}) => cashBack && regions.includes('US'),
);

/** Each past run has half of today's products, under ids of its own. */
function listRunOffers(runIndex: number): (SeedOffer & {sourceId: string})[] {
  return CURRENT_OFFERS.map((offer, index) => ({
    ...offer,
    id: createSeedId('offer', (runIndex + 1) * RUN_SERIAL_STEP + index),
    sourceId: offer.id,
  })).filter((_offer, index) => (index + runIndex) % 2 === 0);
}

export function listOffersAtAge(ageDays: number): SeedOffer[] {
  return ageDays <= CURRENT_RUN_AGE_DAYS
    ? CURRENT_OFFERS
    : listRunOffers(
        Math.floor((ageDays - CURRENT_RUN_AGE_DAYS) / RUN_DAY_COUNT),
      );
}

/** Returns false if an earlier start added them. */
export async function insertPastOffers(
  context: ServerContext,
): Promise<boolean> {
  const storedOffers = await findOffers(
    context.database,
    CURRENT_OFFERS.map(({id}) => id),
  );
  const getRunEnd = (runIndex: number): Date =>
    createPastContext(
      context,
      CURRENT_RUN_AGE_DAYS + runIndex * RUN_DAY_COUNT,
    ).clock.now();
  const insertedRows = await context.database
    .insertInto('offers')
    .values(
      range(PAST_RUN_COUNT).flatMap(runIndex =>
        listRunOffers(runIndex).map(({id, sourceId}) => ({
          ...storedOffers.find(offer => offer.id === sourceId)!,
          id,
          startsAt: getRunEnd(runIndex + 1),
          endsAt: getRunEnd(runIndex),
        })),
      ),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return insertedRows.length > 0;
}
