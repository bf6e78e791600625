import {Logger as JobLogger, type Job} from 'graphile-worker';
import type {Logger} from 'pino';

const LEVEL_BY_JOB_LOG_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message, metadata = {}) => {
    const job = metadata.job as Job | undefined;
    logger[LEVEL_BY_JOB_LOG_LEVEL[level]](
      {
        job: job?.task_identifier,
        jobId: job?.id,
        attemptCount: job?.attempts,
        error: metadata.error,
      },
      // The library's text quotes the job's error, which can contain row values.
      metadata.failure ? 'job failed' : message,
    );
  });
}
