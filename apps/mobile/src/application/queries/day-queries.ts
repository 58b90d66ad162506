import { useDatabaseQuery } from './use-database-query';
import type { DateRange, LocalDate } from '../../domain/dates/local-date';
import { findDayEntry, listDayMetrics } from '../../infrastructure/database/day-repository';

export function useDayEntry(date: LocalDate) {
  return useDatabaseQuery({
    key: ['dayEntry', date],
    tables: ['days'],
    read: (sql) => findDayEntry(sql, date),
  });
}

export function useDayMetrics(range: DateRange) {
  return useDatabaseQuery({
    key: ['dayMetrics', range.start, range.end],
    tables: ['days'],
    read: (sql) => listDayMetrics(sql, range),
  });
}
