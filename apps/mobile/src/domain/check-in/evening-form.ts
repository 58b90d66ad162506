import type { CustomAnswer, CustomQuestion } from '../custom-question';
import type { DayEntry, DoneAnswer, EveningAnswers, FollowedRuleAnswer } from '../day-entry';
import { isEveningSaved } from './evening';
import { hasFieldErrors, type FieldErrors } from '../field-errors';
import { sanitizeOptionalText, sanitizeText, TEXT_LIMITS, validateText } from '../text';

export type EveningStep = 'outcome' | 'obstacle' | 'avoided' | 'customQuestions';

type AnswerFieldName = `answer:${string}`;
type TextFieldName = 'workDone' | 'result' | 'avoided' | AnswerFieldName;

export interface EveningFields {
  step: EveningStep;
  evDone: DoneAnswer | null;
  obstacleAppeared: boolean | null;
  /** `default` until the user chooses or clears an answer; `resolveFollowedRule` gives its value. */
  followedRule: FollowedRuleAnswer | null | 'default';
  workDone: string;
  result: string;
  avoided: string;
  [name: AnswerFieldName]: string;
}

/** The saved records that one evening is written against. */
export interface EveningRecords {
  entry: DayEntry | null;
  customQuestions: readonly CustomQuestion[];
  customAnswers: readonly CustomAnswer[];
}

export type AskedQuestion = Pick<CustomAnswer, 'questionId' | 'questionText'>;

export function getAnswerFieldName(questionId: string): AnswerFieldName {
  return `answer:${questionId}`;
}

export function toEveningFields({
  entry,
  customQuestions,
  customAnswers,
}: EveningRecords): EveningFields {
  const obstacleAppeared = entry?.obstacleAppeared ?? null;
  const followedRule = entry?.followedRule ?? null;
  const isFollowedRuleChosen =
    isEveningSaved(entry, customAnswers) &&
    followedRule !== getDefaultFollowedRule(obstacleAppeared, entry);
  const fields: EveningFields = {
    step: 'outcome',
    evDone: entry?.evDone ?? null,
    obstacleAppeared,
    followedRule: isFollowedRuleChosen ? followedRule : 'default',
    workDone: entry?.workDone ?? '',
    result: entry?.result ?? '',
    avoided: entry?.avoided ?? '',
  };
  for (const { id } of customQuestions) fields[getAnswerFieldName(id)] = '';
  for (const { questionId, text } of customAnswers) fields[getAnswerFieldName(questionId)] = text;
  return fields;
}

export function resolveFollowedRule(
  fields: EveningFields,
  entry: DayEntry | null,
): FollowedRuleAnswer | null {
  return fields.followedRule === 'default'
    ? getDefaultFollowedRule(fields.obstacleAppeared, entry)
    : fields.followedRule;
}

function getDefaultFollowedRule(
  obstacleAppeared: boolean | null,
  entry: DayEntry | null,
): 'na' | null {
  return !entry?.ifThen || obstacleAppeared === false ? 'na' : null;
}

/**
 * The active questions, and any other that has an answer in `fields`, so that saving never drops
 * one. A question answered earlier keeps the text with which it was asked.
 */
export function listAskedQuestions(
  fields: EveningFields,
  { customQuestions, customAnswers }: EveningRecords,
): AskedQuestion[] {
  return customQuestions.flatMap(({ id, text, active }) => {
    const savedAnswer = customAnswers.find(({ questionId }) => questionId === id);
    const isAsked = active || savedAnswer || fields[getAnswerFieldName(id)];
    return isAsked ? [{ questionId: id, questionText: savedAnswer?.questionText ?? text }] : [];
  });
}

export function validateEvening(
  fields: EveningFields,
  customQuestions: readonly CustomQuestion[],
): FieldErrors<EveningFields> {
  const textFieldNames: TextFieldName[] = [
    'workDone',
    'result',
    'avoided',
    ...customQuestions.map(({ id }) => getAnswerFieldName(id)),
  ];
  const hasText = textFieldNames.some((name) => sanitizeText(fields[name] ?? ''));
  const hasChoice = [fields.evDone, fields.obstacleAppeared, fields.followedRule].some(
    (choice) => choice !== null && choice !== 'default',
  );
  if (!hasText && !hasChoice)
    return { evDone: 'Answer this, or any other question, to close the day.' };

  const errors: FieldErrors<EveningFields> = {};
  for (const name of textFieldNames)
    errors[name] = validateText(fields[name] ?? '', { limit: TEXT_LIMITS.body });
  return errors;
}

export function findFirstInvalidStep(errors: FieldErrors<EveningFields>): EveningStep | undefined {
  if (errors.evDone || errors.workDone || errors.result) return 'outcome';
  if (errors.avoided) return 'avoided';
  return hasFieldErrors(errors) ? 'customQuestions' : undefined;
}

export function toEveningAnswers(fields: EveningFields, entry: DayEntry | null): EveningAnswers {
  return {
    evDone: fields.evDone,
    obstacleAppeared: fields.obstacleAppeared,
    followedRule: resolveFollowedRule(fields, entry),
    avoided: sanitizeOptionalText(fields.avoided),
    workDone: sanitizeOptionalText(fields.workDone),
    result: sanitizeOptionalText(fields.result),
  };
}

export function toCustomAnswers(
  fields: EveningFields,
  records: EveningRecords,
): Omit<CustomAnswer, 'id' | 'date'>[] {
  return listAskedQuestions(fields, records)
    .map((question) => ({
      ...question,
      text: sanitizeText(fields[getAnswerFieldName(question.questionId)] ?? ''),
    }))
    .filter((answer) => answer.text !== '');
}
