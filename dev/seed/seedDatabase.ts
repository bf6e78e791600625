import type {ServerContext} from '../../server/src/context';
import {
  findOrCreateUser,
  setStaffRole,
} from '../../server/src/modules/auth/userService';
import {seedOffers} from './seedOffers';
import {seedReceipts} from './seedReceipts';
import {seedStores} from './seedStores';
import {TEST_LOGINS} from './testLogins';

/** Runs at every start: it adds what is missing and moves the seeded dates to the current week. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  for (const {email, region, role} of TEST_LOGINS) {
    const user = await findOrCreateUser(context, email, region);
    if (role && !user.staffRoles.includes(role)) {
      await setStaffRole(context, email, role, true);
    }
  }
  await seedOffers(context);
  await seedStores(context);
  await seedReceipts(context);
}
