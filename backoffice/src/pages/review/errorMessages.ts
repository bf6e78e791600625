import {RECEIPT_WINDOW_DAYS, type ApprovalRefusal} from '@cartpenny/domain';
import type {ErrorMessages} from '../../errors/commonMessages';

/** Text for the reviewer. */
export const REFUSAL_MESSAGES: Record<ApprovalRefusal, string> = {
  duplicate_receipt: 'This purchase was already credited on another receipt.',
  purchase_date_too_old: `The date is more than ${RECEIPT_WINDOW_DAYS} days before the receipt was sent.`,
  purchase_date_in_future: 'The date is after the day the receipt was sent.',
  retailer_required: 'Choose the store to approve.',
  total_required: 'Enter the total to approve.',
  offer_undecided: 'Approve or refuse each claimed offer.',
  no_offer_approved:
    'No offer is approved. Approve one, or reject the receipt.',
  flags_not_acknowledged: 'Confirm that you checked the flags.',
  receipt_not_decided: 'This receipt is still in the review queue.',
  purchase_values_final:
    "The store, date and total of a credited receipt can't change.",
  not_cash_back: 'This is a checkout coupon, not cash back.',
  not_activated: "The shopper didn't activate this offer.",
  activated_after_purchase: 'Activated after the purchase date.',
  outside_offer_period: "Bought outside the offer's dates.",
  ineligible_retailer: 'Not valid at this store.',
  limit_reached: "The shopper has reached this offer's limit.",
  already_credited: 'This purchase has already earned this offer.',
  unit_already_used:
    'Its item has earned another offer. One item earns one offer.',
  not_a_purchase: 'Only a completed purchase earns cash back.',
  account_suspended: "This shopper is suspended and can't be credited.",
  quantity_too_low: 'Too few units for this offer.',
};

export const errorMessages: ErrorMessages = {
  ...REFUSAL_MESSAGES,
  own_receipt: 'Another reviewer must decide your own receipt.',
  already_decided: 'That receipt was already decided.',
  receipt_leased: 'Another reviewer has that receipt now.',
  sample_already_checked:
    'Another reviewer has checked that sample, with a different result.',
  undo_expired: 'Too late to undo: that decision has taken effect.',
};
