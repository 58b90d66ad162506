import fc from 'fast-check';

import { listDayEntries, saveMorningAnswers } from './day-repository';
import { findFormDraft, saveFormDraft } from './form-draft-repository';
import { deleteValue, findOrCreateValue, listValuesWithUsage, saveValue } from './value-repository';
import { buildDay, buildGoal, buildValue } from '../../../test/builders';
import { assertAsyncProperty } from '../../../test/property-testing';
import { createSeededDatabase } from '../../../test/test-database';
import { listDates } from '../../domain/dates/local-date';

const NOW = '2027-01-12T09:00:00.000Z';
const RANGE = { start: '2027-01-09', end: '2027-01-11' };
const CRAFT = buildValue('Craft');
const CRAFT_DAYS = listDates(RANGE).map((date) => buildDay(date, { valueId: 'craft' }));

test('values are listed by descending day count, then by name', async () => {
  const values = [buildValue('Health'), buildValue('art'), CRAFT];
  const database = await createSeededDatabase({ values, days: CRAFT_DAYS });

  expect(await database.read(listValuesWithUsage)).toMatchObject([
    { name: 'Craft', dayCount: 3, lastServedDate: '2027-01-11' },
    { name: 'art', dayCount: 0, lastServedDate: null },
    { name: 'Health', dayCount: 0, lastServedDate: null },
  ]);
});

test('a renamed value keeps its days', async () => {
  const database = await createSeededDatabase({ values: [CRAFT], days: CRAFT_DAYS });
  await database.write((sql) => saveValue(sql, { ...CRAFT, name: "Maker's work; 100%" }));

  expect(await database.read(listValuesWithUsage)).toMatchObject([
    { name: "Maker's work; 100%", dayCount: 3 },
  ]);
});

test('the schema rejects a name that differs only in case', async () => {
  const database = await createSeededDatabase({ values: [buildValue('Études')] });
  const duplicate = buildValue('éTUDES', { id: 'duplicate' });

  await expect(database.write((sql) => saveValue(sql, duplicate))).rejects.toThrow('UNIQUE');
});

test('findOrCreateValue restores an archived value of the same name', async () => {
  const database = await createSeededDatabase({ values: [{ ...CRAFT, archived: true }] });
  const valueId = await database.write((sql) =>
    findOrCreateValue(sql, buildValue('CRAFT', { id: 'new' })),
  );

  expect(valueId).toBe('craft');
  expect(await database.read(listValuesWithUsage)).toMatchObject([CRAFT]);
});

describe('deleting a value', () => {
  const draftKey = { kind: 'morning', date: '2027-01-12' };

  async function deleteCraft({ draftValueId = 'craft' } = {}) {
    const database = await createSeededDatabase({
      values: [CRAFT, buildValue('Health')],
      goals: [buildGoal('practice', { valueId: 'craft' })],
      days: CRAFT_DAYS,
    });
    await database.write((sql) =>
      saveFormDraft(sql, draftKey, { outcome: 'Draw', valueId: draftValueId }),
    );
    await database.write((sql) => deleteValue(sql, 'craft'));
    return database;
  }

  test('clears it from its days and keeps their text', async () => {
    const database = await deleteCraft();

    expect(await database.read((sql) => listDayEntries(sql, RANGE))).toEqual(
      CRAFT_DAYS.map((day) => ({ ...day, valueId: null })),
    );
  });

  test('clears it from its goal', async () => {
    const database = await deleteCraft();

    expect(await database.read((sql) => sql.getAll('SELECT title, value_id FROM goals'))).toEqual([
      { title: 'Goal practice', value_id: null },
    ]);
  });

  test('clears it from a draft and keeps the text', async () => {
    const database = await deleteCraft();

    expect(await database.read((sql) => findFormDraft(sql, draftKey))).toEqual({
      outcome: 'Draw',
      valueId: null,
    });
  });

  test('leaves a draft for another value unchanged', async () => {
    const database = await deleteCraft({ draftValueId: 'health' });

    expect(await database.read((sql) => findFormDraft(sql, draftKey))).toMatchObject({
      valueId: 'health',
    });
  });
});

test('day_count equals a real count after any sequence of writes', async () => {
  const values = ['Craft', 'Health', 'Family'].map((name) => buildValue(name));
  const operations = {
    saveDay: (sql, { date, value }) => saveMorningAnswers(sql, date, { valueId: value.id }, NOW),
    clearDayValue: (sql, { date }) => saveMorningAnswers(sql, date, { valueId: null }, NOW),
    deleteDay: (sql, { date }) => sql.run('DELETE FROM days WHERE date = ?', [date]),
    deleteAllDays: (sql) => sql.run('DELETE FROM days'),
    saveValue: (sql, { value }) => saveValue(sql, value),
    deleteValue: (sql, { value }) => deleteValue(sql, value.id),
  };
  const stepArbitrary = fc.record({
    operationName: fc.oneof(fc.constant('saveDay'), fc.constantFrom(...Object.keys(operations))),
    date: fc.constantFrom(...listDates(RANGE)),
    value: fc.constantFrom(...values),
    failureCount: fc.constantFrom(0, 1),
  });
  const listMiscountedValues = (sql) =>
    sql.getAll(
      `SELECT id, day_count FROM journal_values
       WHERE day_count != (SELECT count(*) FROM days WHERE value_id = journal_values.id)`,
    );

  await assertAsyncProperty(fc.array(stepArbitrary, { minLength: 10 }), async (steps) => {
    const database = await createSeededDatabase({ values, days: CRAFT_DAYS });
    for (const step of steps) {
      database.failNextCommits(step.failureCount);
      await database.write((sql) => operations[step.operationName](sql, step));

      expect(await database.read(listMiscountedValues)).toEqual([]);
    }
  });
});
