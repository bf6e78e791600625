import {
  CLEARING_PERIOD_HOURS,
  MAX_ADMIN_GOODWILL_CENTS,
  MAX_PAYOUT_CENTS,
  MIN_PAYOUT_CENTS,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';

/** Each query selects the ids that violate the invariant. */
const VIOLATION_QUERIES: Record<string, RawBuilder<{id: string}>> = {
  // The credits that covered a recovered payout may have been lost with it.
  'no debit exceeds the balance available when it was written': sql`
    select debit.id from reward_entries debit join payouts on payouts.id = debit.payout_id
    join reward_entries entry on entry.user_id = debit.user_id and entry.sequence_number <= debit.sequence_number
    where debit.reversed_at is null and not payouts.is_recovered
      and case when entry.amount_cents < 0 then entry.reversed_at is null
        else debit.created_at between entry.available_at and coalesce(entry.reversed_at, 'infinity') end
    group by debit.id having sum(entry.amount_cents) < 0`,
  'every payout has one debit with its user and amount': sql`
    select payouts.id from payouts left join reward_entries debit on debit.payout_id = payouts.id
    where (debit.user_id, -debit.amount_cents) is distinct from (payouts.user_id, payouts.amount_cents)`,
  'a debit is reversed if and only if its payout failed': sql`
    select payouts.id from payouts join reward_entries debit on debit.payout_id = payouts.id
    where (debit.reversed_at is not null) <> (payouts.status = 'failed')`,
  'every payout is within the amount limits': sql`
    select id from payouts where amount_cents not between ${MIN_PAYOUT_CENTS} and ${MAX_PAYOUT_CENTS}`,
  'every unsettled payout is scheduled, held or assigned to staff': sql`
    select id from payouts where status = 'requested' and next_attempt_at is null and not (is_held or needs_staff)`,
  'no held payout is sent or scheduled': sql`
    select id from payouts
    where is_held and (status <> 'requested' or num_nonnulls(first_sent_at, next_attempt_at) > 0)`,
  'every reversal and goodwill credit of an existing account has its reason': sql`
    select coalesce(expected.id, corrections.entry_id) as id
    from (select credit.id, user_id, kind from reward_entries credit join users on users.id = user_id,
      lateral (values ('reversal', reversed_at is not null), ('goodwill', offer_id is null)) kinds (kind, is_expected)
      where amount_cents > 0 and is_expected) expected
    full join (select * from corrections where entry_id is not null) corrections
      on (corrections.entry_id, corrections.user_id, corrections.kind) = (expected.id, expected.user_id, expected.kind)
    where expected.id is null or corrections.id is null`,
  'every goodwill credit is within the limit and was granted by someone else': sql`
    select credit.id from reward_entries credit
    where amount_cents > 0 and offer_id is null and (amount_cents > ${MAX_ADMIN_GOODWILL_CENTS} or not exists (
      select from audit_entries where subject_id = credit.user_id::text and action = 'credit.grant'
        and staff_user_id <> credit.user_id
        and details @> jsonb_build_object('entryId', credit.id, 'amountCents', credit.amount_cents)))`,
  // The minute allows for clock skew between processes.
  'no payout was requested or first sent during a suspension': sql`
    select payouts.id from suspensions join users using (auth_subject) join payouts on payouts.user_id = users.id
    where greatest(payouts.created_at, first_sent_at) > suspensions.created_at + interval '1 minute'
      and not is_recovered`,
  'the balances of deleted accounts, and no others, are forfeited': sql`
    select entry.id from reward_entries entry left join users on users.id = entry.user_id
    where case when users.id is null then num_nonnulls(forfeited_at, reversed_at) = 0
      else forfeited_at is not null end`,
  'no entry is reversed or forfeited before it was written': sql`
    select id from reward_entries where least(reversed_at, forfeited_at) < created_at`,
  'every credit clears one clearing period after approval': sql`
    select id from reward_entries where available_at <> created_at + ${CLEARING_PERIOD_HOURS} * interval '1 hour'`,
  "every credit of an existing account has its activation's amount": sql`
    select credit.id from reward_entries credit join users on users.id = credit.user_id
    left join activations using (user_id, offer_id)
    where credit.offer_id is not null and activations.amount_cents is distinct from credit.amount_cents`,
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
    where credit.offer_id is not null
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
