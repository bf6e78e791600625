import {
  CLEARING_PERIOD_HOURS,
  MAX_PAYOUT_CENTS,
  MIN_PAYOUT_CENTS,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';

/** Each query selects the ids that violate the invariant. */
const VIOLATION_QUERIES: Record<string, RawBuilder<{id: string}>> = {
  'no debit exceeds the balance available when it was written': sql`
    select debit.id from reward_entries debit
    join reward_entries entry on entry.user_id = debit.user_id and entry.sequence_number <= debit.sequence_number
    where debit.amount_cents < 0 and debit.reversed_at is null and entry.reversed_at is null
      and (entry.amount_cents < 0 or entry.available_at <= debit.created_at)
    group by debit.id having sum(entry.amount_cents) < 0`,
  'every payout has one debit with its user and amount': sql`
    select payouts.id from payouts left join reward_entries debit on debit.payout_id = payouts.id
    where (debit.user_id, -debit.amount_cents) is distinct from (payouts.user_id, payouts.amount_cents)`,
  'a debit is reversed if and only if its payout failed': sql`
    select payouts.id from payouts join reward_entries debit on debit.payout_id = payouts.id
    where (debit.reversed_at is not null) <> (payouts.status = 'failed')`,
  'every payout is within the amount limits': sql`
    select id from payouts where amount_cents not between ${MIN_PAYOUT_CENTS} and ${MAX_PAYOUT_CENTS}`,
  'every unsettled payout is scheduled or assigned to staff': sql`
    select id from payouts where status = 'requested' and next_attempt_at is null and not needs_staff`,
  'every credit clears one clearing period after approval': sql`
    select id from reward_entries where available_at <> created_at + ${CLEARING_PERIOD_HOURS} * interval '1 hour'`,
  "every credit of an existing account has its activation's amount": sql`
    select credit.id from reward_entries credit join users on users.id = credit.user_id
    left join activations using (user_id, offer_id)
    where credit.amount_cents > 0 and activations.amount_cents is distinct from credit.amount_cents`,
  'credits and credited claims correspond one to one': sql`
    select receipt_id as id
    from (select receipt_id, offer_id, count(*) as credit_count from reward_entries
      where receipt_id is not null group by receipt_id, offer_id) credits
    full join (select * from receipt_claims where result = 'credited') claims using (receipt_id, offer_id)
    where credit_count is distinct from 1 or result is null`,
  "every credit belongs to its user's approved receipt": sql`
    select credit.id from reward_entries credit join receipts on receipts.id = credit.receipt_id
    where receipts.user_id <> credit.user_id or receipts.status not in ('approved', 'partially_approved')`,
  'redemption counts cover every credit': sql`
    select users.id from reward_entries credit join users on users.id = credit.user_id
    left join redemptions on redemptions.offer_id = credit.offer_id
      and redemptions.auth_subject = coalesce(users.mailbox_subject, users.auth_subject)
    where credit.amount_cents > 0
    group by users.id, credit.offer_id having count(*) > coalesce(max(redeemed_count), 0)`,
};

interface InvariantResult {
  invariant: string;
  violatingIds: string[];
}

/** Checks every money invariant that no table constraint enforces, on one snapshot. */
export function checkLedgerInvariants(
  database: Database,
): Promise<InvariantResult[]> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      await sql`set local statement_timeout = 0`.execute(transaction);
      const results: InvariantResult[] = [];
      for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
        const {rows} = await query.execute(transaction);
        results.push({invariant, violatingIds: rows.map(({id}) => id)});
      }
      return results;
    });
}
