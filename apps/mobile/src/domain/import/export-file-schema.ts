import * as v from 'valibot';

import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createRecordListSchema,
  createRecordSchema,
  dateSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './field-schemas';
import { PERIOD_KINDS } from '../dates/period';
import { DONE_ANSWERS, FOLLOWED_RULE_ANSWERS, MIDDAY_STATUSES } from '../day-entry';
import { GOAL_STATUSES } from '../goals/goal';
import { EXPORT_SCHEMA_VERSION } from '../journal-export';
import { MAX_LIFESPAN_YEARS, MIN_LIFESPAN_YEARS } from '../lifespan';
import { REVIEW_CAUSES, REVIEW_STATUSES } from '../reviews/review';

const optionalIdSchema = v.nullish(idSchema, null);
const optionalTextSchema = v.nullish(textSchema, null);
const textOrEmptySchema = v.nullish(textSchema, '');

/** `mentorEnabled` and `reminders` are left out, because an import never turns them on. */
const profileSchema = createRecordSchema({
  id: idSchema,
  name: optionalTextSchema,
  avatarKey: textSchema,
  birthDate: v.nullish(dateSchema, null),
  lifespanYears: createIntegerSchema(
    MIN_LIFESPAN_YEARS,
    MAX_LIFESPAN_YEARS,
    `must be a whole number from ${MIN_LIFESPAN_YEARS} to ${MAX_LIFESPAN_YEARS}`,
  ),
  conceptsRead: v.nullish(v.record(idSchema, dateSchema, 'must give a date for each concept'), {}),
  createdAt: timestampSchema,
});

const valuesSchema = createRecordListSchema({
  id: idSchema,
  name: textSchema,
  archived: booleanSchema,
  createdAt: timestampSchema,
});

const goalsSchema = createRecordListSchema({
  id: idSchema,
  title: textSchema,
  valueId: optionalIdSchema,
  status: createEnumSchema(GOAL_STATUSES),
  createdAt: timestampSchema,
});

const actionsSchema = createRecordListSchema({
  id: idSchema,
  goalId: idSchema,
  text: textSchema,
  date: dateSchema,
  done: booleanSchema,
});

const daysSchema = createRecordListSchema({
  date: dateSchema,
  outcome: v.nullable(textSchema, ''),
  valueId: optionalIdSchema,
  goalId: optionalIdSchema,
  obstacle: textOrEmptySchema,
  ifThen: textOrEmptySchema,
  ifClause: optionalTextSchema,
  thenClause: optionalTextSchema,
  middayStatus: v.nullish(createEnumSchema(MIDDAY_STATUSES), null),
  middayNote: optionalTextSchema,
  evDone: v.nullish(createEnumSchema(DONE_ANSWERS), null),
  obstacleAppeared: v.nullish(booleanSchema, null),
  followedRule: v.nullish(createEnumSchema(FOLLOWED_RULE_ANSWERS), null),
  avoided: optionalTextSchema,
  workDone: optionalTextSchema,
  result: optionalTextSchema,
  mentorReply: optionalTextSchema,
  updatedAt: timestampSchema,
});

const customQuestionsSchema = createRecordListSchema({
  id: idSchema,
  text: textSchema,
  active: booleanSchema,
  order: createIntegerSchema(
    Number.MIN_SAFE_INTEGER,
    Number.MAX_SAFE_INTEGER,
    'must be a whole number',
  ),
});

const customAnswersSchema = createRecordListSchema({
  id: idSchema,
  questionId: idSchema,
  date: dateSchema,
  text: textSchema,
  questionText: optionalTextSchema,
});

const nextOutcomesSchema = v.pipe(
  v.array(textOrEmptySchema, 'must be a list'),
  v.maxLength(3, 'must not hold more than three outcomes'),
);

const reviewsSchema = createRecordListSchema({
  id: idSchema,
  kind: createEnumSchema(PERIOD_KINDS),
  periodStart: dateSchema,
  periodEnd: dateSchema,
  done: textOrEmptySchema,
  notDone: textOrEmptySchema,
  cause: v.nullish(createEnumSchema(REVIEW_CAUSES), null),
  nextOutcomes: v.nullish(nextOutcomesSchema, null),
  drop: optionalTextSchema,
  strategy: optionalTextSchema,
  status: createEnumSchema(REVIEW_STATUSES),
  createdAt: v.nullish(timestampSchema, null),
});

/** Checks each field alone. Form rules, such as length limits, do not apply to an import. */
export const exportFileSchema = createRecordSchema({
  schemaVersion: v.literal(EXPORT_SCHEMA_VERSION, `must be the number ${EXPORT_SCHEMA_VERSION}`),
  exportedAt: timestampSchema,
  profile: profileSchema,
  values: valuesSchema,
  goals: goalsSchema,
  actions: actionsSchema,
  days: daysSchema,
  customQuestions: customQuestionsSchema,
  customAnswers: customAnswersSchema,
  reviews: reviewsSchema,
});

export type ExportFile = v.InferOutput<typeof exportFileSchema>;
