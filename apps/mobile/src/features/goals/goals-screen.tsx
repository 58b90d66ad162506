import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GoalCard } from './goal-card';
import { GOAL_STATUS_OPTIONS } from './goal-labels';
import { GoalSheet } from './goal-sheet';
import { useGoalOverviews } from './use-goal-overviews';
import { ActionControlsProvider } from '../../application/actions/action-controls-provider';
import { ScreenHeader } from '../../application/components/screen-header';
import { useValues } from '../../application/queries/value-queries';
import type { Goal, GoalStatus } from '../../domain/goals/goal';
import { getValueName } from '../../domain/value';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconButton } from '../../shared/components/icon-button';
import { ListScreen } from '../../shared/components/list-screen';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { SegmentedControl } from '../../shared/components/segmented-control';

const EMPTY_STATES: Record<GoalStatus, { title: string; message: string }> = {
  active: {
    title: 'What are you working toward?',
    message: 'A goal is a value with a finish line. Name one, then choose an action for today.',
  },
  achieved: {
    title: 'No achieved goals',
    message: 'A goal you mark as achieved is kept here, with the days and actions that served it.',
  },
  dropped: {
    title: 'No dropped goals',
    message: 'A goal you decide against is kept here. You can make it active again.',
  },
};

export function GoalsScreen() {
  const [status, setStatus] = useState<GoalStatus>('active');
  const [sheet, setSheet] = useState<{ goal: Goal | null } | null>(null);
  const overviews = useGoalOverviews()?.filter(({ goal }) => goal.status === status);
  const values = useValues();
  if (!values) return <Screen />;

  function openAddSheet() {
    setStatus('active');
    setSheet({ goal: null });
  }

  return (
    <ActionControlsProvider>
      <ListScreen
        header={
          <ScreenHeader
            trailing={<IconButton icon="add" label="Add a goal" onPress={openAddSheet} />}
          />
        }
        data={overviews}
        keyExtractor={({ goal }) => goal.id}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <GoalCard
              overview={item}
              valueName={getValueName(values, item.goal.valueId)}
              onEdit={() => setSheet({ goal: item.goal })}
            />
          </View>
        )}
      >
        <ScreenTitle overline="What you are building" title="Goals" />
        <SegmentedControl
          label="Goal status"
          segments={GOAL_STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
        {overviews?.length === 0 && (
          <EmptyState icon="goal" {...EMPTY_STATES[status]}>
            {status === 'active' && <Button label="Set a goal" onPress={openAddSheet} />}
          </EmptyState>
        )}
      </ListScreen>
      {sheet && <GoalSheet goal={sheet.goal} values={values} onClose={() => setSheet(null)} />}
    </ActionControlsProvider>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.md / 2 } });
