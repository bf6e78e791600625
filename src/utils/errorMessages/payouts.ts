import {
  formatCents,
  formatDecimalAmount,
  MAX_PAYOUT_CENTS,
  MIN_PAYOUT_CENTS,
} from '@cartpenny/domain';

export const payoutErrorMessages = {
  below_minimum: `Minimum ${formatDecimalAmount(MIN_PAYOUT_CENTS)}`,
  above_maximum: `Cash out up to ${formatCents(MAX_PAYOUT_CENTS)} at a time`,
  insufficient_balance: "That's more than your available balance",
  account_suspended:
    'Cash back is suspended on your account. Contact support for help.',
  payout_not_cancelable: 'This cash out can no longer be canceled.',
};
