import {getErrorCode} from '@cartpenny/domain';

const MESSAGE_BY_CODE: Record<string, string> = {
  network_error: "Can't reach the server. Check your connection and try again.",
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  mail_unavailable: "The e-mail couldn't be sent. Try again in a minute.",
  database_unavailable: 'The server is busy. Try again in a minute.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: "Your role doesn't allow this.",
  own_payout: 'Another admin must settle your own payout.',
};

/** Staff see the server's technical message where there is no plainer one. */
export function describeError(error: Error): string {
  return MESSAGE_BY_CODE[getErrorCode(error)] ?? error.message;
}
