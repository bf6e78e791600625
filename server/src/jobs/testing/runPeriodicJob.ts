import type {ServerContext} from '../../context';
import {jobHandlers} from '../../modules/jobHandlers';

/** Runs a scheduled job now, in this process. */
export function runPeriodicJob(
  context: ServerContext,
  jobName: string,
): Promise<void> {
  return jobHandlers
    .find(({name}) => name === jobName)!
    .run(context, {} as never);
}
