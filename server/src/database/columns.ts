import type {ColumnType} from 'kysely';

/** A timestamptz column. It is read as an ISO string in UTC, the form that the API sends. */
export type InstantColumn = ColumnType<string, Date | string, Date | string>;

/** A jsonb column. It is written as `JSON.stringify(value)`, because pg would send an array as a PostgreSQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;
