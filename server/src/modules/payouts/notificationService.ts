import {
  formatCents,
  formatCount,
  formatPayoutDestination,
  getCalendarDate,
  PAYOUT_METHOD_LABELS,
  type Payout,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {defineMailJob} from '../../jobs/mailJob';
import {listAdmins} from '../auth';
import {createNotification} from '../notifications';
import type {PayoutRow} from './payoutRepository';
import {countActionablePayouts, findStaffPayout} from './searchRepository';

/** The status that a payout reached. For `requested`, the event is its first hold or delay. */
type PayoutEvent = Payout['status'];

function describePayoutEvent(
  payout: Payout,
  event: PayoutEvent,
): {title: string; body: string} {
  const amount = formatCents(payout.amountCents);
  switch (event) {
    case 'requested':
      return {
        title: payout.isHeld ? 'Cash out on hold' : 'Cash out delayed',
        body: `Your ${amount} is held for you while we check this cash out. We'll tell you when that's done.`,
      };
    case 'sent':
      return {
        title: 'Cash out sent',
        body: `${amount} is in your ${PAYOUT_METHOD_LABELS[payout.method]} account.`,
      };
    case 'failed':
      return {
        title: payout.isCancelRequested
          ? 'Cash out canceled'
          : 'Cash out failed',
        body: payout.failureMessage
          ? `We didn't send your ${amount} or take it from your balance. ${payout.failureMessage}`
          : `${amount} is back in your available balance.`,
      };
  }
}

export const mailPayoutJob = defineMailJob(
  'mail_payout',
  async (
    {database},
    {payoutId, event}: {payoutId: string; event: PayoutEvent},
  ) => {
    const payout = await findStaffPayout(database, payoutId);
    // After an SMTP outage, an earlier event's mail could follow the later one's.
    if (!payout?.userEmail || payout.status !== event) {
      return null;
    }
    const {title, body} = describePayoutEvent(payout, event);
    return {
      to: payout.userEmail,
      subject: `${title}: ${formatCents(payout.amountCents)}`,
      text: [
        body,
        payout.destination &&
          `${PAYOUT_METHOD_LABELS[payout.method]} account: ${formatPayoutDestination(payout.destination)}`,
        "For details or help, open Cartpenny and go to Rewards, then Activity. If you didn't ask for this cash out, contact support from there right away.",
      ]
        .filter(Boolean)
        .join('\n\n'),
    };
  },
);

/** Tells the user of the payout's current status, in the app and by e-mail. */
export async function notifyPayoutStatus(
  transaction: Database,
  payout: PayoutRow,
  now: Date,
): Promise<void> {
  await createNotification(transaction, {
    userId: payout.userId,
    ...describePayoutEvent(payout, payout.status),
    url: `cartpenny://payouts/${payout.id}`,
    deliverAt: now,
  });
  await mailPayoutJob.enqueue(transaction, {
    payoutId: payout.id,
    event: payout.status,
  });
}

export const mailAdminReminderJob = defineMailJob(
  'mail_payout_reminder',
  async ({database, config}, {userId}: {userId: string; date: string}) => {
    const admin = (await listAdmins(database)).find(({id}) => id === userId);
    const payoutCount = await countActionablePayouts(database);
    return admin && payoutCount > 0
      ? {
          to: admin.email,
          subject: `Cartpenny: ${formatCount(payoutCount, 'payout')} waiting for an admin`,
          text: `Shoppers are waiting for payouts that are held or have no result from PayPal.\n\n${config.PUBLIC_URL}/backoffice/payouts`,
        }
      : null;
  },
);

/** E-mails each admin at most once a day while a payout needs one. */
export async function remindAdmins({
  database,
  clock,
}: ServerContext): Promise<void> {
  if ((await countActionablePayouts(database)) > 0) {
    const date = getCalendarDate(clock.now(), 'UTC');
    for (const {id: userId} of await listAdmins(database)) {
      await mailAdminReminderJob.enqueue(database, {userId, date});
    }
  }
}
