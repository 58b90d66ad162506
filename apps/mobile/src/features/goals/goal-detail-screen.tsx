import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useGoalRecordCounts, useGoalRecords, type GoalSection } from './goal-detail-queries';
import { GoalHero } from './goal-hero';
import { GoalRecordList } from './goal-record-list';
import { GoalToolbar } from './goal-toolbar';
import { ActionControlsProvider } from '../../application/actions/action-controls-provider';
import { NotFoundScreen } from '../../application/components/not-found-screen';
import { useGoals } from '../../application/queries/goal-queries';
import { useValues } from '../../application/queries/value-queries';
import { getValueName } from '../../domain/value';
import { Card } from '../../shared/components/card';
import { Screen } from '../../shared/components/screen';
import { SegmentedControl } from '../../shared/components/segmented-control';
import { Text } from '../../shared/components/text';
import { useRetainedRecord } from '../../shared/hooks/use-retained-record';

const SEGMENTS: { value: GoalSection; label: string }[] = [
  { value: 'days', label: 'Days' },
  { value: 'completed', label: 'Ticked' },
  { value: 'unfinished', label: 'Unfinished' },
];

const EMPTY_MESSAGES: Record<GoalSection, string> = {
  days: 'Choose this goal in a morning check-in and that day appears here.',
  completed: 'Tick one of this goal’s actions and it appears here.',
  unfinished: 'This goal has no unfinished actions.',
};

export function GoalDetailScreen() {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const initialSection = SEGMENTS.find(({ value }) => value === section)?.value ?? 'days';
  return (
    <ActionControlsProvider key={id}>
      <GoalDetail goalId={id} initialSection={initialSection} />
    </ActionControlsProvider>
  );
}

function GoalDetail({ goalId, initialSection }: { goalId: string; initialSection: GoalSection }) {
  const [section, setSection] = useState(initialSection);
  const goals = useGoals();
  const goal = useRetainedRecord(goals?.find(({ id }) => id === goalId));
  const values = useValues();
  const counts = useGoalRecordCounts(goalId);
  const { items: records, loadNextPage } = useGoalRecords(goalId)[section];
  if (!goals || !values || !counts || !records) return <Screen />;
  if (!goal) return <NotFoundScreen />;

  return (
    <GoalRecordList records={records} totalCount={counts[section]} onEndReached={loadNextPage}>
      <GoalHero goal={goal} valueName={getValueName(values, goal.valueId)} counts={counts} />
      <GoalToolbar goal={goal} values={values} counts={counts} />
      <SegmentedControl
        label="Days and actions"
        segments={SEGMENTS}
        value={section}
        onChange={setSection}
      />
      {records.length === 0 && (
        <Card variant="dashed">
          <Text color="textSecondary">{EMPTY_MESSAGES[section]}</Text>
        </Card>
      )}
    </GoalRecordList>
  );
}
