/** Covers every stored record: locked days, archived values, closed goals and draft reviews too. */
export interface JournalCounts {
  entryCount: number;
  valueCount: number;
  goalCount: number;
  reviewCount: number;
}
