import {sql} from 'kysely';
import type {RequestListener} from 'node:http';
import {
  configSchema,
  parseEnvironment,
  type Environment,
} from '../../server/src/config';
import {
  closeServerContext,
  createServerContext,
  type ServerContext,
} from '../../server/src/context';
import {createHttpApp} from '../../server/src/http/createHttpApp';
import {
  startHttpServer,
  type RunningHttpServer,
} from '../../server/src/http/startHttpServer';
import {startWorker, type RunningWorker} from '../../server/src/jobs/worker';
import {FakeClock} from '../fakes/fakeClock';
import {createDatabaseIfMissing} from './databaseSetup';
import {startFakeServices, type FakeServices} from './startFakeServices';

const DEFAULT_ENVIRONMENT: Environment = {
  HMAC_SECRET: 'development-only-hmac-secret-0123456789',
  MAIL_FROM: 'hello@cartpenny.example',
  PAYPAL_TIMEOUT_MS: '5000',
  LOG_LEVEL: 'warn',
};

/** The real API, and optionally the real worker, connected to loopback fakes. */
export interface DevServer extends FakeServices {
  url: string;
  context: ServerContext;
  clock: FakeClock;
  handleRequest: RequestListener;
  switches: {isUnsafeVerdictForced: boolean};
  /** Moves the clock, and queued jobs' due times with it. */
  advanceClock(durationMs: number): Promise<void>;
}

export interface DevServerOptions {
  /** Defaults to a free port. */
  port?: number;
  hasWorker: boolean;
  clock?: FakeClock;
  /** Replace the server's own, so that successive servers reuse their threads. The caller closes them. */
  sharedServices?: Pick<ServerContext, 'mediaStorage' | 'receiptExtractor'>;
  /** Runs on the migrated database before the server answers requests. */
  prepare?(context: ServerContext): Promise<unknown>;
}

async function advanceQueuedJobs(
  {database}: ServerContext,
  durationMs: number,
): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${durationMs} * interval '1 millisecond')
    from graphile_worker.jobs`.execute(database);
}

/** Creates and migrates the database at `environment.DATABASE_URL`, and starts the server on it. A failure leaves nothing running. */
export async function startDevServer(
  environment: Environment & {DATABASE_URL: string},
  {
    port,
    hasWorker,
    clock = new FakeClock(),
    sharedServices,
    prepare,
  }: DevServerOptions,
): Promise<DevServer> {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const fakes = await startFakeServices(clock);
  const switches = {isUnsafeVerdictForced: false};
  let httpServer: RunningHttpServer | undefined;
  let realContext: ServerContext | undefined;
  let worker: RunningWorker | undefined;

  async function stop(): Promise<void> {
    await Promise.all([httpServer?.stop(), fakes.stop(), worker?.stop()]);
    if (realContext) {
      await closeServerContext(realContext);
    }
  }

  try {
    // PUBLIC_URL depends on the port, so the server listens before its app exists.
    let handleRequest: RequestListener = (_request, response) =>
      response.writeHead(503).end();
    httpServer = await startHttpServer(
      (request, response) => handleRequest(request, response),
      port,
    );
    const serverEnvironment = {
      ...DEFAULT_ENVIRONMENT,
      ...fakes.environment,
      PUBLIC_URL: httpServer.url,
      ...environment,
    };
    realContext = await createServerContext(
      parseEnvironment(configSchema, serverEnvironment),
      clock,
    );
    const {getBlocklist} = realContext;
    const context: ServerContext = {
      ...realContext,
      ...sharedServices,
      getBlocklist: () =>
        switches.isUnsafeVerdictForced
          ? {checkUrl: () => 'unsafe'}
          : getBlocklist(),
    };
    await prepare?.(context);
    handleRequest = createHttpApp(context);
    worker = hasWorker ? await startWorker(context) : undefined;
    return {
      ...fakes,
      environment: serverEnvironment,
      url: httpServer.url,
      context,
      clock,
      handleRequest,
      switches,
      advanceClock(durationMs) {
        clock.offsetMs += durationMs;
        return advanceQueuedJobs(context, durationMs);
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
