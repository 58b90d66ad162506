import { router } from 'expo-router';

import { useCurrentTime } from '../../application/current-time';
import { getReviewPath } from '../../application/navigation';
import type { Period } from '../../domain/dates/period';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { formatPeriod } from '../../shared/format/period-format';

export function PendingReviewRow({ week }: { week: Period }) {
  const { today } = useCurrentTime();
  return (
    <ListCard>
      <ListRow
        icon="review"
        title="Review last week"
        detail={formatPeriod(week, today)}
        onPress={() => router.navigate(getReviewPath(week))}
      />
    </ListCard>
  );
}
