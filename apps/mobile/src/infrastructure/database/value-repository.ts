import { clearFormDraftReference } from './form-draft-repository';
import { insertRows, upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import { getNameKey } from '../../domain/text';
import type { Value, ValueWithUsage } from '../../domain/value';

type ValueRow = {
  id: string;
  name: string;
  name_key: string;
  archived: number;
  created_at: string;
};
type ValueUsageRow = ValueRow & { day_count: number; last_served_date: string | null };

function toValue(row: ValueRow): Value {
  return { id: row.id, name: row.name, archived: row.archived === 1, createdAt: row.created_at };
}

function toValueRow(value: Value): ValueRow {
  return {
    id: value.id,
    name: value.name,
    name_key: getNameKey(value.name),
    archived: Number(value.archived),
    created_at: value.createdAt,
  };
}

/** Includes archived values. The value with the most days comes first. */
export async function listValuesWithUsage(sql: SqlExecutor): Promise<ValueWithUsage[]> {
  const rows = await sql.getAll<ValueUsageRow>(
    `SELECT *, (SELECT max(date) FROM days WHERE value_id = journal_values.id) AS last_served_date
     FROM journal_values ORDER BY day_count DESC, name_key`,
  );
  return rows.map((row) => ({
    ...toValue(row),
    dayCount: row.day_count,
    lastServedDate: row.last_served_date,
  }));
}

export function insertValues(sql: SqlExecutor, values: readonly Value[]): Promise<void> {
  return insertRows(sql, 'journal_values', values.map(toValueRow));
}

export function saveValue(sql: SqlExecutor, value: Value): Promise<void> {
  return upsertRow(sql, 'journal_values', ['id'], toValueRow(value));
}

/** Returns the id of the value named like `newValue`, which is restored if it was archived. */
export async function findOrCreateValue(sql: SqlExecutor, newValue: Value): Promise<string> {
  const row = await sql.getFirst<ValueRow>('SELECT * FROM journal_values WHERE name_key = ?', [
    getNameKey(newValue.name),
  ]);
  const value = row ? { ...toValue(row), archived: false } : newValue;
  await saveValue(sql, value);
  return value.id;
}

/** Foreign keys clear the reference on days and goals. */
export async function deleteValue(sql: SqlExecutor, valueId: string): Promise<void> {
  await sql.run('DELETE FROM journal_values WHERE id = ?', [valueId]);
  await clearFormDraftReference(sql, 'valueId', valueId);
}
