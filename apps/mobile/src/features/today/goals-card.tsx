import { router } from 'expo-router';

import { LinkCard } from './link-card';
import { listActiveGoals, type Goal } from '../../domain/goals/goal';
import { formatNumber } from '../../shared/format/number-format';

export function GoalsCard({ goals }: { goals: Goal[] }) {
  return (
    <LinkCard
      icon="goal"
      title="Goals"
      status={describeGoals(goals)}
      onPress={() => router.navigate('/goals')}
    />
  );
}

function describeGoals(goals: Goal[]): string {
  if (goals.length === 0) return 'Set your first';
  const activeCount = listActiveGoals(goals).length;
  return activeCount > 0 ? `${formatNumber(activeCount)} active` : 'None active';
}
