import type {StaffRole} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface AuthTables {
  users: {
    id: Generated<string>;
    /** An HMAC of the e-mail address. Limits that must survive account deletion are keyed by it. */
    authSubject: string;
    /** The auth subject of the mailbox's normalized address, which keys redemption counts. Null until it is first needed. */
    mailboxSubject: string | null;
    email: string;
    displayName: string;
    region: string;
    regionChangedAt: InstantColumn | null;
    staffRoles: Generated<StaffRole[]>;
    createdAt: InstantColumn;
  };
  signInCodes: {
    authSubject: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: InstantColumn;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    signedInAt: InstantColumn;
    lastContactAt: InstantColumn;
    /** The value that `lastContactAt` had before its latest update. */
    previousContactAt: InstantColumn;
  };
  /**
   * A trigger adds a row for each deleted session, so that its device can learn of a
   * revocation or account deletion however long it has been away.
   */
  endedSessions: {
    tokenHash: string;
    /** Null once the account is deleted. */
    userId: string | null;
    isRevoked: Generated<boolean>;
  };
  /** The layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds. */
  rateLimits: {key: string; points: number; expire: number | null};
}
