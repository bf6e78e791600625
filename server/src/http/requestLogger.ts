import type {RequestHandler} from 'express';
import {randomUUID} from 'node:crypto';
import type {Logger} from 'pino';

/** Assigns a request id and logs the route pattern only: URLs carry invite tokens, barcodes and locations. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.set('X-Request-Id', requestId);
    response.once('finish', () => {
      logger.info(
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request completed',
      );
    });
    next();
  };
}
