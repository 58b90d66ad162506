import { getCyclicItem } from './cyclic-item';
import { buildSeedDay } from './seed-day';
import weekdayTemplates from './weekday-templates.json';
import type { LocalDate } from '../../src/domain/dates/local-date';
import type { DayEntry } from '../../src/domain/day-entry';

/** These days equal the sample's, so a screen shows the same content at either journal size. */
const UNCHANGED_DAY_COUNT = 40;

/** Whole sentences are appended up to this length, which gives a mean of about 600. */
const MIN_ENTRY_LENGTH = 580;

export function getEntryLength(entry: DayEntry): number {
  const { outcome, obstacle, ifThen, middayNote, workDone, result, avoided } = entry;
  return [outcome, obstacle, ifThen, middayNote, workDone, result, avoided].join('').length;
}

/** A heavy user's day: older days are never missed and hold about 600 characters. */
export function buildLongSeedDay(date: LocalDate, ageInDays: number): DayEntry | null {
  const entry = buildSeedDay(date, ageInDays);
  if (ageInDays <= UNCHANGED_DAY_COUNT) return entry;
  if (!entry) return buildLongSeedDay(date, ageInDays + 1);

  for (let index = ageInDays; getEntryLength(entry) < MIN_ENTRY_LENGTH; index += 1) {
    const sentence = getCyclicItem(weekdayTemplates, index).workDone;
    entry.workDone = entry.workDone ? `${entry.workDone} ${sentence}` : sentence;
  }
  return entry;
}
