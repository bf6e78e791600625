import type {ItemRecord, ListMember, ListRecord} from '@cartpenny/domain';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export interface ListTables {
  /** A deleted list keeps its row, so that a replayed create cannot restore it. */
  lists: ListRecord & {revision: number};
  listMembers: {
    listId: string;
    userId: string;
    role: ListMember['role'];
    joinedAt: InstantColumn;
  };
  /** One column per key of `itemRecordSchema`. A deleted item keeps its row as a tombstone. */
  listItems: Omit<ItemRecord, 'versions'> & {
    listId: string;
    /** The list's revision at the item's latest change. */
    revision: number;
    versions: JsonColumn<ItemRecord['versions']>;
  };
  /** The operations applied at each revision. `maxUpdatedAt` is their latest time as sent, which bounds the search for a replay. */
  listBatches: {
    listId: string;
    revision: number;
    operationIds: string[];
    maxUpdatedAt: InstantColumn;
    appliedAt: InstantColumn;
  };
  /** An invite is deleted with its creator's membership. */
  listInvites: {
    tokenHash: string;
    listId: string;
    createdBy: string;
    expiresAt: InstantColumn;
    usedAt: InstantColumn | null;
    usedBy: string | null;
  };
}
