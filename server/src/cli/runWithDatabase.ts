import {configSchema, parseEnvironment} from '../config';
import {createDatabaseContext, type DatabaseContext} from '../context';

/** Runs a command on the migrated database at DATABASE_URL, with no statement timeout. */
export async function runWithDatabase(
  runCommand: (context: DatabaseContext) => Promise<void>,
): Promise<void> {
  const context = await createDatabaseContext(
    parseEnvironment(
      configSchema.pick({DATABASE_URL: true, LOG_LEVEL: true}),
      process.env,
    ),
  );
  try {
    await runCommand(context);
  } finally {
    await context.pool.end();
  }
}
