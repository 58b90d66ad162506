import { listCurrentActions } from './journal-model';
import { GOAL_STATUSES } from '../../src/domain/goals/goal';
import {
  deleteAction,
  insertActions,
  restoreActions,
  updateAction,
} from '../../src/infrastructure/database/action-repository';
import {
  deleteCustomQuestion,
  saveCustomQuestion,
} from '../../src/infrastructure/database/custom-question-repository';
import { saveMentorReply } from '../../src/infrastructure/database/day-repository';
import { deleteGoal, saveGoal } from '../../src/infrastructure/database/goal-repository';
import { deleteValue, saveValue } from '../../src/infrastructure/database/value-repository';

/** Returns `newId`, or in one call of three the id of one of `records`. */
function pickIdToSave({ random, newId }, records) {
  return random.pickItem([newId, newId, random.pickItem(Object.keys(records)) ?? newId]);
}

/** Returns undefined while `records` has at most one, so that other operations have one to use. */
function pickIdToDelete(random, records) {
  const ids = Object.keys(records);
  return ids.length > 1 ? random.pickItem(ids) : undefined;
}

function clearReferences(records, fieldName, deletedId) {
  for (const record of Object.values(records)) {
    if (record[fieldName] === deletedId) record[fieldName] = null;
  }
}

export const RECORD_OPERATIONS = {
  saveValue(context) {
    const { app, model, random, text, now } = context;
    const id = pickIdToSave(context, model.values);
    const value = { id, name: text, archived: random.pickItem([true, false]), createdAt: now };
    return {
      run: () => app.database.write((sql) => saveValue(sql, value)),
      onSuccess() {
        model.values[id] = value;
      },
    };
  },

  deleteValue({ app, model, random }) {
    const id = pickIdToDelete(random, model.values);
    if (!id) return null;
    return {
      run: () => app.database.write((sql) => deleteValue(sql, id)),
      onSuccess() {
        delete model.values[id];
        clearReferences(model.days, 'valueId', id);
        clearReferences(model.goals, 'valueId', id);
      },
    };
  },

  saveGoal(context) {
    const { app, model, random, text, now } = context;
    const goal = {
      id: pickIdToSave(context, model.goals),
      title: text,
      valueId: random.pickItem(Object.keys(model.values)) ?? null,
      status: random.pickItem(GOAL_STATUSES),
      createdAt: now,
    };
    return {
      run: () => app.database.write((sql) => saveGoal(sql, goal)),
      onSuccess() {
        model.goals[goal.id] = goal;
      },
    };
  },

  deleteGoal({ app, model, random }) {
    const id = pickIdToDelete(random, model.goals);
    if (!id) return null;
    return {
      run: () => app.database.write((sql) => deleteGoal(sql, id)),
      onSuccess() {
        delete model.goals[id];
        clearReferences(model.days, 'goalId', id);
        model.actions = model.actions.filter(({ goalId, isRemoved }) => goalId !== id || isRemoved);
      },
    };
  },

  addActions({ app, model, random, newId, date, text }) {
    const goalId = random.pickItem(Object.keys(model.goals));
    if (!goalId) return null;
    const actions = [`${newId}-a`, `${newId}-b`].map((id) => ({
      id,
      goalId,
      text,
      date,
      done: false,
    }));
    return {
      run: () => app.database.write((sql) => insertActions(sql, actions)),
      onSuccess: () => model.actions.push(...actions),
    };
  },

  updateAction({ app, model, random, date, text }) {
    const action = random.pickItem(listCurrentActions(model));
    if (!action) return null;
    const changes = random.pickItem([{ text }, { date }, { done: !action.done }]);
    return {
      run: () => app.database.write((sql) => updateAction(sql, action.id, changes)),
      onSuccess() {
        if (!action.isRemoved) Object.assign(action, changes);
      },
    };
  },

  removeAction({ app, model, random }) {
    const action = random.pickItem(listCurrentActions(model));
    if (!action) return null;
    return {
      async run() {
        const removedAction = await app.database.write((sql) => deleteAction(sql, action.id));
        if (removedAction) app.removedActions.push(removedAction);
      },
      onSuccess() {
        action.isRemoved = true;
      },
    };
  },

  undoRemovals({ app, model }) {
    const expectedActions = model.actions.filter(({ isRemoved }) => isRemoved);
    if (expectedActions.length === 0) return null;
    return {
      async run() {
        const actions = [...app.removedActions];
        await app.database.write((sql) => restoreActions(sql, actions));
        app.removedActions = app.removedActions.filter((action) => !actions.includes(action));
      },
      onSuccess() {
        for (const action of expectedActions) delete action.isRemoved;
        model.actions = model.actions.filter(
          ({ goalId, isRemoved }) => model.goals[goalId] || isRemoved,
        );
      },
    };
  },

  saveQuestion(context) {
    const { app, model, random, text } = context;
    const id = pickIdToSave(context, model.questions);
    const question = {
      id,
      text,
      active: random.pickItem([true, false]),
      order: random.pickIndex(10),
    };
    return {
      run: () => app.database.write((sql) => saveCustomQuestion(sql, question)),
      onSuccess() {
        model.questions[id] = question;
      },
    };
  },

  deleteQuestion({ app, model, random }) {
    const id = pickIdToDelete(random, model.questions);
    if (!id) return null;
    return {
      run: () => app.database.write((sql) => deleteCustomQuestion(sql, id)),
      onSuccess: () => delete model.questions[id],
    };
  },

  saveMentorReply({ app, model, random, date, text, now }) {
    const mentorReply = random.pickItem([text, null]);
    return {
      run: () => app.database.write((sql) => saveMentorReply(sql, date, mentorReply, now)),
      onSuccess() {
        if (model.days[date]) Object.assign(model.days[date], { mentorReply, updatedAt: now });
      },
    };
  },
};
