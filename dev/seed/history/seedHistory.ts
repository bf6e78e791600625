import type {StaffRole} from '@cartpenny/domain';
import type {ServerContext} from '../../../server/src/context';
import type {StoredUser} from '../../../server/src/modules/auth';
import {findOrCreateUser} from '../../../server/src/modules/auth/userService';
import {TEST_LOGINS} from '../testLogins';
import {insertPastOffers} from './campaigns';
import {seedFraudCase, seedReviewQueue, seedSupportCases} from './cases';
import {seedShoppers} from './shoppers';

/** Adds half a year of other shoppers' activity, once, so that every back-office page has content. It needs the seeded offers. */
export async function seedHistory(serverContext: ServerContext): Promise<void> {
  if (!(await insertPastOffers(serverContext))) {
    return;
  }
  const findStaffUser = (role: StaffRole): Promise<StoredUser> =>
    findOrCreateUser(
      serverContext,
      TEST_LOGINS.find(login => login.role === role)!.email,
    );
  const context = {
    ...serverContext,
    staff: {
      reviewer: await findStaffUser('reviewer'),
      support: await findStaffUser('support'),
      admin: await findStaffUser('admin'),
    },
  };
  await seedSupportCases(context, await seedShoppers(context));
  await seedFraudCase(context);
  await seedReviewQueue(context);
}
