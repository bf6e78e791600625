import type {Liability} from '@cartpenny/domain';
import type {InstantColumn} from '../../database/columns';

export interface ReportTables {
  /** The sum of the ledger movements before a UTC midnight. A trigger deletes the rows that a backdated entry outdates. */
  liabilityCheckpoints: Liability & {checkpointAt: InstantColumn};
  /** A trigger adds a row, without the user, for each activation of a deleted account. */
  deletedActivations: {
    offerId: string;
    offerVersion: number;
    receivedAt: InstantColumn;
  };
}
