import path from 'node:path';
import Piscina from 'piscina';

type ThreadPoolOptions = ConstructorParameters<typeof Piscina>[0];

/**
 * Creates a pool whose threads run the default export of `threadName` in
 * `directory`. The name must end in `Thread`: the build emits those files as
 * separate entry points beside the server bundle.
 */
export function createThreadPool<Task, Result>(
  directory: string,
  threadName: `${string}Thread`,
  options: ThreadPoolOptions,
): Piscina<Task, Result> {
  const extension = path.extname(__filename);
  return new Piscina({
    ...options,
    filename: path.join(directory, threadName + extension),
    execArgv: extension === '.ts' ? ['--require', 'tsx/cjs'] : [],
  });
}
