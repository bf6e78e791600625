import path from 'node:path';
import {buildServer} from '../../../scripts/buildServer';
import type {Environment} from '../../../server/src/config';
import {PROJECT_DIRECTORY} from '../../server/devEnvironment';
import {buildIfStale} from '../buildIfStale';
import {startTestServer, type TestServer} from '../testServer';
import {
  spawnNodeProcess,
  waitForStartup,
  type NodeProcess,
  type ServerProcess,
} from './serverProcess';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/server-build');

/** Processes of the production build that share one test database, media directory and set of fakes. */
export interface TestCluster {
  /** An in-process server with no worker, for factories, fakes and queries. The processes do not follow its clock. */
  server: TestServer;
  /** Starts a process on free ports. Rejects with its output if it exits instead. */
  startProcess(environment?: Environment): Promise<ServerProcess>;
  runCommand(
    ...commandArguments: string[]
  ): Promise<{exitCode: number | null; output: string}>;
  killProcesses(): Promise<void>;
  stop(): Promise<void>;
}

export async function startTestCluster(): Promise<TestCluster> {
  await buildIfStale({
    inputPaths: ['server'],
    outputDirectory: BUILD_DIRECTORY,
    runBuild: () => buildServer(BUILD_DIRECTORY),
  });
  const server = await startTestServer();
  const processes: NodeProcess[] = [];

  function spawnScript(
    fileName: string,
    scriptArguments: string[],
    environment?: Environment,
  ): NodeProcess {
    const nodeProcess = spawnNodeProcess(
      path.join(BUILD_DIRECTORY, fileName),
      scriptArguments,
      {
        ...server.environment,
        PORT: '0',
        METRICS_PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
    );
    processes.push(nodeProcess);
    return nodeProcess;
  }

  async function killProcesses(): Promise<void> {
    await Promise.all(processes.splice(0).map(({stop}) => stop('SIGKILL')));
  }

  return {
    server,
    startProcess: environment =>
      waitForStartup(spawnScript('main.js', [], environment)),
    async runCommand(...commandArguments) {
      const {exitCode, outputLines} = spawnScript('cli.js', commandArguments);
      return {exitCode: await exitCode, output: outputLines.join('\n')};
    },
    killProcesses,
    async stop() {
      await killProcesses();
      await server.stop();
    },
  };
}
