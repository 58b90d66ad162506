import type { SqlExecutor, SqlValue } from './sql-connection';
import type { TableName } from './table-name';

/** Keys are column names written in a repository; values are always bound as parameters. */
type Row = Record<string, SqlValue>;

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 100;

function buildInsertStatement(table: TableName, columns: string[], rowCount: number): string {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${Array(rowCount).fill(rowPlaceholders).join(', ')}`;
}

/** Every row must have the same keys in the same order. */
export async function insertRows(
  sql: SqlExecutor,
  table: TableName,
  rows: readonly Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await sql.run(
      buildInsertStatement(table, columns, batch.length),
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** Updates in place on a conflict. `INSERT OR REPLACE` would delete the row and cascade to its children. */
export function upsertRow<TableRow extends Row>(
  sql: SqlExecutor,
  table: TableName,
  keyColumns: readonly (keyof TableRow & string)[],
  row: TableRow,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return sql.run(
    `${buildInsertStatement(table, columns, 1)}
     ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
