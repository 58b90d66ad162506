import type { ExportFile } from './export-file-schema';
import type { CustomAnswer } from '../custom-question';
import { createEmptyDayEntry, type DayEntry } from '../day-entry';
import type { Journal } from '../journal';

/** An answer is stored and shown as part of its day, so a date with only answers gets an entry. */
function createMissingDays({ days, customAnswers, exportedAt }: ExportFile): DayEntry[] {
  const missingDates = new Set(customAnswers.map(({ date }) => date));
  for (const { date } of days) missingDates.delete(date);
  return [...missingDates].map((date) => createEmptyDayEntry(date, exportedAt));
}

function fillQuestionTexts({ customQuestions, customAnswers }: ExportFile): CustomAnswer[] {
  const textsById = new Map(customQuestions.map(({ id, text }) => [id, text]));
  return customAnswers.map((answer) => ({
    ...answer,
    questionText: answer.questionText ?? textsById.get(answer.questionId) ?? '',
  }));
}

export function toImportedJournal(file: ExportFile): Journal {
  return {
    profile: { ...file.profile, mentorEnabled: false, reminders: { morning: null, evening: null } },
    values: file.values,
    goals: file.goals,
    actions: file.actions,
    days: [...file.days, ...createMissingDays(file)],
    customQuestions: file.customQuestions,
    customAnswers: fillQuestionTexts(file),
    reviews: file.reviews,
  };
}
