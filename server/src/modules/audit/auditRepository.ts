import type {Database} from '../../database/schema';

interface NewAuditEntry {
  /** Null for an operator's command. */
  staffUserId: string | null;
  /** `resource.verb`, such as `receipt.approve`. */
  action: string;
  subjectId: string;
  /** Ids, amounts and codes only: the log outlives account deletion. */
  details?: Record<string, unknown>;
  createdAt: Date;
}

/** Records a staff action. Call it in the transaction that performs the action. */
export async function recordAuditEntry(
  transaction: Database,
  entry: NewAuditEntry,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({...entry, details: JSON.stringify(entry.details ?? {})})
    .execute();
}

export async function hasRecentAuditEntry(
  database: Database,
  entry: Record<'staffUserId' | 'action' | 'subjectId', string>,
  createdAfter: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('auditEntries')
    .select('id')
    .where(({and}) => and(entry))
    .where('createdAt', '>', createdAfter.toISOString())
    .executeTakeFirst();
  return row !== undefined;
}
