import {
  countDaysByValue,
  findDayEntry,
  listDayEntries,
  listServingDayEntries,
  listDayMetrics,
  saveDayFields,
  saveMorningAnswers,
} from './day-repository';
import { buildDay, buildGoal, buildValue } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/test-database';
import { listDates } from '../../domain/dates/local-date';
import { createEmptyDayEntry } from '../../domain/day-entry';

const DATE = '2027-01-12';
const NOW = '2027-01-12T21:00:00.000Z';
const PARENT_RECORDS = { values: [buildValue('Craft')], goals: [buildGoal('practice')] };
const FULL_ENTRY = buildDay(DATE, {
  outcome: "Send O'Neill's drawings 📐",
  valueId: 'craft',
  goalId: 'practice',
  obstacle: 'Email\nand "quick" calls',
  ifThen: 'If I stall, then I walk.',
  ifClause: 'I stall',
  thenClause: 'I walk',
  middayStatus: 'switched',
  middayNote: 'A leak on site',
  evDone: 'partly',
  obstacleAppeared: false,
  followedRule: 'na',
  avoided: 'The fee',
  workDone: 'Two sections',
  result: 'Nine sheets',
  mentorReply: 'Why the fee?',
});

const seedDays = (days) => createSeededDatabase({ ...PARENT_RECORDS, days });
const readEntry = (database) => database.read((sql) => findDayEntry(sql, DATE));

describe('saving', () => {
  test('creates the entry with an empty outcome when the date has none', async () => {
    const database = await seedDays([]);
    await database.write((sql) => saveDayFields(sql, DATE, { evDone: 'no' }, NOW));

    expect(await readEntry(database)).toEqual({ ...createEmptyDayEntry(DATE, NOW), evDone: 'no' });
  });

  test.each([
    ['saveDayFields', saveDayFields],
    ['saveMorningAnswers', saveMorningAnswers],
  ])('%s keeps every field that it was not given', async (_name, saveChanges) => {
    const database = await seedDays([FULL_ENTRY]);
    await database.write((sql) => saveChanges(sql, DATE, { obstacle: 'Rain' }, NOW));

    expect(await readEntry(database)).toEqual({ ...FULL_ENTRY, obstacle: 'Rain', updatedAt: NOW });
  });

  test('stores null for a value and a goal that have been deleted', async () => {
    const database = await seedDays([FULL_ENTRY]);
    const answers = { outcome: 'Draw', valueId: 'deleted', goalId: 'deleted' };
    await database.write((sql) => saveMorningAnswers(sql, DATE, answers, NOW));

    expect(await readEntry(database)).toMatchObject({
      outcome: 'Draw',
      valueId: null,
      goalId: null,
    });
  });
});

describe('reading a year of entries', () => {
  const year = { start: '2026-01-01', end: '2026-12-31' };
  const range = { start: '2026-02-28', end: '2026-03-01' };
  const days = listDates(year).map((date) => buildDay(date, { valueId: 'craft' }));
  let database;

  beforeAll(async () => {
    database = await seedDays([...days].reverse());
  });

  test('returns every entry, oldest first', async () => {
    expect(await database.read((sql) => listDayEntries(sql, year))).toEqual(days);
  });

  test('gives metrics without any text for both ends of a range', async () => {
    const metrics = { valueId: 'craft', evDone: null, obstacleAppeared: null, followedRule: null };

    expect(await database.read((sql) => listDayMetrics(sql, range))).toEqual([
      { ...metrics, date: range.start },
      { ...metrics, date: range.end },
    ]);
  });

  test("pages a value's days, newest first, from before a date", async () => {
    const page = await database.read((sql) =>
      listServingDayEntries(
        sql,
        { valueId: 'craft' },
        { lastItem: { date: '2026-03-02' }, limit: 2 },
      ),
    );

    expect(page.map(({ date }) => date)).toEqual(['2026-03-01', '2026-02-28']);
  });

  test("counts a value's days within a range", async () => {
    expect(await database.read((sql) => countDaysByValue(sql, 'craft', range))).toBe(2);
  });

  test.each([
    ['findDayEntry', (sql) => findDayEntry(sql, DATE)],
    ['listDayEntries', (sql) => listDayEntries(sql, range)],
    ['listDayMetrics', (sql) => listDayMetrics(sql, range)],
    [
      'listServingDayEntries',
      (sql) => listServingDayEntries(sql, { valueId: 'craft' }, { lastItem: null, limit: 50 }),
    ],
    ['countDaysByValue', (sql) => countDaysByValue(sql, 'craft', range)],
  ])('%s searches an index and does not scan or sort', async (_name, readDays) => {
    const runQuery = jest.fn(async () => []);
    await readDays({ getAll: runQuery, getFirst: runQuery });
    const [statement, parameters] = runQuery.mock.lastCall;
    const plan = await database.read((sql) =>
      sql.getAll(`EXPLAIN QUERY PLAN ${statement}`, parameters),
    );

    expect(plan.map(({ detail }) => detail)).toEqual([expect.stringMatching(/^SEARCH days USING/)]);
  });
});
