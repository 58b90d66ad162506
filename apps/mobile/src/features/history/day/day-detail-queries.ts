import { useDeleteWithDrafts } from '../../../application/forms/use-delete-with-drafts';
import { useDatabaseMutation } from '../../../application/queries/use-database-mutation';
import { useDatabaseQuery } from '../../../application/queries/use-database-query';
import type { CustomAnswer } from '../../../domain/custom-question';
import type { LocalDate } from '../../../domain/dates/local-date';
import { DAY_PARTS } from '../../../domain/dates/local-time';
import type { DayEntry } from '../../../domain/day-entry';
import type { FormDraftKey } from '../../../domain/form-draft';
import type { Action } from '../../../domain/goals/goal';
import { isCheckInDraft } from '../../../domain/history/history';
import { listActions } from '../../../infrastructure/database/action-repository';
import { listCustomAnswers } from '../../../infrastructure/database/custom-answer-repository';
import {
  deleteDay,
  findDayEntry,
  saveMentorReply,
} from '../../../infrastructure/database/day-repository';
import { listFormDraftKeys } from '../../../infrastructure/database/form-draft-repository';

export interface DayRecords {
  date: LocalDate;
  entry: DayEntry | null;
  customAnswers: CustomAnswer[];
  actions: Action[];
  draftKeys: FormDraftKey[];
}

export function useDayRecords(date: LocalDate) {
  const range = { start: date, end: date };
  return useDatabaseQuery<DayRecords>({
    key: ['dayRecords', date],
    tables: ['days', 'custom_answers', 'actions', 'form_drafts'],
    read: async (sql) => ({
      date,
      entry: await findDayEntry(sql, date),
      customAnswers: await listCustomAnswers(sql, date),
      actions: await listActions(sql, range),
      draftKeys: (await listFormDraftKeys(sql, range)).filter(isCheckInDraft),
    }),
  });
}

export function useDeleteDay(date: LocalDate, onDeleted: () => void) {
  return useDeleteWithDrafts({
    draftKeys: DAY_PARTS.map((kind) => ({ kind, date })),
    tables: ['days', 'custom_answers', 'form_drafts'],
    write: (sql) => deleteDay(sql, date),
    onDeleted,
  });
}

export function useDeleteMentorReply() {
  return useDatabaseMutation<LocalDate>({
    tables: ['days'],
    write: (sql, date, now) => saveMentorReply(sql, date, null, now),
  });
}
