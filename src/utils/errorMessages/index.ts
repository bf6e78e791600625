import {getErrorCode} from '@cartpenny/domain';
import {commonErrorMessages} from './common';
import {listErrorMessages} from './lists';
import {offerErrorMessages} from './offers';
import {payoutErrorMessages} from './payouts';
import {receiptErrorMessages} from './receipts';
import {scanErrorMessages} from './scans';
import {ticketErrorMessages} from './tickets';

const messagesByCode: Record<string, string> = {
  ...commonErrorMessages,
  ...listErrorMessages,
  ...offerErrorMessages,
  ...payoutErrorMessages,
  ...receiptErrorMessages,
  ...scanErrorMessages,
  ...ticketErrorMessages,
};

/** Returns the user-facing message of an API error code. */
export function describeErrorCode(code: string): string {
  return messagesByCode[code] ?? 'Something went wrong. Please try again.';
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
