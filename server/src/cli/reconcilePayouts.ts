import type {Command} from 'commander';
import {open} from 'node:fs/promises';
import {
  loggedPayoutSchema,
  PAYOUT_LOG_MESSAGE,
  reconcilePayouts,
  type LoggedPayout,
} from '../modules/payouts';
import {StartupError} from '../startupError';
import {runWithDatabase} from './runWithDatabase';

/** Log collectors can put a timestamp or a container name before the JSON object. */
function parsePayoutLine(line: string): LoggedPayout | undefined {
  try {
    return loggedPayoutSchema.parse(JSON.parse(line.slice(line.indexOf('{'))));
  } catch {
    return undefined;
  }
}

/** Refuses a damaged or empty log, since skipping a payout would let it be cashed out again. */
async function readLoggedPayouts(filePath: string): Promise<LoggedPayout[]> {
  const file = await open(filePath).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot open ${filePath} (${error.code}).`);
  });
  const payouts: LoggedPayout[] = [];
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    if (line.includes(PAYOUT_LOG_MESSAGE)) {
      const payout = parsePayoutLine(line);
      if (!payout) {
        throw new StartupError(
          `Line ${lineNumber} of ${filePath} is not the JSON that the worker logged. Nothing was changed.`,
        );
      }
      payouts.push(payout);
    }
  }
  if (payouts.length === 0) {
    throw new StartupError(
      `${filePath} has no "${PAYOUT_LOG_MESSAGE}" line: it must be an uncompressed UTF-8 worker log. Omit it if that worker sent no payout.`,
    );
  }
  return payouts;
}

export function registerReconcilePayouts(program: Command): void {
  program
    .command('reconcile-payouts')
    .description(
      "after a restore, debit the payouts that the backup lacks from workers' logs, where PayPal's history cannot be used",
    )
    .argument('[logFiles...]', "every worker's log since the backup")
    .action(async (filePaths: string[]) => {
      const payouts = await Promise.all(filePaths.map(readLoggedPayouts));
      await runWithDatabase(async context => {
        const {recreatedCount, assignedCount} = await reconcilePayouts(
          context,
          payouts.flat(),
        );
        console.log(
          `Payouts recreated: ${recreatedCount}. Payouts to settle in the back office: ${assignedCount}.`,
        );
      });
    });
}
