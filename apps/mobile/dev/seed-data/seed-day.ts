import awardTemplates from './award-templates.json';
import { getCyclicItem } from './cyclic-item';
import weekdayTemplates from './weekday-templates.json';
import weekendTemplates from './weekend-templates.json';
import { joinIfThen } from '../../src/domain/check-in/if-then';
import { getWeekdayIndex, type LocalDate } from '../../src/domain/dates/local-date';
import { createEmptyDayEntry, type DayEntry } from '../../src/domain/day-entry';

type Scenario = Partial<
  Pick<DayEntry, 'middayStatus' | 'evDone' | 'obstacleAppeared' | 'followedRule'>
>;

// A name gives `evDone`, then `followedRule`.
const DONE_NO_OBSTACLE: Scenario = {
  middayStatus: 'yes',
  evDone: 'yes',
  obstacleAppeared: false,
  followedRule: 'na',
};
const DONE_FOLLOWED: Scenario = {
  middayStatus: 'yes',
  evDone: 'yes',
  obstacleAppeared: true,
  followedRule: 'yes',
};
const PARTLY_FOLLOWED: Scenario = { evDone: 'partly', obstacleAppeared: true, followedRule: 'yes' };
const PARTLY_NOT_FOLLOWED: Scenario = {
  middayStatus: 'no',
  evDone: 'partly',
  obstacleAppeared: true,
  followedRule: 'no',
};
const DONE_NOT_FOLLOWED: Scenario = { evDone: 'yes', obstacleAppeared: true, followedRule: 'no' };
const SWITCHED: Scenario = {
  middayStatus: 'switched',
  evDone: 'no',
  obstacleAppeared: true,
  followedRule: 'no',
};
const MORNING_ONLY: Scenario = {};

/** Null is a missed day. The length is prime, so a scenario rarely meets the same template or weekday. */
// prettier-ignore
const SCENARIOS = [
  DONE_FOLLOWED, PARTLY_NOT_FOLLOWED, DONE_NO_OBSTACLE, null, DONE_FOLLOWED, SWITCHED,
  PARTLY_FOLLOWED, DONE_FOLLOWED, DONE_NOT_FOLLOWED, DONE_FOLLOWED, DONE_NO_OBSTACLE,
  PARTLY_NOT_FOLLOWED, DONE_FOLLOWED, MORNING_ONLY, DONE_NO_OBSTACLE, DONE_FOLLOWED, null, null,
  DONE_NO_OBSTACLE, PARTLY_FOLLOWED, DONE_FOLLOWED, SWITCHED, DONE_NO_OBSTACLE, DONE_FOLLOWED,
  MORNING_ONLY, DONE_FOLLOWED, PARTLY_NOT_FOLLOWED, DONE_NO_OBSTACLE, DONE_FOLLOWED, null,
  DONE_NO_OBSTACLE, SWITCHED, DONE_FOLLOWED, DONE_FOLLOWED, PARTLY_FOLLOWED, DONE_NO_OBSTACLE,
  DONE_NOT_FOLLOWED,
];

const SWITCH_NOTES = [
  'The builder rang about a leak and I went to site.',
  'Planning asked for a revised elevation by tonight.',
  'Slept badly and took on easier jobs instead.',
];

/** The weeks in which every fourth day served the value that is now archived. */
const AWARD_AGES_IN_DAYS = { min: 230, max: 290, interval: 4 };

function selectTemplates(date: LocalDate, ageInDays: number) {
  const { min, max, interval } = AWARD_AGES_IN_DAYS;
  if (ageInDays >= min && ageInDays <= max && ageInDays % interval === 0) return awardTemplates;
  return getWeekdayIndex(date) < 5 ? weekdayTemplates : weekendTemplates;
}

/** Returns null for a day without an entry. */
export function buildSeedDay(date: LocalDate, ageInDays: number): DayEntry | null {
  const scenario = getCyclicItem(SCENARIOS, ageInDays);
  if (!scenario) return null;

  const { workDone, result, partialResult, avoided, ...morning } = getCyclicItem(
    selectTemplates(date, ageInDays),
    ageInDays,
  );
  const entry = {
    ...createEmptyDayEntry(date, `${date}T21:00:00.000Z`),
    ...morning,
    ...scenario,
    ifThen: joinIfThen(morning),
  };

  switch (entry.evDone) {
    case 'yes':
      return { ...entry, workDone, result, avoided: entry.obstacleAppeared ? avoided : null };
    case 'partly':
      return { ...entry, workDone, result: partialResult, avoided };
    case 'no':
      return { ...entry, avoided, middayNote: getCyclicItem(SWITCH_NOTES, ageInDays) };
    case null:
      return entry;
  }
}
