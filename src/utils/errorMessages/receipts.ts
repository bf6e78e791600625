import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_RECEIPT_IMAGE_COUNT,
  PURCHASE_DATE_MESSAGES,
} from '@cartpenny/domain';

export const receiptErrorMessages = {
  ...PURCHASE_DATE_MESSAGES,
  too_many_images: `A receipt can have up to ${MAX_RECEIPT_IMAGE_COUNT} photos. Remove one to add another.`,
  photo_missing: 'That photo is no longer on this phone. Retake it.',
  too_many_files:
    'This receipt already has a file. Add the other one as a new receipt.',
  document_encrypted:
    'That file is locked with a password. Save a copy without one, or add screenshots.',
  document_corrupt:
    "That file is damaged and can't be opened. Download it again, or add screenshots.",
  document_too_large: `That file is too large. Use one under ${MAX_DOCUMENT_BYTES / 2 ** 20} MB with only the receipt in it, or add screenshots.`,
  document_too_many_pages: `That is more than ${MAX_DOCUMENT_PAGE_COUNT} pages. Save or copy only the receipt, or add screenshots.`,
  document_unsupported:
    "That file is empty or of a kind we can't read. Use a PDF, a saved e-mail or web page, text or screenshots.",
  document_unreadable:
    "We couldn't read that file. Add it again, or add screenshots.",
  document_missing: 'That file is no longer on this phone. Add it again.',
  upload_expired: 'Your receipt is being uploaded again.',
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
