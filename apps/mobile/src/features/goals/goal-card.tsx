import { sizes, spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { GoalSection } from './goal-detail-queries';
import { useActionControls } from '../../application/actions/action-controls';
import { ActionRow } from '../../application/actions/action-row';
import { useCurrentTime } from '../../application/current-time';
import type { GoalOverview } from '../../domain/goals/goal-overview';
import { Icon } from '../../shared/components/icon';
import { IconButton } from '../../shared/components/icon-button';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatActionDate } from '../../shared/format/action-date-format';
import { formatCount } from '../../shared/format/number-format';

interface GoalCardProps {
  overview: GoalOverview;
  valueName: string | null;
  onEdit: () => void;
}

export function GoalCard({ overview, valueName, onEdit }: GoalCardProps) {
  const { goal, actions, omittedOverdueCount } = overview;
  const { today } = useCurrentTime();
  const { openAddSheet } = useActionControls();

  function openDetail(section: GoalSection) {
    router.navigate({ pathname: '/goals/[id]', params: { id: goal.id, section } });
  }

  return (
    <ListCard>
      <View style={styles.header}>
        <Touchable onPress={() => openDetail('days')} style={styles.link}>
          {!!valueName && (
            <Text variant="overline" color="accentText">
              {valueName}
            </Text>
          )}
          <Text variant="heading">{goal.title}</Text>
        </Touchable>
        <IconButton
          icon="more"
          label={`Edit goal: ${goal.title}`}
          variant="plain"
          onPress={onEdit}
        />
      </View>
      {actions.map((action) => (
        <ActionRow key={action.id} action={action} caption={formatActionDate(action.date, today)} />
      ))}
      {omittedOverdueCount > 0 && (
        <ListRow
          icon="restore"
          title={formatCount(omittedOverdueCount, 'earlier unfinished action')}
          onPress={() => openDetail('unfinished')}
        />
      )}
      {goal.status === 'active' && (
        <Touchable
          aria-label={`Add an action to ${goal.title}`}
          onPress={() => openAddSheet(goal.id)}
          style={styles.addButton}
        >
          <Icon name="add" color="primary" size={24} />
          <Text variant="label" color="primary" style={styles.addLabel}>
            Add an action
          </Text>
        </Touchable>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  link: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
  addLabel: { flexShrink: 1 },
  addButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
