export interface BudgetTables {
  /** The highest threshold that admins were told of. A changed budget has its own row, so it alerts again. */
  budgetAlerts: {offerId: string; budgetCents: number; percent: number};
}
