/** The tables that import and Delete all empty, with each child before its parent. */
export const USER_DATA_TABLES = [
  'form_drafts',
  'evening_dismissal',
  'custom_answers',
  'custom_questions',
  'reviews',
  'actions',
  'days',
  'goals',
  'journal_values',
  'profile',
] as const;

/** `day_search` is written and deleted with `days`, so queries and mutations name only `days`. */
export type TableName = (typeof USER_DATA_TABLES)[number] | 'day_search' | 'entitlement';
