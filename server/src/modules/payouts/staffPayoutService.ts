import {
  ApiError,
  canSettlePayout,
  createNotFoundError,
  isOwnAccount,
  type PayoutHoldReason,
  type PayoutSettings,
  type PayoutSettlement,
  type StaffPayoutDetail,
  type User,
} from '@cartpenny/domain';
import {difference} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import type {StoredUser} from '../auth';
import {getBalance} from '../ledger';
import {isSuspended} from '../suspensions';
import {deleteMailboxDebt, sumMailboxDebtCents} from './debtRepository';
import {listDestinationAccounts} from './destinationRepository';
import type {PayoutRow} from './payoutRepository';
import {
  getFinalTransition,
  getWaitingTransition,
  type PayoutTransition,
} from './payoutTransitions';
import {findStaffPayout} from './searchRepository';
import {getPayoutSettings, savePayoutSettings} from './settingsRepository';
import {
  applyTransition,
  resumeUnsentPayouts,
  withLockedPayout,
} from './transitionService';

interface StaffDecision {
  action: string;
  details: Record<string, unknown>;
  transition: PayoutTransition;
}

export async function getStaffPayout(
  {database, clock}: ServerContext,
  payoutId: string,
): Promise<StaffPayoutDetail> {
  const payout = await findStaffPayout(database, payoutId);
  if (!payout) {
    throw createNotFoundError('payout', payoutId);
  }
  const [{availableCents}, mailboxDebtCents, relatedAccounts] =
    await Promise.all([
      getBalance(database, payout.userId, clock.now()),
      sumMailboxDebtCents(database, payout.userId),
      listDestinationAccounts(database, payout.userId, payoutId),
    ]);
  return {...payout, availableCents, mailboxDebtCents, relatedAccounts};
}

/** Applies and audits a decision on someone else's payout. `createDecision` returns null for a repeated request. */
function decidePayout(
  context: ServerContext,
  admin: User,
  payoutId: string,
  createDecision: (
    payout: PayoutRow,
    transaction: Database,
    user: StoredUser | null,
  ) => Promise<StaffDecision | null> | StaffDecision | null,
): Promise<void> {
  return withLockedPayout(
    context,
    payoutId,
    async (transaction, payout, user) => {
      if (user && isOwnAccount(admin, user)) {
        throw new ApiError(
          403,
          'own_payout',
          `payout ${payoutId} belongs to the caller; another admin must decide it`,
        );
      }
      const decision = await createDecision(payout, transaction, user);
      if (decision) {
        const {transition, ...auditEntry} = decision;
        const now = context.clock.now();
        await applyTransition(transaction, payout, transition, now);
        await recordAuditEntry(transaction, {
          ...auditEntry,
          staffUserId: admin.id,
          subjectId: payoutId,
          createdAt: now,
        });
      }
    },
  );
}

function createConflictError(
  code: string,
  {id}: PayoutRow,
  problem: string,
): ApiError {
  return new ApiError(409, code, `payout ${id} ${problem}`);
}

export function settlePayout(
  context: ServerContext,
  admin: User,
  payoutId: string,
  settlement: PayoutSettlement,
): Promise<void> {
  return decidePayout(context, admin, payoutId, payout => {
    if (!canSettlePayout(payout)) {
      throw createConflictError(
        'payout_not_settleable',
        payout,
        'is already settled or still processed automatically',
      );
    }
    return {
      action: 'payout.settle',
      details: settlement,
      transition: getFinalTransition(settlement.status),
    };
  });
}

export function releasePayout(
  context: ServerContext,
  admin: User,
  payoutId: string,
  acknowledgedReasons: PayoutHoldReason[],
): Promise<void> {
  return decidePayout(
    context,
    admin,
    payoutId,
    async (payout, transaction, user) => {
      const {userId, holdReasons, amountCents} = payout;
      if (!payout.isHeld) {
        if (holdReasons.length > 0 && payout.status !== 'failed') {
          return null;
        }
        throw createConflictError('payout_not_held', payout, 'is not held');
      }
      const newReasons = difference(holdReasons, acknowledgedReasons);
      if (newReasons.length > 0) {
        throw createConflictError(
          'hold_changed',
          payout,
          `is also held for ${newReasons.join(', ')}`,
        );
      }
      if (user && (await isSuspended(transaction, user))) {
        throw createConflictError(
          'shopper_suspended',
          payout,
          'belongs to a suspended user',
        );
      }
      const {availableCents} = await getBalance(
        transaction,
        userId,
        context.clock.now(),
      );
      if (availableCents < 0) {
        throw createConflictError(
          'payout_exceeds_balance',
          payout,
          `leaves availableCents at ${availableCents}`,
        );
      }
      if (user?.mailboxSubject && holdReasons.includes('mailbox_debt')) {
        await deleteMailboxDebt(transaction, user.mailboxSubject);
      }
      return {
        action: 'payout.release',
        details: {holdReasons, amountCents},
        transition: getWaitingTransition(0),
      };
    },
  );
}

export function refusePayout(
  context: ServerContext,
  admin: User,
  payoutId: string,
  reason: string,
): Promise<void> {
  return decidePayout(context, admin, payoutId, payout => {
    const {holdReasons, amountCents} = payout;
    if (!payout.isHeld) {
      if (holdReasons.length > 0 && payout.status === 'failed') {
        return null;
      }
      throw createConflictError('payout_not_held', payout, 'is not held');
    }
    return {
      action: 'payout.refuse',
      details: {holdReasons, amountCents},
      transition: getFinalTransition('failed', {failureMessage: reason}),
    };
  });
}

export function updatePayoutSettings(
  {database, clock}: ServerContext,
  admin: User,
  changes: Partial<PayoutSettings>,
): Promise<PayoutSettings> {
  return database.transaction().execute(async transaction => {
    if (await savePayoutSettings(transaction, changes)) {
      const now = clock.now();
      await recordAuditEntry(transaction, {
        staffUserId: admin.id,
        action: 'payout_settings.update',
        subjectId: 'payout_settings',
        details: changes,
        createdAt: now,
      });
      if (changes.isPaused === false) {
        await resumeUnsentPayouts(transaction, now);
      }
    }
    return getPayoutSettings(transaction);
  });
}
