import {sql, type Insertable, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type ProductRequest = Selectable<Tables['productRequests']>;

/** Serializes the transactions that decide whether to read the API, in every process. */
export async function lockRequests(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('product_requests'))`.execute(
    transaction,
  );
}

export function findLatestRequest(
  database: Database,
  gtin: string,
): Promise<ProductRequest | undefined> {
  return database
    .selectFrom('productRequests')
    .selectAll()
    .where('gtin', '=', gtin)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listRequestsSince(
  database: Database,
  since: Date,
): Promise<ProductRequest[]> {
  return database
    .selectFrom('productRequests')
    .selectAll()
    .where('requestedAt', '>', since.toISOString())
    .orderBy('requestedAt')
    .execute();
}

export async function countAddressRequests(
  database: Database,
  addressKey: string,
  since: Date,
): Promise<number> {
  const {requestCount} = await database
    .selectFrom('productRequests')
    .select(({fn}) => fn.countAll<number>().as('requestCount'))
    .where('addressKey', '=', addressKey)
    .where('requestedAt', '>', since.toISOString())
    .executeTakeFirstOrThrow();
  return requestCount;
}

export function insertRequest(
  transaction: Database,
  request: Omit<Insertable<Tables['productRequests']>, 'status'>,
): Promise<ProductRequest> {
  return transaction
    .insertInto('productRequests')
    .values({...request, status: 'pending'})
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateRequestStatus(
  transaction: Database,
  id: number,
  status: ProductRequest['status'],
): Promise<void> {
  await transaction
    .updateTable('productRequests')
    .set({status})
    .where('id', '=', id)
    .execute();
}

export async function deleteRequestsBefore(
  transaction: Database,
  before: Date,
): Promise<void> {
  await transaction
    .deleteFrom('productRequests')
    .where('requestedAt', '<', before.toISOString())
    .execute();
}
