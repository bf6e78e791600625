import {
  BUDGET_WARNING_PERCENT,
  calculateBudgetPercent,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {listAdmins} from '../auth';
import {recordAuditEntry} from '../audit';
import {endOfferEarly, lockLimitedOffers, lockOfferWrites} from '../offers';
import {budgetMailJob} from './budgetMail';
import {listBudgets, saveAlert, type OfferBudget} from './budgetRepository';

/** Highest first: a claim that passes both sends one alert. */
const ALERT_PERCENTS = [100, BUDGET_WARNING_PERCENT];

function isEndDue(budget: OfferBudget): boolean {
  return budget.isEndable && calculateBudgetPercent(budget) >= 100;
}

function findDueAlertPercent(budget: OfferBudget): number | undefined {
  const usedPercent = calculateBudgetPercent(budget);
  return ALERT_PERCENTS.find(
    percent => percent > budget.alertedPercent && usedPercent >= percent,
  );
}

async function applyBudget(
  transaction: Database,
  budget: OfferBudget,
  now: Date,
): Promise<void> {
  const {id: offerId, budgetCents, costCents, inReviewCents} = budget;
  if (isEndDue(budget)) {
    await endOfferEarly(transaction, offerId, now);
    await recordAuditEntry(transaction, {
      staffUserId: null,
      action: 'offer.end',
      subjectId: offerId,
      details: {budgetCents, costCents, inReviewCents},
      createdAt: now,
    });
  }
  const percent = findDueAlertPercent(budget);
  if (percent) {
    const alert = {offerId, budgetCents, percent};
    await saveAlert(transaction, alert);
    for (const admin of await listAdmins(transaction)) {
      await budgetMailJob.enqueue(transaction, {...alert, adminId: admin.id});
    }
  }
}

/** As `enforceBudgets`, for a transaction that holds `lockOfferWrites` and so must not wait for a claim's lock. */
export async function applyBudgets(
  transaction: Database,
  offerIds: string[],
  now: Date,
): Promise<void> {
  if (offerIds.length > 0) {
    for (const budget of await listBudgets(transaction, offerIds, now)) {
      await applyBudget(transaction, budget, now);
    }
  }
}

/**
 * Ends each offer whose credits and claims in review reach its budget, and alerts the admins. It refuses
 * no claim. Call it as the last step of a transaction that adds claims or credits: the locks that
 * let each transaction count the earlier ones' rows are held until it commits.
 */
export async function enforceBudgets(
  transaction: Database,
  offerIds: string[],
  now: Date,
): Promise<void> {
  const limitedIds = await lockLimitedOffers(
    transaction,
    'budgetCents',
    offerIds,
  );
  if (limitedIds.length === 0) {
    return;
  }
  const budgets = await listBudgets(transaction, limitedIds, now);
  if (budgets.some(budget => isEndDue(budget) || findDueAlertPercent(budget))) {
    await lockOfferWrites(transaction);
    // The lock's previous holder can have changed the budgets, so they are read again.
    await applyBudgets(transaction, limitedIds, now);
  }
}
