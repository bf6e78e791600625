import {SECOND_MS} from '@cartpenny/domain';
import type {RequestHandler} from 'express';
import {randomUUID} from 'node:crypto';
import type {Logger} from 'pino';
import {requestDurationHistogram} from './metrics';

/** Assigns a request id and records the route pattern only: URLs carry invite tokens, barcodes and locations. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = performance.now() - startTime;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      requestDurationHistogram.observe(labels, durationMs / SECOND_MS);
      logger.info(
        {requestId, ...labels, durationMs: Math.round(durationMs)},
        'request completed',
      );
    });
    next();
  };
}
