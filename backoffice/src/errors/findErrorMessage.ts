import {ApiError} from '@cartpenny/domain';
import {
  commonMessages,
  messagesByStatus,
  type ErrorMessages,
} from './commonMessages';

const UNEXPECTED_ERROR_MESSAGE =
  'Something went wrong. Try again, and tell an operator if it keeps happening.';

/** Looks `error` up in `pageMessages`, then in the common messages, then by HTTP status. */
export function findErrorMessage(
  error: unknown,
  pageMessages: ErrorMessages,
): string {
  if (!(error instanceof ApiError)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  const message =
    pageMessages[error.code] ??
    commonMessages[error.code] ??
    messagesByStatus[error.status] ??
    UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(error);
}
