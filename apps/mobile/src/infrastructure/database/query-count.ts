import type { SqlExecutor, SqlValue } from './sql-connection';

/** `statement` must select one column named `count`. */
export async function queryCount(
  sql: SqlExecutor,
  statement: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const row = await sql.getFirst<{ count: number }>(statement, parameters);
  return row?.count ?? 0;
}
