import type {
  CatalogOffer,
  CatalogPage,
  CatalogQuery,
  OfferPhase,
  ReceiptIdentifier,
} from '@cartpenny/domain';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {createSearchCondition, selectPage} from './pageQueries';

type StoredReceiptIdentifier = Tables['offerReceiptIdentifiers'];

function createPhaseExpression(now: Date): RawBuilder<OfferPhase> {
  return sql`case when ends_at < ${now} then 'ended' when starts_at > ${now} then 'scheduled' else 'live' end`;
}

function selectOffers(
  database: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'offers', CatalogOffer> {
  return database
    .selectFrom('offers')
    .selectAll()
    .select([
      createPhaseExpression(now).as('phase'),
      sql<number>`(select count(*) from activations where offer_id = offers.id)`.as(
        'activationCount',
      ),
      sql<number>`(select coalesce(sum(redeemed_count), 0) from redemptions where offer_id = offers.id)`.as(
        'redemptionCount',
      ),
      sql<number>`(select coalesce(sum(amount_cents), 0) from reward_entries where offer_id = offers.id)`.as(
        'costCents',
      ),
    ]);
}

/** Lists offers, most recently changed first. */
export function listOfferPage(
  database: Database,
  {search, retailerId, phase, pageIndex}: CatalogQuery & {phase?: OfferPhase},
  now: Date,
): Promise<CatalogPage<CatalogOffer>> {
  return selectPage(
    selectOffers(database, now)
      .where(
        createSearchCondition(
          ['title', 'brand', 'productBarcodes', 'couponCode'],
          search,
        ),
      )
      .$if(phase !== undefined, query =>
        query.where(createPhaseExpression(now), '=', phase!),
      )
      .$if(retailerId !== undefined, query =>
        query.where(sql<boolean>`${retailerId} = any(retailer_ids)`),
      )
      .orderBy('revision', 'desc'),
    pageIndex,
  );
}

export function findCatalogOffer(
  database: Database,
  id: string,
  now: Date,
): Promise<CatalogOffer | undefined> {
  return selectOffers(database, now).where('id', '=', id).executeTakeFirst();
}

export function lockCatalogOffer(
  transaction: Database,
  id: string,
  now: Date,
): Promise<CatalogOffer | undefined> {
  return selectOffers(transaction, now)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Maps each of `importKeys` that an offer has to that offer's id. */
export async function findOfferIds(
  database: Database,
  importKeys: string[],
): Promise<Map<string | null, string>> {
  const rows = await database
    .selectFrom('offers')
    .select(['importKey', 'id'])
    .where(sql<boolean>`import_key = any(${importKeys})`)
    .execute();
  return new Map(rows.map(({importKey, id}) => [importKey, id]));
}

/** Maps the import key of each activated offer to its `cashBack`. */
export async function findActivatedOfferTypes(
  database: Database,
): Promise<Map<string | null, boolean>> {
  const rows = await database
    .selectFrom('offers')
    .select(['importKey', 'cashBack'])
    .where(
      sql<boolean>`exists (select from activations where offer_id = offers.id)`,
    )
    .execute();
  return new Map(rows.map(({importKey, cashBack}) => [importKey, cashBack]));
}

export function listReceiptIdentifiers(
  database: Database,
  offerId: string,
): Promise<ReceiptIdentifier[]> {
  return database
    .selectFrom('offerReceiptIdentifiers')
    .select(['retailerId', 'kind', 'value'])
    .where('offerId', '=', offerId)
    .orderBy('retailerId')
    .orderBy('kind')
    .orderBy('value')
    .execute();
}

function selectIdentifierValues(
  identifiers: StoredReceiptIdentifier[],
): RawBuilder<unknown> {
  return sql`select * from json_to_recordset(${JSON.stringify(identifiers)})
    as identifier("offerId" uuid, "retailerId" uuid, kind text, value text)`;
}

/** Returns the offer id of each identifier that was not stored already. */
export async function insertReceiptIdentifiers(
  database: Database,
  identifiers: StoredReceiptIdentifier[],
): Promise<string[]> {
  const {rows} = await sql<{offerId: string}>`
    insert into offer_receipt_identifiers (offer_id, retailer_id, kind, value) ${selectIdentifierValues(identifiers)}
    on conflict do nothing returning offer_id`.execute(database);
  return rows.map(({offerId}) => offerId);
}

export async function deleteReceiptIdentifiers(
  database: Database,
  identifiers: StoredReceiptIdentifier[],
): Promise<void> {
  await sql`delete from offer_receipt_identifiers
    where (offer_id, retailer_id, kind, trim(value)) in (${selectIdentifierValues(identifiers)})`.execute(
    database,
  );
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
