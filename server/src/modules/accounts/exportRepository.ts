import {unescapeScanValue} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import {readRowBatches} from '../../database/readRowBatches';
import type {Database, Tables} from '../../database/schema';
import type {StoredUser} from '../auth';
import {exportUserLists} from '../lists';

interface ExportRule<ColumnName = string> {
  /** Selects the user's rows. The default compares `user_id`. */
  createCondition?(user: StoredUser): RawBuilder<boolean>;
  /** Secrets, staff ids and processing state. */
  omittedColumns?: ColumnName[];
  convertRow?(row: ExportedRecord): ExportedRecord;
}

export type ExportedRecord = Record<string, unknown>;

export interface RecordKind {
  name: string;
  batches: AsyncIterable<ExportedRecord[]> | ExportedRecord[][];
}

/** A new column is exported by default, and a test fails if a table with personal rows has no rule. */
const EXPORT_RULES: {
  [Name in keyof Tables]?: ExportRule<keyof Tables[Name]>;
} = {
  users: {
    createCondition: ({id}) => sql`id = ${id}`,
    omittedColumns: ['authSubject', 'mailboxSubject'],
  },
  sessions: {omittedColumns: ['tokenHash']},
  endedSessions: {omittedColumns: ['tokenHash']},
  listMembers: {},
  listDepartures: {omittedColumns: ['revision']},
  listItems: {
    createCondition: ({id}) => sql`updated_by = ${id} and not deleted`,
    omittedColumns: [
      'deleted',
      'versions',
      'revision',
      'duplicateIds',
      'history',
      'ownState',
    ],
  },
  listInvites: {
    createCondition: ({id}) => sql`created_by = ${id} or used_by = ${id}`,
    omittedColumns: ['tokenHash'],
  },
  scans: {
    createCondition: ({id}) =>
      sql`user_id = ${id} and escaped_value is not null`,
    omittedColumns: ['revision', 'createdRevision'],
    convertRow: ({escapedValue, ...scan}) => ({
      ...scan,
      rawValue: unescapeScanValue(String(escapedValue)),
    }),
  },
  preferences: {omittedColumns: ['editId', 'revision']},
  activations: {},
  redemptions: {
    createCondition: user =>
      sql`auth_subject = ${user.mailboxSubject ?? user.authSubject}`,
    omittedColumns: ['authSubject'],
  },
  receipts: {
    omittedColumns: [
      'reviewerId',
      'leaseExpiresAt',
      'isScreening',
      'queueReasons',
      'flagKinds',
    ],
  },
  receiptClaims: {
    createCondition: ({id}) =>
      sql`receipt_id in (select id from receipts where user_id = ${id})`,
  },
  // A decision's result is in its receipt and claims; `content` adds only fraud flags.
  reviewDecisions: {
    createCondition: ({id}) =>
      sql`status = 'applied' and receipt_id in (select id from receipts where user_id = ${id})`,
    omittedColumns: ['reviewerId', 'content'],
  },
  receiptExtractions: {omittedColumns: ['attemptCount', 'retryAt']},
  rewardEntries: {omittedColumns: ['purchaseFingerprint', 'sequenceNumber']},
  payouts: {
    omittedColumns: [
      'idempotencyKey',
      'attemptCount',
      'nextAttemptAt',
      'needsStaff',
      'destinationFingerprint',
      'holdReasons',
      'isHeld',
      'senderItemId',
      'batchOrdinal',
      'firstSentAt',
      'delayedAt',
      'isRecovered',
      'providerDebugId',
    ],
  },
  payoutAccounts: {},
  corrections: {},
  tickets: {omittedColumns: ['tokenHash', 'editKeyHash', 'revision']},
  ticketMessages: {
    createCondition: ({id}) =>
      sql`ticket_id in (select id from tickets where user_id = ${id})`,
    omittedColumns: ['searchText', 'sequenceNumber'],
  },
  // A note's text is fraud evidence, and can name other accounts.
  shopperNotes: {omittedColumns: ['authorId', 'text']},
  notifications: {omittedColumns: ['batchNumber', 'senderId', 'itemIds']},
  media: {omittedColumns: ['contentHash', 'documentHash', 'ticketId']},
};

async function* readTableBatches(
  transaction: Database,
  user: StoredUser,
  tableName: string,
  {createCondition, omittedColumns = [], convertRow}: ExportRule,
): AsyncGenerator<ExportedRecord[]> {
  const condition = createCondition?.(user) ?? sql`user_id = ${user.id}`;
  for await (const rows of readRowBatches(
    transaction,
    sql<ExportedRecord>`select * from ${sql.table(tableName)} where ${condition}`,
  )) {
    for (const row of rows) {
      omittedColumns.forEach(column => delete row[column]);
    }
    yield convertRow ? rows.map(convertRow) : rows;
  }
}

/** Yields each kind of the user's records. A table is read only as its batches are consumed. */
export async function* readUserRecords(
  transaction: Database,
  user: StoredUser,
): AsyncGenerator<RecordKind> {
  const lists = await exportUserLists(transaction, user.id);
  yield {name: 'lists', batches: lists.map(list => [list])};
  for (const [name, rule] of Object.entries<ExportRule>(EXPORT_RULES)) {
    yield {name, batches: readTableBatches(transaction, user, name, rule)};
  }
}
