import type {CodeFormat, LinkVerdict} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface ScanTables {
  scanHistories: {
    userId: string;
    revision: number;
    clearedRevision: number;
    /** The value that `revision` had in the latest restored backup. */
    restoredRevision: Generated<number>;
  };
  scans: {
    userId: string;
    id: string;
    /** Null in a tombstone, which keeps a replayed operation from restoring the scan. */
    escapedValue: string | null;
    format: CodeFormat;
    linkVerdict: LinkVerdict | null;
    isFavorite: boolean;
    favoriteChangedAt: InstantColumn;
    scannedAt: InstantColumn;
    name: string | null;
    retailerId: string | null;
    labelChangedAt: InstantColumn | null;
    createdRevision: number;
    /** Unique within the user's history, so it alone is a page cursor. */
    revision: number;
  };
}
