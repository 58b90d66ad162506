import { buildLongSeedDay } from './long-seed-day';
import { buildSeedJournal } from './seed-journal';
import type { Services } from '../../src/application/services';
import { getLocalTime } from '../../src/domain/dates/local-time';
import { createDefaultProfile } from '../../src/domain/profile';
import {
  deleteJournal,
  replaceJournal,
} from '../../src/infrastructure/database/journal-repository';
import { saveProfile } from '../../src/infrastructure/database/profile-repository';

export const SEED_NAMES = ['none', 'empty', 'sample', 'large'] as const;
export type SeedName = (typeof SEED_NAMES)[number];

const DAY_COUNTS = { sample: 425, large: 3650 };

/** Replaces the journal. `none` leaves a fresh install and `empty` an onboarded user without entries. */
export function seedDatabase({ database, clock }: Services, name: SeedName): Promise<void> {
  const now = clock.getNow();
  const today = getLocalTime(now, clock.getTimeZone()).date;
  return database.write(async (sql) => {
    if (name === 'sample') return replaceJournal(sql, buildSeedJournal(today, DAY_COUNTS.sample));
    if (name === 'large')
      return replaceJournal(sql, buildSeedJournal(today, DAY_COUNTS.large, buildLongSeedDay));
    await deleteJournal(sql);
    if (name === 'empty')
      await saveProfile(sql, createDefaultProfile('seed-profile', now.toISOString()));
  });
}
