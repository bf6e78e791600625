import {sql} from 'kysely';
import type {Database} from '../../../database/schema';

export async function clearCatalog({database}: {database: Database}) {
  await sql`delete from activations; delete from offers; delete from retailers`.execute(
    database,
  );
}

/** Returns every catalog row, without generated values. */
export async function readCatalog({database}: {database: Database}) {
  const {rows} = await sql<{content: string}>`
    select (to_jsonb(retailers) - 'id')::text as content from retailers
    union all select (to_jsonb(offers) - '{id,retailer_ids,revision,version,edited_at}'::text[])::text from offers
    union all select (to_jsonb(stores) - '{id,retailer_id,import_key}'::text[])::text from stores
    union all select (to_jsonb(circular_deals) - '{id,retailer_id}'::text[])::text from circular_deals
    union all select concat_ws(' ', name, kind, value) from offer_receipt_identifiers join retailers on id = retailer_id
    order by 1`.execute(database);
  return rows.map(({content}) => content).join('\n');
}
