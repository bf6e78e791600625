import {formatCents} from '@cartpenny/domain';
import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {
  own_payout: 'Another admin must decide on your own payout.',
  payout_not_settleable:
    'That payout is already settled, or is still being sent automatically.',
  payout_not_held: 'Someone has already decided on this payout.',
  hold_changed:
    'This payout is now held for another reason too. Check it and try again.',
  shopper_suspended:
    'This shopper is suspended. Restore the account first, or refuse the payout.',
  payout_exceeds_balance:
    "The shopper's balance no longer covers this payout. Refuse it instead.",
  own_account: "You can't change your own account. Ask a colleague.",
  goodwill_limit_exceeded: ({details}) =>
    `Your role can give a shopper up to ${formatCents(Number(details.limitCents))} in 24 hours, and ${formatCents(Number(details.remainingCents))} of that is left.`,
};
