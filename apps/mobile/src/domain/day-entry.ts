import type { LocalDate } from './dates/local-date';

export const MIDDAY_STATUSES = ['yes', 'no', 'switched'] as const;
export const DONE_ANSWERS = ['yes', 'partly', 'no'] as const;
export const FOLLOWED_RULE_ANSWERS = ['yes', 'no', 'na'] as const;

export type MiddayStatus = (typeof MIDDAY_STATUSES)[number];
export type DoneAnswer = (typeof DONE_ANSWERS)[number];
export type FollowedRuleAnswer = (typeof FOLLOWED_RULE_ANSWERS)[number];

export interface MorningAnswers {
  /** Empty when the day was first written in the evening. */
  outcome: string;
  valueId: string | null;
  goalId: string | null;
  obstacle: string;
  ifThen: string;
  /** Both clauses are null when `ifThen` is empty or was imported without them. */
  ifClause: string | null;
  thenClause: string | null;
}

export interface MiddayAnswers {
  middayStatus: MiddayStatus | null;
  middayNote: string | null;
}

export interface EveningAnswers {
  evDone: DoneAnswer | null;
  obstacleAppeared: boolean | null;
  followedRule: FollowedRuleAnswer | null;
  avoided: string | null;
  workDone: string | null;
  result: string | null;
}

export interface DayEntry extends MorningAnswers, MiddayAnswers, EveningAnswers {
  date: LocalDate;
  mentorReply: string | null;
  updatedAt: string;
}

export function createEmptyDayEntry(date: LocalDate, updatedAt: string): DayEntry {
  return {
    date,
    outcome: '',
    valueId: null,
    goalId: null,
    obstacle: '',
    ifThen: '',
    ifClause: null,
    thenClause: null,
    middayStatus: null,
    middayNote: null,
    evDone: null,
    obstacleAppeared: null,
    followedRule: null,
    avoided: null,
    workDone: null,
    result: null,
    mentorReply: null,
    updatedAt,
  };
}
