import { StyleSheet, View } from 'react-native';

import { EveningCard, MiddayCard } from './check-in-cards';
import { LinkCardRow } from './link-card';
import { MorningCard } from './morning-card';
import { PendingReviewRow } from './pending-review-row';
import { UnfinishedEveningLink } from './unfinished-evening-link';
import { useCheckInDays } from './use-check-in-days';
import { ValuesCard } from './values-card';
import { usePendingWeeklyReview } from '../../application/queries/review-queries';
import { useValues } from '../../application/queries/value-queries';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { formatDate } from '../../shared/format/date-format';

export function TodayScreen() {
  const checkInDays = useCheckInDays();
  const values = useValues();
  const pendingWeek = usePendingWeeklyReview();
  if (!checkInDays || !values || pendingWeek === undefined) return <Screen />;

  const { currentDay, previousDay, eveningDay } = checkInDays;
  const today = currentDay.date;
  return (
    <Screen>
      <ScreenTitle overline={formatDate(today, 'weekday')} title={formatDate(today, 'dayMonth')} />
      <View style={styles.checkIns}>
        <MorningCard day={currentDay} eveningDay={eveningDay} values={values} />
        <LinkCardRow>
          <MiddayCard day={currentDay} />
          <EveningCard day={eveningDay} />
        </LinkCardRow>
        {eveningDay !== previousDay && <UnfinishedEveningLink day={previousDay} />}
      </View>
      {pendingWeek && <PendingReviewRow week={pendingWeek} />}
      <LinkCardRow>
        <ValuesCard values={values} />
      </LinkCardRow>
    </Screen>
  );
}

const styles = StyleSheet.create({ checkIns: { gap: 10 } });
