import { Fragment } from 'react';

import { useActionControls } from '../../application/actions/action-controls';
import { ActionRow } from '../../application/actions/action-row';
import { useCurrentTime } from '../../application/current-time';
import {
  getGoalTitle,
  isActionOverdue,
  type Action,
  type Goal,
  isGoalActive,
} from '../../domain/goals/goal';
import { Card } from '../../shared/components/card';
import { Disclosure } from '../../shared/components/disclosure';
import { Divider } from '../../shared/components/divider';
import { ListCard } from '../../shared/components/list-card';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { formatActionDate } from '../../shared/format/action-date-format';
import { joinLabels } from '../../shared/format/label-format';
import { formatNumber } from '../../shared/format/number-format';

interface ActionsSectionProps {
  recentActions: Action[];
  goals: Goal[];
}

export function ActionsSection({ recentActions, goals }: ActionsSectionProps) {
  const { today } = useCurrentTime();
  const { openAddSheet } = useActionControls();
  const todayActions = recentActions.filter((action) => action.date === today);
  const overdueActions = recentActions
    .filter((action) => isActionOverdue(action, today) && isGoalActive(goals, action.goalId))
    .reverse();

  function renderAction(action: Action) {
    const caption = joinLabels(
      action.date !== today && formatActionDate(action.date, today),
      getGoalTitle(goals, action.goalId),
    );
    return <ActionRow key={action.id} action={action} caption={caption} />;
  }

  return (
    <Section
      title="Today’s actions"
      action={{ label: 'Add', accessibilityLabel: 'Add an action', onPress: () => openAddSheet() }}
    >
      {todayActions.length === 0 && (
        <Card variant="dashed">
          <Text color="textSecondary">
            No actions yet. Pick one small step toward a goal, and tick it off here.
          </Text>
        </Card>
      )}
      <ListCard>
        {todayActions.map(renderAction)}
        {overdueActions.length > 0 && (
          <Disclosure
            icon="restore"
            title="Unfinished, last 7 days"
            detail={formatNumber(overdueActions.length)}
          >
            {overdueActions.map((action) => (
              <Fragment key={action.id}>
                <Divider />
                {renderAction(action)}
              </Fragment>
            ))}
          </Disclosure>
        )}
      </ListCard>
    </Section>
  );
}
