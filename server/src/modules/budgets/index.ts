export {budgetJobHandlers} from './budgetMail';
export {selectBudgetUsage} from './budgetRepository';
export {applyBudgets, enforceBudgets} from './budgetService';
export type {BudgetTables} from './budgetTables';
