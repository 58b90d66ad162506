import { buildLongSeedDay, getEntryLength } from './long-seed-day';
import { buildSeedJournal } from './seed-journal';

const TODAY = '2027-01-12';

describe('the sample journal', () => {
  const { days, values } = buildSeedJournal(TODAY, 425);

  test.each(values)('has days that served $name', ({ id }) => {
    expect(days.map((day) => day.valueId)).toContain(id);
  });

  test('has days for its dropped goal', () => {
    expect(days.map((day) => day.goalId)).toContain('award');
  });
});

describe('the large journal', () => {
  test('averages about 600 characters an entry', () => {
    const { days } = buildSeedJournal(TODAY, 3650, buildLongSeedDay);
    const meanLength = days.reduce((sum, day) => sum + getEntryLength(day), 0) / days.length;

    expect(Math.abs(meanLength - 600)).toBeLessThan(15);
  });

  test('equals the sample over the last 40 days', () => {
    expect(buildSeedJournal(TODAY, 40, buildLongSeedDay)).toEqual(buildSeedJournal(TODAY, 40));
  });
});
