import {
  formatGtin,
  PRODUCT_CACHE_TTL_MS,
  type Product,
  type ProductFacts,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';

export async function findProducts(
  database: Database,
  gtins: string[],
): Promise<Product[]> {
  const rows = await database
    .selectFrom('products')
    .selectAll()
    .where(sql<boolean>`gtin = any(${gtins})`)
    .execute();
  return rows.map(({gtin, ...row}) => ({barcode: formatGtin(gtin), ...row}));
}

/** An export can be older than the API's reply, so it replaces no fresh reply and removes no image. */
export async function saveProducts(
  database: Database,
  factsByGtin: Map<string, ProductFacts>,
  source: Product['source'],
  fetchedAt: Date,
): Promise<void> {
  const isExport = source === 'open_food_facts_export';
  const records = Array.from(factsByGtin, ([gtin, facts]) => ({
    gtin,
    ...facts,
  }));
  await sql`
    insert into products (gtin, name, brand, package_size, image_url, ingredients, allergens, traces, nutri_score, nutrients, source, fetched_at)
    select facts.*, ${source}, ${fetchedAt}
    from json_to_recordset(${JSON.stringify(records)}) as facts (
      gtin text, name text, brand text, "packageSize" text, "imageUrl" text,
      ingredients text, allergens text[], traces text[], "nutriScore" text, nutrients jsonb
    )
    on conflict (gtin) do update set
      name = excluded.name, brand = excluded.brand, package_size = excluded.package_size,
      image_url = coalesce(excluded.image_url, case when ${isExport} then products.image_url end),
      ingredients = excluded.ingredients, allergens = excluded.allergens, traces = excluded.traces,
      nutri_score = excluded.nutri_score, nutrients = excluded.nutrients,
      source = excluded.source, fetched_at = excluded.fetched_at
    where not ${isExport} or products.source = excluded.source
      or products.fetched_at <= ${new Date(fetchedAt.getTime() - PRODUCT_CACHE_TTL_MS)}
  `.execute(database);
}

export async function deleteProduct(
  database: Database,
  gtin: string,
): Promise<void> {
  await database.deleteFrom('products').where('gtin', '=', gtin).execute();
}
