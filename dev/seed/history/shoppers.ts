import {range} from 'es-toolkit';
import type {StoredUser} from '../../../server/src/modules/auth';
import {findOrCreateUser} from '../../../server/src/modules/auth/userService';
import {HISTORY_DAY_COUNT} from './campaigns';
import {createPastContext, type HistoryContext} from './historyContext';
import {insertPastPayout} from './payouts';
import {
  insertApprovedTrip,
  insertRejectedTrip,
  planTrip,
  renderTripImage,
} from './trips';

const SHOPPER_NAMES =
  `priya.nair marcus.bell elena.petrova tom.whitaker aisha.khan luis.ortega grace.kim noah.fischer
  imani.brooks hannah.weiss diego.morales mei.chen owen.gallagher fatima.ali jack.sorensen rosa.delgado kenji.sato
  tasha.greene victor.nguyen leah.goldberg`.split(/\s+/);
/** Rendering is the slow part of the seed, so only this many shoppers have a photo, of their latest receipt. */
const PHOTO_SHOPPER_COUNT = 2;

export function createShopper(
  context: HistoryContext,
  name: string,
  ageDays: number,
): Promise<StoredUser> {
  return findOrCreateUser(
    createPastContext(context, ageDays),
    `${name}@example.com`,
  );
}

/** A later `index` joined later, so that the volume grows. */
async function seedShopper(
  context: HistoryContext,
  name: string,
  index: number,
): Promise<StoredUser> {
  const accountAgeDays = HISTORY_DAY_COUNT - index * 8;
  const user = await createShopper(context, name, accountAgeDays);
  const destination = index % 4 === 3 ? `31255501${10 + index}` : user.email;
  const activatedIds = new Set<string>();
  const tripAges = range(
    0.2 + index * 0.53,
    accountAgeDays,
    10 + (index % 7),
  ).reverse();
  for (const [tripIndex, ageDays] of tripAges.entries()) {
    const seed = index * 101 + tripIndex * 13;
    const trip = planTrip(context, ageDays, seed, activatedIds);
    if ((index + tripIndex) % 4 === 3) {
      await insertPastPayout(
        trip.context,
        user.id,
        destination,
        seed % 9 === 0 ? 'failed' : 'sent',
      );
    }
    if (seed % 11 === 5) {
      await insertRejectedTrip(trip, user.id);
    }
    const hasPhoto =
      index < PHOTO_SHOPPER_COUNT && tripIndex === tripAges.length - 1;
    if (trip.offers.length > 0) {
      await insertApprovedTrip(trip, user.id, {
        image: hasPhoto ? await renderTripImage(trip) : undefined,
        isAutomatic: hasPhoto || tripIndex % 3 === 2,
      });
    }
  }
  return user;
}

export function seedShoppers(context: HistoryContext): Promise<StoredUser[]> {
  return Promise.all(
    SHOPPER_NAMES.map((name, index) => seedShopper(context, name, index)),
  );
}
