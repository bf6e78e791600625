import type {PayoutSettings} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';

export function getPayoutSettings(database: Database): Promise<PayoutSettings> {
  return database
    .selectFrom('payoutSettings')
    .select(['isPaused', 'holdAboveCents'])
    .executeTakeFirstOrThrow();
}

/** Returns false if the settings already had these values. */
export async function savePayoutSettings(
  transaction: Database,
  {isPaused, holdAboveCents}: Partial<PayoutSettings>,
): Promise<boolean> {
  const values = sql`(coalesce(${isPaused ?? null}, is_paused), coalesce(${holdAboveCents ?? null}, hold_above_cents))`;
  const {numAffectedRows} = await sql`
    update payout_settings set (is_paused, hold_above_cents) = ${values}
    where (is_paused, hold_above_cents) <> ${values}`.execute(transaction);
  return Boolean(numAffectedRows);
}
