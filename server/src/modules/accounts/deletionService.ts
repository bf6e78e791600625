import type {DeletionPreview} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {getSessionTopic, publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {writeDeletionMarker} from '../../integrations/media/deletionMarkers';
import {lockUser} from '../auth';
import {prepareListsForAccountDeletion} from '../lists';
import {removeOrphanedFilesJob} from '../media';
import {assignMailbox} from '../offers';
import {closeRewardAccount, saveDeletedAccountDebt} from '../payouts';
import {getBalance} from '../ledger';
import {assertNotLastAdmin} from '../staff';
import {deleteGuestTickets} from '../tickets';
import {
  deletePendingCode,
  deleteUser,
  listOwnedSharedLists,
  sumUnsettledPayoutCents,
} from './accountRepository';

export async function previewDeletion(
  {database, clock}: ServerContext,
  userId: string,
): Promise<DeletionPreview> {
  const [balance, unsettledPayoutCents, sharedLists] = await Promise.all([
    getBalance(database, userId, clock.now()),
    sumUnsettledPayoutCents(database, userId),
    listOwnedSharedLists(database, userId),
  ]);
  return {...balance, unsettledPayoutCents, sharedLists};
}

/** Deletes the tickets that were sent with a verified `email` while signed out, and queues the removal of image files. */
export async function deleteGuestData(
  database: Database,
  email: string,
): Promise<void> {
  await deleteGuestTickets(database, email);
  await removeOrphanedFilesJob.enqueue(database, {});
}

/** Does nothing if the account is already deleted. A payout in progress continues. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  {canDeleteLastAdmin = false}: {canDeleteLastAdmin?: boolean} = {},
): Promise<void> {
  const {database, config, logger} = context;
  await database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    if (user) {
      if (!canDeleteLastAdmin) {
        await assertNotLastAdmin(transaction, user);
      }
      await assignMailbox(config, transaction, user);
      await saveDeletedAccountDebt(transaction, userId);
      await closeRewardAccount(context, transaction, userId);
      await prepareListsForAccountDeletion(
        transaction,
        userId,
        context.clock.now(),
      );
      await deletePendingCode(transaction, user.authSubject);
      await deleteUser(transaction, userId);
      await deleteGuestData(transaction, user.email);
      await publishChange(transaction, getSessionTopic(userId));
    }
  });
  await writeDeletionMarker(config.MEDIA_DIRECTORY, userId).catch(
    (error: unknown) =>
      logger.error({error, userId}, 'deletion marker was not written'),
  );
}
