import type {
  Departure,
  ItemFields,
  ItemRecord,
  ItemVersions,
  ListMember,
  ListRecord,
} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';
import type {ItemHistory} from './itemHistory';

/** An item as members receive it, with what only the server needs. */
export interface StoredItem extends ItemRecord {
  /** What the item would be without its duplicates; null if it has none. */
  ownState: (ItemFields & {versions: ItemVersions}) | null;
  history: ItemHistory | null;
}

export interface ListTables {
  /** A deleted list keeps its row, so that a replayed create cannot restore it. */
  lists: ListRecord & {revision: number};
  listMembers: {
    listId: string;
    userId: string;
    role: ListMember['role'];
    joinedAt: InstantColumn;
    isMuted: Generated<boolean>;
    tripAnnouncedAt: InstantColumn | null;
  };
  /** One column per key of `itemRecordSchema`. A deleted item keeps its row as a tombstone. */
  listItems: Omit<StoredItem, 'versions'> & {
    listId: string;
    /** The list's revision at the item's latest change. */
    revision: number;
    versions: JsonColumn<ItemVersions>;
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
    id: Generated<string>;
    tokenHash: string;
    listId: string;
    createdBy: string;
    expiresAt: InstantColumn;
    usedAt: InstantColumn | null;
    usedBy: string | null;
    /** The list's revision when the invite was created. */
    revision: number;
  };
  /** Why a user is no longer a member, and from which revision of the list. */
  listDepartures: {
    listId: string;
    userId: string;
    reason: Departure['reason'];
    revision: number;
    departedAt: InstantColumn;
  };
}
