import {Logger as JobLogger} from 'graphile-worker';
import type {Logger} from 'pino';

const LEVEL_BY_JOB_LOG_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, message) => {
    logger[LEVEL_BY_JOB_LOG_LEVEL[level]]({job: scope.taskIdentifier}, message);
  });
}
