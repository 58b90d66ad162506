import { getCyclicItem } from './cyclic-item';
import type { DayEntry } from '../../src/domain/day-entry';
import type { Action, Goal } from '../../src/domain/goals/goal';

export const SEED_GOALS: Omit<Goal, 'createdAt'>[] = [
  { id: 'practice', title: 'Open my own practice', valueId: 'craft', status: 'active' },
  { id: 'half-marathon', title: 'Finish a half marathon', valueId: 'health', status: 'active' },
  {
    id: 'savings',
    title: 'Save six months of living costs',
    valueId: 'independence',
    status: 'achieved',
  },
  {
    id: 'award',
    title: 'Enter the regional design award',
    valueId: 'reputation',
    status: 'dropped',
  },
];

const ACTIONS_PER_DAY = 3;
const ACTION_TEMPLATES = [
  { goalId: 'practice', text: 'Dimension the east elevation' },
  { goalId: 'half-marathon', text: 'Run five kilometres' },
  { goalId: 'practice', text: 'Chase the engineer’s calculations' },
  { goalId: 'practice', text: 'Log this week’s hours' },
  { goalId: 'half-marathon', text: 'Stretch for ten minutes' },
  { goalId: 'practice', text: 'Reply to the barn enquiry' },
  { goalId: 'practice', text: 'Order the brick samples' },
  { goalId: 'half-marathon', text: 'Plan Sunday’s route' },
  { goalId: 'practice', text: 'Choose three photographs for the portfolio' },
  { goalId: 'practice', text: 'File the receipts' },
  { goalId: 'half-marathon', text: 'Be in bed by half past ten' },
];

export function buildSeedActions(days: DayEntry[]): Action[] {
  return days.flatMap(({ date, evDone }, dayIndex) =>
    Array.from({ length: ACTIONS_PER_DAY }, (_, actionIndex) => ({
      ...getCyclicItem(ACTION_TEMPLATES, dayIndex * ACTIONS_PER_DAY + actionIndex),
      id: `action-${date}-${actionIndex}`,
      date,
      // Only the latest days have unfinished actions; older ones have been moved or removed.
      done: evDone === 'yes' || actionIndex > 0 || dayIndex < days.length - 7,
    })),
  );
}
