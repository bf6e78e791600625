import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Environment} from '../../../server/src/config';
import {waitUntil} from '../waitUntil';

/** The variables with which `pg` finds credentials that DATABASE_URL omits. */
const INHERITED_VARIABLE_PATTERN = /^(PG[A-Z]+|HOME|USER)$/;

export interface NodeProcess {
  pid: number;
  /** The lines of stdout and stderr so far. */
  outputLines: string[];
  /** Resolves with the exit code, or null if a signal ended the process. */
  exitCode: Promise<number | null>;
  isRunning(): boolean;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends NodeProcess {
  /** The API's address; empty for a worker. */
  url: string;
  metricsUrl: string;
}

/** Runs a built script in its own directory, where there is no `.env`. */
export function spawnNodeProcess(
  scriptPath: string,
  scriptArguments: string[],
  environment: Environment,
): NodeProcess {
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLE_PATTERN.test(name),
  );
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: path.dirname(scriptPath),
    env: {...Object.fromEntries(inheritedVariables), ...environment},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line => outputLines.push(line));
  }
  let isRunning = true;
  const exitCode = once(child, 'close').then(() => {
    isRunning = false;
    return child.exitCode;
  });
  return {
    pid: child.pid!,
    outputLines,
    exitCode,
    isRunning: () => isRunning,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Reads the addresses from the start-up log line, which needs LOG_LEVEL `info` or `debug`. */
export async function waitForStartup(
  nodeProcess: NodeProcess,
): Promise<ServerProcess> {
  const {outputLines, exitCode, isRunning} = nodeProcess;
  const startupLine = await waitUntil(async () => {
    if (!isRunning()) {
      throw new Error(
        `server exited with code ${await exitCode}: ${outputLines.join('\n')}`,
      );
    }
    return outputLines.find(line => line.includes('"server started"'));
  });
  const {url = '', metricsUrl} = JSON.parse(startupLine);
  return {...nodeProcess, url, metricsUrl};
}
