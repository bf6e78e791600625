import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {buildServer} from '../../../scripts/buildServer';
import type {Environment} from '../../../server/src/config';
import {PROJECT_DIRECTORY} from '../../server/devEnvironment';
import {startTestServer, type TestServer} from '../testServer';
import {
  spawnNodeProcess,
  waitForStartup,
  type NodeProcess,
  type ServerProcess,
} from './serverProcess';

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
  const buildDirectory = path.join(
    PROJECT_DIRECTORY,
    '.cache/server-builds',
    randomUUID(),
  );
  const removeBuild = (): Promise<void> =>
    rm(buildDirectory, {recursive: true, force: true});
  const server = await buildServer(buildDirectory)
    .then(() => startTestServer())
    .catch(async (error: unknown) => {
      await removeBuild();
      throw error;
    });
  const processes: NodeProcess[] = [];

  function spawnScript(
    fileName: string,
    scriptArguments: string[],
    environment?: Environment,
  ): NodeProcess {
    const nodeProcess = spawnNodeProcess(
      path.join(buildDirectory, fileName),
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
      await removeBuild();
    },
  };
}
