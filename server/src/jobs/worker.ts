import {
  parseCronItems,
  run,
  runOnce,
  type RunnerOptions,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {jobHandlers} from '../modules/jobHandlers';
import {createJobLogger} from './jobLogger';

const POLL_INTERVAL_MS = 500;

export interface RunningWorker {
  /** Waits for running jobs to finish. */
  stop(): Promise<void>;
}

function createRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    concurrency: context.config.WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobHandlers.map(handler => [
        handler.name,
        (payload: unknown): Promise<void> =>
          handler.run(context, payload as never),
      ]),
    ),
  };
}

export function startWorker(context: ServerContext): Promise<RunningWorker> {
  return run({
    ...createRunnerOptions(context),
    parsedCronItems: parseCronItems(
      jobHandlers.flatMap(({name, schedule}) =>
        schedule
          ? [
              {
                task: name,
                match: schedule,
                options: {maxAttempts: 1, jobKey: name},
              },
            ]
          : [],
      ),
    ),
  });
}

/** Runs every job that is due, then resolves. */
export function runDueJobs(context: ServerContext): Promise<void> {
  return runOnce(createRunnerOptions(context));
}
