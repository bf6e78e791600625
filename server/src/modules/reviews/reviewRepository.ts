import type {DecisionStatus} from '@cartpenny/domain';
import type {Insertable, Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import type {NewClaim, StoredReceipt} from '../receipts';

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

export function lockReceipt(
  transaction: Database,
  receiptId: string,
): Promise<StoredReceipt | undefined> {
  return transaction
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', receiptId)
    .forNoKeyUpdate()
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
  claim: Required<NewClaim>,
): Promise<void> {
  await transaction
    .insertInto('receiptClaims')
    .values(claim)
    .onConflict(conflict =>
      conflict
        .columns(['receiptId', 'offerId'])
        .doUpdateSet({result: claim.result, rejectReason: claim.rejectReason}),
    )
    .execute();
}

export async function insertAlias(
  transaction: Database,
  alias: Omit<Tables['offerReceiptIdentifiers'], 'kind' | 'offerVersion'>,
): Promise<void> {
  await transaction
    .insertInto('offerReceiptIdentifiers')
    .values({...alias, kind: 'alias'})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
