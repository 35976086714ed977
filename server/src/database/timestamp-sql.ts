/** An SQL expression that formats a `timestamptz` column as `Date.prototype.toISOString` does. */
export function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
