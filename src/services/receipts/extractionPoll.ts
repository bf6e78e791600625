import {ApiError, NO_RESPONSE_STATUS} from '@cartpenny/domain';

export const POLL_TIMEOUT_SECONDS = 10;

/** Ends a sync task whose poll timed out, so that it polls again with backoff. */
export class ExtractionPendingError extends ApiError {
  constructor(subject: string) {
    super(
      NO_RESPONSE_STATUS,
      'extraction_pending',
      `the extraction of ${subject} did not finish within ${POLL_TIMEOUT_SECONDS} s`,
    );
  }
}
