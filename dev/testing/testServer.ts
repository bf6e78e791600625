import {runOnce} from 'graphile-worker';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Environment} from '../../server/src/config';
import type {Database} from '../../server/src/database/schema';
import {createRunnerOptions} from '../../server/src/jobs/worker';
import {dropDatabase} from '../server/databaseSetup';
import {readDevEnvironment} from '../server/devEnvironment';
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from '../server/startDevServer';
import {cloneTemplateIfMissing, generateDatabaseUrl} from './testDatabase';

export interface TestServer extends DevServer {
  database: Database;
  /** Runs the due jobs. Without `hasWorker`, no job runs otherwise. */
  runJobs(): Promise<void>;
  setTime(instant: string): Promise<void>;
}

interface TestServerOptions extends Partial<DevServerOptions> {
  environment?: Environment;
}

/** Starts the real server on a free port, with a database and a media directory that `stop` removes. */
export async function startTestServer({
  environment,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const {TEST_LOG_LEVEL = 'silent'} = readDevEnvironment();
  const databaseUrl = environment?.DATABASE_URL ?? generateDatabaseUrl();
  await cloneTemplateIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'cartpenny-media-'));
  const removeData = (): Promise<unknown> =>
    Promise.all([
      dropDatabase(databaseUrl),
      rm(mediaDirectory, {recursive: true, force: true}),
    ]);
  const server = await startDevServer(
    {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: TEST_LOG_LEVEL,
      ...environment,
    },
    {hasWorker: false, ...options},
  ).catch(async (error: unknown) => {
    await removeData();
    throw error;
  });
  return {
    ...server,
    database: server.context.database,
    runJobs: () => runOnce(createRunnerOptions(server.context)),
    setTime: instant =>
      server.advanceClock(Date.parse(instant) - server.clock.now().getTime()),
    async stop() {
      await server.stop();
      await removeData();
    },
  };
}
