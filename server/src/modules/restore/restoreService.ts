import type {DatabaseContext, ServerContext} from '../../context';
import {startGeneration} from '../../database/generation';
import {listDeletedUserIds} from '../../integrations/media/deletionMarkers';
import {defineJob} from '../../jobs/job';
import {deleteAccount} from '../accounts';
import {setStaffRole, type StoredUser} from '../auth';
import {reconcilePayouts} from '../payouts';
import {recordRestoredRevisions} from '../scans';
import {listStaffMembers} from '../staff';
import {deleteCredentials} from './restoreRepository';

export const repeatDeletionsJob = defineJob<object>('repeat_account_deletions');

export async function repeatAccountDeletions(
  context: ServerContext,
): Promise<void> {
  for (const userId of await listDeletedUserIds(
    context.config.MEDIA_DIRECTORY,
  )) {
    await deleteAccount(context, userId, {canDeleteLastAdmin: true});
  }
}

/**
 * Makes a restored database safe to serve, and is safe to repeat. The backup lacks later sign-outs and revocations,
 * so every session ends and only `staffEmails` keep their roles. Returns the others, with the roles that they lost.
 */
export async function finishRestore(
  context: DatabaseContext,
  staffEmails: string[],
): Promise<Pick<StoredUser, 'email' | 'staffRoles'>[]> {
  await context.database.transaction().execute(async transaction => {
    await startGeneration(transaction);
    await recordRestoredRevisions(transaction);
    await deleteCredentials(transaction);
    await repeatDeletionsJob.enqueue(transaction, {});
  });
  await reconcilePayouts(context, []);
  const keptEmails = staffEmails.map(email => email.trim().toLowerCase());
  const revokedStaff = (await listStaffMembers(context.database)).filter(
    ({email}) => !keptEmails.includes(email),
  );
  for (const {email, staffRoles} of revokedStaff) {
    for (const role of staffRoles) {
      await setStaffRole(context, email, role, false);
    }
  }
  return revokedStaff;
}
