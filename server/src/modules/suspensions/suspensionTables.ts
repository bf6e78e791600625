import type {InstantColumn} from '../../database/columns';

export interface SuspensionTables {
  /** Keyed by auth subject, so that deleting the account and registering again does not end a suspension. */
  suspensions: {
    authSubject: string;
    /** Holds the cash-outs of the mailbox's other accounts. */
    mailboxSubject: string | null;
    /** The correction that holds the reason; null once the account is deleted. */
    correctionId: string | null;
    createdAt: InstantColumn;
  };
}
