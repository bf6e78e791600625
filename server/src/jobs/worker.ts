import {SECOND_MS} from '@cartpenny/domain';
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import {EventEmitter, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import type {ServerContext} from '../context';
import {jobHandlers} from '../modules/jobHandlers';
import {startHeartbeat} from './heartbeat';
import {createJobLogger} from './jobLogger';
import {startWatchdog} from './watchdog';

const POLL_INTERVAL_MS = 500;
const MIN_RESTART_INTERVAL_MS = SECOND_MS;
/** Each tick replaces the waiting job and its due time, so at equal priority a backlog would postpone it forever. */
const PERIODIC_JOB_PRIORITY = -2;
/** A daily job that a crash interrupts must not wait for its next tick. */
const PERIODIC_JOB_ATTEMPT_COUNT = 2;

export interface RunningWorker {
  /** Waits for running jobs to finish. */
  stop(): Promise<void>;
}

export function createRunnerOptions(context: ServerContext): RunnerOptions {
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

function startRunner(
  context: ServerContext,
  events: WorkerEvents,
): Promise<Runner> {
  return run({
    ...createRunnerOptions(context),
    events,
    // Without batching, a failure to record a job's result is an unhandled rejection. With it, the runner stops.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    parsedCronItems: parseCronItems(
      jobHandlers.flatMap(({name, schedule}) =>
        schedule
          ? {
              task: name,
              match: schedule,
              options: {
                maxAttempts: PERIODIC_JOB_ATTEMPT_COUNT,
                jobKey: name,
                priority: PERIODIC_JOB_PRIORITY,
              },
            }
          : [],
      ),
    ),
  });
}

/** Runs jobs until stopped, replacing a runner that a database failure ends. Calls `onStall` if polling hangs. */
export async function startWorker(
  context: ServerContext,
  onStall: (error: Error) => void = () => {},
): Promise<RunningWorker> {
  const {config, logger} = context;
  const events = new EventEmitter() as WorkerEvents;
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  const stopHeartbeat = startHeartbeat(context, events);
  let runner: Runner | null = await startRunner(context, events);
  const watchdog = startWatchdog(events, config, onStall);
  // A poll whose reply was lost may have locked a job, which is unlocked only once its pool has ended.
  events.on('worker:getJob:error', stopRunner);

  async function stopRunner(): Promise<void> {
    // `stop` rejects if the runner is already stopping.
    await Promise.allSettled([runner?.stop(), runner?.promise]);
  }

  async function restartUntilStopped(): Promise<void> {
    for (;;) {
      await Promise.race([
        Promise.all([runner?.promise, delay(MIN_RESTART_INTERVAL_MS)]),
        stopRequest,
      ]);
      if (stopController.signal.aborted) {
        break;
      }
      watchdog.recordActivity();
      runner = await startRunner(context, events).catch((error: unknown) => {
        logger.warn({error}, 'restarting the job runner failed');
        return null;
      });
    }
    watchdog.stop();
    await stopRunner();
    stopHeartbeat();
  }

  const restartLoop = restartUntilStopped();
  return {
    stop() {
      stopController.abort();
      return restartLoop;
    },
  };
}
