import type {DecisionStatus} from '@cartpenny/domain';
import type {Insertable, Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import type {NewClaim} from '../receipts';

type StoredDecision = Selectable<Tables['reviewDecisions']>;

export interface DecisionKey {
  receiptId: string;
  decisionId: string;
}

export function findReceiptOwner(
  database: Database,
  receiptId: string,
): Promise<Selectable<Tables['users']> | undefined> {
  return database
    .selectFrom('receipts')
    .innerJoin('users', 'users.id', 'receipts.userId')
    .selectAll('users')
    .where('receipts.id', '=', receiptId)
    .executeTakeFirst();
}

export async function insertDecision(
  transaction: Database,
  decision: Insertable<Tables['reviewDecisions']>,
): Promise<void> {
  await transaction.insertInto('reviewDecisions').values(decision).execute();
}

export function findDecision(
  database: Database,
  {receiptId, decisionId}: DecisionKey,
): Promise<StoredDecision | undefined> {
  return database
    .selectFrom('reviewDecisions')
    .selectAll()
    .where(({and}) => and({receiptId, id: decisionId}))
    .executeTakeFirst();
}

export async function hasDecision(
  database: Database,
  receiptId: string,
): Promise<boolean> {
  const decision = await database
    .selectFrom('reviewDecisions')
    .select('id')
    .where('receiptId', '=', receiptId)
    .executeTakeFirst();
  return decision !== undefined;
}

export async function setDecisionStatus(
  transaction: Database,
  {receiptId, decisionId}: DecisionKey,
  status: DecisionStatus,
): Promise<void> {
  await transaction
    .updateTable('reviewDecisions')
    .set({status})
    .where(({and}) => and({receiptId, id: decisionId}))
    .execute();
}

export function listOverdueDecisions(
  database: Database,
  now: Date,
): Promise<DecisionKey[]> {
  return database
    .selectFrom('reviewDecisions')
    .select(['receiptId', 'id as decisionId'])
    .where('status', '=', 'scheduled')
    .where('applyAt', '<=', now.toISOString())
    .execute();
}

/** Inserts a claim, or replaces its result. */
export async function saveClaim(
  transaction: Database,
  claim: NewClaim,
): Promise<void> {
  await transaction
    .insertInto('receiptClaims')
    .values(claim)
    .onConflict(conflict =>
      conflict.columns(['receiptId', 'offerId']).doUpdateSet(claim),
    )
    .execute();
}

export async function insertOutcome(
  transaction: Database,
  outcome: Insertable<Tables['reviewOutcomes']>,
): Promise<void> {
  await transaction.insertInto('reviewOutcomes').values(outcome).execute();
}
