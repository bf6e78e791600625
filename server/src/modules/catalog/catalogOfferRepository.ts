import type {
  CatalogOffer,
  CatalogPage,
  CatalogQuery,
  OfferInput,
  OfferPhase,
  ReceiptIdentifier,
} from '@cartpenny/domain';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {selectBudgetUsage} from '../budgets';
import {lockOfferWrites, selectIsEndable} from '../offers';
import type {StoredIdentity} from './importKeys';
import {createSearchCondition, selectPage} from './pageQueries';

type StoredReceiptIdentifier = ReceiptIdentifier & {offerId: string};

export type StoredOffer = OfferInput &
  StoredIdentity & {isEndedEarly: boolean; isActivated: boolean};

function createPhaseExpression(now: Date): RawBuilder<OfferPhase> {
  return sql`case when is_ended_early or ends_at < ${now} then 'ended' when starts_at > ${now} then 'scheduled' else 'live' end`;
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
      selectIsEndable(now).as('isEndable'),
      sql<number>`(select count(*) from activations where offer_id = offers.id)`.as(
        'activationCount',
      ),
      sql<number>`(select coalesce(sum(redeemed_count), 0) from redemptions where offer_id = offers.id)`.as(
        'redemptionCount',
      ),
    ])
    .select(selectBudgetUsage(now));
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
          [
            'title',
            'brand',
            'productBarcodes',
            'couponCode',
            'category',
            'externalId',
          ],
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

export async function lockCatalogOffer(
  transaction: Database,
  id: string,
  now: Date,
): Promise<CatalogOffer | undefined> {
  await lockOfferWrites(transaction);
  return findCatalogOffer(transaction, id, now);
}

/** Counts the activations whose terms differ from those that a shopper would get now. An addition is no difference. */
export async function countEarlierActivations(
  database: Database,
  offerId: string,
): Promise<number> {
  const {rows} = await sql<{count: number}>`
    select count(*) from activations
    join offer_versions kept on (kept.offer_id, kept.version) = (activations.offer_id, activations.offer_version)
    join offers on offers.id = kept.offer_id
    where offers.id = ${offerId} and not (
      (activations.amount_cents, kept.title, kept.brand, kept.min_quantity, kept.max_per_user, kept.coupon_code, kept.terms)
        is not distinct from
      (offers.amount_cents, offers.title, offers.brand, offers.min_quantity, offers.max_per_user, offers.coupon_code, offers.terms)
      and kept.product_barcodes <@ offers.product_barcodes and kept.retailer_ids <@ offers.retailer_ids
      and kept.starts_at >= offers.starts_at and kept.ends_at <= offers.ends_at)`.execute(
    database,
  );
  return rows[0]!.count;
}

export function selectStoredOffers(
  database: Database,
): SelectQueryBuilder<Tables, 'offers', StoredOffer> {
  return database
    .selectFrom('offers')
    .selectAll()
    .select([
      // The planner would evaluate `exists` by hashing every activation.
      sql<boolean>`(select true from activations where offer_id = offers.id order by offer_version limit 1) is not null`.as(
        'isActivated',
      ),
      sql<ReceiptIdentifier[]>`to_json(array(
        select json_build_object('retailerId', retailer_id, 'kind', kind, 'value', value)
        from offer_receipt_identifiers where offer_id = offers.id))`.as(
        'receiptTerms',
      ),
    ]);
}

export function findStoredOffers(
  database: Database,
  importKeys: string[],
): Promise<StoredOffer[]> {
  return selectStoredOffers(database)
    .where(sql<boolean>`import_key = any(${importKeys})`)
    .execute();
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

/** Stores identifiers of their offers' current products. Returns the offer id of each one that was not stored already. */
export async function insertReceiptIdentifiers(
  database: Database,
  identifiers: StoredReceiptIdentifier[],
): Promise<string[]> {
  // xmax is 0 in a row that the statement inserted.
  const {rows} = await sql<{offerId: string; isCreated: boolean}>`
    insert into offer_receipt_identifiers as stored (offer_id, retailer_id, kind, value, offer_version)
    select distinct identifier.*, version from (${selectIdentifierValues(identifiers)}) identifier
    join offers on id = "offerId"
    on conflict (offer_id, retailer_id, kind, value) do update set offer_version = excluded.offer_version
    where stored.offer_version <> excluded.offer_version
    returning offer_id, xmax = 0 as is_created`.execute(database);
  return rows.filter(({isCreated}) => isCreated).map(({offerId}) => offerId);
}

export async function deleteReceiptIdentifiers(
  database: Database,
  identifiers: StoredReceiptIdentifier[],
  now: Date,
): Promise<void> {
  await sql`
    with removed as (
      delete from offer_receipt_identifiers
      where (offer_id, retailer_id, kind, trim(value)) in (${selectIdentifierValues(identifiers)})
      returning offer_id, retailer_id, kind, value, offer_version
    )
    insert into removed_receipt_identifiers select *, ${now} from removed`.execute(
    database,
  );
}
