import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { useDatabaseQuery } from '../../application/queries/use-database-query';
import {
  activateQuestion,
  listActiveQuestions,
  reorderQuestions,
  type CustomQuestion,
} from '../../domain/custom-question';
import {
  deleteCustomQuestion,
  listCustomQuestions,
  listCustomQuestionsWithUsage,
  saveCustomQuestion,
} from '../../infrastructure/database/custom-question-repository';
import { createRecordId } from '../../infrastructure/record-id';

export type QuestionChange =
  | { type: 'add'; text: string }
  | { type: 'edit'; question: CustomQuestion; text: string }
  | { type: 'deactivate' | 'reactivate'; question: CustomQuestion }
  | { type: 'move'; question: CustomQuestion; targetIndex: number };

export function useQuestionsWithUsage() {
  return useDatabaseQuery({
    key: ['customQuestionsWithUsage'],
    tables: ['custom_questions', 'custom_answers'],
    read: listCustomQuestionsWithUsage,
  });
}

/** Reads the questions inside the transaction, so that queued changes cannot exceed the active limit. */
export function useChangeQuestion() {
  return useDatabaseMutation<QuestionChange>({
    tables: ['custom_questions'],
    async write(sql, change) {
      const changedQuestions = getChangedQuestions(await listCustomQuestions(sql), change);
      for (const question of changedQuestions) await saveCustomQuestion(sql, question);
    },
  });
}

export function useDeleteQuestion() {
  return useDatabaseMutation<string>({ tables: ['custom_questions'], write: deleteCustomQuestion });
}

function getChangedQuestions(
  questions: CustomQuestion[],
  change: QuestionChange,
): CustomQuestion[] {
  switch (change.type) {
    case 'add':
      return [activateQuestion({ id: createRecordId(), text: change.text }, questions)];
    case 'edit':
      return [{ ...change.question, text: change.text }];
    case 'deactivate':
      return [{ ...change.question, active: false }];
    case 'reactivate':
      return [activateQuestion(change.question, questions)];
    case 'move': {
      const activeQuestions = listActiveQuestions(questions);
      return reorderQuestions(activeQuestions, change.question.id, change.targetIndex);
    }
  }
}
