import {sql} from 'kysely';
import type {ServerContext} from '../context';
import type {Database} from '../database/schema';

const DEFAULT_MAX_ATTEMPT_COUNT = 25;

interface JobOptions {
  maxAttemptCount?: number;
  /** Lower values run first. */
  priority?: number;
}

interface EnqueueOptions {
  delayMs?: number;
  /** Replaces the waiting job of this type that has the same key. */
  key?: string;
}

export interface JobHandler {
  name: string;
  /** A crontab schedule in UTC, for a periodic job. */
  schedule?: string;
  run(context: ServerContext, payload: never): Promise<void>;
}

interface JobType<Payload> {
  /** The job becomes visible to workers when `transaction` commits. */
  enqueue(
    transaction: Database,
    payload: Payload,
    options?: EnqueueOptions,
  ): Promise<void>;
  /** `run` must be idempotent: a job runs again after a failure or a crash. */
  createHandler(
    run: (context: ServerContext, payload: Payload) => Promise<void>,
  ): JobHandler;
}

/** Declares a job. Payloads hold ids only, because the queue is not erased with an account. */
export function defineJob<Payload extends object>(
  name: string,
  {maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT, priority = 0}: JobOptions = {},
): JobType<Payload> {
  return {
    async enqueue(transaction, payload, {delayMs = 0, key} = {}) {
      await sql`select graphile_worker.add_job(
        ${name},
        ${JSON.stringify(payload)}::json,
        run_at => now() + ${delayMs} * interval '1 millisecond',
        max_attempts => ${maxAttemptCount},
        job_key => ${key === undefined ? null : `${name}:${key}`},
        priority => ${priority}
      )`.execute(transaction);
    },
    createHandler: run => ({name, run}),
  };
}
