import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { CheckInDay } from './use-check-in-days';
import { getCheckInPath } from '../../application/navigation';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { useDatabaseQuery } from '../../application/queries/use-database-query';
import type { LocalDate } from '../../domain/dates/local-date';
import {
  findDismissedEveningDate,
  saveDismissedEveningDate,
} from '../../infrastructure/database/evening-dismissal-repository';
import { Card } from '../../shared/components/card';
import { IconButton } from '../../shared/components/icon-button';
import { ListRow } from '../../shared/components/list-row';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';

/** Offers a subscriber yesterday's evening, when that day had an outcome and was never closed. */
export function UnfinishedEveningLink({ day }: { day: CheckInDay }) {
  const { isEntitled } = useAccess();
  const dismissedDate = useDatabaseQuery({
    key: ['dismissedEveningDate'],
    tables: ['evening_dismissal'],
    read: findDismissedEveningDate,
  });
  const dismissLink = useDatabaseMutation<LocalDate>({
    tables: ['evening_dismissal'],
    write: saveDismissedEveningDate,
  });
  if (!isEntitled || !day.entry?.outcome || day.isEveningSaved) return null;
  if (dismissedDate === undefined || dismissedDate === day.date) return null;

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.link}>
          <ListRow
            icon="restore"
            title="Finish yesterday’s evening"
            trailing={null}
            onPress={() => router.navigate(getCheckInPath('evening', day.date))}
          />
        </View>
        <IconButton
          icon="close"
          label="Dismiss yesterday’s evening"
          variant="plain"
          onPress={() => dismissLink.mutate(day.date)}
        />
      </Card>
      {dismissLink.hasError && <SaveErrorNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
  link: { flex: 1 },
});
