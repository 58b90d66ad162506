import { findDayEntry } from './day-repository';
import { findFormDraft, saveFormDraft } from './form-draft-repository';
import { deleteGoal, findOrCreateGoal, listGoals } from './goal-repository';
import { buildDay, buildGoal } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/test-database';

const DATE = '2027-01-12';

test('deleteGoal clears the reference on days and drafts and keeps their text', async () => {
  const draftKey = { kind: 'morning', date: DATE };
  const database = await createSeededDatabase({
    goals: [buildGoal('practice')],
    days: [buildDay(DATE, { goalId: 'practice' })],
  });
  await database.write((sql) =>
    saveFormDraft(sql, draftKey, { outcome: 'Send', goalId: 'practice' }),
  );
  await database.write((sql) => deleteGoal(sql, 'practice'));

  expect(await database.read((sql) => findDayEntry(sql, DATE))).toEqual(buildDay(DATE));
  expect(await database.read((sql) => findFormDraft(sql, draftKey))).toEqual({
    outcome: 'Send',
    goalId: null,
  });
});

test('findOrCreateGoal creates a new goal beside an achieved one with the same title', async () => {
  const database = await createSeededDatabase({
    goals: [buildGoal('race', { status: 'achieved' })],
  });
  await database.write((sql) => findOrCreateGoal(sql, 'Goal race', `${DATE}T09:00:00.000Z`));

  expect(await database.read(listGoals)).toMatchObject([
    { status: 'achieved' },
    { status: 'active' },
  ]);
});
