import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {
  configSchema,
  parseEnvironment,
  type Environment,
} from '../../server/src/config';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/cartpenny_dev';

/** Returns `.env` overridden by the process's variables. `process.loadEnvFile` has no effect inside Jest. */
export function readDevEnvironment(): Environment & {DATABASE_URL: string} {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  const variables = {
    ...(existsSync(filePath) && parseEnv(readFileSync(filePath, 'utf8'))),
    ...process.env,
  };
  const environment = {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    ...Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value),
    ),
  };
  return {
    ...environment,
    ...parseEnvironment(configSchema.pick({DATABASE_URL: true}), environment),
  };
}
