import {SECOND_MS} from '@cartpenny/domain';
import type {WorkerEvents} from 'graphile-worker';
import type {Config} from '../config';
import {CONNECTION_TIMEOUT_MS} from '../database/connection';

const CHECK_INTERVAL_MS = SECOND_MS;

interface Watchdog {
  recordActivity(): void;
  stop(): void;
}

/**
 * Calls `onStall` if the worker has capacity and no poll of the queue returns or
 * fails in time. PostgreSQL's statement timeout cannot end a query on a half-open connection.
 */
export function startWatchdog(
  events: WorkerEvents,
  config: Pick<Config, 'STATEMENT_TIMEOUT_MS' | 'WORKER_CONCURRENCY'>,
  onStall: (error: Error) => void,
): Watchdog {
  const timeoutMs = CONNECTION_TIMEOUT_MS + 2 * config.STATEMENT_TIMEOUT_MS;
  let runningJobCount = 0;
  let inactiveMs = 0;
  let jobCapacity = config.WORKER_CONCURRENCY;
  const recordActivity = (jobCountChange: number = 0): void => {
    runningJobCount += jobCountChange;
    inactiveMs = 0;
  };
  events.on('worker:getJob:empty', () => recordActivity());
  events.on('worker:getJob:error', () => recordActivity());
  events.on('job:start', () => recordActivity(1));
  events.on('job:complete', () => recordActivity(-1));
  // A stopping pool does not poll while it finishes its jobs.
  events.on('pool:gracefulShutdown', () => (jobCapacity = 1));
  events.on('pool:create', () => (jobCapacity = config.WORKER_CONCURRENCY));

  const timer = setInterval(() => {
    inactiveMs += CHECK_INTERVAL_MS;
    if (inactiveMs > timeoutMs && runningJobCount < jobCapacity) {
      onStall(new Error(`no poll of the job queue ended in ${timeoutMs} ms`));
    }
  }, CHECK_INTERVAL_MS);
  return {recordActivity, stop: () => clearInterval(timer)};
}
