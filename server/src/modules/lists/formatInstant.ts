/** Returns SQL that prints the timestamp in `column` as `Date.toISOString` does. */
export function formatInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
