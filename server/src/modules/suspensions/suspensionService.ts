import {ApiError} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {findSuspension} from './suspensionRepository';

/** A suspension starts and ends under the user lock, so the result holds while the caller has that lock. */
export async function isSuspended(
  database: Database,
  user: {authSubject: string},
): Promise<boolean> {
  return (await findSuspension(database, user)) !== null;
}

export async function assertNotSuspended(
  database: Database,
  user: {id: string; authSubject: string},
): Promise<void> {
  if (await isSuspended(database, user)) {
    throw new ApiError(
      403,
      'account_suspended',
      `earning and cash-out are suspended for user ${user.id}`,
    );
  }
}
