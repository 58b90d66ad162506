import { upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { DateRange } from '../../domain/dates/local-date';
import type { FormDraftKey } from '../../domain/form-draft';

export async function findFormDraft(
  sql: SqlExecutor,
  { date, kind }: FormDraftKey,
): Promise<object | null> {
  const row = await sql.getFirst<{ fields: string }>(
    'SELECT fields FROM form_drafts WHERE date = ? AND kind = ?',
    [date, kind],
  );
  return row && (JSON.parse(row.fields) as object);
}

export function listFormDraftKeys(sql: SqlExecutor, range: DateRange): Promise<FormDraftKey[]> {
  return sql.getAll<FormDraftKey>('SELECT date, kind FROM form_drafts WHERE date BETWEEN ? AND ?', [
    range.start,
    range.end,
  ]);
}

export function saveFormDraft(
  sql: SqlExecutor,
  { date, kind }: FormDraftKey,
  fields: object,
): Promise<void> {
  return upsertRow(sql, 'form_drafts', ['date', 'kind'], {
    date,
    kind,
    fields: JSON.stringify(fields),
  });
}

export function deleteFormDraft(sql: SqlExecutor, { date, kind }: FormDraftKey): Promise<void> {
  return sql.run('DELETE FROM form_drafts WHERE date = ? AND kind = ?', [date, kind]);
}

export function clearFormDraftReference(
  sql: SqlExecutor,
  fieldName: 'valueId' | 'goalId',
  deletedId: string,
): Promise<void> {
  const fieldPath = `$.${fieldName}`;
  return sql.run(
    'UPDATE form_drafts SET fields = json_set(fields, ?, NULL) WHERE json_extract(fields, ?) = ?',
    [fieldPath, fieldPath, deletedId],
  );
}
