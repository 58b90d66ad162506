import { useDatabaseQuery } from './use-database-query';
import type { LocalDate } from '../../domain/dates/local-date';
import { listCustomAnswers } from '../../infrastructure/database/custom-answer-repository';
import { listCustomQuestions } from '../../infrastructure/database/custom-question-repository';

export function useCustomQuestions() {
  return useDatabaseQuery({
    key: ['customQuestions'],
    tables: ['custom_questions'],
    read: listCustomQuestions,
  });
}

export function useCustomAnswers(date: LocalDate) {
  return useDatabaseQuery({
    key: ['customAnswers', date],
    tables: ['custom_answers'],
    read: (sql) => listCustomAnswers(sql, date),
  });
}
