import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ActionsSection } from './actions-section';
import { EveningCard, MiddayCard } from './check-in-cards';
import { GoalsCard } from './goals-card';
import { LinkCardRow } from './link-card';
import { MorningCard } from './morning-card';
import { PendingReviewRow } from './pending-review-row';
import { QuoteOfTheDay } from './quote-of-the-day';
import { StarterRow } from './starter-row';
import { UnfinishedEveningLink } from './unfinished-evening-link';
import { useCheckInDays } from './use-check-in-days';
import { ValuesCard } from './values-card';
import { ActionControlsProvider } from '../../application/actions/action-controls-provider';
import { useCurrentTime } from '../../application/current-time';
import { useActions } from '../../application/queries/action-queries';
import { useGoals } from '../../application/queries/goal-queries';
import { usePendingWeeklyReview } from '../../application/queries/review-queries';
import { useValues } from '../../application/queries/value-queries';
import { getRecentActionRange } from '../../domain/goals/goal';
import { IconButton } from '../../shared/components/icon-button';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { formatDate } from '../../shared/format/date-format';

export function TodayScreen() {
  return (
    <ActionControlsProvider>
      <TodayContent />
    </ActionControlsProvider>
  );
}

function TodayContent() {
  const { today } = useCurrentTime();
  const checkInDays = useCheckInDays();
  const values = useValues();
  const goals = useGoals();
  const recentActions = useActions(getRecentActionRange(today));
  const pendingWeek = usePendingWeeklyReview();
  if (!checkInDays || !values || !goals || !recentActions || pendingWeek === undefined)
    return <Screen />;

  const { currentDay, previousDay, eveningDay } = checkInDays;
  return (
    <Screen>
      <ScreenTitle
        overline={formatDate(today, 'weekday')}
        title={formatDate(today, 'dayMonth')}
        trailing={
          <>
            <IconButton
              icon="search"
              label="Search"
              onPress={() => router.navigate('/history?focus=search')}
            />
            <IconButton
              icon="calendar"
              label="History"
              onPress={() => router.navigate('/history')}
            />
          </>
        }
      />
      <View style={styles.checkIns}>
        <MorningCard day={currentDay} eveningDay={eveningDay} values={values} />
        <LinkCardRow>
          <MiddayCard day={currentDay} />
          <EveningCard day={eveningDay} />
        </LinkCardRow>
        {eveningDay !== previousDay && <UnfinishedEveningLink day={previousDay} />}
        {pendingWeek && <PendingReviewRow week={pendingWeek} />}
      </View>
      <QuoteOfTheDay />
      <ActionsSection recentActions={recentActions} goals={goals} />
      <StarterRow />
      <LinkCardRow>
        <ValuesCard values={values} />
        <GoalsCard goals={goals} />
      </LinkCardRow>
    </Screen>
  );
}

const styles = StyleSheet.create({ checkIns: { gap: 10 } });
