import {configSchema, loadEnvironmentFile, parseEnvironment} from './config';
import {
  closeServerContext,
  createServerContext,
  type ServerContext,
} from './context';
import {createHttpApp} from './http/createHttpApp';
import {createMetricsApp} from './http/metrics';
import {startHttpServer, type RunningHttpServer} from './http/startHttpServer';
import {startWorker} from './jobs/worker';
import {exitWithError} from './startupError';

const REQUEST_GRACE_PERIOD_MS = 10_000;
/** Shorter than the 30 s after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function startApiServer(context: ServerContext): Promise<RunningHttpServer> {
  // An unreadable blocklist stops start-up instead of the first link check.
  context.getBlocklist();
  const {PORT, HOST} = context.config;
  return startHttpServer(createHttpApp(context), PORT, HOST);
}

async function runServer(): Promise<void> {
  loadEnvironmentFile();
  const config = parseEnvironment(configSchema, process.env);
  const context = await createServerContext(config);
  const handleFatalError = (error: unknown): never => {
    context.logger.fatal({error}, 'server failed');
    process.exit(1);
  };
  // Node's own report prints every property of an error, including request headers and row values.
  process.on('uncaughtException', handleFatalError);

  const apiServer =
    config.PROCESS_ROLE === 'worker' ? null : await startApiServer(context);
  const metricsServer =
    config.METRICS_PORT === undefined
      ? null
      : await startHttpServer(
          createMetricsApp(context),
          config.METRICS_PORT,
          config.METRICS_HOST,
        );
  const worker =
    config.PROCESS_ROLE === 'api'
      ? null
      : await startWorker(context, handleFatalError);

  const stopSignal = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  context.logger.info(
    {
      role: config.PROCESS_ROLE,
      url: apiServer?.url,
      metricsUrl: metricsServer?.url,
    },
    'server started',
  );
  context.logger.info({signal: await stopSignal}, 'server stopping');
  setTimeout(
    handleFatalError,
    SHUTDOWN_TIMEOUT_MS,
    new Error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
  ).unref();
  // Closing the change feed answers the waiting long polls, which would otherwise use up the grace period.
  await Promise.all([
    apiServer?.stop(REQUEST_GRACE_PERIOD_MS),
    metricsServer?.stop(),
    context.changeFeed.close(),
    worker?.stop(),
  ]);
  await closeServerContext(context);
}

runServer().catch(exitWithError);
