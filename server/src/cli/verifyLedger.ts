import type {Command} from 'commander';
import {checkLedgerInvariants} from '../modules/ledger';
import {runWithDatabase} from './runWithDatabase';

const MAX_PRINTED_ID_COUNT = 20;

export function registerVerifyLedger(program: Command): void {
  program
    .command('verify-ledger')
    .description('check every money invariant; exits with 1 on a violation')
    .action(() =>
      runWithDatabase(async ({database}) => {
        for (const {invariant, violatingIds} of await checkLedgerInvariants(
          database,
        )) {
          if (violatingIds.length === 0) {
            console.log(`ok      ${invariant}`);
          } else {
            console.log(
              `FAILED  ${invariant} (${violatingIds.length}): ${violatingIds.slice(0, MAX_PRINTED_ID_COUNT).join(', ')}`,
            );
            process.exitCode = 1;
          }
        }
      }),
    );
}
