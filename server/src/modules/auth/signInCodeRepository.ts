import type {Database} from '../../database/schema';

export async function replaceSignInCode(
  database: Database,
  authSubject: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  const values = {codeHash, expiresAt, attemptCount: 0};
  await database
    .insertInto('signInCodes')
    .values({authSubject, ...values})
    .onConflict(conflict => conflict.column('authSubject').doUpdateSet(values))
    .execute();
}

/** Atomically counts an attempt and returns the total, or null if there is no unexpired code. */
export async function countCodeAttempt(
  database: Database,
  authSubject: string,
  now: Date,
): Promise<number | null> {
  const row = await database
    .updateTable('signInCodes')
    .set(expression => ({attemptCount: expression('attemptCount', '+', 1)}))
    .where('authSubject', '=', authSubject)
    .where('expiresAt', '>', now.toISOString())
    .returning('attemptCount')
    .executeTakeFirst();
  return row?.attemptCount ?? null;
}

/** Returns true for exactly one caller that presents the stored hash. */
export async function deleteMatchingCode(
  database: Database,
  authSubject: string,
  codeHash: string,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('signInCodes')
    .where('authSubject', '=', authSubject)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
