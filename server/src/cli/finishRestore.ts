import type {Command} from 'commander';
import {finishRestore} from '../modules/restore';
import {runWithDatabase} from './runWithDatabase';

export function registerFinishRestore(program: Command): void {
  program
    .command('finish-restore')
    .description(
      'after a restore, and before any process starts: resynchronize phones, end all sessions, revoke unconfirmed staff roles and reconcile payouts',
    )
    .option(
      '--staff <emails...>',
      'the current staff, who keep their roles',
      [],
    )
    .action(({staff}: {staff: string[]}) =>
      runWithDatabase(async context => {
        const revokedStaff = await finishRestore(context, staff);
        console.log(
          'Every session has ended. Start the processes: phones will download their data again, and the worker will reconcile payouts.',
        );
        for (const {email, staffRoles} of revokedStaff) {
          console.log(
            `Revoked ${staffRoles.join(', ')} from ${email}; create-staff grants a role again.`,
          );
        }
      }),
    );
}
