import {listMailboxAddresses} from '@cartpenny/domain';
import {uniq} from 'es-toolkit';
import type {Config} from '../../config';
import type {Database} from '../../database/schema';
import {getAuthSubject} from '../auth';
import {
  lockMailboxSubject,
  lockUsersWithoutMailbox,
  saveMailboxAssignments,
  type MailboxAssignment,
  type MailboxOwner,
} from './redemptionRepository';

const ASSIGNMENT_BATCH_SIZE = 1000;

function createAssignment(
  config: Config,
  {id, email, authSubject}: MailboxOwner,
): MailboxAssignment {
  const subjects = listMailboxAddresses(email).map(address =>
    getAuthSubject({config}, address),
  );
  return {
    userId: id,
    mailboxSubject: subjects[0]!,
    addressSubjects: uniq([authSubject, ...subjects]),
  };
}

/**
 * Returns the key of the user's redemption counts: the auth subject of their mailbox's plain address.
 * On first use it collects the counts that are stored under another spelling, such as a deleted account's.
 */
export async function assignMailbox(
  config: Config,
  transaction: Database,
  user: MailboxOwner,
): Promise<string> {
  if (user.mailboxSubject) {
    return user.mailboxSubject;
  }
  const assignment = createAssignment(config, user);
  await saveMailboxAssignments(transaction, [assignment]);
  return assignment.mailboxSubject;
}

/** Runs at start-up, because a migration has no HMAC_SECRET. Until then, an account's counts do not limit its mailbox's other accounts. */
export async function assignMissingMailboxes(
  config: Config,
  database: Database,
): Promise<void> {
  let userCount: number;
  do {
    userCount = await database.transaction().execute(async transaction => {
      const users = await lockUsersWithoutMailbox(
        transaction,
        ASSIGNMENT_BATCH_SIZE,
      );
      await saveMailboxAssignments(
        transaction,
        users.map(user => createAssignment(config, user)),
      );
      return users.length;
    });
  } while (userCount === ASSIGNMENT_BATCH_SIZE);
}

/** Serializes the credits of all accounts of one mailbox. Take it before reading a count that limits a credit. */
export async function lockMailbox(
  config: Config,
  transaction: Database,
  lockedUser: MailboxOwner,
): Promise<string> {
  const mailboxSubject = await assignMailbox(config, transaction, lockedUser);
  await lockMailboxSubject(transaction, mailboxSubject);
  return mailboxSubject;
}
