import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';
import {
  findOrCreateValue,
  listValuesWithUsage,
} from '../../infrastructure/database/value-repository';
import { createRecordId } from '../../infrastructure/record-id';

/** Includes archived values. The value with the most days comes first. */
export function useValues() {
  return useDatabaseQuery({
    key: ['values'],
    tables: ['journal_values', 'days'],
    read: listValuesWithUsage,
  });
}

/** The result is the value's id. An existing name selects that value and restores it if archived. */
export function useAddValue() {
  return useDatabaseMutation({
    tables: ['journal_values'],
    write: (sql, name: string, now) =>
      findOrCreateValue(sql, { id: createRecordId(), name, archived: false, createdAt: now }),
  });
}
