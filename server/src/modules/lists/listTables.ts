import type {ListMember, ListRecord} from '@cartpenny/domain';
import type {InstantColumn, JsonColumn} from '../../database/columns';
import type {ItemTuple} from './itemTuple';

export interface ListTables {
  /** A deleted list keeps its row, so that a replayed create cannot restore it. */
  lists: ListRecord & {revision: number};
  listMembers: {
    listId: string;
    userId: string;
    role: ListMember['role'];
    joinedAt: InstantColumn;
  };
  listItems: {
    listId: string;
    id: string;
    /** The list's revision at the item's latest change. */
    revision: number;
    tuple: JsonColumn<ItemTuple>;
  };
  listItemTombstones: ListTables['listItems'];
  /** Users whose id was on an item when their membership ended. Account deletion and export find those items by it. */
  formerListEditors: {userId: string; listId: string};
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
