import express, {type Express} from 'express';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {ServerContext} from '../context';
import {createErrorHandler} from './errorHandler';
import {mountHealthRoutes} from './health';

const DATABASE_GAUGES = [
  {
    name: 'cartpenny_jobs_due',
    help: 'Jobs that are due and not running',
    query:
      'select count(*) as value from graphile_worker.jobs where run_at <= now() and locked_at is null and attempts < max_attempts',
  },
  {
    name: 'cartpenny_jobs_retrying',
    help: 'Jobs that failed and will run again',
    query:
      'select count(*) as value from graphile_worker.jobs where last_error is not null and attempts < max_attempts',
  },
  {
    name: 'cartpenny_decisions_overdue',
    help: 'Review decisions that should have taken effect over two minutes ago',
    query:
      "select count(*) as value from review_decisions where status = 'scheduled' and apply_at < now() - interval '2 minutes'",
  },
  {
    name: 'cartpenny_payouts_overdue',
    help: 'Payouts whose next attempt was due over two minutes ago',
    query:
      "select count(*) as value from payouts where next_attempt_at < now() - interval '2 minutes'",
  },
  {
    name: 'cartpenny_receipts_waiting',
    help: 'Receipts that await a decision',
    query:
      "select count(*) as value from receipts where status in ('submitted', 'in_review')",
  },
  {
    name: 'cartpenny_payouts_unresolved',
    help: 'Payouts with no final result',
    query: "select count(*) as value from payouts where status = 'requested'",
  },
  {
    name: 'cartpenny_payouts_needing_staff',
    help: 'Payouts that an admin must settle, release or refuse',
    query: 'select count(*) as value from payouts where is_held or needs_staff',
  },
];

export const requestDurationHistogram = new Histogram({
  name: 'cartpenny_http_request_duration_seconds',
  help: 'Duration of HTTP requests by route pattern',
  labelNames: ['method', 'route', 'status'],
  registers: [],
});

/** The operator's endpoints. They listen on their own port, which is never the public one. */
export function createMetricsApp(context: ServerContext): Express {
  const {pool, logger} = context;
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  registry.registerMetric(requestDurationHistogram);
  for (const {name, help, query} of DATABASE_GAUGES) {
    registry.registerMetric(
      new Gauge({
        name,
        help,
        registers: [],
        async collect(): Promise<void> {
          // The process metrics must stay readable while the database is down.
          this.set(
            await pool.query(query).then(
              ({rows}) => rows[0].value,
              () => NaN,
            ),
          );
        },
      }),
    );
  }

  const app = express().disable('x-powered-by');
  mountHealthRoutes(app, context);
  app.get('/metrics', async (_request, response) =>
    response.type(registry.contentType).send(await registry.metrics()),
  );
  return app.use(createErrorHandler(logger));
}
