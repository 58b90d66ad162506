import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayActionsSection } from './day-actions-section';
import { DayCheckIns } from './day-check-ins';
import { useDayRecords } from './day-detail-queries';
import { DayPager } from './day-pager';
import { DeleteDaySheet, DeleteMentorReplySheet } from './delete-sheets';
import { AccessGate } from '../../../application/components/access-gate';
import { NotFoundScreen } from '../../../application/components/not-found-screen';
import { ScreenHeader } from '../../../application/components/screen-header';
import { useCurrentTime } from '../../../application/current-time';
import { getDayPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useGoals } from '../../../application/queries/goal-queries';
import { useValues } from '../../../application/queries/value-queries';
import { isDateLocked } from '../../../domain/access';
import { isLocalDate, type LocalDate } from '../../../domain/dates/local-date';
import { getPeriod } from '../../../domain/dates/period';
import { getGoalTitle } from '../../../domain/goals/goal';
import { getValueName } from '../../../domain/value';
import { BlockQuote } from '../../../shared/components/block-quote';
import { EmptyState } from '../../../shared/components/empty-state';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { Notice } from '../../../shared/components/notice';
import { Screen } from '../../../shared/components/screen';
import { ScreenTitle } from '../../../shared/components/screen-title';
import { TextButton } from '../../../shared/components/text-button';
import { MENTOR_REPLY_LABEL } from '../../../shared/format/answer-labels';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { useRetainedRecord } from '../../../shared/hooks/use-retained-record';

export function DayDetailScreen() {
  const { date } = useLocalSearchParams();
  const access = useAccess();
  if (!isLocalDate(date)) return <NotFoundScreen />;
  return (
    <AccessGate isLocked={isDateLocked(date, access)} path={getDayPath(date)}>
      <DayDetail requestedDate={date} />
    </AccessGate>
  );
}

function DayDetail({ requestedDate }: { requestedDate: LocalDate }) {
  const { today } = useCurrentTime();
  const values = useValues();
  const goals = useGoals();
  // The previous day stays on screen until `requestedDate` has loaded.
  const day = useRetainedRecord(useDayRecords(requestedDate));
  const [openSheet, setOpenSheet] = useState<'deleteDay' | 'deleteMentorReply' | null>(null);
  if (!day || !values || !goals) return <Screen />;

  const { date, entry, actions, draftKeys } = day;
  const isEarlierYear = date < getPeriod('year', today).start;
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={
        <ScreenHeader title={joinLabels('History', isEarlierYear && formatDate(date, 'year'))} />
      }
    >
      <ScreenTitle
        overline={joinLabels(
          formatDate(date, 'weekday'),
          getValueName(values, entry?.valueId ?? null),
        )}
        title={formatDate(date, 'dayMonth')}
        trailing={<DayPager date={requestedDate} />}
      />
      {date > today && (
        <Notice
          icon="clock"
          message="This day has not begun where you are. You can write in it once it has."
        />
      )}
      {date <= today && !entry && (
        <EmptyState
          icon="calendar"
          title="No entry"
          message="No check-in is saved for this day. You can still write one."
        />
      )}
      <DayCheckIns day={day} goalTitle={getGoalTitle(goals, entry?.goalId ?? null)} />
      {!!entry?.mentorReply && (
        <View>
          <BlockQuote label={MENTOR_REPLY_LABEL} text={entry.mentorReply} />
          <TextButton
            label="Delete this reply"
            color="textSecondary"
            style={styles.deleteReplyButton}
            onPress={() => setOpenSheet('deleteMentorReply')}
          />
        </View>
      )}
      {actions.length > 0 && <DayActionsSection actions={actions} goals={goals} />}
      {(entry !== null || draftKeys.length > 0) && (
        <ListCard>
          <ListRow
            icon="delete"
            title="Delete this day"
            isDestructive
            trailing={null}
            onPress={() => setOpenSheet('deleteDay')}
          />
        </ListCard>
      )}
      {openSheet === 'deleteDay' && <DeleteDaySheet date={date} onClose={closeSheet} />}
      {openSheet === 'deleteMentorReply' && (
        <DeleteMentorReplySheet date={date} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteReplyButton: { alignSelf: 'flex-end' } });
