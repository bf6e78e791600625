import type {
  CatalogDeal,
  CatalogPage,
  CatalogQuery,
  CatalogRetailer,
  CatalogStore,
  RetailerInput,
} from '@cartpenny/domain';
import {sql, type Insertable, type Updateable} from 'kysely';
import pg from 'pg';
import type {Database, Tables} from '../../database/schema';
import {createSearchCondition, selectPage} from './pageQueries';

export type CatalogTable = 'retailers' | 'offers' | 'stores' | 'circularDeals';

export interface RecordId {
  id: string;
}

export interface StoredRetailer extends RetailerInput, RecordId {
  storeCountsByRegion: Record<string, number>;
}

const UNIQUE_VIOLATION_CODE = '23505';

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_CODE
  );
}

export function insertRecord<Table extends CatalogTable>(
  database: Database,
  table: Table,
  values: Insertable<Tables[Table]>,
): Promise<RecordId> {
  return database
    .insertInto<CatalogTable>(table)
    .values(values as never)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateRecord<Table extends CatalogTable>(
  database: Database,
  table: Table,
  id: string,
  values: Updateable<Tables[Table]>,
): Promise<RecordId | undefined> {
  return database
    .updateTable(table as CatalogTable)
    .set(values as never)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}

export async function deleteRecord(
  database: Database,
  table: CatalogTable,
  id: string,
): Promise<RecordId | undefined> {
  const {rows} =
    await sql<RecordId>`delete from ${sql.table(table)} where id = ${id} returning id`.execute(
      database,
    );
  return rows[0];
}

export function listRetailerPage(
  database: Database,
  {search, pageIndex}: CatalogQuery,
): Promise<CatalogPage<CatalogRetailer>> {
  return selectPage(
    database
      .selectFrom('retailers')
      .selectAll()
      .select(
        sql<number>`(select count(*) from stores where retailer_id = retailers.id)`.as(
          'storeCount',
        ),
      )
      .where(createSearchCondition(['name', 'aliases'], search))
      .orderBy(sql`lower(name)`),
    pageIndex,
  );
}

export function listStorePage(
  database: Database,
  {search, retailerId, pageIndex}: CatalogQuery,
): Promise<CatalogPage<CatalogStore>> {
  const query = database
    .selectFrom('stores')
    .innerJoin('retailers', 'retailers.id', 'retailerId')
    .selectAll('stores')
    .select('retailers.name as retailerName')
    .where(
      createSearchCondition(
        ['stores.name', 'externalId', 'address', 'city', 'state', 'postalCode'],
        search,
      ),
    )
    .orderBy('stores.name')
    .orderBy('stores.id');
  return selectPage(
    retailerId ? query.where('retailerId', '=', retailerId) : query,
    pageIndex,
  );
}

export function listDealPage(
  database: Database,
  {search, retailerId, pageIndex}: CatalogQuery,
): Promise<CatalogPage<CatalogDeal>> {
  const query = database
    .selectFrom('circularDeals')
    .innerJoin('retailers', 'retailers.id', 'retailerId')
    .selectAll('circularDeals')
    .select('name as retailerName')
    .where(createSearchCondition(['title', 'name'], search))
    .orderBy('weekStart', 'desc')
    .orderBy('name')
    .orderBy('title');
  return selectPage(
    retailerId ? query.where('retailerId', '=', retailerId) : query,
    pageIndex,
  );
}

export function findStoredRetailers(
  database: Database,
  ids: string[],
): Promise<StoredRetailer[]> {
  return database
    .selectFrom('retailers')
    .selectAll()
    .select(
      sql<Record<string, number>>`(
        select coalesce(json_object_agg(region, count), '{}')
        from (select region, count(*) from stores where retailer_id = retailers.id group by region) counts)`.as(
        'storeCountsByRegion',
      ),
    )
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export function lockStore(
  transaction: Database,
  id: string,
): Promise<{externalId: string | null} | undefined> {
  return transaction
    .selectFrom('stores')
    .select('externalId')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Takes a lock that a change to retailers holds exclusively, because `offers.retailer_ids` and aliases have no constraint. */
export async function lockRetailers(
  transaction: Database,
  mode: 'share' | 'share row exclusive',
): Promise<void> {
  await sql`lock table retailers in ${sql.raw(mode)} mode`.execute(transaction);
}

export async function isRetailerReferenced(
  database: Database,
  id: string,
): Promise<boolean> {
  const {rows} = await sql`
    select from offer_versions where ${id} = any(retailer_ids)
    union all select from receipts where retailer_id = ${id}
    limit 1`.execute(database);
  return rows.length > 0;
}

/** Detaches an upload from its uploader, so that it outlives the account. Returns false unless `userId` uploaded it. */
export async function detachUpload(
  transaction: Database,
  key: string,
  userId: string,
): Promise<boolean> {
  const {numUpdatedRows} = await transaction
    .updateTable('media')
    .set({userId: null})
    .where('key', '=', key)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
