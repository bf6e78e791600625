import {
  emailSchema,
  getErrorCode,
  STAFF_ROLES,
  type StaffRole,
} from '@cartpenny/domain';
import {Argument, InvalidArgumentError, type Command} from 'commander';
import {changeStaffRole} from '../modules/staff';
import {StartupError} from '../startupError';
import {runWithDatabase} from './runWithDatabase';

const STAFF_COMMANDS = [
  {
    name: 'create-staff',
    description: 'grant a staff role, creating the account if needed',
    isGranted: true,
  },
  {
    name: 'revoke-staff',
    description: "revoke a staff role, unless it is the last admin's",
    isGranted: false,
  },
];

function parseEmailArgument(value: string): string {
  const email = emailSchema.safeParse(value).data;
  if (!email) {
    throw new InvalidArgumentError('It must be an e-mail address.');
  }
  return email;
}

function explainRefusal(error: unknown, email: string): unknown {
  const explanation = {
    not_found: `No account has the address ${email}.`,
    last_admin: `${email} is the only admin: run create-staff for another admin first.`,
  }[getErrorCode(error)];
  return explanation
    ? new StartupError(`${explanation} Nothing was changed.`)
    : error;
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
          const {staffRoles} = await changeStaffRole(
            context,
            null,
            {email, role},
            isGranted,
          ).catch((error: unknown) => {
            throw explainRefusal(error, email);
          });
          console.log(`Roles of ${email}: ${staffRoles.join(', ') || 'none'}`);
        }),
      );
  }
}
