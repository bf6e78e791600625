import {
  ApiError,
  createNotFoundError,
  isOwnAccount,
  type User,
} from '@cartpenny/domain';
import {isMatch} from 'es-toolkit/compat';
import type {Database} from '../../database/schema';
import {lockUser, type StoredUser} from '../auth';
import {findCorrection, type CorrectionRow} from '../ledger';

export type CorrectionRequest = Pick<
  CorrectionRow,
  'id' | 'userId' | 'kind' | 'reason'
>;

/** Runs `applyCorrection` under the lock of a shopper other than `staffUser`. */
export function withLockedShopper<Result>(
  database: Database,
  staffUser: User,
  shopperId: string,
  applyCorrection: (
    transaction: Database,
    shopper: StoredUser,
  ) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const shopper = await lockUser(transaction, shopperId);
    if (!shopper) {
      throw createNotFoundError('user', shopperId);
    }
    if (isOwnAccount(staffUser, shopper)) {
      throw new ApiError(
        403,
        'own_account',
        `user ${shopperId} has the caller's mailbox; another staff member must make this correction`,
      );
    }
    return applyCorrection(transaction, shopper);
  });
}

/** Throws if the idempotency key, `request.id`, was used with other parameters. */
export async function isAlreadyApplied(
  transaction: Database,
  request: CorrectionRequest & {amountCents?: number},
): Promise<boolean> {
  const correction = await findCorrection(transaction, request.id);
  if (correction && !isMatch(correction, request)) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      `idempotencyKey ${request.id} was used for a different correction`,
    );
  }
  return correction !== undefined;
}
