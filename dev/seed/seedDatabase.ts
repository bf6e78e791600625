import type {ServerContext} from '../../server/src/context';
import {
  findOrCreateUser,
  setStaffRole,
} from '../../server/src/modules/auth/userService';
import {seedHistory} from './history/seedHistory';
import {seedOffers} from './seedOffers';
import {seedPlanning} from './seedPlanning';
import {seedReceipts} from './seedReceipts';
import {seedStores} from './seedStores';
import {TEST_LOGINS} from './testLogins';

async function seedLogins(context: ServerContext): Promise<void> {
  for (const {email, region, role} of TEST_LOGINS) {
    const user = await findOrCreateUser(context, email, region);
    if (role && !user.staffRoles.includes(role)) {
      await setStaffRole(context, email, role, true);
    }
  }
}

/**
 * Runs at every start: it adds what is missing and moves the seeded dates to the current week.
 * Once people have used the database, a step can conflict with their changes, which then stay as they are.
 */
export async function seedDatabase(context: ServerContext): Promise<void> {
  const existingUser = await context.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  for (const runStep of [
    seedLogins,
    seedOffers,
    seedStores,
    seedReceipts,
    seedPlanning,
    seedHistory,
  ]) {
    await runStep(context).catch((error: unknown) => {
      if (!existingUser) {
        throw error;
      }
      context.logger.warn(
        {error, step: runStep.name},
        'demo data was not renewed',
      );
    });
  }
}
