import {ApiError} from '@cartpenny/domain';
import type {ErrorRequestHandler} from 'express';
import {STATUS_CODES} from 'node:http';
import type {Logger} from 'pino';
import {isDatabaseUnavailable} from '../database/connection';

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      503,
      'database_unavailable',
      'the database is unreachable or timed out; retry the request',
    );
  }
  // Express and its body parsers mark the caller's faults with a 4xx status.
  const {
    status = 500,
    expose,
    message,
  } = Object(error) as {status?: number; expose?: boolean; message: string};
  return status >= 400 && status < 500
    ? new ApiError(
        status,
        CODE_BY_STATUS[status] ?? 'invalid_request',
        expose ? message : String(STATUS_CODES[status]),
      )
    : new ApiError(500, 'internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error(
        {error, requestId: response.get('X-Request-Id')},
        'request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(apiError.details.retryAfterSeconds));
    }
    response.status(apiError.status).json(apiError);
  };
}
