import path from 'node:path';
import {loadEnvironmentFile} from '../server/src/config';
import {startHttpServer} from '../server/src/http/startHttpServer';
import {exitWithError, StartupError} from '../server/src/startupError';
import {buildBackOffice} from '../scripts/buildBackOffice';
import {seedDatabase} from './seed/seedDatabase';
import {createControlApp} from './server/createControlApp';
import {PROJECT_DIRECTORY, readDevEnvironment} from './server/devEnvironment';
import {createPersistentClock} from './server/persistentClock';
import {startDevServer} from './server/startDevServer';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  const environment = {
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    // The browser app recognizes only invite links on its own API address.
    PUBLIC_URL: `http://127.0.0.1:${process.env.DEV_APP_PORT || 5173}/api`,
    PRIVACY_POLICY_URL: 'https://cartpenny.example/privacy',
    TERMS_URL: 'https://cartpenny.example/terms',
    ...readDevEnvironment(),
  };
  const server = await startDevServer(environment, {
    port: Number(process.env.PORT || 3000),
    hasWorker: true,
    clock: createPersistentClock(path.join(DATA_DIRECTORY, 'clock-offset')),
    prepare: context => Promise.all([seedDatabase(context), buildBackOffice()]),
  });
  const controlServer = await startHttpServer(
    createControlApp(server),
    Number(process.env.DEV_CONTROL_PORT || 3001),
  );
  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
  });
  await vite.listen().catch((error: Error) => {
    throw new StartupError(
      `${error.message}: stop the process that uses it, or set DEV_APP_PORT in .env.`,
    );
  });

  console.log(`
  App and dev console  ${vite.resolvedUrls?.local[0]}
  Back office          ${server.url}/backoffice/
  API                  ${server.url}/openapi.json
  Mailbox              ${controlServer.url}/messages

  Press Ctrl-C to stop.`);

  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await Promise.all([vite.close(), controlServer.stop(), server.stop()]);
  process.exit(0);
}

startDevelopment().catch(exitWithError);
