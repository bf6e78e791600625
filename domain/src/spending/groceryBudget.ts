import {z} from 'zod';
import {parseAmountCents} from '../common';

const WARNING_PERCENT = 70;
const CRITICAL_PERCENT = 90;

export interface GroceryBudgetUsage {
  /** Rounded down, so that it reaches a threshold together with `level`. */
  usedPercent: number;
  /** Negative over the budget. */
  remainingCents: number;
  level: 'normal' | 'warning' | 'critical';
}

export function calculateGroceryBudgetUsage(
  budgetCents: number,
  spentCents: number,
): GroceryBudgetUsage {
  const usedPercent = Math.max(0, Math.floor((100 * spentCents) / budgetCents));
  const raisedLevel = usedPercent < CRITICAL_PERCENT ? 'warning' : 'critical';
  return {
    usedPercent,
    remainingCents: budgetCents - spentCents,
    level: usedPercent < WARNING_PERCENT ? 'normal' : raisedLevel,
  };
}

/** An empty or zero amount gives null, which removes the budget. */
export const groceryBudgetFormSchema = z
  .object({
    amount: z
      .string()
      .trim()
      .refine(
        text => text === '' || parseAmountCents(text) !== null,
        'Enter an amount in dollars, like 600',
      ),
  })
  .transform(({amount}) => ({budgetCents: parseAmountCents(amount) || null}));
