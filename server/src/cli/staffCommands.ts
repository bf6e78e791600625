import {emailSchema, STAFF_ROLES, type StaffRole} from '@cartpenny/domain';
import {Argument, InvalidArgumentError, type Command} from 'commander';
import {setStaffRole} from '../modules/auth';
import {StartupError} from '../startupError';
import {runWithDatabase} from './runWithDatabase';

const STAFF_COMMANDS = [
  {
    name: 'create-staff',
    description: 'grant a staff role, creating the account if needed',
    isGranted: true,
  },
  {name: 'revoke-staff', description: 'revoke a staff role', isGranted: false},
];

function parseEmailArgument(value: string): string {
  const email = emailSchema.safeParse(value).data;
  if (!email) {
    throw new InvalidArgumentError('It must be an e-mail address.');
  }
  return email;
}

export function registerStaffCommands(program: Command): void {
  for (const {name, description, isGranted} of STAFF_COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument(
        '<email>',
        'the address that the staff member signs in with',
        parseEmailArgument,
      )
      .addArgument(
        new Argument('<role>', 'the staff role').choices(STAFF_ROLES),
      )
      .action((email: string, role: StaffRole) =>
        runWithDatabase(async context => {
          const staffRoles = await setStaffRole(
            context,
            email,
            role,
            isGranted,
          );
          if (!staffRoles) {
            throw new StartupError(
              `No account has the address ${email}. Nothing was changed.`,
            );
          }
          console.log(`Roles of ${email}: ${staffRoles.join(', ') || 'none'}`);
        }),
      );
  }
}
