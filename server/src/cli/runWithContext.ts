import {configSchema, parseEnvironment} from '../config';
import {
  closeServerContext,
  createServerContext,
  type ServerContext,
} from '../context';

/** Runs a command with the server's configuration and database, then closes them. */
export async function runWithContext(
  runCommand: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const context = await createServerContext(
    parseEnvironment(configSchema, process.env),
  );
  try {
    await runCommand(context);
  } finally {
    await closeServerContext(context);
  }
}
