import {
  MAX_RECEIPT_IMAGE_COUNT,
  PURCHASE_DATE_MESSAGES,
} from '@cartpenny/domain';

export const receiptErrorMessages = {
  ...PURCHASE_DATE_MESSAGES,
  too_many_images: `A receipt can have up to ${MAX_RECEIPT_IMAGE_COUNT} photos. Remove one to add another.`,
  photo_missing: 'That photo is no longer on this phone. Retake it.',
  upload_expired: 'The photos are being uploaded again.',
  activations_unsent: 'Waiting for your activated offers to be sent first.',
  receipt_already_sent: 'This receipt has already been sent.',
  already_decided:
    'This receipt has already been reviewed. Choose Get help to add an offer to it.',
  receipt_not_editable:
    "This receipt earned cash back or is in review, so it can't be changed.",
  receipt_not_withdrawable:
    "This receipt has just been reviewed, so it can't be withdrawn.",
  duplicate_receipt:
    "You've already sent a receipt with this store, date and total.",
  retailer_not_found: 'That store is no longer listed. Choose another.',
  not_activated: "The offer you picked wasn't activated.",
  activated_after_purchase:
    'That date is before you activated the offer you picked.',
  outside_offer_period: "The offer you picked wasn't running on that date.",
  ineligible_retailer: "The offer you picked isn't valid at this store.",
  limit_reached: "You've reached the limit of the offer you picked.",
};
