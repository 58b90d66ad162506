import { spacing } from '@firsthand/design-tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../../application/current-time';
import { getReviewPath, openRoute } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import type { LocalDate } from '../../../domain/dates/local-date';
import { listDayStatuses } from '../../../domain/day-status';
import { isReviewLocked } from '../../../domain/reviews/review';
import { getOverviewStatus, type PeriodOverview } from '../../../domain/reviews/review-schedule';
import { Badge } from '../../../shared/components/badge';
import { Icon } from '../../../shared/components/icon';
import { ListRow } from '../../../shared/components/list-row';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { formatPeriod, PERIOD_KIND_LABELS } from '../../../shared/format/period-format';
import { formatStatusCounts } from '../../../shared/format/status-count-format';
import { useIsLargeFont } from '../../../shared/hooks/use-is-large-font';
import { describeEntryCount } from '../review-labels';
import { StatusStrip } from '../status-strip';

/** Memoised because every check-in save refetches the list, and few of its rows change. */
export const PeriodRow = memo(function PeriodRow({ overview }: { overview: PeriodOverview }) {
  const { today, timeZone } = useCurrentTime();
  const isLargeFont = useIsLargeFont();
  const { period, review, weekEntries } = overview;
  const isLocked = isReviewLocked(review, useAccess(), timeZone);
  const isDraft = getOverviewStatus(overview) === 'draft';
  const hasStatusStrip = period.kind === 'week' && period.end <= today && !isDraft;
  const statuses = hasStatusStrip ? listDayStatuses(period, weekEntries, today) : [];

  const overline = PERIOD_KIND_LABELS[period.kind];
  const title = formatPeriod(period, today);
  const detail = hasStatusStrip ? formatStatusCounts(statuses) : describeProgress(overview, today);
  const path = getReviewPath(period);
  const draftBadge = isDraft && <Badge label="Draft" />;

  return (
    <ListRow
      overline={overline}
      title={title}
      titleVariant="proseSmall"
      detail={isLargeFont || !hasStatusStrip ? detail : undefined}
      badge={isLargeFont && draftBadge}
      aria-label={joinLabels(overline, title, detail, isDraft && 'Draft', isLocked && 'Locked')}
      onPress={() => openRoute(path, { isLocked })}
      trailing={
        <View style={styles.trailing}>
          {!isLargeFont && draftBadge}
          {!isLargeFont && hasStatusStrip && (
            <StatusStrip statuses={statuses} style={styles.strip} />
          )}
          <Icon
            name={isLocked ? 'lock' : 'chevronRight'}
            color={isLocked ? 'accentText' : 'textTertiary'}
            size={20}
          />
        </View>
      }
    />
  );
});

function describeProgress(overview: PeriodOverview, today: LocalDate): string | undefined {
  const { period, review, entryCount } = overview;
  if (getOverviewStatus(overview) === 'draft') return undefined;
  if (review || period.end < today) return describeEntryCount(entryCount);
  return `Ready ${period.end === today ? 'today' : formatDate(period.end, 'dayMonthShort')}`;
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  strip: { width: 82 },
});
