import type {
  DayEntry,
  DoneAnswer,
  FollowedRuleAnswer,
  MiddayStatus,
} from '../../domain/day-entry';
import type { DayMetrics } from '../../domain/day-status';
import { buildSearchText } from '../../domain/text';

export type DayMetricsRow = {
  date: string;
  value_id: string | null;
  evening_done: DoneAnswer | null;
  obstacle_appeared: number | null;
  followed_rule: FollowedRuleAnswer | null;
};

export type DayRow = DayMetricsRow & {
  goal_id: string | null;
  midday_status: MiddayStatus | null;
  updated_at: string;
  outcome: string;
  obstacle: string;
  if_then: string;
  if_clause: string | null;
  then_clause: string | null;
  midday_note: string | null;
  avoided: string | null;
  work_done: string | null;
  result: string | null;
  mentor_reply: string | null;
};

export const DAY_METRICS_COLUMNS = 'date, value_id, evening_done, obstacle_appeared, followed_rule';

export const DAY_COLUMNS = `${DAY_METRICS_COLUMNS}, goal_id, midday_status, updated_at, outcome, obstacle,
  if_then, if_clause, then_clause, midday_note, avoided, work_done, result, mentor_reply`;

function toOptionalBoolean(flag: number | null): boolean | null {
  return flag === null ? null : flag === 1;
}

export function toDayMetrics(row: DayMetricsRow): DayMetrics {
  return {
    date: row.date,
    valueId: row.value_id,
    evDone: row.evening_done,
    obstacleAppeared: toOptionalBoolean(row.obstacle_appeared),
    followedRule: row.followed_rule,
  };
}

export function toDayEntry(row: DayRow): DayEntry {
  return {
    date: row.date,
    outcome: row.outcome,
    valueId: row.value_id,
    goalId: row.goal_id,
    obstacle: row.obstacle,
    ifThen: row.if_then,
    ifClause: row.if_clause,
    thenClause: row.then_clause,
    middayStatus: row.midday_status,
    middayNote: row.midday_note,
    evDone: row.evening_done,
    obstacleAppeared: toOptionalBoolean(row.obstacle_appeared),
    followedRule: row.followed_rule,
    avoided: row.avoided,
    workDone: row.work_done,
    result: row.result,
    mentorReply: row.mentor_reply,
    updatedAt: row.updated_at,
  };
}

export function toDayRow(entry: DayEntry): DayRow {
  return {
    date: entry.date,
    value_id: entry.valueId,
    goal_id: entry.goalId,
    midday_status: entry.middayStatus,
    evening_done: entry.evDone,
    obstacle_appeared: entry.obstacleAppeared === null ? null : Number(entry.obstacleAppeared),
    followed_rule: entry.followedRule,
    updated_at: entry.updatedAt,
    outcome: entry.outcome,
    obstacle: entry.obstacle,
    if_then: entry.ifThen,
    if_clause: entry.ifClause,
    then_clause: entry.thenClause,
    midday_note: entry.middayNote,
    avoided: entry.avoided,
    work_done: entry.workDone,
    result: entry.result,
    mentor_reply: entry.mentorReply,
  };
}

/** Search covers the user's own words, so `mentorReply` is left out. */
export function toDaySearchRow(entry: DayEntry): { date: string; search_text: string } {
  return {
    date: entry.date,
    search_text: buildSearchText([
      entry.outcome,
      entry.obstacle,
      entry.ifThen,
      entry.middayNote,
      entry.workDone,
      entry.result,
      entry.avoided,
    ]),
  };
}
