import { getGoalTitle, type Action, type Goal } from '../../../domain/goals/goal';
import { Icon } from '../../../shared/components/icon';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { Section } from '../../../shared/components/section';
import { joinLabels } from '../../../shared/format/label-format';

interface DayActionsSectionProps {
  actions: readonly Action[];
  goals: readonly Goal[];
}

export function DayActionsSection({ actions, goals }: DayActionsSectionProps) {
  return (
    <Section title="Actions">
      <ListCard>
        {actions.map(({ id, text, goalId, done }) => {
          const goalTitle = getGoalTitle(goals, goalId) ?? undefined;
          const statusLabel = done ? 'Done' : 'Not done';
          return (
            <ListRow
              key={id}
              accessible
              role="group"
              aria-label={joinLabels(text, goalTitle, statusLabel)}
              title={text}
              titleVariant="proseSmall"
              subtitle={goalTitle}
              detail={done ? undefined : statusLabel}
              trailing={done && <Icon name="check" color="primary" size={20} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
