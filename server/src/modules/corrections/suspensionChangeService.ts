import type {Suspension, User} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {recordAuditEntry} from '../audit';
import {insertCorrection} from '../ledger';
import {createNotification} from '../notifications';
import {assignMailbox} from '../offers';
import {holdUnsentPayouts} from '../payouts';
import {
  deleteSuspension,
  findSuspension,
  insertSuspension,
} from '../suspensions';
import {
  isAlreadyApplied,
  withLockedShopper,
  type CorrectionRequest,
} from './correctionGuards';

/** Applies a suspension or a restoration. A repeated request changes nothing, even after the opposite one. */
export function changeSuspension(
  {config, database, clock}: ServerContext,
  admin: User,
  request: CorrectionRequest,
): Promise<{suspension: Suspension | null}> {
  const {userId, reason} = request;
  const isSuspending = request.kind === 'suspension';
  return withLockedShopper(
    database,
    admin,
    userId,
    async (transaction, shopper) => {
      const suspension = await findSuspension(transaction, shopper);
      if (
        (await isAlreadyApplied(transaction, request)) ||
        isSuspending === (suspension !== null)
      ) {
        return {suspension};
      }
      const now = clock.now();
      await insertCorrection(transaction, {...request, createdAt: now});
      if (isSuspending) {
        await insertSuspension(transaction, {
          authSubject: shopper.authSubject,
          mailboxSubject: await assignMailbox(config, transaction, shopper),
          correctionId: request.id,
          createdAt: now,
        });
        await holdUnsentPayouts(transaction, userId, 'account_suspended', now);
      } else {
        await deleteSuspension(transaction, shopper.authSubject);
      }
      await recordAuditEntry(transaction, {
        staffUserId: admin.id,
        action: isSuspending ? 'shopper.suspend' : 'shopper.restore',
        subjectId: userId,
        createdAt: now,
      });
      await createNotification(transaction, {
        userId,
        title: isSuspending
          ? 'Cash back is suspended on your account'
          : 'Cash back is restored',
        body: reason ?? 'You can send receipts and cash out again.',
        url: 'cartpenny://rewards',
        deliverAt: now,
      });
      return {suspension: await findSuspension(transaction, shopper)};
    },
  );
}
