import {sql, type RawBuilder} from 'kysely';

export function joinIds(records: {id: string}[]): string {
  return records.map(({id}) => id).join();
}

/** Parses comma-separated ids on first use. The subquery also hides their count, so that one plan serves every batch. */
export function parseIds(ids: RawBuilder<string>): RawBuilder<string[]> {
  return sql`(select string_to_array(${ids}, ',')::uuid[])`;
}
