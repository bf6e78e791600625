import {
  approvalSettingsSchema,
  SAMPLE_PAGE_SIZE,
  type ApprovalSettings,
  type SamplePage,
  type ScreeningEvidence,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../../database/schema';
import {selectMailboxUserIds} from '../../offers';
import type {SampleResult} from '../reviewTables';

export function getApprovalSettings(
  database: Database,
): Promise<ApprovalSettings> {
  return database
    .selectFrom('approvalSettings')
    .select(approvalSettingsSchema.keyof().options)
    .executeTakeFirstOrThrow();
}

export async function saveApprovalSettings(
  transaction: Database,
  settings: ApprovalSettings,
): Promise<void> {
  await transaction.updateTable('approvalSettings').set(settings).execute();
}

export function getApprovalHistory(
  database: Database,
  userId: string,
  periodStart: Date,
): Promise<Pick<ScreeningEvidence, 'hasApprovalByPerson' | 'periodCents'>> {
  return database
    .selectFrom('receipts')
    .leftJoin('reviewOutcomes as outcomes', 'outcomes.receiptId', 'receipts.id')
    .select([
      sql<boolean>`count(*) filter (where is_automatic is not true and user_id = ${userId}) > 0`.as(
        'hasApprovalByPerson',
      ),
      sql<number>`coalesce(sum(credited_cents) filter (where is_automatic and outcomes.decided_at > ${periodStart}), 0)`.as(
        'periodCents',
      ),
    ])
    .where('userId', 'in', selectMailboxUserIds(userId))
    .where('receipts.status', 'in', ['approved', 'partially_approved'])
    .executeTakeFirstOrThrow();
}

export async function listScreeningReceiptIds(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('receipts')
    .select('id')
    .where('isScreening', '=', true)
    .execute();
  return rows.map(({id}) => id);
}

export async function listUncheckedSamples(
  database: Database,
  reviewerId: string,
): Promise<SamplePage> {
  const samples = await database
    .selectFrom('reviewOutcomes as outcomes')
    .innerJoin('receipts', 'receipts.id', 'outcomes.receiptId')
    .select([
      'receipts.id as receiptId',
      'outcomes.decidedAt',
      sql<number>`count(*) over ()`.as('uncheckedCount'),
    ])
    .where('sampleResult', '=', 'unchecked')
    .where('userId', 'not in', selectMailboxUserIds(reviewerId))
    .orderBy('outcomes.decidedAt')
    .limit(SAMPLE_PAGE_SIZE)
    .execute();
  return {samples, uncheckedCount: samples[0]?.uncheckedCount ?? 0};
}

export async function findSampleResult(
  database: Database,
  receiptId: string,
): Promise<SampleResult | null> {
  const outcome = await database
    .selectFrom('reviewOutcomes')
    .select('sampleResult')
    .where('receiptId', '=', receiptId)
    .executeTakeFirst();
  return outcome?.sampleResult ?? null;
}

export async function saveSampleResult(
  transaction: Database,
  receiptId: string,
  sampleResult: SampleResult,
): Promise<void> {
  await transaction
    .updateTable('reviewOutcomes')
    .set({sampleResult})
    .where('receiptId', '=', receiptId)
    .execute();
}
