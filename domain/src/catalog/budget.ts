export const BUDGET_WARNING_PERCENT = 80;

export interface BudgetUsage {
  budgetCents: number;
  costCents: number;
  inReviewCents: number;
}

/** Rounds down, so that 100 means that the budget is reached. It exceeds 100 when purchases are honored after that. */
export function calculateBudgetPercent({
  budgetCents,
  costCents,
  inReviewCents,
}: BudgetUsage): number {
  return Math.floor((100 * (costCents + inReviewCents)) / budgetCents);
}
