import {configSchema, loadEnvironmentFile, parseEnvironment} from './config';
import {closeServerContext, createServerContext} from './context';
import {createHttpApp} from './http/createHttpApp';
import {startHttpServer} from './http/startHttpServer';
import {startWorker} from './jobs/worker';
import {exitWithError} from './startupError';

const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

async function runServer(): Promise<void> {
  loadEnvironmentFile();
  const config = parseEnvironment(configSchema, process.env);
  const context = await createServerContext(config);
  const worker = await startWorker(context);
  const httpServer = await startHttpServer(
    createHttpApp(context),
    config.PORT,
    config.HOST,
  );
  context.logger.info({url: httpServer.url}, 'server started');

  await new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );
  await Promise.all([
    httpServer.stop(SHUTDOWN_GRACE_PERIOD_MS),
    context.changeFeed.close(),
    worker.stop(),
  ]);
  await closeServerContext(context);
}

runServer().catch(exitWithError);
