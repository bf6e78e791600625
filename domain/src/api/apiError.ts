import {z} from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The status of an ApiError for a request that received no API response. */
export const NO_RESPONSE_STATUS = 0;

/** A refusal or failure. `message` is technical; clients map `code` to their users' words. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON(): ErrorBody {
    return {code: this.code, message: this.message, details: this.details};
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unexpected_error';
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true if the server refused the request and would refuse an identical one. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Missing and forbidden resources share this error, so that ids cannot be probed. */
export function createNotFoundError(
  resourceName: string,
  id: string,
): ApiError {
  return new ApiError(
    404,
    'not_found',
    `${resourceName} ${id} does not exist or is not accessible`,
  );
}
