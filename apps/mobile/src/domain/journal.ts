import type { CustomAnswer, CustomQuestion } from './custom-question';
import type { DayEntry } from './day-entry';
import type { Action, Goal } from './goals/goal';
import type { Profile } from './profile';
import type { Review } from './reviews/review';
import type { Value } from './value';

/** Every saved record. Form drafts and the entitlement are not part of the journal. */
export interface Journal {
  profile: Profile;
  values: Value[];
  goals: Goal[];
  actions: Action[];
  days: DayEntry[];
  customQuestions: CustomQuestion[];
  customAnswers: CustomAnswer[];
  reviews: Review[];
}

/** Covers every stored record: locked days, archived values, closed goals and draft reviews too. */
export interface JournalCounts {
  entryCount: number;
  valueCount: number;
  goalCount: number;
  reviewCount: number;
}
