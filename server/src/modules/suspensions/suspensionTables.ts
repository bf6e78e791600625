import type {InstantColumn} from '../../database/columns';

export interface SuspensionTables {
  /** Keyed by auth subject, so that deleting the account and registering again does not end a suspension. */
  suspensions: {
    authSubject: string;
    /** The correction that holds the reason; null once the account is deleted. */
    correctionId: string | null;
    createdAt: InstantColumn;
  };
}
