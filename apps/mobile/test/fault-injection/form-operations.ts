import {
  FORM_KEYS,
  getFormId,
  getTextFieldName,
  listCheckInKeys,
  REVIEW_KEYS,
} from './journal-model';
import { createFormDraft } from '../../src/application/forms/form-draft';
import {
  getAnswerFieldName,
  toCustomAnswers,
  toEveningAnswers,
  toEveningFields,
} from '../../src/domain/check-in/evening-form';
import { toMiddayAnswers } from '../../src/domain/check-in/midday';
import { EMPTY_MORNING_FIELDS, toMorningChanges } from '../../src/domain/check-in/morning';
import { getPeriod } from '../../src/domain/dates/period';
import { createEmptyDayEntry } from '../../src/domain/day-entry';
import { toReviewAnswers, toReviewFields } from '../../src/domain/reviews/review-fields';
import { replaceCustomAnswers } from '../../src/infrastructure/database/custom-answer-repository';
import {
  deleteDay,
  saveDayFields,
  saveMiddayAnswers,
  saveMorningAnswers,
} from '../../src/infrastructure/database/day-repository';
import { deleteFormDraft } from '../../src/infrastructure/database/form-draft-repository';
import { deleteReview, saveReview } from '../../src/infrastructure/database/review-repository';
import { createRecordId } from '../../src/infrastructure/record-id';

function fillForm(writer, key, fields) {
  const rules = { validate: () => ({}) };
  const form = createFormDraft({ key, savedFields: {}, restoredFields: null, rules, writer });
  form.setFields(fields);
  return form;
}

/** Takes the steps of `useFormSubmit`. A failed save leaves `fields` as a draft. */
function buildSubmission({ app, model }, { key, fields, write, onSuccess }) {
  return {
    formKeys: [key],
    async run() {
      const form = fillForm(app.draftWriter, key, fields);
      app.draftWriter.cancelWrite(key);
      try {
        await app.database.write(async (sql) => {
          await write(sql);
          await deleteFormDraft(sql, key);
        });
      } catch (error) {
        form.scheduleDraftWrite();
        throw error;
      }
      form.markSaved(fields);
    },
    onSuccess() {
      delete model.drafts[getFormId(key)];
      onSuccess();
    },
    onFailure() {
      model.drafts[getFormId(key)] = fields[getTextFieldName(key)];
    },
  };
}

function updateModelDay({ model, date, now }, changes) {
  const entry = model.days[date] ?? createEmptyDayEntry(date, now);
  model.days[date] = { ...entry, ...changes, updatedAt: now };
}

export const FORM_OPERATIONS = {
  typeDraft({ app, model, random, text }) {
    const key = random.pickItem(FORM_KEYS);
    return {
      formKeys: [key],
      run: async () => fillForm(app.draftWriter, key, { [getTextFieldName(key)]: text }),
      onSuccess() {
        model.drafts[getFormId(key)] = text;
      },
    };
  },

  flushDrafts: ({ app }) => ({ run: () => app.draftWriter.flushWrites() }),

  saveMorning(context) {
    const { model, random, date, text, now } = context;
    const valueId = random.pickItem(Object.keys(model.values)) ?? null;
    const goalId = random.pickItem(Object.keys(model.goals)) ?? null;
    const fields = { ...EMPTY_MORNING_FIELDS, outcome: text, valueId, goalId };
    return buildSubmission(context, {
      key: { kind: 'morning', date },
      fields,
      write: (sql) => saveMorningAnswers(sql, date, toMorningChanges(fields, null), now),
      onSuccess: () =>
        updateModelDay(context, {
          outcome: text,
          valueId: model.values[valueId] ? valueId : null,
          goalId: model.goals[goalId] ? goalId : null,
        }),
    });
  },

  saveMidday(context) {
    const { date, text, now } = context;
    const fields = { middayStatus: 'switched', middayNote: text };
    return buildSubmission(context, {
      key: { kind: 'midday', date },
      fields,
      write: (sql) => saveMiddayAnswers(sql, date, toMiddayAnswers(fields), now),
      onSuccess: () => updateModelDay(context, fields),
    });
  },

  saveEvening(context) {
    const { model, random, date, text, now } = context;
    const question = random.pickItem(Object.values(model.questions));
    if (!question) return null;
    const records = { entry: null, customQuestions: [question], customAnswers: [] };
    const changes = { evDone: 'partly', followedRule: 'yes', avoided: text };
    const fields = {
      ...toEveningFields(records),
      ...changes,
      [getAnswerFieldName(question.id)]: text,
    };
    return buildSubmission(context, {
      key: { kind: 'evening', date },
      fields,
      async write(sql) {
        const [answer] = toCustomAnswers(fields, records);
        await saveDayFields(sql, date, toEveningAnswers(fields, null), now);
        await replaceCustomAnswers(sql, date, [{ ...answer, id: createRecordId(), date }]);
      },
      onSuccess() {
        updateModelDay(context, changes);
        model.answers[date] = { [question.id]: text };
      },
    });
  },

  saveReview(context) {
    const { model, random, text, now } = context;
    const key = random.pickItem(REVIEW_KEYS);
    const fields = { ...toReviewFields(null), done: text };
    const changes = { ...toReviewAnswers(key.kind, fields), status: 'draft' };
    return buildSubmission(context, {
      key,
      fields,
      write: (sql) => saveReview(sql, getPeriod(key.kind, key.date), changes, now),
      onSuccess() {
        const id = getFormId(key);
        model.reviews[id] = { done: text, createdAt: model.reviews[id]?.createdAt ?? now };
      },
    });
  },

  deleteDay({ app, model, date }) {
    const formKeys = listCheckInKeys(date);
    return {
      formKeys,
      async run() {
        void app.draftWriter.flushWrites();
        await app.database.write((sql) => deleteDay(sql, date));
        for (const key of formKeys) app.draftWriter.cancelWrite(key);
      },
      onSuccess() {
        delete model.days[date];
        delete model.answers[date];
        for (const key of formKeys) delete model.drafts[getFormId(key)];
      },
    };
  },

  deleteReview({ app, model, random }) {
    const key = random.pickItem(REVIEW_KEYS);
    return {
      formKeys: [key],
      async run() {
        void app.draftWriter.flushWrites();
        await app.database.write(async (sql) => {
          await deleteReview(sql, getPeriod(key.kind, key.date));
          await deleteFormDraft(sql, key);
        });
        app.draftWriter.cancelWrite(key);
      },
      onSuccess() {
        delete model.reviews[getFormId(key)];
        delete model.drafts[getFormId(key)];
      },
    };
  },
};
