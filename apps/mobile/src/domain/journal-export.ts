import type { LocalDate } from './dates/local-date';
import type { Journal } from './journal';

export const EXPORT_SCHEMA_VERSION = 1;

export interface JournalExport {
  exportedAt: string;
  journal: Journal;
}

export function getExportFileName(date: LocalDate): string {
  return `firsthand-${date}.json`;
}

export function serializeExport({ exportedAt, journal }: JournalExport): string {
  return JSON.stringify({ schemaVersion: EXPORT_SCHEMA_VERSION, exportedAt, ...journal });
}
