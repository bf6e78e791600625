import {formatCents} from '@cartpenny/domain';
import type {JobHandler} from '../../jobs/job';
import {defineMailJob} from '../../jobs/mailJob';
import {listAdmins} from '../auth';
import {listBudgets} from './budgetRepository';
import type {BudgetTables} from './budgetTables';

type BudgetMail = BudgetTables['budgetAlerts'] & {adminId: string};

export const budgetMailJob = defineMailJob(
  'mail_budget_alert',
  async (
    {database, clock},
    {adminId, offerId, budgetCents, percent}: BudgetMail,
  ) => {
    const admin = (await listAdmins(database)).find(({id}) => id === adminId);
    const [budget] = await listBudgets(database, [offerId], clock.now());
    if (!admin || !budget) {
      return null;
    }
    const {title, costCents, inReviewCents} = budget;
    return {
      to: admin.email,
      subject: `${percent}% of the budget is used: ${title}`,
      text: [
        `The offer "${title}" has reached ${percent}% of its ${formatCents(budgetCents)} budget.`,
        `Spent: ${formatCents(costCents)}\nIn review: ${formatCents(inReviewCents)}`,
        percent < 100
          ? 'It will end when the budget is used up. To keep it running, raise its budget under Offers in the back office.'
          : 'It has ended. Purchases already made are still paid, so its cost can rise further. To restart it, raise its budget and give it a new last day under Offers in the back office.',
      ].join('\n\n'),
    };
  },
);

export const budgetJobHandlers: JobHandler[] = [budgetMailJob.handler];
