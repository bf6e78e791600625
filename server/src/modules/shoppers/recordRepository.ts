import {
  SHOPPER_SECTION_PAGE_SIZE,
  type PayoutAccount,
  type RecordRow,
  type RecordSectionName,
} from '@cartpenny/domain';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

const EXCERPT_LENGTH = 120;

const TABLE_BY_SECTION: Record<RecordSectionName, keyof Tables> = {
  entries: 'rewardEntries',
  receipts: 'receipts',
  activations: 'activations',
  payouts: 'payouts',
  tickets: 'tickets',
  notes: 'shopperNotes',
};

interface ShopperProfile extends Selectable<Tables['users']> {
  lastContactAt: string | null;
  payoutAccount: PayoutAccount | null;
  countBySection: Record<RecordSectionName, number>;
}

export async function findShopperProfile(
  database: Database,
  userId: string,
): Promise<ShopperProfile | undefined> {
  const sectionCounts = Object.entries(TABLE_BY_SECTION).map(
    ([name, table]) =>
      sql`${sql.lit(name)}, (select count(*) from ${sql.table(table)} where user_id = users.id)`,
  );
  const {rows} = await sql<ShopperProfile>`
    select *, json_build_object(${sql.join(sectionCounts)}) as count_by_section,
      (select max(last_contact_at) from sessions where user_id = users.id) as last_contact_at,
      (select to_json(payout_accounts) from payout_accounts where user_id = users.id) as payout_account
    from users where id = ${userId}`.execute(database);
  return rows[0];
}

/** The ledger and payout modules read their own rows, so those sections select only keys. */
export interface SectionRows {
  entries: {sequenceNumber: number};
  receipts: RecordRow<'receipts'>;
  activations: RecordRow<'activations'>;
  payouts: {id: string};
  tickets: RecordRow<'tickets'>;
  notes: RecordRow<'notes'>;
}

const SECTION_QUERIES: Record<
  RecordSectionName,
  (userId: string) => RawBuilder<unknown>
> = {
  entries: userId =>
    sql`select sequence_number from reward_entries where user_id = ${userId} order by sequence_number desc`,
  receipts: userId => sql`
    select id, purchase_date, total_cents, status, reject_reason, submitted_at,
      (select name from retailers where id = retailer_id) as retailer_name,
      (select coalesce(sum(amount_cents), 0) from reward_entries
        where receipt_id = receipts.id and reversed_at is null) as credited_cents
    from receipts where user_id = ${userId} order by submitted_at desc, id desc`,
  activations: userId => sql`
    select offer_id as id, title, cash_back, activations.amount_cents, activated_at,
      (select count(*) filter (where offer_id = activations.offer_id and reversed_at is null)
        from reward_entries where user_id = ${userId}) as credit_count
    from activations join offer_versions using (offer_id)
    where user_id = ${userId} and version = offer_version order by activated_at desc, offer_id`,
  payouts: userId =>
    sql`select id from payouts where user_id = ${userId} order by created_at desc, id`,
  tickets: userId => sql`
    select id, status, updated_at,
      (select left(text, ${EXCERPT_LENGTH}) from ticket_messages
        where ticket_id = tickets.id order by sequence_number limit 1) as excerpt
    from tickets where user_id = ${userId} order by updated_at desc, id`,
  notes: userId => sql`
    select id, text, created_at, (select email from users where id = author_id) as author_email
    from shopper_notes where user_id = ${userId} order by created_at desc, id`,
};

export async function listSectionRows<Name extends RecordSectionName>(
  database: Database,
  userId: string,
  sectionName: Name,
  pageIndex: number,
): Promise<SectionRows[Name][]> {
  const {rows} = await sql<
    SectionRows[Name]
  >`${SECTION_QUERIES[sectionName](userId)}
    limit ${SHOPPER_SECTION_PAGE_SIZE} offset ${pageIndex * SHOPPER_SECTION_PAGE_SIZE}`.execute(
    database,
  );
  return rows;
}

/** Lists the user's latest receipts that were flagged as duplicates, or that share a hash with another account's. */
export async function listSuspectedReceiptIds(
  database: Database,
  userId: string,
  limit: number,
): Promise<string[]> {
  // Materializing makes this one lookup in the GIN index, however many receipts the user has.
  const {rows} = await sql<{id: string}>`
    with own as materialized (
      select purchase_fingerprints.id, receipt_id, image_hashes, value_hashes, flag_kinds, submitted_at
      from receipts join purchase_fingerprints on receipt_id = receipts.id where user_id = ${userId}
    ), other as materialized (
      select image_hashes, value_hashes from purchase_fingerprints
      where id <> all(array(select id from own))
        and (image_hashes && array(select unnest(image_hashes) from own)
          or value_hashes && array(select unnest(value_hashes) from own))
    )
    select receipt_id as id from own
    where 'duplicate' = any(flag_kinds)
      or (image_hashes || value_hashes) && array(select unnest(other.image_hashes || other.value_hashes) from other)
    order by submitted_at desc limit ${limit}`.execute(database);
  return rows.map(({id}) => id);
}
