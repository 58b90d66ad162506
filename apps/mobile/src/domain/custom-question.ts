import type { LocalDate } from './dates/local-date';
import { getNameKey, TEXT_LIMITS, validateText } from './text';

export const MAX_ACTIVE_QUESTION_COUNT = 10;

export interface CustomQuestion {
  id: string;
  text: string;
  active: boolean;
  order: number;
}

export interface CustomQuestionWithUsage extends CustomQuestion {
  answerCount: number;
}

export interface CustomAnswer {
  id: string;
  questionId: string;
  date: LocalDate;
  text: string;
  /** The question as it was asked; editing the question later does not change it. */
  questionText: string;
}

export function listActiveQuestions<Question extends CustomQuestion>(
  questions: readonly Question[],
): Question[] {
  return questions.filter((question) => question.active);
}

/** An import can exceed `MAX_ACTIVE_QUESTION_COUNT`; its questions all stay active. */
export function isActiveLimitReached(questions: readonly CustomQuestion[]): boolean {
  return listActiveQuestions(questions).length >= MAX_ACTIVE_QUESTION_COUNT;
}

export function canDeleteQuestion({ answerCount }: CustomQuestionWithUsage): boolean {
  return answerCount === 0;
}

export function findQuestionByText(
  questions: readonly CustomQuestion[],
  text: string,
): CustomQuestion | undefined {
  const textKey = getNameKey(text);
  return questions.find((question) => getNameKey(question.text) === textKey);
}

export function validateQuestionText(
  text: string,
  otherQuestions: readonly CustomQuestion[],
): string | undefined {
  const duplicate = findQuestionByText(otherQuestions, text);
  if (duplicate?.active) return 'You already ask this question.';
  if (duplicate) return 'This question is under Inactive. Reactivate it there.';
  return validateText(text, { limit: TEXT_LIMITS.title, requiredMessage: 'Write the question.' });
}

/** Moves `questionId` to `targetIndex` and returns `questions` with `order` renumbered from 0. */
export function reorderQuestions(
  questions: readonly CustomQuestion[],
  questionId: string,
  targetIndex: number,
): CustomQuestion[] {
  const otherQuestions = questions.filter(({ id }) => id !== questionId);
  return [
    ...otherQuestions.slice(0, targetIndex),
    ...questions.filter(({ id }) => id === questionId),
    ...otherQuestions.slice(targetIndex),
  ].map((question, order) => ({ ...question, order }));
}

/** Returns `question` as the last active one. Throws when `questions` is at the active limit. */
export function activateQuestion(
  question: Pick<CustomQuestion, 'id' | 'text'>,
  questions: readonly CustomQuestion[],
): CustomQuestion {
  if (isActiveLimitReached(questions)) {
    throw new RangeError(`Active question count must not exceed ${MAX_ACTIVE_QUESTION_COUNT}`);
  }
  const maxOrder = Math.max(-1, ...questions.map(({ order }) => order));
  return { ...question, active: true, order: maxOrder + 1 };
}
