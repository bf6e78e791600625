import type {BudgetUsage} from '@cartpenny/domain';
import {sql, type AliasedRawBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {getMinClaimableEndsAt, honoredUntil, selectIsEndable} from '../offers';

export interface OfferBudget extends BudgetUsage {
  id: string;
  title: string;
  isEndable: boolean;
  /** The highest alert sent for the current budget, or 0. */
  alertedPercent: number;
}

const offerCredits = sql`from reward_entries credit where credit.offer_id = offers.id and credit.reversed_at is null`;

const costCents = sql<number>`(select coalesce(sum(credit.amount_cents), 0) ${offerCredits})`;

/** A mailbox's claims beyond `maxPerUser` cannot be paid. Counting them would let one shopper end the offer for everyone. */
const inReviewCents = sql<number>`(
  select coalesce(sum(claims.amount_cents), 0) from (
    select activations.amount_cents, offer_versions.max_per_user, mailbox_subject,
      row_number() over (partition by coalesce(mailbox_subject, auth_subject)
        order by offer_versions.max_per_user, activations.amount_cents desc) as claim_number
    from receipt_claims
    join receipts on receipts.id = receipt_claims.receipt_id
    join users on users.id = receipts.user_id
    join activations on (activations.user_id, activations.offer_id) = (users.id, offers.id)
    join offer_versions on (offer_versions.offer_id, offer_versions.version) = (offers.id, activations.offer_version)
    where receipt_claims.offer_id = offers.id and receipt_claims.result = 'pending'
  ) claims
  where claim_number <= claims.max_per_user - coalesce(
    (select redeemed_count from redemptions where (auth_subject, offer_id) = (mailbox_subject, offers.id)), 0))`;

/** Every activation redeemed to its limit, and the credits of deleted accounts, which have no activation. */
const maxCostCents = sql<number>`(
  select coalesce(sum(activations.amount_cents * offer_versions.max_per_user), 0) from activations
  join offer_versions using (offer_id)
  where offer_id = offers.id and offer_versions.version = activations.offer_version
) + (
  select coalesce(sum(credit.amount_cents), 0) ${offerCredits}
    and not exists (select from activations where offer_id = offers.id and user_id = credit.user_id))`;

const alertedPercent = sql<number>`coalesce(
  (select percent from budget_alerts where (offer_id, budget_cents) = (offers.id, offers.budget_cents)), 0)`;

/** The money figures of the selected row of `offers`. */
export function selectBudgetUsage(
  now: Date,
): [
  AliasedRawBuilder<number, 'costCents'>,
  AliasedRawBuilder<number, 'inReviewCents'>,
  AliasedRawBuilder<number, 'worstCaseCents'>,
] {
  return [
    costCents.as('costCents'),
    inReviewCents.as('inReviewCents'),
    sql<number>`case when cash_back and ${honoredUntil} >= ${getMinClaimableEndsAt(now)}
      then ${maxCostCents} else ${costCents} + ${inReviewCents} end`.as(
      'worstCaseCents',
    ),
  ];
}

/** Omits the offers that have no budget. */
export function listBudgets(
  database: Database,
  offerIds: string[],
  now: Date,
): Promise<OfferBudget[]> {
  return database
    .selectFrom('offers')
    .select([
      'id',
      'title',
      'budgetCents',
      costCents.as('costCents'),
      inReviewCents.as('inReviewCents'),
      selectIsEndable(now).as('isEndable'),
      alertedPercent.as('alertedPercent'),
    ])
    .where(sql<boolean>`id = any(${offerIds})`)
    .where('budgetCents', 'is not', null)
    .$narrowType<{budgetCents: number}>()
    .orderBy('id')
    .execute();
}

export async function saveAlert(
  transaction: Database,
  alert: Tables['budgetAlerts'],
): Promise<void> {
  await transaction
    .insertInto('budgetAlerts')
    .values(alert)
    .onConflict(conflict =>
      conflict
        .columns(['offerId', 'budgetCents'])
        .doUpdateSet({percent: alert.percent}),
    )
    .execute();
}
