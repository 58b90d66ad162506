import { spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import type { GoalRecordCounts } from './goal-detail-queries';
import { GOAL_STATUS_LABELS } from './goal-labels';
import type { Goal } from '../../domain/goals/goal';
import { HeroCard } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { joinLabels } from '../../shared/format/label-format';
import { formatNumber } from '../../shared/format/number-format';
import { createStylesHook } from '../../shared/theme/theme';

interface GoalHeroProps {
  goal: Goal;
  valueName: string | null;
  counts: GoalRecordCounts;
}

export function GoalHero({ goal, valueName, counts }: GoalHeroProps) {
  const styles = useStyles();
  const totals = [
    { count: counts.days, label: counts.days === 1 ? 'day served it' : 'days served it' },
    { count: counts.completed, label: counts.completed === 1 ? 'action ticked' : 'actions ticked' },
  ];

  return (
    <HeroCard>
      <Text variant="overline" color="heroLabel">
        {joinLabels(`${GOAL_STATUS_LABELS[goal.status]} goal`, valueName && `Serves ${valueName}`)}
      </Text>
      <Text role="heading" variant="title" color="heroText">
        {goal.title}
      </Text>
      <View style={styles.totals}>
        {totals.map(({ count, label }) => (
          <View key={label} accessible style={styles.total}>
            <Text variant="display" color="heroAccent">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="heroTextSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.heroBorder,
  },
  total: { flexGrow: 1 },
}));
